import { useUpgradeSheetStore } from "../../stores/upgradeSheetStore";
import UpgradeSheet from "./components/UpgradeSheet";

const UpgradeSheetHost = () => {
  const isOpen = useUpgradeSheetStore((state) => state.isOpen);
  return isOpen && <UpgradeSheet />;
};

export default UpgradeSheetHost;
