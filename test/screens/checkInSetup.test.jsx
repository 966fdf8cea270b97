import { fireEvent, screen } from '@testing-library/react-native';
import { getPlan } from '../../src/db/sessionPlanRepository';
import { formatSlotName } from '../../src/domain/poses';
import { pressButton, selectOption, toggleSwitch, typeText } from '../support/app';
import { buildShow } from '../support/builders';
import { renderCapture, renderSetup } from '../support/capture';
import { createTestServices, reopenDatabase } from '../support/services';

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

async function readPlan() {
  const { database } = await reopenDatabase(services);
  return getPlan(database, show.id);
}

test('the options are stored in the plan of the show', async () => {
  await renderSetup(services);

  fireEvent(screen.getByLabelText('Ghost of last photo'), 'valueChange', 0.6);
  await selectOption('Timer');
  await pressButton('Increase countdown');
  await toggleSwitch('Tell me where to stand');

  expect(await readPlan()).toMatchObject({
    ghostOpacity: 0.6,
    trigger: 'timer',
    countdownSec: 4,
    isFramingEnabled: true,
  });
});

test('a pose can be moved without dragging', async () => {
  await renderSetup(services);

  await pressButton('Options for Front');
  await pressButton('Move down');

  expect((await readPlan()).slots.map(formatSlotName)).toEqual([
    'Left side',
    'Front',
    'Back',
    'Right side',
  ]);
});

test('a custom pose joins the list', async () => {
  await renderSetup(services);
  await pressButton('Add pose');

  await typeText('Your own pose', 'Hair flip');
  await pressButton('Add my pose');

  expect(screen.getByRole('switch', { name: 'Hair flip' })).toBeChecked();
});

test('Begin needs one enabled pose', async () => {
  await renderSetup(services);

  await toggleSwitch('Front');
  await toggleSwitch('Back');

  expect(screen.getByRole('button', { name: 'Turn on a pose to begin' })).toBeDisabled();
});

test('a refused camera offers system settings only', async () => {
  services.camera.isPermissionGranted = false;

  await renderCapture(services);

  expect(screen.getByText('Open Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Use timer')).toBeNull();
});

test('low storage refuses to begin', async () => {
  services.files.freeBytes = 199e6;

  await renderCapture(services);

  expect(screen.getByText('Storage is almost full')).toBeOnTheScreen();
});

test('a phone in another language asks for a phrase in that language', async () => {
  services.system.locale = { languageCode: 'es', measurementSystem: 'metric' };

  await renderSetup(services);

  expect(screen.getByText('Pick a phrase in your language')).toBeOnTheScreen();
});

test('the language download is offered until it has finished', async () => {
  services.speech.recognitionSupport = 'downloadable';
  await renderSetup(services);

  await pressButton('Download');

  expect(screen.queryByText('Voice needs your language')).toBeNull();
});
