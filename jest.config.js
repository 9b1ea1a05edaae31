const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@noble",
  "@scure",
  "@gorhom",
  "@callstack",
  "@bacons",
  "react-error-boundary",
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/tests", "<rootDir>/client", "<rootDir>/dev"],
  testMatch: ["<rootDir>/tests/**/*.test.js"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/tests/support/setup.js"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
  ],
});

// Worker processes inherit the time zone, so results do not depend on the machine's.
process.env.TZ = "Europe/London";

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, a test that imports the app first waits for Babel.
  testTimeout: 180_000,
};
