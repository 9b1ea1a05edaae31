import { readFile } from "node:fs/promises";
import { pressControl } from "./actions";

/** Presses the export button `name` and returns the text of the downloaded file. */
export const downloadExport = async (page, name = "Export a full copy") => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressControl(page, name),
  ]);
  return readFile(await download.path(), "utf8");
};

/** Chooses a file that holds `text` on the Restore screen. */
export const chooseRestoreFile = async (page, text) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(page, /^Choose (a|another) file$/),
  ]);
  await fileChooser.setFiles({
    name: "morrow-export.json",
    mimeType: "application/json",
    buffer: Buffer.from(text),
  });
};

/** Goes from Settings to Setup. */
export const deleteAllData = async (page) => {
  await pressControl(page, "Delete all data");
  await page.getByLabel("Type DELETE to confirm").fill("DELETE");
  await pressControl(page, "Delete everything");
};

export const openRestoreFromSetup = async (page) => {
  await pressControl(page, "I already use Morrow");
  await pressControl(page, /^Restore from a file/);
};
