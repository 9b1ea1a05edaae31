import { createAppIconFake } from "./appIcons.fake";
import { createAuthenticationFake } from "./authentication.fake";
import { createBillingFake } from "./billing.fake";
import { createCalendarFake } from "./calendar.fake";
import { createDatabaseFake } from "./database.fake";
import DatePickerFake from "./datePicker.fake";
import { createFileFake } from "./files.fake";
import { createNotificationFake } from "./notify.fake";
import { createScreenPrivacyFake } from "./screenPrivacy.fake";
import { createSecureStorageFake } from "./secureStorage.fake";
import { createSyncFake } from "./sync.fake";
import { createViewCaptureFake } from "./viewCapture.fake";
import { createWidgetFake } from "./widgets.fake";

/** The services of the browser preview and of Jest. `openConnection` opens a real SQLite database. */
export const createFakeServices = (openConnection) => ({
  appIcons: createAppIconFake(),
  authentication: createAuthenticationFake(),
  billing: createBillingFake(),
  calendar: createCalendarFake(),
  database: createDatabaseFake(openConnection),
  DatePicker: DatePickerFake,
  files: createFileFake(),
  notifications: createNotificationFake(),
  screenPrivacy: createScreenPrivacyFake(),
  secureStorage: createSecureStorageFake(),
  syncTransport: createSyncFake(),
  viewCapture: createViewCaptureFake(),
  widgets: createWidgetFake(),
});
