import { createStore } from "./createStore";

export const useLockStore = createStore({ isLocked: false });

export const startLock = () => () => {};
