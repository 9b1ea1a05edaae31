import DeleteDataScreen from "./DeleteDataScreen";
import ExportScreen from "./ExportScreen";
import PrivacyScreen from "./PrivacyScreen";
import RestoreScreen from "./RestoreScreen";

export const DATA_ROUTES = [
  { name: "Export", component: ExportScreen },
  { name: "Privacy", component: PrivacyScreen },
  { name: "DeleteData", component: DeleteDataScreen },
];

export const RESTORE_ROUTES = [{ name: "Restore", component: RestoreScreen }];
