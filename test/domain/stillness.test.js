import { hasMotion, LUMA_GRID_SIZE, normalizeFrame } from '../../src/domain/stillness';

const { width, height } = LUMA_GRID_SIZE;
const WALL_LUMA = 60;
const BODY_LUMA = 160;

/** A body of 6 by 24 cells. A cell is about 7 cm wide, and offsetCells can be fractional. */
function buildGrid({ offsetCells = 0, armLengthCells = 0 } = {}) {
  return Array.from({ length: width * height }, (_, index) => {
    const column = index % width;
    const row = Math.floor(index / width);
    if (row < 4 || row >= 28) {
      return WALL_LUMA;
    }
    const left = 8 + offsetCells;
    const right = left + 6 + (row === 9 ? armLengthCells : 0);
    const coverage = Math.max(0, Math.min(column + 1, right) - Math.max(column, left));
    return WALL_LUMA + coverage * (BODY_LUMA - WALL_LUMA);
  });
}

function detectMotion(grid) {
  return hasMotion(normalizeFrame(buildGrid()), normalizeFrame(grid));
}

test.each([
  ['a darker exposure', buildGrid().map((luma) => luma * 0.5)],
  ['a brighter exposure', buildGrid().map((luma) => luma * 1.3 + 20)],
  ['sensor noise', buildGrid().map((luma, index) => luma + ((index * 7) % 11) - 5)],
  ['a sway of 2 cm', buildGrid({ offsetCells: 0.28 })],
])('%s is not motion', (_name, grid) => {
  expect(detectMotion(grid)).toBe(false);
});

test.each([
  ['a step of 7 cm', buildGrid({ offsetCells: 1 })],
  ['raising one arm', buildGrid({ armLengthCells: 9 })],
])('%s is motion', (_name, grid) => {
  expect(detectMotion(grid)).toBe(true);
});

test('a frame of one colour with faint noise is a failed sample', () => {
  expect(normalizeFrame(Uint8Array.of(10, 11, 10, 12))).toBeNull();
});
