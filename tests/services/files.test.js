import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { createFileService } from "../../client/services/files";

jest.mock("expo-document-picker");
jest.mock("expo-sharing");

const DELETE_DELAY_MS = Platform.select({ ios: 0, android: 300_000 });

let service;

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
  service = createFileService();
});

afterEach(() => jest.useRealTimers());

const writeFile = () =>
  service.writeTemporaryFile({ name: "export.json", text: "{}" });

const mockPickedCopy = () => {
  const copy = new File(Paths.cache, "DocumentPicker", "copy.json");
  copy.create({ intermediates: true, overwrite: true });
  copy.write("{}");
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "export.json", uri: copy.uri }],
  });
  return copy;
};

test("a temporary file holds its text", async () => {
  expect(await new File(await writeFile()).text()).toBe("{}");
});

test("the share sheet gets the URI and the MIME type", async () => {
  const uri = await writeFile();
  await service.shareTemporaryFile({ uri, mimeType: "application/json" });
  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: "application/json",
  });
});

test("a shared file is deleted", async () => {
  const uri = await writeFile();
  await service.shareTemporaryFile({ uri });
  jest.advanceTimersByTime(DELETE_DELAY_MS);
  expect(new File(uri).exists).toBe(false);
});

test("a file is deleted when sharing fails", async () => {
  shareAsync.mockRejectedValue(new Error("no activity"));
  const uri = await writeFile();
  await expect(service.shareTemporaryFile({ uri })).rejects.toThrow(
    "no activity",
  );
  jest.advanceTimersByTime(DELETE_DELAY_MS);
  expect(new File(uri).exists).toBe(false);
});

test("an earlier share does not delete a rewritten file", async () => {
  await service.shareTemporaryFile({ uri: await writeFile() });
  const uri = await writeFile();
  jest.advanceTimersByTime(DELETE_DELAY_MS);
  expect(new File(uri).exists).toBe(true);
});

test("a picked file is returned as bytes", async () => {
  mockPickedCopy();
  const { bytes } = await service.pickFile({ maxByteCount: 2 });
  expect([...bytes]).toEqual([123, 125]);
});

test("a picked file over the limit is not read", async () => {
  mockPickedCopy();
  expect((await service.pickFile({ maxByteCount: 1 })).bytes).toBeNull();
});

test("the picker's copy is deleted", async () => {
  const copy = mockPickedCopy();
  await service.pickFile({ maxByteCount: 2 });
  expect(copy.exists).toBe(false);
});

test("a cancelled picker returns null", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await service.pickFile({ maxByteCount: 2 })).toBeNull();
});

test("deleteTemporaryFiles deletes exports and picked copies", async () => {
  const files = [new File(await writeFile()), mockPickedCopy()];
  await service.deleteTemporaryFiles();
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});
