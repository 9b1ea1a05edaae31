import { getAppIconName, setAlternateAppIcon } from "expo-alternate-app-icons";

export const createAppIconService = () => {
  let requestedName;

  return {
    /** `name` is an alternate icon's name, or null for the default icon. */
    setIcon: async (name) => {
      const currentName = getAppIconName();
      // On Android the library reads the icon from the running activity. A second change
      // before that activity restarts would leave two launcher icons enabled.
      if (requestedName !== undefined && requestedName !== currentName) {
        throw new Error(
          `The change to icon "${requestedName}" requires an activity restart`,
        );
      }
      // iOS shows a system alert for each change.
      if (name !== currentName) {
        await setAlternateAppIcon(name);
        requestedName = name;
      }
    },
  };
};
