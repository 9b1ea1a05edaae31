/** The wording of each result of `getSyncStatus`. */
export const STATUS_TEXT = {
  synced: {
    icon: "cloud-done-outline",
    color: "secondary",
    title: "Up to date",
    message: "New changes sync by themselves.",
  },
  syncing: {
    icon: "sync-outline",
    color: "secondary",
    title: "Syncing",
    message: "You can keep using Morrow.",
  },
  offline: {
    icon: "cloud-offline-outline",
    color: "tertiary",
    title: "No connection",
    message:
      "Nothing is lost. Morrow will carry on as soon as you're back online.",
  },
  failing: {
    icon: "cloudy-night-outline",
    color: "tertiary",
    title: "Can't sync right now",
    message:
      "The sync service isn't responding. Nothing is lost, and Morrow will keep trying.",
  },
  full: {
    icon: "alert-circle-outline",
    color: "danger",
    title: "Synced copy is full",
    message:
      "New changes are safe on this phone but can't be synced. You can still export everything from Settings.",
  },
  deviceError: {
    icon: "alert-circle-outline",
    color: "danger",
    title: "Sync couldn't finish",
    message: "Check that this phone has free space. Morrow will keep trying.",
  },
  incomplete: {
    icon: "phone-portrait-outline",
    color: "tertiary",
    title: "Waiting for your other phone",
    message: "Open Morrow there and let it finish syncing.",
  },
  conflict: {
    icon: "calendar-outline",
    color: "primary",
    title: "Choose your start date",
    message:
      "This phone and your synced copy begin on different days. Sync carries on once you choose.",
  },
};
