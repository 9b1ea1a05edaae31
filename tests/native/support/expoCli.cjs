const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const ROOT_DIRECTORY = path.join(__dirname, "../../..");
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, "client");
const PLATFORMS = ["ios", "android"];
const PREBUILD_EXCLUSIONS = ["ios", "android", "node_modules", ".expo", "dist"];

/** Returns a new directory that is removed when the process exits. */
const createTemporaryDirectory = () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "morrow-native-"));
  process.on("exit", () =>
    fs.rmSync(directory, { recursive: true, force: true }),
  );
  return directory;
};

const runCli = (cliPath, cliArguments, cwd) =>
  execFileSync(process.execPath, [require.resolve(cliPath), ...cliArguments], {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });

/** Prebuild writes into its project, so it runs in a copy of client/. Returns the copy's path. */
const prebuildCopy = (platform) => {
  const workspaceDirectory = createTemporaryDirectory();
  const projectDirectory = path.join(workspaceDirectory, "client");
  fs.cpSync(CLIENT_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) =>
      !PREBUILD_EXCLUSIONS.includes(path.relative(CLIENT_DIRECTORY, source)),
  });
  fs.symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(workspaceDirectory, "node_modules"),
    "junction",
  );
  runCli(
    "expo/bin/cli",
    ["prebuild", "--no-install", "--platform", platform],
    projectDirectory,
  );
  return projectDirectory;
};

/** Returns the Swift classes that Expo registers as modules of the iOS app. */
const listAppleModuleClasses = () => {
  const output = runCli(
    "expo/bin/autolinking",
    ["resolve", "--platform", "apple", "--json"],
    CLIENT_DIRECTORY,
  );
  return JSON.parse(output).modules.flatMap(({ modules }) =>
    modules.map((module) => module.class),
  );
};

/** Returns the React Native packages that are linked into the app on `platform`. */
const listLinkedPackages = (platform) => {
  const output = runCli(
    "expo/bin/autolinking",
    ["react-native-config", "--platform", platform, "--json"],
    CLIENT_DIRECTORY,
  );
  return Object.keys(JSON.parse(output).dependencies);
};

/** Exports the workspace for both phones. Returns `{ bundlePath, sourceMap, assetPaths }` by platform. */
const exportBundles = (workspace, { isBytecode = false } = {}) => {
  const outputDirectory = createTemporaryDirectory();
  runCli(
    "expo/bin/cli",
    [
      "export",
      ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
      "--source-maps",
      "--output-dir",
      outputDirectory,
      ...(isBytecode ? [] : ["--no-bytecode"]),
    ],
    path.join(ROOT_DIRECTORY, workspace),
  );
  const readJson = (fileName) =>
    JSON.parse(fs.readFileSync(path.join(outputDirectory, fileName), "utf8"));
  return Object.fromEntries(
    Object.entries(readJson("metadata.json").fileMetadata).map(
      ([platform, { bundle, assets }]) => [
        platform,
        {
          bundlePath: path.join(outputDirectory, bundle),
          sourceMap: readJson(`${bundle}.map`),
          assetPaths: [
            ...new Set(
              assets.map((asset) => path.join(outputDirectory, asset.path)),
            ),
          ],
        },
      ],
    ),
  );
};

module.exports = {
  CLIENT_DIRECTORY,
  PLATFORMS,
  exportBundles,
  listAppleModuleClasses,
  listLinkedPackages,
  prebuildCopy,
};
