import { defineMode } from "./fakeModes";

const getAppIconMode = defineMode("appIcons", ["succeed", "refused"]);

export const createAppIconFake = () => {
  let iconName = null;
  return {
    setIcon: async (name) => {
      if (getAppIconMode() === "refused") {
        throw new Error('The appIcons mode is "refused"');
      }
      iconName = name;
    },
    getIconName: () => iconName,
  };
};
