import { fireEvent, screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates';
import { readSettings, writeSettings } from '../../src/lib/settings/settings';
import {
  advanceTime,
  emitEvent,
  openTab,
  pressButton,
  renderApp,
  selectOption,
  typeText,
} from '../support/app';
import { buildMeasurements, buildSession, buildShow, grantPremium } from '../support/builders';
import { sayWords } from '../support/capture';
import { createTestServices, TODAY } from '../support/services';

let services;

beforeEach(async () => {
  services = await createTestServices();
});

async function renderTab(name) {
  await renderApp(services);
  await openTab(name);
}

describe('Home', () => {
  test('gives the week of prep and no progress bar without a show date', async () => {
    await buildShow(services, { showDate: null });

    await renderApp(services);

    expect(screen.getByText('Week 9')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Prep progress')).toBeNull();
  });

  test('changes to show day at midnight', async () => {
    await buildShow(services, { showDate: '2027-01-09' });
    services.clock.offsetMs = new Date(2027, 0, 8, 23, 59, 59).getTime() - Date.now();
    await renderApp(services);

    await advanceTime(1000);

    expect(screen.getByText('Show day')).toBeOnTheScreen();
  });

  test('changes to post-show on foreground the day after', async () => {
    await buildShow(services, { showDate: TODAY });
    await renderApp(services);
    services.clock.offsetMs += DAY_MS;

    await emitEvent(() => services.system.setAppState('active'));

    expect(screen.getByText('post-show')).toBeOnTheScreen();
  });
});

describe('Shows', () => {
  let show;

  beforeEach(async () => {
    show = await buildShow(services);
  });

  async function selectShowAction(showName, actionName) {
    await pressButton(showName);
    await pressButton(actionName);
  }

  test('lists a new show and moves the previous one to Upcoming', async () => {
    await grantPremium(services);
    await renderTab('Shows');
    await pressButton('New show');

    await typeText('Show name', 'Nationals');
    await pressButton('Save');

    expect(screen.getByLabelText(/^Nationals/)).toHaveTextContent(/Active/);
    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  test('lists an edited name and division', async () => {
    await renderTab('Shows');
    await selectShowAction('Spring Classic', 'Edit');

    await typeText('Show name', 'Spring Open');
    await emitEvent(() => fireEvent(screen.getByLabelText('Division'), 'valueChange', 'figure'));
    await pressButton('Save');

    expect(screen.getByLabelText(/^Spring Open, Figure/)).toBeOnTheScreen();
  });

  test('unarchives a show from the archive', async () => {
    await renderTab('Shows');
    await selectShowAction('Spring Classic', 'Archive');
    await pressButton('Archived, 1 show');

    await selectShowAction('Spring Classic', 'Unarchive');

    expect(screen.getByText('No archived shows')).toBeOnTheScreen();
  });

  test('warns that deletion includes an unfinished check-in', async () => {
    await buildSession(services, { show, poseCount: 1 });
    await renderTab('Shows');

    await selectShowAction('Spring Classic', 'Delete show');

    expect(screen.getByText(/plus your unfinished check-in/)).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  beforeEach(() => buildShow(services));

  async function switchUnits(units) {
    await pressButton('Units');
    fireEvent(screen.getByLabelText('Unit system'), 'valueChange', units);
    await pressButton('Save');
  }

  async function renderWithPounds(value) {
    await writeSettings(services, { units: 'imperial' });
    await buildMeasurements(services, { [TODAY]: value }, { unit: 'lb' });
    await renderTab('Settings');
  }

  async function renderVoicePhrase() {
    await renderTab('Settings');
    await pressButton('Voice phrase');
  }

  test('100 lb reads 45.4 kg in the table and chart after a unit switch', async () => {
    await renderWithPounds(100);

    await switchUnits('metric');
    await openTab('Numbers');

    expect(screen.getByLabelText(/^Fri, Jan 8, 45\.4 kg/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Chart from 45.4 to 45.4')).toBeOnTheScreen();
  });

  test('233 lb is still 233.0 after switching there and back', async () => {
    await renderWithPounds(233);

    await switchUnits('metric');
    await switchUnits('imperial');
    await openTab('Home');

    expect(screen.getByText('233.0 lb')).toBeOnTheScreen();
  });

  test('stores a new voice phrase', async () => {
    await renderVoicePhrase();

    await typeText('Your phrase', ' hit  it ');
    await pressButton('Save');

    expect(await readSettings(services)).toMatchObject({ voicePhrase: 'hit it' });
  });

  test('Try it hears the unsaved phrase', async () => {
    await renderVoicePhrase();
    await typeText('Your phrase', 'hit it');
    await pressButton('Try it');

    await sayWords(services, 'Hit it!');

    expect(screen.getByText('Heard it')).toBeOnTheScreen();
  });

  test('stores the appearance', async () => {
    await renderTab('Settings');
    await pressButton('Appearance');

    await selectOption('Dark');

    expect(await readSettings(services)).toMatchObject({ appearance: 'dark' });
  });

  test('About gives the version and the privacy statement', async () => {
    await renderTab('Settings');

    await pressButton('About');

    expect(screen.getByText(`Version ${services.system.getAppVersion()}`)).toBeOnTheScreen();
    expect(screen.getByText('We collect nothing')).toBeOnTheScreen();
  });
});
