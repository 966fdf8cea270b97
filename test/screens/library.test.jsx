import { screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp, selectOption, typeText } from '../support/app';
import { buildCheckIn, buildMeasurements, buildShow, grantPremium } from '../support/builders';
import { createTestServices } from '../support/services';

let services;
let checkIn;

beforeEach(async () => {
  services = await createTestServices();
  checkIn = await buildCheckIn(services, { show: await buildShow(services) });
  await buildMeasurements(services, { '2027-01-01': 61.5 });
});

async function renderLibrary() {
  await renderApp(services);
  await openTab('Library');
}

async function renderCheckIn() {
  await renderApp(services);
  await pressButton('Last check-in');
}

async function renderPhoto() {
  await renderLibrary();
  await pressButton('Front photo');
}

function listLabels(pattern) {
  return screen.getAllByLabelText(pattern).map((element) => element.props.accessibilityLabel);
}

describe('with a past show', () => {
  beforeEach(async () => {
    const show = await buildShow(services, {
      name: 'Harbor Open',
      prepStartDate: '2025-06-14',
      showDate: '2025-10-04',
      isActive: false,
    });
    await buildCheckIn(services, { show, localDate: '2025-10-04' });
  });

  async function selectShow(name) {
    await pressButton(/^Show:/);
    await selectOption(name);
  }

  test('a pose of all shows is one timeline across the years', async () => {
    await renderLibrary();
    await selectShow('All shows');

    await selectOption('Back');

    expect(listLabels(/^Photo,/)).toEqual([
      'Photo, 13 weeks out, Jan 1 · 61.5 kg',
      'Photo, Show day, Oct 4, 2025',
    ]);
  });

  test('its photos still open after premium lapses', async () => {
    await grantPremium(services);
    services.billing.setPremium(false);
    await renderLibrary();
    await selectShow('Harbor Open');

    await pressButton('Front photo');

    expect(screen.getByLabelText('Front, full size')).toBeOnTheScreen();
    expect(screen.getByText('Oct 4, 2025')).toBeOnTheScreen();
  });
});

describe('a saved check-in', () => {
  test('shows its edited note and numbers', async () => {
    await renderCheckIn();
    await pressButton('Edit numbers and note');

    await typeText('Note', 'Flat today');
    await typeText('Weight in kg', '61');
    await pressButton('Save');

    expect(screen.getByText('Flat today')).toBeOnTheScreen();
    expect(screen.getByText('61.0 kg')).toBeOnTheScreen();
  });
});

describe('Photo detail', () => {
  test('gives the weeks out, date and weight', async () => {
    await renderPhoto();

    expect(screen.getByText('13 weeks out')).toBeOnTheScreen();
    expect(screen.getByText('Jan 1 · 61.5 kg')).toBeOnTheScreen();
  });

  test('opens the photo after the document directory has moved', async () => {
    const { files } = services;
    await files.moveDirectory(files.documentDirectoryUri, 'file:///moved');
    files.documentDirectoryUri = 'file:///moved';

    await renderPhoto();

    expect(screen.getByLabelText('Front, full size').props.source).toMatchObject([
      { uri: `file:///moved/${checkIn.photos[0].fileUri}` },
    ]);
  });

  test('saves the photo to the device for a free user', async () => {
    await renderPhoto();

    await pressButton('Save to device');

    expect(services.mediaLibrary.savedFiles).toHaveLength(1);
  });

  test('explains a refused Photos permission', async () => {
    services.mediaLibrary.isPermissionGranted = false;
    await renderPhoto();

    await pressButton('Save to device');

    expect(screen.getByText('Saving photos is off')).toBeOnTheScreen();
  });

  test('moves to the next photo after a deletion', async () => {
    await renderPhoto();

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(screen.getByLabelText('Back, full size')).toBeOnTheScreen();
    expect(screen.getByLabelText('Previous photo')).toBeDisabled();
  });
});
