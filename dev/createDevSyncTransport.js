import Constants from "expo-constants";
import { Platform } from "react-native";
import { createServerTransport } from "../client/services/syncTransport";
import { createSyncFake } from "./sync.fake";

const isPreview = Platform.OS === "web";

/** The server that `npm run dev` starts is on the host that served this bundle, so a phone reaches it too. */
const getLocalServerUrl = () => {
  const port = process.env.EXPO_PUBLIC_DEV_SYNC_PORT;
  if (!port) {
    return null;
  }
  const { hostname } = isPreview
    ? window.location
    : new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:${port}`;
};

const getPreviewParameter = (name) =>
  isPreview ? new URLSearchParams(window.location.search).get(name) : null;

/** Uses a real server, over HTTP too, if there is an address. Otherwise uses the in-memory fake. */
export const createDevSyncTransport = () => {
  const serverUrl =
    getPreviewParameter("syncUrl") ||
    process.env.EXPO_PUBLIC_SYNC_URL ||
    getLocalServerUrl();
  return serverUrl ? createServerTransport(serverUrl) : createSyncFake();
};
