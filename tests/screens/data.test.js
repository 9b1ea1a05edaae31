import { screen } from "@testing-library/react-native";
import {
  loadRecordCount,
  useRecordStore,
} from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { createExportFile, createPickedFile } from "../support/dataFiles";
import { createJournalEntry, createProfile } from "../support/factories";
import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const openSettingsRow = async (name, options) => {
  const services = await renderApp({ fixture: "day-48", ...options });
  await pressControl("Settings");
  await pressControl(name);
  return services;
};

const previewFile = async (file, options) => {
  const { files } = await openSettingsRow("Restore from a file", options);
  files.pickQueue.push(file);
  await pressControl("Choose a file");
};

describe("export", () => {
  test("a failure is reported", async () => {
    await openSettingsRow("Export everything");
    setMode("files", "failing");
    await pressControl("Export a full copy");
    expect(screen.getByText(/file couldn't be made/)).toBeOnTheScreen();
  });

  test("an empty journal cannot be exported", async () => {
    await openSettingsRow("Export everything", {
      records: { JournalEntry: [] },
    });
    expect(
      screen.getByRole("button", { name: "Export the journal" }),
    ).toBeDisabled();
  });
});

describe("restore", () => {
  test("a restore before Setup opens Today", async () => {
    const { files } = await renderApp();
    await pressControl("I already use Morrow");
    await pressControl(/Restore from a file/);
    files.pickQueue.push(createExportFile());
    await pressControl("Choose a file");
    await pressControl("Restore");
    expect(
      await screen.findByRole("button", { name: "Log a craving" }),
    ).toBeOnTheScreen();
  });

  test("a cancelled picker shows no error", async () => {
    await previewFile(null);
    expect(screen.getByText("Bring your days back")).toBeOnTheScreen();
  });

  test("a foreign file is named as the cause", async () => {
    await previewFile(createPickedFile("{}"));
    expect(screen.getByText("This isn't a Morrow export")).toBeOnTheScreen();
  });

  test("an invalid record is named", async () => {
    await previewFile(
      createExportFile({ journalEntries: [createJournalEntry({ mood: 0 })] }),
    );
    expect(screen.getByText(/Journal entry 1 .* “mood”/)).toBeOnTheScreen();
  });

  test.each([
    ["2020-01-01", /From the file/],
    ["2027-01-10", /On this phone/],
  ])(
    "the earlier date is preselected when the file starts on %s",
    async (runStartDate, name) => {
      await previewFile(
        createExportFile({ profile: createProfile({ runStartDate }) }),
      );
      expect(screen.getByRole("radio", { name })).toBeChecked();
    },
  );

  test("the chosen start date is saved", async () => {
    await previewFile(createExportFile());
    await pressControl(/From the file/, "radio");
    await pressControl("Restore");
    expect(useRecordStore.getState().profile.runStartDate).toBe("2027-01-10");
  });

  test("discreet mode shows the order of the start dates instead of the dates", async () => {
    await previewFile(createExportFile(), { settings: { discreetMode: true } });
    expect(
      screen.getByRole("radio", { name: "The later date, From the file" }),
    ).toBeOnTheScreen();
  });

  test("a file with nothing new offers no restore", async () => {
    await previewFile(createExportFile(), {
      profile: { runStartDate: "2027-01-10" },
    });
    expect(screen.getByText("You already have all of this")).toBeOnTheScreen();
  });

  test("a failed write keeps the user's choice for a retry", async () => {
    await previewFile(createExportFile());
    await pressControl(/From the file/, "radio");
    setMode("database", "writes-fail");
    await pressControl("Restore");
    expect(screen.getByRole("radio", { name: /From the file/ })).toBeChecked();
  });
});

describe("delete all data", () => {
  test.each(["", "delete"])("typing %j deletes nothing", async (text) => {
    await openSettingsRow("Delete all data");
    await typeText("Type DELETE to confirm", text);
    await pressControl("Delete everything");
    expect(await loadRecordCount("JournalEntry")).toBe(12);
  });

  test("typing DELETE returns to Setup", async () => {
    await openSettingsRow("Delete all data");
    await typeText("Type DELETE to confirm", "DELETE");
    await pressControl("Delete everything");
    expect(
      await screen.findByRole("button", { name: "Begin" }),
    ).toBeOnTheScreen();
  });

  test("a failure is reported", async () => {
    const { files } = await openSettingsRow("Delete all data");
    jest
      .spyOn(files, "deleteTemporaryFiles")
      .mockRejectedValueOnce(new Error("EIO"));
    await typeText("Type DELETE to confirm", "DELETE");
    await pressControl("Delete everything");
    expect(screen.getByText(/Deleting didn't finish/)).toBeOnTheScreen();
  });
});

describe("the keep-a-copy card", () => {
  const renderSince = (date, options) =>
    renderApp({
      fixture: "day-48",
      profile: { createdAt: `${date}T12:00:00.000Z` },
      ...options,
    });

  test("it is absent after 29 days", async () => {
    await renderSince("2026-12-22");
    expect(screen.queryByText("Keep a copy")).toBeNull();
  });

  test("it appears after 30 days", async () => {
    await renderSince("2026-12-21");
    expect(screen.getByText("Keep a copy")).toBeOnTheScreen();
  });

  test("it stays dismissed after a relaunch", async () => {
    const services = await renderSince("2026-12-21");
    await pressControl("No thanks");
    screen.unmount();
    await launchApp(services);
    expect(screen.queryByText("Keep a copy")).toBeNull();
  });

  test("an export removes it", async () => {
    await renderSince("2026-12-21");
    await pressControl("Export a copy");
    await pressControl("Export a full copy");
    await advanceTime(100);
    expect(
      screen.queryByText("Keep a copy", { includeHiddenElements: true }),
    ).toBeNull();
  });
});
