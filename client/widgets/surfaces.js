/** "iPhone16,1" is the iPhone 15 Pro. It and every later model have an Action button. */
const FIRST_ACTION_BUTTON_GENERATION = 16;
const FIRST_ANDROID_SHORTCUT_API_LEVEL = 25;

const listSupported = (supportBySurface) =>
  Object.keys(supportBySurface).filter((surface) => supportBySurface[surface]);

export const listIosSurfaces = ({
  majorVersion,
  modelIdentifier,
  isWatchPaired,
}) => {
  const generation = Number(modelIdentifier.match(/^iPhone(\d+),/)?.[1]);
  return listSupported({
    homeScreen: true,
    lockScreen: true,
    standBy: majorVersion >= 17,
    control: majorVersion >= 18,
    actionButton: generation >= FIRST_ACTION_BUTTON_GENERATION,
    siri: true,
    quickAction: true,
    watch: isWatchPaired,
    focus: true,
  });
};

export const listAndroidSurfaces = ({ apiLevel }) =>
  listSupported({
    androidWidget: true,
    quickAction: apiLevel >= FIRST_ANDROID_SHORTCUT_API_LEVEL,
  });
