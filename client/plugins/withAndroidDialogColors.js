const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/**
 * Colours the date and time dialogs, which inherit the dark app theme. The date picker's own
 * plugin is not used because it gives them a light parent theme.
 */
module.exports = (config, { accentColor, backgroundColor }) =>
  withAndroidStyles(config, (modConfig) => {
    const valuesByName = {
      colorAccent: accentColor,
      "android:colorBackgroundFloating": backgroundColor,
    };
    for (const [name, value] of Object.entries(valuesByName)) {
      modConfig.modResults = assignStylesValue(modConfig.modResults, {
        add: true,
        parent: getAppThemeGroup(),
        name,
        value,
      });
    }
    return modConfig;
  });
