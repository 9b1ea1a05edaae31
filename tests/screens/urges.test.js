import { act, screen } from "@testing-library/react-native";
import { mainNavigation } from "../../client/navigation/navigationActions";
import { loadUrgePage } from "../../client/stores/urges";
import { setMode } from "../../dev/fakeModes";
import { createProfile, createUrge } from "../support/factories";
import { pickDate, pressControl, renderApp } from "../support/renderApp";

const URGE = createUrge({
  startedAt: "2027-01-19T18:40:00.000Z",
  intensity: 6,
  triggers: ["Stress"],
  helped: ["breathing"],
});

const renderWithUrges = (urges) =>
  renderApp({ records: { Profile: [createProfile()], Urge: urges } });

const navigateToHistory = () =>
  act(async () => mainNavigation.navigate("Urges"));

const openHistory = async (urges) => {
  await renderWithUrges(urges);
  await navigateToHistory();
};

const openEditor = async () => {
  await openHistory([URGE]);
  await pressControl(/^Rode it out/);
};

test("a row describes its urge", async () => {
  await openHistory([URGE]);
  expect(
    await screen.findByRole("button", {
      name: "Rode it out. Yesterday at 18:40. Strength 6 of 10. Set off by: Stress. What helped: Breathing",
    }),
  ).toBeOnTheScreen();
});

test("the latest urge is first", async () => {
  await openHistory([URGE, createUrge({ outcome: "abandoned" })]);
  const [firstRow] = await screen.findAllByRole("button", { name: / at / });
  expect(firstRow).toHaveAccessibleName(/^Rode it out/);
});

test("an empty history offers to log a craving", async () => {
  await openHistory([]);
  await pressControl("Log a craving");
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("Craving");
});

test("a failed read offers a retry", async () => {
  await renderWithUrges([URGE]);
  setMode("database", "reads-fail");
  await navigateToHistory();
  expect(
    await screen.findByRole("button", { name: "Try again" }),
  ).toBeOnTheScreen();
});

test("an edit shows in the list", async () => {
  await openEditor();
  await pressControl("Drank", "radio");
  await pickDate("Time", "21:15");
  await pressControl("9 of 10", "radio");
  await pressControl("Save");
  expect(
    await screen.findByRole("button", {
      name: /^Drank. Yesterday at 21:15. Strength 9 of 10/,
    }),
  ).toBeOnTheScreen();
});

test("a future date is refused at the field", async () => {
  await openEditor();
  await pickDate("Date", "2027-01-21");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(/haven't come yet/);
});

test("Delete removes the urge", async () => {
  await openEditor();
  await pressControl("Delete craving");
  expect(await screen.findByText("No cravings logged")).toBeOnTheScreen();
});

test("Undo restores a deleted urge", async () => {
  await openEditor();
  await pressControl("Delete craving");
  await pressControl("Undo");
  expect(await loadUrgePage({})).toEqual([URGE]);
});
