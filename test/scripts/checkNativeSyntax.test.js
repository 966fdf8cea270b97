const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const SCRIPT_PATH = require.resolve('../../scripts/checkNativeSyntax');

function checkSource(fileName, source) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'native-syntax-'));
  fs.writeFileSync(path.join(directory, fileName), source);
  const result = spawnSync(process.execPath, [SCRIPT_PATH, directory], { encoding: 'utf8' });
  fs.rmSync(directory, { recursive: true });
  return result;
}

test.each([
  ['Valid.swift', 'func getCount() -> Int {\n  return 1\n}\n'],
  ['Valid.kt', 'fun getCount(): Int {\n  return 1\n}\n'],
])('accepts %s', (fileName, source) => {
  expect(checkSource(fileName, source).status).toBe(0);
});

test.each([
  ['MissingBrace.swift', 'func getCount() -> Int {\n  return 1\n'],
  ['MissingBrace.kt', 'fun getCount(): Int {\n  return 1\n'],
  ['MissingParenthesis.swift', 'let count = max(1, 2\n'],
  ['MissingParenthesis.kt', 'val count = max(1, 2\n'],
])('rejects %s', (fileName, source) => {
  expect(checkSource(fileName, source)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('syntax error'),
  });
});

test('reports the file and line of an error', () => {
  const { stderr } = checkSource('Invalid.swift', 'let width = 1\nlet height = = 2\n');

  expect(stderr).toContain('Invalid.swift:2:');
});

test('fails when the directory has no native sources', () => {
  expect(checkSource('notes.txt', '').stderr).toContain('No Swift or Kotlin files');
});
