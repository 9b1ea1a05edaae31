import assert from "node:assert/strict";
import { test } from "node:test";
import { exportBundles, PLATFORMS } from "./support/expoCli.cjs";

const releaseBundles = exportBundles("client");
const devBundles = exportBundles("dev");

/** Source paths are relative to the repository root, for example "/client/App.js". */
const listSources = ({ sourceMap }, prefix) =>
  sourceMap.sources.filter((source) => source.startsWith(prefix));

for (const platform of PLATFORMS) {
  test(`the ${platform} release bundle holds the app`, () => {
    assert.deepEqual(listSources(releaseBundles[platform], "/client/App.js"), [
      "/client/App.js",
    ]);
  });

  test(`the ${platform} release bundle holds no module of dev/`, () => {
    assert.deepEqual(listSources(releaseBundles[platform], "/dev/"), []);
  });

  test(`the ${platform} dev bundle holds the phone entry`, () => {
    assert.deepEqual(listSources(devBundles[platform], "/dev/PhoneApp.js"), [
      "/dev/PhoneApp.js",
    ]);
  });
}
