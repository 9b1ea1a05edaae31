import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

const OUTPUT_DIRECTORY_NAME = "exports";
const PICKER_DIRECTORY_NAME = "DocumentPicker";

/** Android file providers often report a JSON file as text or as binary data. */
const PICKER_MIME_TYPES = [
  "application/json",
  "application/octet-stream",
  "text/*",
];

/** On Android, `shareAsync` resolves while a receiver that uploads in the background still reads the file. */
const ANDROID_DELETE_DELAY_MS = 5 * 60_000;

const deleteIfExists = (entry) => {
  if (entry.exists) {
    entry.delete();
  }
};

export const createFileService = () => {
  const deleteTimeoutIds = new Map();

  return {
    /** Returns the file's URI. */
    writeTemporaryFile: async ({ name, text }) => {
      const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, name);
      clearTimeout(deleteTimeoutIds.get(file.uri));
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      return file.uri;
    },

    /** Opens the share sheet, then deletes the file. Neither platform reports a cancelled sheet. */
    shareTemporaryFile: async ({ uri, mimeType }) => {
      const deleteFile = () => deleteIfExists(new File(uri));
      try {
        await shareAsync(uri, { mimeType });
      } finally {
        if (Platform.OS === "android") {
          deleteTimeoutIds.set(
            uri,
            setTimeout(deleteFile, ANDROID_DELETE_DELAY_MS),
          );
        } else {
          deleteFile();
        }
      }
    },

    /**
     * Opens the system picker and returns `{ name, bytes }`, or null if it is cancelled.
     * `bytes` is null if the file is larger than `maxByteCount`.
     */
    pickFile: async ({ maxByteCount }) => {
      const { canceled, assets } = await getDocumentAsync({
        type: PICKER_MIME_TYPES,
        // The iOS picker already returns a copy, so the URI is never the user's own file.
        copyToCacheDirectory: Platform.OS === "android",
      });
      if (canceled) {
        return null;
      }
      const [{ name, uri }] = assets;
      const copy = new File(uri);
      try {
        return {
          name,
          bytes: copy.size > maxByteCount ? null : await copy.bytes(),
        };
      } finally {
        deleteIfExists(copy);
      }
    },

    deleteTemporaryFiles: async () => {
      for (const name of [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
        deleteIfExists(new Directory(Paths.cache, name));
      }
    },
  };
};
