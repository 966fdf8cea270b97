import { getContainRect } from '../../../src/lib/graphics/geometry';

test('centres a wide image vertically', () => {
  const rect = getContainRect({ width: 200, height: 100 }, { width: 30, height: 40 });

  expect(rect).toEqual({ x: 0, y: 12.5, width: 30, height: 15 });
});

test('centres a tall image horizontally in an offset container', () => {
  const rect = getContainRect({ width: 1, height: 2 }, { x: 100, y: 10, width: 30, height: 40 });

  expect(rect).toEqual({ x: 105, y: 10, width: 20, height: 40 });
});
