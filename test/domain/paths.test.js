import {
  convertUriToPath,
  createFileSlug,
  getCutoutPath,
  getThumbnailPath,
  isDerivedPath,
  isPhotoPath,
} from '../../src/domain/paths';

test('convertUriToPath removes the scheme and percent-decodes', () => {
  expect(convertUriToPath('file:///Application%20Support/a.zip')).toBe(
    '/Application Support/a.zip',
  );
});

test.each([
  ['library/photos/3f2a-thumbnail.jpg', true],
  ['library/photos/..', false],
  ['library/photos/../library.db', false],
  ['library/photos/%2e%2e%2flibrary.db', false],
  ['library/photos/a/b.jpg', false],
  ['library/photos/', false],
  ['/library/photos/a.jpg', false],
])('isPhotoPath(%j) is %s', (path, expected) => {
  expect(isPhotoPath(path)).toBe(expected);
});

test('isDerivedPath matches a thumbnail and a cutout, but not their original', () => {
  const paths = [getThumbnailPath('a.jpg'), getCutoutPath('a.jpg'), 'a.jpg'];

  expect(paths.map(isDerivedPath)).toEqual([true, true, false]);
});

test.each([
  ['Front double biceps', 'front-double-biceps'],
  ['../A/B: "C"?', 'a-b-c'],
  ['Côté gauche', 'cote-gauche'],
  ['正面', 'pose'],
])('createFileSlug reduces %j to %j', (text, expected) => {
  expect(createFileSlug(text, 'pose')).toBe(expected);
});
