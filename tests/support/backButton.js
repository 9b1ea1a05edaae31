import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { advanceTime } from "./renderApp";

const backListeners = new Set();

beforeEach(() => {
  backListeners.clear();
  jest
    .spyOn(BackHandler, "addEventListener")
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return { remove: () => backListeners.delete(listener) };
    });
});

/** Calls the listeners as Android does: latest first, until one returns true. */
export const pressBackButton = async () => {
  await act(async () => [...backListeners].findLast((listener) => listener()));
  await advanceTime(50);
};
