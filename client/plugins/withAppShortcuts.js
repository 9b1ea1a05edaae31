const fs = require("node:fs");
const path = require("node:path");
const { IOSConfig } = require("expo/config-plugins");

const FILE_NAME = "MorrowShortcuts.swift";

/** Compiles the App Shortcuts provider into the app alone. A `_shared` file would also join the extension. */
module.exports = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: FILE_NAME,
    contents: fs.readFileSync(
      path.join(__dirname, "../targets/app", FILE_NAME),
      "utf8",
    ),
    overwrite: true,
  });
