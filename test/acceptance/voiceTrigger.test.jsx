import { screen } from '@testing-library/react-native';
import { advanceTime, emitEvent } from '../support/app';
import { buildShow } from '../support/builders';
import { renderCapture, sayWords, shootPose } from '../support/capture';
import { createTestServices, listImageUris } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
  await buildShow(services);
  await renderCapture(services);
});

test('saying the phrase starts the countdown', async () => {
  await sayWords(services, 'OK, Go Time!');

  expect(screen.getByText('Counting · 1 of 2')).toBeOnTheScreen();
});

test('the countdown ends with a stored shot and the next pose', async () => {
  await shootPose(services);

  expect(listImageUris(services)).toHaveLength(1);
  expect(screen.getByRole('heading', { name: 'Back' })).toBeOnTheScreen();
});

test('each number is spoken on the tick that draws it', async () => {
  await sayWords(services, 'go time');

  for (const number of ['3', '2', '1']) {
    expect(screen.getByText(number)).toBeOnTheScreen();
    expect(services.speech.spokenTexts.at(-1)).toBe(number);
    await advanceTime(1000);
  }
});

test('a recognition failure falls back to stillness with a banner', async () => {
  await emitEvent(() => services.speech.endRecognition('service-not-allowed'));

  expect(
    screen.getByText('Voice isn’t available. Hold still to start each pose.'),
  ).toBeOnTheScreen();
});
