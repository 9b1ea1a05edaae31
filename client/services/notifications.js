// Local notifications only. On import, expo-notifications contacts Expo's push service only if
// `getExpoPushTokenAsync` has stored a registration, and this app never calls it.
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "reminders";

/** Android needs the channel before it shows the permission prompt or a notification. */
const createChannel = async () => {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
};

// Android 13 reports "denied" before the first prompt, so `canAskAgain` decides.
const toPermission = ({ status, canAskAgain }) => {
  if (status === "granted") {
    return "granted";
  }
  return canAskAgain ? "undetermined" : "denied";
};

/** Replaces any scheduled notification that has the same `id`. */
const scheduleNotification = async (id, text, trigger) => {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { body: text, sound: "default" },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
};

/** Calls `listener(id)` for the tap that launched the app and for each later one. Returns the unsubscribe function. */
const subscribeToTaps = (listener) => {
  const handleResponse = ({ notification }) => {
    Notifications.clearLastNotificationResponse();
    listener(notification.request.identifier);
  };
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
};

export const createNotificationService = () => {
  // Without a handler, a reminder that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () =>
      toPermission(await Notifications.getPermissionsAsync()),

    requestPermission: async () => {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    schedule: (id, date, text) =>
      scheduleNotification(id, text, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
      }),

    scheduleDailyReminder: (id, time, text) => {
      const [hour, minute] = time.split(":").map(Number);
      return scheduleNotification(id, text, {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        hour,
        minute,
      });
    },

    listScheduledIds: async () => {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },

    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

    cancelAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    subscribeToTaps,

    openSettings: () => Linking.openSettings(),
  };
};
