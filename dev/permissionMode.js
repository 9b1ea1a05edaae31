import { defineMode, setMode } from "./fakeModes";

const ANSWERS_BY_MODE = { "will-grant": "granted", "will-deny": "denied" };

/**
 * Registers the mode `name` of a fake that needs a permission. In the two "will-" modes the
 * user has not been asked yet. In each of `otherModes` the permission is granted.
 */
export const definePermissionMode = (name, otherModes) => {
  const getMode = defineMode(name, [
    ...Object.keys(ANSWERS_BY_MODE),
    "granted",
    "denied",
    ...otherModes,
  ]);

  const getPermission = async () => {
    if (getMode() in ANSWERS_BY_MODE) {
      return "undetermined";
    }
    return getMode() === "denied" ? "denied" : "granted";
  };

  return {
    getMode,
    permissionMethods: {
      getPermission,
      requestPermission: () => {
        setMode(name, ANSWERS_BY_MODE[getMode()] ?? getMode());
        return getPermission();
      },
      // Simulates a user who grants the permission there. The app reads it on resume.
      openSettings: async () => setMode(name, "granted"),
    },
  };
};
