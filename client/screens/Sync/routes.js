import SyncJoinScreen from "./SyncJoinScreen";
import SyncScreen from "./SyncScreen";

export const SYNC_ROUTES = [{ name: "Sync", component: SyncScreen }];

export const SYNC_JOIN_ROUTES = [
  { name: "SyncJoin", component: SyncJoinScreen },
];
