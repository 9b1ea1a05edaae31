const DrinkDaySheetHost = () => null;

export default DrinkDaySheetHost;
