import { addNetworkStateListener } from "expo-network";
import { createHttpClient } from "../sync/httpClient";

const subscribeToReconnect = (listener) => {
  const subscription = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) {
      listener();
    }
  });
  return () => subscription.remove();
};

export const createServerTransport = (serverUrl) => ({
  isAvailable: true,
  subscribeToReconnect,
  ...createHttpClient(serverUrl),
});

/** The release transport. Without an HTTPS `serverUrl`, sync is not available. */
export const createSyncTransport = (
  serverUrl = process.env.EXPO_PUBLIC_SYNC_URL,
) =>
  serverUrl?.startsWith("https://")
    ? createServerTransport(serverUrl)
    : { isAvailable: false };
