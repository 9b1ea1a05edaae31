const createAlternateIcon = (name, androidOptions) => {
  const basePath = `./assets/icons/${name.toLowerCase()}`;
  return {
    name,
    ios: `${basePath}.png`,
    android: {
      foregroundImage: `${basePath}-adaptive.png`,
      // The foreground is opaque, but the plugin writes an adaptive icon only if this is set.
      backgroundColor: "#050816",
      monochromeImage: "./assets/monochrome-icon.png",
      ...androidOptions,
    },
  };
};

/** The `plugins` entry of the app config. Paths are relative to `client/`. */
const APP_ICON_PLUGIN = [
  "./plugins/withAppIcons.js",
  [
    createAlternateIcon("Daybreak"),
    createAlternateIcon("Blush"),
    createAlternateIcon("Moonlight"),
    createAlternateIcon("Plain", {
      monochromeImage: "./assets/icons/plain-monochrome.png",
    }),
  ],
];

module.exports = { APP_ICON_PLUGIN };
