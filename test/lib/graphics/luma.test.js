import { readLumaGrid } from '../../../src/lib/graphics/luma';
import { createImageServices, writeTestImage } from '../../support/pixels';

const URI = 'file:///cache/frame.png';
const GRID_SIZE = { width: 24, height: 32 };

async function readFrameGrid({ color, rects }) {
  const services = createImageServices();
  await writeTestImage(services, URI, { width: 480, height: 640, color, rects });
  return readLumaGrid(services, URI, GRID_SIZE);
}

test('returns one byte per cell', async () => {
  const grid = await readFrameGrid({ color: '#808080' });

  expect(grid).toEqual(new Uint8Array(768).fill(128));
});

test('orders the cells by row', async () => {
  const topRightRect = { x: 240, y: 0, width: 240, height: 320, color: 'white' };

  const grid = await readFrameGrid({ color: 'black', rects: [topRightRect] });

  expect([grid[0], grid[23], grid[744], grid[767]]).toEqual([0, 255, 0, 0]);
});

test.each([
  ['#ff0000', 76],
  ['#00ff00', 150],
  ['#0000ff', 29],
])('weights %s as luminance %i', async (color, expectedLuma) => {
  const grid = await readFrameGrid({ color });

  expect(grid[0]).toBe(expectedLuma);
});

test('averages a detail that misses the centre of its cell', async () => {
  const stripeRect = { x: 24, y: 0, width: 2, height: 640, color: 'white' };

  const grid = await readFrameGrid({ color: 'black', rects: [stripeRect] });

  // The stripe covers a tenth of the 20 px cell.
  expect(Math.abs(grid[1] - 25.5)).toBeLessThan(5);
});
