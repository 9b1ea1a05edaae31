const DiscreetModeRow = () => null;

export default DiscreetModeRow;
