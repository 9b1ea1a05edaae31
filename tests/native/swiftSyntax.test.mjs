// The grammar checks syntax only. Types and API use need Xcode.
import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";
import { Language, Parser } from "web-tree-sitter";
import { listSwiftPaths, readClientFile } from "./support/swiftSources.cjs";

const require = createRequire(import.meta.url);

await Parser.init();
const parser = new Parser();
parser.setLanguage(
  await Language.load(
    require.resolve("@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm"),
  ),
);

const listErrorLines = (node) =>
  node.isError || node.isMissing
    ? [node.startPosition.row + 1]
    : node.children.flatMap(listErrorLines);

test("the parser reports a syntax error", () => {
  assert.equal(parser.parse("struct Broken { let = }").rootNode.hasError, true);
});

for (const filePath of listSwiftPaths()) {
  test(`${filePath} parses`, () => {
    const { rootNode } = parser.parse(readClientFile(filePath));
    assert.equal(
      rootNode.hasError,
      false,
      `Syntax errors on lines ${listErrorLines(rootNode)}`,
    );
  });
}
