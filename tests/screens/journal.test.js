import { screen } from "@testing-library/react-native";
import { loadDraft } from "../../client/stores/drafts";
import { loadJournalPage } from "../../client/stores/journal";
import { setMode } from "../../dev/fakeModes";
import { createJournalEntry } from "../support/factories";
import {
  launchApp,
  pickDate,
  pressControl,
  renderApp,
  selectTab,
  typeText,
} from "../support/renderApp";

const TEXT_LABEL = "What's on your mind?";

const openJournal = async (fieldsList = []) => {
  const services = await renderApp({
    fixture: "day-48",
    records: { JournalEntry: fieldsList.map(createJournalEntry) },
  });
  await selectTab("Journal");
  return services;
};

const startEntry = async (text) => {
  await pressControl("New entry");
  await pressControl("Good", "radio");
  await typeText(TEXT_LABEL, text);
};

const loadEntries = () => loadJournalPage({ limit: 50, offset: 0 });

describe("the list", () => {
  test("search hides the entries that do not match", async () => {
    await openJournal([{ text: "At the Café" }, { text: "At home" }]);
    await typeText("Search your journal", "cafe");
    expect(screen.getAllByText(/^At /)).toHaveLength(1);
  });

  test("a tag chip hides the entries without that tag", async () => {
    await openJournal([{ tags: ["work"] }, { text: "Untagged" }]);
    await pressControl("work", "radio");
    expect(screen.queryByText("Untagged")).toBeNull();
  });

  test("a tag stops filtering when its last entry is deleted", async () => {
    await openJournal([{ tags: ["work"] }, { text: "Untagged" }]);
    await pressControl("work", "radio");
    await pressControl(/A quiet day/);
    await pressControl("Delete entry");
    expect(await screen.findByText("Untagged")).toBeOnTheScreen();
  });

  test("the calendar speaks the mean mood of a day", async () => {
    await openJournal([{ mood: 3 }, { mood: 5 }]);
    await pressControl("Show calendar");
    expect(
      screen.getByLabelText("15 January 2027, 2 entries, feeling good"),
    ).toBeOnTheScreen();
  });

  test("an empty calendar day opens the editor on that date", async () => {
    await openJournal([{}]);
    await pressControl("Show calendar");
    await pressControl("12 January 2027");
    await pressControl("Add an entry");
    expect(screen.getByLabelText("Date").props.value).toBe("2027-01-12");
  });

  test("25 entries show how many are left", async () => {
    await openJournal(Array(25).fill({}));
    expect(screen.getByText("5 free entries left")).toBeOnTheScreen();
  });
});

describe("the editor", () => {
  test("Save stores the mood, text, tags and date", async () => {
    await openJournal();
    await startEntry("Slept well");
    await pressControl("sleep", "checkbox");
    await pickDate("Date", "2027-01-18");
    await pressControl("Save");
    expect(await loadEntries()).toMatchObject([
      { mood: 4, text: "Slept well", tags: ["sleep"], date: "2027-01-18" },
    ]);
  });

  test("an edit keeps createdAt and unknown fields", async () => {
    await openJournal([{ weather: "rain" }]);
    await pressControl(/A quiet day/);
    await typeText(TEXT_LABEL, "Edited");
    await pressControl("Save");
    expect(await loadEntries()).toMatchObject([
      {
        text: "Edited",
        createdAt: "2027-01-10T09:00:00.000Z",
        weather: "rain",
      },
    ]);
  });

  test("a missing mood gets a message", async () => {
    await openJournal();
    await pressControl("New entry");
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent("Choose how you feel.");
  });

  test("text over the limit gets a message", async () => {
    await openJournal();
    await startEntry("a".repeat(10_001));
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/10,000 characters/);
  });

  test("a future date gets a message", async () => {
    await openJournal();
    await startEntry("Tomorrow");
    await pickDate("Date", "2027-01-21");
    await pressControl("Save");
    expect(screen.getByRole("alert")).toHaveTextContent(/hasn't come yet/);
  });

  test("a failed save keeps the text on screen", async () => {
    await openJournal();
    await startEntry("Still here");
    setMode("database", "writes-fail");
    await pressControl("Save");
    expect(screen.getByDisplayValue("Still here")).toBeOnTheScreen();
  });

  test("a draft survives a relaunch", async () => {
    const services = await openJournal();
    await startEntry("Unfinished");
    screen.unmount();
    await launchApp(services);
    await pressControl("Write");
    expect(await screen.findByDisplayValue("Unfinished")).toBeOnTheScreen();
  });

  test("a prompt is added after the typed text", async () => {
    await openJournal();
    await startEntry("First line");
    await pressControl("Give me a prompt");
    await pressControl("Use this");
    expect(screen.getByLabelText(TEXT_LABEL).props.value).toMatch(
      /^First line\n\n.+\?\n$/,
    );
  });

  test("Undo restores a deleted entry", async () => {
    await openJournal([{}]);
    await pressControl(/A quiet day/);
    await pressControl("Delete entry");
    await pressControl("Undo");
    expect(await loadEntries()).toMatchObject([{ text: "A quiet day" }]);
  });

  test("deleting an entry removes its draft", async () => {
    await openJournal([{}]);
    const [{ id }] = await loadEntries();
    await pressControl(/A quiet day/);
    await typeText(TEXT_LABEL, "Unsaved");
    await pressControl("Delete entry");
    expect(await loadDraft(`journal:${id}`)).toBeNull();
  });
});
