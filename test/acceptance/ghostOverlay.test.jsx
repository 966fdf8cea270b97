import { screen, within } from '@testing-library/react-native';
import StoredImage from '../../src/components/ui/StoredImage';
import { pressButton } from '../support/app';
import { buildCheckIn, buildShow } from '../support/builders';
import { renderCapture } from '../support/capture';
import { createTestServices } from '../support/services';

const GHOST = { name: 'Ghost of last photo' };
const MIRRORED = { transform: [{ scaleX: -1 }] };

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services, { plan: { ghostOpacity: 0.5 } });
});

test('the previous front photo is visible at the set opacity', async () => {
  const { photos } = await buildCheckIn(services, { show });

  await renderCapture(services);

  const ghost = screen.getByRole('img', GHOST);
  expect(ghost).toHaveStyle({ opacity: 0.5 });
  expect(within(ghost).UNSAFE_getByType(StoredImage).props.path).toBe(photos[0].fileUri);
});

test('the ghost is mirrored only over the front camera', async () => {
  await buildCheckIn(services, { show });
  await renderCapture(services);
  expect(screen.getByRole('img', GHOST)).toHaveStyle(MIRRORED);

  await pressButton('Use back camera');

  expect(screen.getByRole('img', GHOST)).not.toHaveStyle(MIRRORED);
});

test('a pose without an earlier keeper shows its illustration instead', async () => {
  await buildCheckIn(services, { show, poseIds: ['back'] });

  await renderCapture(services);

  expect(screen.queryByRole('img', GHOST)).toBeNull();
  expect(screen.getByRole('img', { name: 'Pose example' })).toBeOnTheScreen();
});
