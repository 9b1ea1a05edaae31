import { getServices } from "./dependencies";
import { updateSettings } from "./settingsStore";

export const DEFAULT_APP_ICON = "default";

/** `appIcon` is `DEFAULT_APP_ICON` or a name in plugins/appIcons.js. */
export const changeAppIcon = async (appIcon) => {
  await getServices().appIcons.setIcon(
    appIcon === DEFAULT_APP_ICON ? null : appIcon,
  );
  await updateSettings({ appIcon });
};

/** Never rejects, so that a refused icon change cannot interrupt the deletion of data. */
export const resetAppIcon = () =>
  changeAppIcon(DEFAULT_APP_ICON).catch(() => {});
