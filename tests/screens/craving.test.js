import { act, screen } from "@testing-library/react-native";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo } from "react-native";
import {
  mainNavigation,
  openBreathingStep,
} from "../../client/navigation/navigationActions";
import { useDrinkDaySheetStore } from "../../client/stores/drinkDaySheetStore";
import { useLockStore } from "../../client/stores/lockStore";
import { loadUrgePage } from "../../client/stores/urges";
import { setMode } from "../../dev/fakeModes";
import {
  createPlan,
  createProfile,
  createReason,
  createUrge,
} from "../support/factories";
import {
  advanceTime,
  launchApp,
  pressControl,
  renderApp,
  typeText,
} from "../support/renderApp";
import { createTestServices } from "../support/testServices";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(),
}));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

const REASON = createReason({ text: "Clear mornings" });

const renderToday = (records) =>
  renderApp({
    records: { Profile: [createProfile()], Reason: [REASON], ...records },
  });

const openBreathe = async (records) => {
  await renderToday(records);
  await pressControl("Need a minute");
};

const openDone = async (records) => {
  await openBreathe(records);
  await pressControl("I'm okay now");
};

const openTalk = async (records) => {
  await openBreathe(records);
  for (const name of ["Skip", "Next", "Next", "Next", "Next", "Next"]) {
    await pressControl(name);
  }
};

const loadUrges = () => loadUrgePage({});

const getRouteName = () => mainNavigation.ref.getCurrentRoute().name;

describe("Reason", () => {
  test("Log a craving starts with a saved reason", async () => {
    await renderToday();
    await pressControl("Log a craving");
    expect(
      screen.getByRole("heading", { name: "Clear mornings" }),
    ).toBeOnTheScreen();
  });

  test("without reasons it shows the default line", async () => {
    await renderToday({ Reason: [] });
    await pressControl("Log a craving");
    expect(screen.getByText(/Just take this minute/)).toBeOnTheScreen();
  });

  test("Show another changes the reason", async () => {
    await renderToday({
      Reason: [REASON, createReason({ text: "Clear skin", order: 1 })],
    });
    await pressControl("Log a craving");
    const firstText = screen.getByRole("heading", { name: /^Clear/ }).props
      .children;
    await pressControl("Show another");
    expect(
      screen.getByRole("heading", { name: /^Clear/ }),
    ).not.toHaveTextContent(firstText);
  });
});

