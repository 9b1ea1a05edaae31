import assert from "node:assert/strict";
import { test } from "node:test";
import { listLinkedPackages } from "./support/expoCli.cjs";

const WATCH_PACKAGE = "react-native-watch-connectivity";

test("Android does not link the watch library, whose Android module does not compile", () => {
  assert.ok(!listLinkedPackages("android").includes(WATCH_PACKAGE));
});

test("iOS links the watch library", () => {
  assert.ok(listLinkedPackages("ios").includes(WATCH_PACKAGE));
});
