import {
  createCravingFlow,
  getCurrentPage,
  hasPreviousPage,
  reduceCravingFlow,
} from "../../client/domain/cravingFlow";

const ENDED_AT = "2027-01-20T12:05:00.000Z";
const NEXT = { type: "next", timestamp: ENDED_AT };
const FINISH = { type: "finish", timestamp: ENDED_AT };
const PREVIOUS = { type: "previous" };
const RESTART = { type: "restartBreathing" };

const runFlow = (step, actions = []) =>
  actions.reduce(
    reduceCravingFlow,
    createCravingFlow({
      step,
      urgeId: "urge-1",
      startedAt: "2027-01-20T12:00:00.000Z",
    }),
  );

const repeatAction = (action, count) => Array(count).fill(action);

test("a new flow holds an abandoned urge", () => {
  expect(runFlow("reason").urge).toEqual({
    id: "urge-1",
    startedAt: "2027-01-20T12:00:00.000Z",
    endedAt: null,
    intensity: null,
    triggers: [],
    helped: [],
    outcome: "abandoned",
  });
});

test.each([
  [0, "reason", 0],
  [1, "breathe", 0],
  [2, "ground", 0],
  [6, "ground", 4],
  [7, "talk", 0],
  [10, "talk", 3],
  [11, "done", 0],
  [12, "done", 0],
])("%i next actions reach %s prompt %i", (actionCount, step, promptIndex) => {
  const flow = runFlow("reason", repeatAction(NEXT, actionCount));
  expect(getCurrentPage(flow)).toEqual({ step, promptIndex });
});

test("the urge stays abandoned on the last Talk prompt", () => {
  expect(runFlow("reason", repeatAction(NEXT, 10)).urge.outcome).toBe(
    "abandoned",
  );
});

test("next from the last Talk prompt ends the urge as rode_out", () => {
  expect(runFlow("reason", repeatAction(NEXT, 11)).urge).toMatchObject({
    outcome: "rode_out",
    endedAt: ENDED_AT,
  });
});

test.each([0, 1, 2, 7])(
  "finish reaches Done after %i next actions",
  (actionCount) => {
    const flow = runFlow("reason", [
      ...repeatAction(NEXT, actionCount),
      FINISH,
    ]);
    expect(getCurrentPage(flow).step).toBe("done");
  },
);

test("previous from Talk returns to the last Ground prompt", () => {
  const flow = runFlow("reason", [...repeatAction(NEXT, 7), PREVIOUS]);
  expect(getCurrentPage(flow)).toEqual({ step: "ground", promptIndex: 4 });
});

test("previous stays on the step that the flow opened on", () => {
  expect(getCurrentPage(runFlow("breathe", [PREVIOUS])).step).toBe("breathe");
});

test("Done has no previous page", () => {
  expect(hasPreviousPage(runFlow("reason", [FINISH]))).toBe(false);
});

test("restartBreathing returns to Breathe", () => {
  expect(getCurrentPage(runFlow("reason", [FINISH, RESTART])).step).toBe(
    "breathe",
  );
});

test("restartBreathing makes the urge abandoned again", () => {
  expect(runFlow("reason", [FINISH, RESTART]).urge).toMatchObject({
    outcome: "abandoned",
    endedAt: null,
  });
});

test("restartBreathing keeps the answers", () => {
  const answer = { type: "answer", answers: { intensity: 8 } };
  expect(runFlow("reason", [FINISH, answer, RESTART]).urge.intensity).toBe(8);
});
