import { resetStores } from "../../client/stores/createStore";
import { openDatabase, setServices } from "../../client/stores/dependencies";
import { loadEntitlement } from "../../client/stores/entitlementStore";
import { loadSettings } from "../../client/stores/settingsStore";
import { useClockStore } from "../../client/stores/clockStore";
import { refreshRecords } from "../../client/stores/recordStore";
import { getLocalDate } from "../../client/domain/dates";
import { createFakeServices } from "../../dev/createFakeServices";
import { loadFixture } from "../../dev/fixtures/loadFixture";
import { openSqliteConnection } from "./sqliteConnection";

/** A Wednesday, in Europe/London. */
const DEFAULT_NOW = "2027-01-20T12:00:00";

afterEach(() => {
  jest.useRealTimers();
});

/**
 * Sets fake timers to `now` and returns fake services over a new in-memory database.
 * `services` replaces services by name. The other options are the overrides of `loadFixture`.
 */
export const createTestServices = async ({
  now = DEFAULT_NOW,
  fixture = "fresh",
  services: replacedServices,
  ...overrides
} = {}) => {
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices(openSqliteConnection);
  await loadFixture(services, fixture, overrides);
  return { ...services, ...replacedServices };
};

/** Loads the stores without rendering and without background tasks. Returns the services. */
export const setUpStores = async (options) => {
  const services = await createTestServices(options);
  resetStores();
  useClockStore.setState({ now: Date.now(), today: getLocalDate(Date.now()) });
  setServices(services);
  await Promise.all([openDatabase(), loadSettings(), loadEntitlement()]);
  await refreshRecords();
  return services;
};
