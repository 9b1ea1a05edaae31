const AppIconRow = () => null;

export default AppIconRow;
