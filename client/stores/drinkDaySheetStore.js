export const openDrinkDaySheet = () => {};
