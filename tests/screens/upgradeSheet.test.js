import { act, screen } from "@testing-library/react-native";
import {
  mainNavigation,
  openBreathingStep,
} from "../../client/navigation/navigationActions";
import { advanceTime, pressControl, renderApp } from "../support/renderApp";

const SHEET_TITLE = "Keep writing with Premium";

beforeEach(async () => {
  await renderApp({ fixture: "journal-full" });
  await pressControl("Write");
});

test("the sheet offers the three plans", () => {
  expect(screen.getAllByRole("radio")).toHaveLength(3);
});

test("a purchase leads to the journal editor", async () => {
  await pressControl("Continue");
  await pressControl("Write an entry");
  expect(mainNavigation.ref.getCurrentRoute().name).toBe("JournalEditor");
});

test.each([
  ["Terms", "Terms"],
  ["Privacy", "Your privacy"],
])("the %s link opens its screen", async (linkName, expectedTitle) => {
  await pressControl(linkName, "link");
  expect(
    screen.getByRole("heading", { name: expectedTitle }),
  ).toBeOnTheScreen();
});

test("the sheet closes when a shortcut opens breathing", async () => {
  const title = screen.getByText(SHEET_TITLE);
  act(openBreathingStep);
  await advanceTime(50);
  expect(title).not.toBeOnTheScreen();
});