describe("Breathe", () => {
  test("it shows a reason under the circle", async () => {
    await openBreathe();
    expect(screen.getByText("Clear mornings")).toBeOnTheScreen();
  });

  test.each([
    [3500, "Breathe in"],
    [4200, "Hold"],
    [8200, "Breathe out"],
    [14_200, "Breathe in"],
  ])("after %i ms the cue is %s", async (durationMs, expectedCue) => {
    await openBreathe();
    await advanceTime(durationMs);
    expect(
      screen.getByRole("heading", { name: expectedCue }),
    ).toBeOnTheScreen();
  });

  test("each phase is announced", async () => {
    await openBreathe();
    await advanceTime(4200);
    await advanceTime(4000);
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["Breathe in"],
      ["Hold"],
      ["Breathe out"],
    ]);
  });

  test("each phase has a haptic", async () => {
    await openBreathe();
    await advanceTime(4200);
    await advanceTime(4000);
    expect(impactAsync).toHaveBeenCalledTimes(3);
  });

  test("haptics stop while Support covers the circle", async () => {
    await openBreathe();
    await pressControl("Support");
    await advanceTime(4200);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test("it keeps the screen awake", async () => {
    await openBreathe();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test("a double tap on Need a minute cannot press I'm okay now", async () => {
    await openBreathe();
    await advanceTime(250);
    expect(screen.queryByRole("button", { name: "I'm okay now" })).toBeNull();
  });

  test("it opens when writes fail", async () => {
    await renderToday();
    setMode("database", "writes-fail");
    await pressControl("Need a minute");
    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });

  test("it opens when the database did not open", async () => {
    const services = await createTestServices();
    setMode("database", "open-fails");
    await launchApp(services);
    await pressControl("Need a minute");
    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });

  test("a second request returns to it", async () => {
    await openDone();
    await act(async () => openBreathingStep());
    expect(screen.getByText("Breathe in")).toBeOnTheScreen();
  });
});

describe("behind the lock", () => {
  const engageLock = () =>
    act(async () => useLockStore.setState({ isLocked: true }));

  test("haptics stop", async () => {
    await openBreathe();
    await engageLock();
    await advanceTime(4200);
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test("a reason is not announced", async () => {
    await renderToday();
    await engageLock();
    await act(async () =>
      mainNavigation.navigate("Craving", { step: "reason" }),
    );
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      "Clear mornings",
    );
  });
});

describe("Ground and Talk", () => {
  const PLAN = createPlan({
    ifThen: [{ if: "they order a round", then: "I pick my own" }],
    futureNote: "You never regret a clear morning.",
  });

  test("Skip leads to the first Ground prompt", async () => {
    await openBreathe();
    await pressControl("Skip");
    expect(screen.getByText("Find 5 things you can see")).toBeOnTheScreen();
  });

  test("each Ground prompt starts with no counter checked", async () => {
    await openBreathe();
    await pressControl("Skip");
    await pressControl("5 of 5", "checkbox");
    await pressControl("Next");
    expect(screen.getAllByRole("checkbox", { checked: false })).toHaveLength(4);
  });

  test("Talk shows tonight's if-then rules", async () => {
    await openTalk({ Plan: [PLAN] });
    expect(
      screen.getByText("If they order a round, then I pick my own"),
    ).toBeOnTheScreen();
  });

  test("Talk shows tonight's future note", async () => {
    await openTalk({ Plan: [PLAN] });
    expect(
      screen.getByText("You never regret a clear morning."),
    ).toBeOnTheScreen();
  });
});

describe("the urge record", () => {
  test("it is saved as abandoned when the flow opens", async () => {
    await openBreathe();
    expect(await loadUrges()).toMatchObject([
      { outcome: "abandoned", endedAt: null },
    ]);
  });

  test("closing early ends it as abandoned", async () => {
    await openBreathe();
    await pressControl("Close");
    expect(await loadUrges()).toMatchObject([
      {
        outcome: "abandoned",
        endedAt: expect.stringMatching(/^2027-01-20T12:00/),
      },
    ]);
  });

  test("closing reports a failed write", async () => {
    await openBreathe();
    setMode("database", "writes-fail");
    await pressControl("Close");
    expect(
      screen.getByText(/couldn't be added to your history/),
    ).toBeOnTheScreen();
  });

  test("answers are saved before Save is pressed", async () => {
    await openDone();
    await pressControl("6 of 10", "radio");
    await pressControl("Tired", "checkbox");
    await pressControl("Grounding", "checkbox");
    expect(await loadUrges()).toMatchObject([
      {
        outcome: "rode_out",
        intensity: 6,
        triggers: ["Tired"],
        helped: ["grounding"],
      },
    ]);
  });

  test("Still craving continues the same urge", async () => {
    await openDone();
    await pressControl("Still craving");
    expect(await loadUrges()).toMatchObject([{ outcome: "abandoned" }]);
  });

  test("I drank sets the outcome to drank", async () => {
    await openDone();
    await pressControl("I drank");
    expect(await loadUrges()).toMatchObject([{ outcome: "drank" }]);
  });
});

describe("Done", () => {
  test("the total counts only urges that were ridden out", async () => {
    await openDone({
      Urge: ["rode_out", "rode_out", "drank", "abandoned"].map((outcome) =>
        createUrge({ outcome }),
      ),
    });
    expect(
      screen.getByText("The urge passed. That makes 3 so far."),
    ).toBeOnTheScreen();
  });

  test("Save needs no answers", async () => {
    await openDone();
    await pressControl("Save");
    expect(getRouteName()).toBe("Today");
  });

  test("Save includes a trigger that was typed and not yet added", async () => {
    await openDone();
    await pressControl("Add your own trigger");
    await typeText("Add your own trigger", "Football");
    await pressControl("Save");
    expect(await loadUrges()).toMatchObject([{ triggers: ["Football"] }]);
  });

  test("Save refuses a 41-character trigger", async () => {
    await openDone();
    await pressControl("Add your own trigger");
    await typeText("Add your own trigger", "a".repeat(41));
    await pressControl("Save");
    expect(
      screen.getByText(
        "Check what set it off. Keep this to 40 characters or fewer.",
      ),
    ).toBeOnTheScreen();
  });

  test("an invalid trigger does not block the other answers", async () => {
    await openDone();
    await pressControl("Add your own trigger");
    await typeText("Add your own trigger", "a".repeat(41));
    await pressControl("6 of 10", "radio");
    expect(await loadUrges()).toMatchObject([{ intensity: 6, triggers: [] }]);
  });

  test("a failed Save keeps the answers on screen", async () => {
    await openDone();
    setMode("database", "writes-fail");
    await pressControl("6 of 10", "radio");
    await pressControl("Save");
    expect(screen.getByRole("radio", { name: "6 of 10" })).toBeChecked();
  });

  test("pressing the selected intensity clears it", async () => {
    await openDone();
    await pressControl("6 of 10", "radio");
    await pressControl("6 of 10", "radio");
    expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  });

  test("an earlier trigger is suggested", async () => {
    await openDone({ Urge: [createUrge({ triggers: ["Football"] })] });
    expect(
      screen.getByRole("checkbox", { name: "Football" }),
    ).toBeOnTheScreen();
  });

  test("I drank opens the drinking day sheet", async () => {
    await openDone();
    await pressControl("I drank");
    expect(useDrinkDaySheetStore.getState().isOpen).toBe(true);
  });

  test("without reasons it offers to write one", async () => {
    await openDone({ Reason: [] });
    await pressControl("Write a reason");
    expect(getRouteName()).toBe("ReasonEditor");
  });
});

describe("an anonymous flow", () => {
  const openAnonymousFlow = async () => {
    await renderToday();
    await act(async () =>
      mainNavigation.navigate("Craving", { step: "reason", isAnonymous: true }),
    );
  };

  test("it shows no reason", async () => {
    await openAnonymousFlow();
    expect(screen.queryByText("Clear mornings")).toBeNull();
  });

  test("it saves no urge", async () => {
    await openAnonymousFlow();
    await pressControl("I'm okay now");
    expect(await loadUrges()).toEqual([]);
  });

  test("before Setup, leaving Breathe closes it", async () => {
    await renderApp();
    await pressControl("Need a minute");
    await pressControl("I'm okay now");
    expect(getRouteName()).toBe("Setup");
  });
});
