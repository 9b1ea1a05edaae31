export const resetAppIcon = async () => {};
