import { fireEvent, screen } from "@testing-library/react-native";
import { useRecordStore } from "../../client/stores/recordStore";
import { setMode } from "../../dev/fakeModes";
import { createProfile, createReason } from "../support/factories";
import {
  advanceTime,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";

const renderToday = (texts) =>
  renderApp({
    records: {
      Profile: [createProfile()],
      Reason: texts.map((text, order) => createReason({ text, order })),
    },
  });

const openReasons = async (texts = ["My sleep", "My family"]) => {
  await renderToday(texts);
  await pressControl(/^Your reasons/);
};

const typeNewReason = async (text) => {
  await openReasons();
  await pressControl("New reason");
  await typeText("Your reason", text);
};

const performAction = async (name, actionName) => {
  fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
  await advanceTime(50);
};

const listSavedTexts = () =>
  useRecordStore.getState().reasons.map(({ text }) => text);

test("Today shows the first reason", async () => {
  await renderToday(["My sleep", "My family"]);
  expect(
    screen.getByRole("button", {
      name: "Your reasons, My sleep",
    }),
  ).toBeOnTheScreen();
});

test("without reasons the Today card opens the editor", async () => {
  await openReasons([]);
  expect(await screen.findByLabelText("Your reason")).toBeOnTheScreen();
});

test("a new reason is trimmed and added last", async () => {
  await typeNewReason("  My money ");
  await pressControl("Save");
  expect(listSavedTexts()).toEqual(["My sleep", "My family", "My money"]);
});

test("a double tap on Save adds one reason", async () => {
  await typeNewReason("My money");
  const saveButton = screen.getByRole("button", { name: "Save" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime(50);
  expect(listSavedTexts()).toHaveLength(3);
});

test.each([
  ["an empty", "   ", "Write your reason first."],
  ["a 281-character", "a".repeat(281), "Keep this to 280 characters or fewer."],
])("%s reason is refused at the field", async (_, text, expectedMessage) => {
  await typeNewReason(text);
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
});

test("a refused reason keeps its text", async () => {
  await typeNewReason("a".repeat(281));
  await pressControl("Save");
  expect(screen.getByLabelText("Your reason")).toHaveDisplayValue(
    "a".repeat(281),
  );
});

test("unsaved text survives Back", async () => {
  await typeNewReason("My mon");
  await pressControl("Back");
  await pressControl("New reason");
  expect(await screen.findByLabelText("Your reason")).toHaveDisplayValue(
    "My mon",
  );
});

test("an edited reason keeps its position", async () => {
  await openReasons();
  await pressControl("My sleep");
  await typeText("Your reason", "My mornings");
  await pressControl("Save");
  expect(listSavedTexts()).toEqual(["My mornings", "My family"]);
});

test("Delete removes the reason", async () => {
  await openReasons();
  await pressControl("My sleep");
  await pressControl("Delete reason");
  expect(listSavedTexts()).toEqual(["My family"]);
});

test("Undo restores a deleted reason to its position", async () => {
  await openReasons();
  await pressControl("My sleep");
  await pressControl("Delete reason");
  await pressControl("Undo");
  expect(listSavedTexts()).toEqual(["My sleep", "My family"]);
});

test("a screen reader action moves a reason", async () => {
  await openReasons();
  await performAction("My family", "moveUp");
  expect(listSavedTexts()).toEqual(["My family", "My sleep"]);
});

test("the first reason has no action to move up", async () => {
  await openReasons();
  expect(screen.getByRole("button", { name: "My sleep" })).toHaveProp(
    "accessibilityActions",
    [{ name: "moveDown", label: "Move down" }],
  );
});

test("a failed move restores the order on screen", async () => {
  await openReasons();
  setMode("database", "writes-fail");
  await performAction("My family", "moveUp");
  expect(
    screen.getAllByRole("button", { name: /^My / })[0],
  ).toHaveAccessibleName("My sleep");
});
