import { createSyncFake } from "./sync.fake";

export const createDevSyncTransport = () => createSyncFake();
