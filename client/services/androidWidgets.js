import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from "react-native-android-widget";
import { getLocalDate } from "../domain/dates";
import AndroidWidget from "../widgets/AndroidWidget";
import { listAndroidSurfaces } from "../widgets/surfaces";

/** The widget's `name` in app.config.js. */
const WIDGET_NAME = "DayCount";
const SNAPSHOT_KEY = "widgetSnapshot";

const renderSnapshot = (snapshot, { width, height }) => (
  <AndroidWidget
    snapshot={snapshot}
    today={getLocalDate(Date.now())}
    width={width}
    height={height}
  />
);

/** Registers the headless task that redraws the widget with the app closed. Call it in the entry module. */
export const registerAndroidWidgetTask = () =>
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const snapshot = JSON.parse(await AsyncStorage.getItem(SNAPSHOT_KEY));
    renderWidget(renderSnapshot(snapshot, widgetInfo));
  });

export const createAndroidWidgetService = () => ({
  writeSnapshot: async (snapshot) => {
    // The widget shows no plan, so no plan text is stored for it.
    await AsyncStorage.setItem(
      SNAPSHOT_KEY,
      JSON.stringify({ ...snapshot, plans: [] }),
    );
    await requestWidgetUpdate({
      widgetName: WIDGET_NAME,
      renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
    });
  },

  getSystemState: async () => ({
    isFocusActive: false,
    surfaces: listAndroidSurfaces({ apiLevel: Platform.Version }),
  }),

  // Nothing in the system state changes while the app runs.
  subscribeToSystemState: () => () => {},

  // The widget and the app-icon shortcut open ordinary links.
  subscribeToShortcutLinks: () => () => {},

  requestWidgetPlacement: () => requestPinWidget({ widgetName: WIDGET_NAME }),
});
