import { fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getAnimatedStyle } from 'react-native-reanimated';
import { setPhotoLandmarks } from '../../src/db/photoRepository';
import { buildLandmarks } from '../domain/landmarkBuilders';
import {
  advanceTime,
  emitEvent,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  toggleSwitch,
} from '../support/app';
import { buildCheckIn, buildShow } from '../support/builders';
import { createTestServices } from '../support/services';

const ANIMATION_FRAME_MS = 50;

/** Opens Compare, without premium, on two photos whose landmarks are already stored. */
async function renderCompare(laterLandmarks = buildLandmarks({ transform: { dx: 0.1 } })) {
  const services = await createTestServices();
  const show = await buildShow(services);
  const landmarksByDate = { '2026-12-04': buildLandmarks(), '2027-01-01': laterLandmarks };
  for (const [localDate, landmarks] of Object.entries(landmarksByDate)) {
    const { photos } = await buildCheckIn(services, { show, localDate, poseIds: ['front'] });
    await setPhotoLandmarks(services.database, photos[0].id, landmarks);
  }
  await renderApp(services);
  await openTab('Library');
  await pressButton('Compare');
}

/** Returns the second photo's opacity, and its horizontal offset in points and in frame heights. */
async function readSecondPhoto() {
  await advanceTime(ANIMATION_FRAME_MS);
  const { opacity, transform, height } = getAnimatedStyle(screen.getByLabelText('Second photo'));
  const [{ translateX }] = transform;
  return { opacity, translateX, dx: translateX / height };
}

// fireGestureHandler always completes a gesture, so it cannot stop in the middle of one.
function getDragHandlers() {
  const { gesture } = screen.UNSAFE_getAllByType(GestureDetector).at(-1).props;
  return gesture.toGestureArray().find(({ handlerName }) => handlerName === 'PanGestureHandler')
    .handlers;
}

function dragSecondPhoto(changeX) {
  getDragHandlers().onChange({ changeX, changeY: 0 });
  getDragHandlers().onEnd();
}

test('the blend slider fades between the two photos', async () => {
  await renderCompare();
  await selectOption('Blend');
  expect((await readSecondPhoto()).opacity).toBe(0.5);

  fireEvent(screen.getByLabelText('Blend amount'), 'valueChange', 0.9);

  expect((await readSecondPhoto()).opacity).toBe(0.9);
});

test('auto-align changes the offset of the second photo', async () => {
  await renderCompare();
  await selectOption('Blend');
  expect((await readSecondPhoto()).dx).toBeCloseTo(-0.1);

  await toggleSwitch('Auto-align');

  expect((await readSecondPhoto()).dx).toBe(0);
});

describe('when one photo shows no person', () => {
  beforeEach(async () => {
    await renderCompare(null);
    await selectOption('Blend');
  });

  test('a message appears and a drag still aligns', async () => {
    expect(screen.getByText('Couldn’t find you in both photos')).toBeOnTheScreen();

    await emitEvent(() => dragSecondPhoto(30));

    expect((await readSecondPhoto()).translateX).toBeCloseTo(30);
  });

  test('Reset undoes the manual adjustment', async () => {
    await emitEvent(() => dragSecondPhoto(30));

    await pressButton('Reset');

    expect((await readSecondPhoto()).translateX).toBe(0);
  });

  test('a save that returns during the next drag does not move the photo back', async () => {
    await emitEvent(() => {
      dragSecondPhoto(30);
      getDragHandlers().onChange({ changeX: 20, changeY: 0 });
    });

    expect((await readSecondPhoto()).translateX).toBeCloseTo(50);
  });
});
