// Usage: node scripts/checkNativeSyntax.js [DIRECTORY]
// Parses Swift and Kotlin sources. It finds syntax errors only, not wrong names or types.
const fs = require('node:fs');
const path = require('node:path');
const kotlin = require('@ast-grep/lang-kotlin');
const swift = require('@ast-grep/lang-swift');
const { parse, registerDynamicLanguage } = require('@ast-grep/napi');

const LANGUAGE_BY_EXTENSION = { '.kt': 'kotlin', '.swift': 'swift' };

function listSourcePaths(directory) {
  return fs
    .readdirSync(directory, { recursive: true })
    .filter((relativePath) => path.extname(relativePath) in LANGUAGE_BY_EXTENSION)
    .filter((relativePath) => !relativePath.split(path.sep).includes('build'))
    .map((relativePath) => path.join(directory, relativePath));
}

/** The parser marks unexpected text as ERROR and inserts a zero-width leaf for a missing token. */
function isErrorNode(node) {
  const { start, end } = node.range();
  return node.kind() === 'ERROR' || (node.isLeaf() && start.index === end.index);
}

function findErrorNodes(parent) {
  return parent.children().flatMap((node) => (isErrorNode(node) ? [node] : findErrorNodes(node)));
}

function listSyntaxErrors(sourcePath) {
  const language = LANGUAGE_BY_EXTENSION[path.extname(sourcePath)];
  const root = parse(language, fs.readFileSync(sourcePath, 'utf8')).root();
  const errorNodes = root.kind() === 'ERROR' ? [root] : findErrorNodes(root);
  return errorNodes.map((node) => {
    const { line, column } = node.range().start;
    return `${sourcePath}:${line + 1}:${column + 1}: syntax error`;
  });
}

function checkNativeSyntax(directory) {
  registerDynamicLanguage({ kotlin, swift });
  const sourcePaths = listSourcePaths(directory);
  if (sourcePaths.length === 0) {
    throw new Error(`No Swift or Kotlin files in ${directory}`);
  }
  const errors = sourcePaths.flatMap(listSyntaxErrors);
  errors.forEach((error) => console.error(error));
  console.log(`Parsed ${sourcePaths.length} native files; syntax errors: ${errors.length}`);
  process.exitCode = errors.length > 0 ? 1 : 0;
}

checkNativeSyntax(process.argv[2] ?? path.join(__dirname, '..', 'modules'));
