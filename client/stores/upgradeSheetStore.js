import { createStore } from "./createStore";

export const useUpgradeSheetStore = createStore({ isOpen: false });

export const openUpgradeSheet = () =>
  useUpgradeSheetStore.setState({ isOpen: true });

export const closeUpgradeSheet = () =>
  useUpgradeSheetStore.setState({ isOpen: false });
