import { createAppIconService } from "./appIcons";
import { createAuthenticationService } from "./authentication";
import { createBillingService } from "./billing";
import { createCalendarService } from "./calendar";
import { createDatabaseService } from "./database";
import DatePicker from "./DatePicker";
import { createFileService } from "./files";
import { createNotificationService } from "./notifications";
import { createScreenPrivacyService } from "./screenPrivacy";
import { createSecureStorageService } from "./secureStorage";
import { createSyncTransport } from "./syncTransport";
import { createViewCaptureService } from "./viewCapture";
import { createWidgetService } from "./widgets";

export const createServices = () => ({
  appIcons: createAppIconService(),
  authentication: createAuthenticationService(),
  billing: createBillingService(),
  calendar: createCalendarService(),
  database: createDatabaseService(),
  DatePicker,
  files: createFileService(),
  notifications: createNotificationService(),
  screenPrivacy: createScreenPrivacyService(),
  secureStorage: createSecureStorageService(),
  syncTransport: createSyncTransport(),
  viewCapture: createViewCaptureService(),
  widgets: createWidgetService(),
});
