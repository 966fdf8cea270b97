import { validateEntries } from '../../src/domain/backupFormat';

const MANIFEST_ENTRY = { path: 'manifest.json', size: 200 };

function expectErrorCode(entries, code) {
  expect(() => validateEntries(entries)).toThrow(expect.objectContaining({ code }));
}

test.each(['../a.jpg', 'a/../../b.jpg', 'a/..', '/a.jpg', 'C:a.jpg', '..\\a.jpg', 'a\0.jpg'])(
  'refuses the entry name %j',
  (path) => {
    expectErrorCode([MANIFEST_ENTRY, { path, size: 1 }], 'unsafePath');
  },
);

test('accepts two dots inside a name', () => {
  expect(() => validateEntries([MANIFEST_ENTRY, { path: 'a..b.jpg', size: 1 }])).not.toThrow();
});

test('accepts 200,000 entries', () => {
  expect(() => validateEntries(Array(200000).fill(MANIFEST_ENTRY))).not.toThrow();
});

test('refuses 200,001 entries', () => {
  expectErrorCode(Array(200001).fill(MANIFEST_ENTRY), 'tooManyEntries');
});

test('refuses a manifest that is too large to read into memory', () => {
  expectErrorCode([{ ...MANIFEST_ENTRY, size: 1e9 }], 'foreign');
});
