import { act, renderHook } from "@testing-library/react-native";
import { useTonightPlan } from "../../client/hooks/useTonightPlan";
import { useClockStore } from "../../client/stores/clockStore";
import { setMode } from "../../dev/fakeModes";
import { createPlan } from "../support/factories";
import { advanceTime } from "../support/renderApp";
import { setUpStores } from "../support/testServices";

const PLANS = [
  createPlan({ title: "Lunch", at: "2027-01-20T13:00:00.000Z" }),
  createPlan({ title: "Dinner", at: "2027-01-20T19:30:00.000Z" }),
];

const renderTonightPlan = async () => {
  const useTrackedPlan = jest.fn(useTonightPlan);
  const { result } = renderHook(useTrackedPlan);
  await advanceTime(0);
  return { result, getRenderCount: () => useTrackedPlan.mock.calls.length };
};

const setClock = (timestamp) =>
  act(async () => useClockStore.setState({ now: Date.parse(timestamp) }));

beforeEach(() => setUpStores({ records: { Plan: PLANS } }));

test("a minute that changes nothing causes no render", async () => {
  const { getRenderCount } = await renderTonightPlan();
  const initialRenderCount = getRenderCount();
  await setClock("2027-01-20T12:01Z");
  expect(getRenderCount()).toBe(initialRenderCount);
});

test("the plan advances when its time passes", async () => {
  const { result } = await renderTonightPlan();
  await setClock("2027-01-20T13:00Z");
  expect(result.current.title).toBe("Dinner");
});

test("the result is null when the database cannot be read", async () => {
  setMode("database", "reads-fail");
  const { result } = await renderTonightPlan();
  expect(result.current).toBeNull();
});
