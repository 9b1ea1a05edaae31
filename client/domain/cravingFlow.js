import prompts from "../content/cravingPrompts.json";

export const CRAVING_STEPS = ["reason", "breathe", "ground", "talk", "done"];

const listPages = (step, pageCount = 1) =>
  Array.from({ length: pageCount }, (_, promptIndex) => ({
    step,
    promptIndex,
  }));

/** A page is one prompt of one step. */
const PAGES = [
  ...listPages("reason"),
  ...listPages("breathe"),
  ...listPages("ground", prompts.ground.length),
  ...listPages("talk", prompts.talk.length),
  ...listPages("done"),
];

const findPageIndex = (step) => PAGES.findIndex((page) => page.step === step);

const DONE_PAGE_INDEX = findPageIndex("done");

/** Returns the state of a flow that opens on `step` at the ISO timestamp `startedAt`. */
export const createCravingFlow = ({ step, urgeId, startedAt }) => ({
  firstPageIndex: findPageIndex(step),
  pageIndex: findPageIndex(step),
  urge: {
    id: urgeId,
    startedAt,
    endedAt: null,
    intensity: null,
    triggers: [],
    helped: [],
    outcome: "abandoned",
  },
});

/** Returns `{ step, promptIndex }`. */
export const getCurrentPage = (flow) => PAGES[flow.pageIndex];

/** False on the page that the flow opened on and on Done, where Back closes the flow. */
export const hasPreviousPage = ({ pageIndex, firstPageIndex }) =>
  pageIndex > firstPageIndex && pageIndex < DONE_PAGE_INDEX;

const updateUrge = (flow, changes) => ({
  ...flow,
  urge: { ...flow.urge, ...changes },
});

const finishFlow = (flow, endedAt) => ({
  ...updateUrge(flow, { outcome: "rode_out", endedAt }),
  pageIndex: DONE_PAGE_INDEX,
});

/** `action.timestamp` is the ISO time of a "next" or "finish" action. */
export const reduceCravingFlow = (flow, action) => {
  switch (action.type) {
    case "next":
      return flow.pageIndex + 1 < DONE_PAGE_INDEX
        ? { ...flow, pageIndex: flow.pageIndex + 1 }
        : finishFlow(flow, action.timestamp);
    case "previous":
      return hasPreviousPage(flow)
        ? { ...flow, pageIndex: flow.pageIndex - 1 }
        : flow;
    case "finish":
      return finishFlow(flow, action.timestamp);
    case "restartBreathing":
      return {
        ...updateUrge(flow, { outcome: "abandoned", endedAt: null }),
        pageIndex: findPageIndex("breathe"),
      };
    case "answer":
      return updateUrge(flow, action.answers);
    default:
      throw new Error(`Unknown craving flow action.type "${action.type}"`);
  }
};
