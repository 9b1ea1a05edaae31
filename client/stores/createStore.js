import { create } from "zustand";

const stores = [];

/** Creates a zustand store that `resetStores` returns to `initialState`. */
export const createStore = (initialState) => {
  const store = create(() => initialState);
  stores.push(store);
  return store;
};

export const resetStores = () => {
  for (const store of stores) {
    store.setState(store.getInitialState(), true);
  }
};
