export const openUpgradeSheet = () => {};
