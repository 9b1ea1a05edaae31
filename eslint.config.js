const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jestPlugin = require("eslint-plugin-jest");
const globals = require("globals");

const forbidImports = (target, sources) => ({
  target: `./client/${target}`,
  from: sources.map((source) => `./client/${source}`),
});

const UI_DIRECTORIES = ["screens", "components", "hooks", "navigation"];

const IMPORT_ZONES = [
  {
    target: "./client",
    from: ["./dev", "./tests", "./e2e", "./bench", "./server"],
  },
  { target: "./server", from: ["./client", "./dev"] },
  forbidImports("domain", [
    ...UI_DIRECTORIES,
    "stores",
    "storage",
    "services",
    "sync",
    "utils",
  ]),
  forbidImports("storage", [...UI_DIRECTORIES, "stores", "services", "sync"]),
  forbidImports("sync", [...UI_DIRECTORIES, "stores", "services"]),
  forbidImports("stores", [...UI_DIRECTORIES, "services"]),
  forbidImports("services", ["screens", "navigation", "stores"]),
  forbidImports("components", ["screens"]),
  ...UI_DIRECTORIES.map((directory) =>
    forbidImports(directory, ["storage", "services"]),
  ),
];

/** Node and Chromium have these, so only a lint rule catches their use. */
const MISSING_HERMES_PROPERTIES = [
  ...[
    "PluralRules",
    "RelativeTimeFormat",
    "ListFormat",
    "DisplayNames",
    "Segmenter",
    "Locale",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "AbortSignal", property: "timeout" },
  { property: "formatToParts" },
  { property: "toSorted" },
].map((restriction) => ({
  ...restriction,
  message: "Hermes does not provide it on both platforms.",
}));

module.exports = defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    "client/ios",
    "client/android",
    "test-results",
    "coverage",
  ]),
  expoConfig,
  {
    rules: {
      "import/named": "error",
      // These two parse every imported package, and `import/named` already covers the app's own modules.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "prefer-const": "error",
      "react/no-unescaped-entities": "off",
    },
  },
  {
    files: ["client/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "crypto",
        "__DEV__",
      ],
      "no-restricted-properties": ["error", ...MISSING_HERMES_PROPERTIES],
      "no-restricted-imports": [
        "error",
        {
          name: "@expo/vector-icons",
          message:
            "The package root bundles every icon font. Use the Icon component.",
        },
        {
          name: "react-native",
          importNames: ["Alert", "Modal"],
          message: "These draw above the lock. Use Dialog or Sheet.",
        },
      ],
    },
  },
  {
    files: ["client/domain/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            "react",
            "react-*",
            "@react-*",
            "expo",
            "expo-*",
            "@expo/*",
            "zustand",
          ],
        },
      ],
    },
  },
  {
    files: [
      "**/*.config.js",
      "**/*.mjs",
      "client/plugins/**",
      "server/**",
      "tests/**",
      "e2e/**",
      "bench/**",
    ],
    languageOptions: { globals: globals.node },
  },
  // Playwright requires an object pattern as the first parameter of a fixture.
  { files: ["e2e/**", "bench/**"], rules: { "no-empty-pattern": "off" } },
  { files: ["tests/**/*.js"], ...jestPlugin.configs["flat/recommended"] },
]);
