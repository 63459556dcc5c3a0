import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setFlagsFromString } from 'node:v8';
import Parser from 'web-tree-sitter';
import { nativeFiles, read } from './project';

// Optimising the Swift grammar takes gigabytes.
setFlagsFromString('--liftoff-only');

function faultsIn(node) {
  if (node.isError || node.isMissing)
    return [`line ${node.startPosition.row + 1}: ${node.text.slice(0, 60)}`];
  return node.children.filter((child) => child.hasError).flatMap(faultsIn);
}

for (const [language, pattern] of [
  ['swift', /\.swift$/],
  ['kotlin', /\.kt$/],
]) {
  test(`every ${language} file parses`, async (t) => {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(
      await Parser.Language.load(require.resolve(`tree-sitter-wasms/out/tree-sitter-${language}.wasm`)),
    );
    const files = nativeFiles(pattern);
    assert.ok(parser.parse(`${read(files[0])} )`).rootNode.hasError, 'the parser must notice a broken file');

    for (const file of files) {
      const { rootNode } = parser.parse(read(file));
      await t.test(file, () => assert.ok(!rootNode.hasError, faultsIn(rootNode).join('\n')));
    }
  });
}
