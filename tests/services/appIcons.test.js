import { readFileSync } from "node:fs";
import path from "node:path";
import { APP_ICON_PLUGIN } from "../../client/plugins/appIcons";
import { APP_ICON_OPTIONS } from "../../client/screens/Paywall/appIconOptions";
import { createAppIconService } from "../../client/services/appIcons";

// Only the native module is replaced, so the library's JavaScript API runs.
jest.mock("expo-alternate-app-icons/build/ExpoAlternateAppIconsModule", () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

const nativeModule = jest.requireMock(
  "expo-alternate-app-icons/build/ExpoAlternateAppIconsModule",
);
const [, alternateIcons] = APP_ICON_PLUGIN;

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

beforeEach(() => {
  nativeModule.getAppIconName.mockReset().mockReturnValue(null);
  nativeModule.setAlternateAppIcon.mockReset();
});

test("setIcon passes the name to the native module", async () => {
  await createAppIconService().setIcon("Plain");
  expect(nativeModule.setAlternateAppIcon.mock.calls).toEqual([["Plain"]]);
});

test("setIcon skips the icon that is already in use", async () => {
  await createAppIconService().setIcon(null);
  expect(nativeModule.setAlternateAppIcon).not.toHaveBeenCalled();
});

test("setIcon makes a second change once the first has taken effect", async () => {
  const service = createAppIconService();
  await service.setIcon("Plain");
  nativeModule.getAppIconName.mockReturnValue("Plain");
  await service.setIcon(null);
  expect(nativeModule.setAlternateAppIcon).toHaveBeenLastCalledWith(null);
});

test("setIcon rejects a second change before the activity restarts", async () => {
  const service = createAppIconService();
  await service.setIcon("Plain");
  await expect(service.setIcon("Blush")).rejects.toThrow("activity restart");
});

test("the picker offers the default and every icon that the plugin installs", () => {
  expect(APP_ICON_OPTIONS.map(({ id }) => id)).toEqual([
    "default",
    ...alternateIcons.map(({ name }) => name),
  ]);
});

test.each(["./assets/icon.png", ...alternateIcons.map(({ ios }) => ios)])(
  "%s has no alpha channel",
  (iconPath) => {
    const png = readFileSync(path.join(__dirname, "../../client", iconPath));
    expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  },
);
