import { defineMode } from "./fakeModes";

const getFilesMode = defineMode("files", ["working", "failing"]);

const failInFailingMode = () => {
  if (getFilesMode() === "failing") {
    throw new Error('The files mode is "failing"');
  }
};

const hasDocument = () => typeof document !== "undefined";

const downloadFile = ({ name, text, uri, mimeType }) => {
  const link = document.createElement("a");
  link.href =
    text === undefined
      ? uri
      : URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name ?? "morrow";
  link.click();
};

const openFileInput = () =>
  new Promise((resolve) => {
    const input = document.createElement("input");
    input.type = "file";
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", async () => {
      const [file] = input.files;
      resolve({
        name: file.name,
        bytes: new Uint8Array(await file.arrayBuffer()),
      });
    });
    input.click();
  });

/**
 * Records each shared `{ uri, mimeType, name, text }` in `sharedFiles`, and picks the
 * `{ name, bytes }` entries of `pickQueue`. A browser also downloads and opens real files.
 */
export const createFileFake = () => {
  const temporaryFiles = new Map();
  const sharedFiles = [];
  const pickQueue = [];

  return {
    temporaryFiles,
    sharedFiles,
    pickQueue,

    writeTemporaryFile: async ({ name, text }) => {
      failInFailingMode();
      const uri = `file:///cache/${name}`;
      temporaryFiles.set(uri, { name, text });
      return uri;
    },

    shareTemporaryFile: async ({ uri, mimeType }) => {
      const file = { uri, mimeType, ...temporaryFiles.get(uri) };
      temporaryFiles.delete(uri);
      failInFailingMode();
      sharedFiles.push(file);
      if (hasDocument()) {
        downloadFile(file);
      }
    },

    pickFile: async ({ maxByteCount }) => {
      failInFailingMode();
      const file =
        pickQueue.shift() ?? (hasDocument() ? await openFileInput() : null);
      return file?.bytes.length > maxByteCount
        ? { ...file, bytes: null }
        : file;
    },

    deleteTemporaryFiles: async () => temporaryFiles.clear(),
  };
};
