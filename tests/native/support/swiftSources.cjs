const fs = require("node:fs");
const path = require("node:path");

const CLIENT_DIRECTORY = path.join(__dirname, "../../../client");

/** Returns the path of each Swift source, relative to client/. */
const listSwiftPaths = () =>
  ["targets", "modules"].flatMap((directory) =>
    fs
      .readdirSync(path.join(CLIENT_DIRECTORY, directory), { recursive: true })
      .filter((fileName) => fileName.endsWith(".swift"))
      .map((fileName) => path.join(directory, fileName)),
  );

const readClientFile = (filePath) =>
  fs.readFileSync(path.join(CLIENT_DIRECTORY, filePath), "utf8");

module.exports = { listSwiftPaths, readClientFile };
