const DataSection = () => null;

export default DataSection;
