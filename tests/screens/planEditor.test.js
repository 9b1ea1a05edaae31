import { screen } from "@testing-library/react-native";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { loadAllPlans, openPlanTab } from "../support/plans";
import { pickDate, pressControl, typeText } from "../support/renderApp";

const openNewPlan = async () => {
  await openPlanTab();
  await pressControl("New plan");
};

const openEditor = async (plan) => {
  await openPlanTab([plan]);
  await pressControl(/^Dinner, /);
  await pressControl("Edit");
};

test("a plan can be made from suggestions alone", async () => {
  await openNewPlan();
  await pressControl("Suggestion: Party");
  await pressControl("Suggestion: Ginger beer");
  await pressControl("Suggestion: I'm driving.");
  await pressControl(/^Suggestion: If there's a toast/);
  await pressControl("Save");
  expect(await loadAllPlans()).toEqual([
    createPlan({
      id: expect.any(String),
      title: "Party",
      at: "2027-01-20T19:00:00.000Z",
      drinkChoice: "Ginger beer",
      sayNoLines: ["I'm driving."],
      ifThen: [
        { if: "there's a toast", then: "I raise the glass I already have" },
      ],
    }),
  ]);
});

test("a hosting plan saves its menu", async () => {
  await openNewPlan();
  await pressControl("Hosting", "radio");
  await typeText("Title", "Lunch");
  await typeText("Menu", "Soup");
  await pressControl("Save");
  expect(await loadAllPlans()).toMatchObject([
    { type: "hosting", menu: "Soup" },
  ]);
});

test("a written menu stays visible after the type changes", async () => {
  await openEditor(createPlan({ type: "hosting", menu: "Soup" }));
  await pressControl("Event", "radio");
  expect(screen.getByLabelText("Menu")).toHaveDisplayValue("Soup");
});

test("a missing title gets a message", async () => {
  await openNewPlan();
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Give your plan a title.",
  );
});

test("a half-filled rule gets a message", async () => {
  await openEditor(createPlan());
  await pressControl("Write your own rule");
  await typeText("Rule 1, if", "they offer");
  await pressControl("Save");
  expect(screen.getByRole("alert")).toHaveTextContent(
    "Write a few words, or remove this.",
  );
});

test("removing a line keeps the others", async () => {
  await openEditor(createPlan({ sayNoLines: ["One", "Two", "Three"] }));
  await pressControl("Remove line 2");
  await pressControl("Save");
  expect(await loadAllPlans()).toMatchObject([
    { sayNoLines: ["One", "Three"] },
  ]);
});

test("no line can be added to a plan with 20", async () => {
  await openEditor(createPlan({ sayNoLines: Array(20).fill("No") }));
  expect(
    screen.queryByRole("button", { name: "Write your own line" }),
  ).toBeNull();
});

test("a time in the past is pointed out", async () => {
  await openNewPlan();
  await pickDate("Time", "09:00");
  expect(screen.getByText("This time has already passed.")).toBeOnTheScreen();
});

test("an added line survives leaving the editor", async () => {
  await openNewPlan();
  await pressControl("Suggestion: I'm driving.");
  await pressControl("Back");
  await pressControl("New plan");
  expect(await screen.findByLabelText("Line 1")).toHaveDisplayValue(
    "I'm driving.",
  );
});

test("discarding a draft restores the saved lines", async () => {
  await openEditor(createPlan({ sayNoLines: ["One", "Two"] }));
  await pressControl("Remove line 1");
  await pressControl("Back");
  await pressControl("Edit");
  await pressControl("Discard draft");
  expect(screen.getByLabelText("Line 2")).toHaveDisplayValue("Two");
});

test("a failed save keeps the input", async () => {
  await openNewPlan();
  await typeText("Title", "Dinner");
  setMode("database", "writes-fail");
  await pressControl("Save");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Dinner");
});

test("the read view shows an edit", async () => {
  await openEditor(createPlan());
  await typeText("Title", "Supper");
  await pressControl("Save");
  expect(
    await screen.findByRole("heading", { name: "Supper" }),
  ).toBeOnTheScreen();
});

test("Plan again saves a copy and keeps the original", async () => {
  const plan = createPlan({
    at: "2027-01-15T19:30:00.000Z",
    status: "done",
    drinkChoice: "Tea",
  });
  await openPlanTab([plan]);
  await pressControl(/^Dinner, /);
  await pressControl("Plan again");
  await pressControl("Save");
  expect(await loadAllPlans()).toMatchObject([
    { at: "2027-01-22T19:30:00.000Z", status: "upcoming", drinkChoice: "Tea" },
    plan,
  ]);
});
