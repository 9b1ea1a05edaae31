const UpgradeSheetHost = () => null;

export default UpgradeSheetHost;
