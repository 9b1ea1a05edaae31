import { openTab, pressControl } from "./actions";

export const openInsights = async (page) => {
  await openTab(page, "Journey");
  await openTab(page, "Insights");
};

export const openPaywall = async (page) => {
  await pressControl(page, "Settings");
  await pressControl(page, /^Morrow Premium/);
};

export const openUrgeHistory = async (page) => {
  await openTab(page, "Journey");
  await pressControl(page, /^Craving history/);
};
