import { readPixels } from '../../../src/lib/graphics/pixels';
import { drawImageInRect, renderImage } from '../../../src/lib/graphics/render';
import { createImageServices } from '../../support/pixels';

const services = createImageServices();

test('starts from a transparent surface', async () => {
  const image = await renderImage(services, { width: 1, height: 1 }, () => {});

  expect([...readPixels(image)]).toEqual([0, 0, 0, 0]);
});

test('draws an image only inside the target rectangle', async () => {
  const redImage = await renderImage(services, { width: 8, height: 8 }, ({ canvas, skia }) =>
    canvas.clear(skia.Color('red')),
  );

  const image = await renderImage(services, { width: 2, height: 1 }, ({ canvas }) =>
    drawImageInRect(canvas, redImage, { x: 1, y: 0, width: 1, height: 1 }),
  );

  expect([...readPixels(image)]).toEqual([0, 0, 0, 0, 255, 0, 0, 255]);
});

test.each(['regular', 'bold'])('draws text with the %s typeface', async (weight) => {
  const typeface = await services.graphics.loadTypeface(weight);

  const image = await renderImage(services, { width: 40, height: 40 }, ({ canvas, skia }) =>
    canvas.drawText('Q', 2, 32, skia.Paint(), skia.Font(typeface, 36)),
  );

  expect(readPixels(image)).toContain(255);
});

test('names the size when the surface cannot be allocated', async () => {
  const graphics = { loadSkia: async () => ({ Surface: { Make: () => null } }) };

  await expect(renderImage({ graphics }, { width: 3, height: 4 }, () => {})).rejects.toThrow(
    'Cannot allocate a 3x4 surface',
  );
});
