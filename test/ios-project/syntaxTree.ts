import { readFileSync } from 'node:fs';

import { Language, Parser } from 'web-tree-sitter';

/** Returns the root node. `languageName` is a tree-sitter grammar, such as `swift` or `ruby`. */
export async function parseFile(filePath, languageName) {
  await Parser.init();
  const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${languageName}.wasm`);
  const parser = new Parser();
  parser.setLanguage(await loadLanguage(grammarPath));
  return parser.parse(readFileSync(filePath, 'utf8')).rootNode;
}

const languagesByPath = {};

function loadLanguage(grammarPath) {
  languagesByPath[grammarPath] ??= Language.load(readFileSync(grammarPath));
  return languagesByPath[grammarPath];
}

export function listSyntaxErrors(node) {
  if (!node.hasError) return [];
  const childErrors = node.children.flatMap(listSyntaxErrors);
  return childErrors.length > 0
    ? childErrors
    : [`line ${node.startPosition.row + 1}: ${node.text}`];
}
