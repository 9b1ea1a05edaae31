import { DEFAULT_APP_ICON } from "../../stores/appIcon";

/** Each `id` other than the default is an icon name in plugins/appIcons.js. */
export const APP_ICON_OPTIONS = [
  {
    id: DEFAULT_APP_ICON,
    title: "Sunrise",
    description: "The original",
    preview: require("../../assets/icons/sunrise-preview.jpg"),
  },
  {
    id: "Daybreak",
    title: "Daybreak",
    description: "A clear morning",
    preview: require("../../assets/icons/daybreak-preview.jpg"),
  },
  {
    id: "Blush",
    title: "Blush",
    description: "Soft first light",
    preview: require("../../assets/icons/blush-preview.jpg"),
  },
  {
    id: "Moonlight",
    title: "Moonlight",
    description: "A quiet night in",
    preview: require("../../assets/icons/moonlight-preview.jpg"),
  },
  {
    id: "Plain",
    title: "Plain",
    description: "Draws no attention",
    preview: require("../../assets/icons/plain-preview.jpg"),
  },
];

export const getAppIconOption = (appIcon) =>
  APP_ICON_OPTIONS.find(({ id }) => id === appIcon) ?? APP_ICON_OPTIONS[0];
