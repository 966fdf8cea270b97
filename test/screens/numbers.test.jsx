import { screen } from '@testing-library/react-native';
import { listMetricEntries } from '../../src/db/measurementRepository';
import { openTab, pickDate, pressButton, renderApp, selectOption, typeText } from '../support/app';
import { buildMeasurements, buildSession, buildShow } from '../support/builders';
import { createTestServices, reopenDatabase, TODAY } from '../support/services';

let services;
let show;

beforeEach(async () => {
  services = await createTestServices();
  show = await buildShow(services);
});

async function listStoredWeights() {
  const { database } = await reopenDatabase(services);
  return listMetricEntries(database, { metric: 'weight' });
}

describe('the Numbers tab', () => {
  async function renderNumbers(weightsByDate = {}) {
    await buildMeasurements(services, weightsByDate);
    await renderApp(services);
    await openTab('Numbers');
  }

  test('says so when nothing is logged', async () => {
    await renderNumbers();

    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });

  test('asks for another day after the first entry', async () => {
    await renderNumbers({ [TODAY]: 80 });

    expect(screen.getByText('Log another day to see your trend.')).toBeOnTheScreen();
  });

  test('charts only the selected range', async () => {
    await renderNumbers({ '2026-11-20': 84, '2027-01-01': 80, [TODAY]: 80 });

    await selectOption('Month');

    expect(screen.getByLabelText('Chart from 80.0 to 80.0')).toBeOnTheScreen();
  });

  test('shows an edited entry', async () => {
    await renderNumbers({ '2027-01-01': 80 });
    await pressButton('Fri, Jan 1');
    await pressButton('Edit');

    await typeText('Weight in kg', '93,5');
    await pressButton('Save');

    expect(screen.getByLabelText(/^Fri, Jan 1, 93\.5 kg/)).toBeOnTheScreen();
  });

  test('deletes an entry', async () => {
    await renderNumbers({ '2027-01-01': 80, [TODAY]: 79 });
    await pressButton('Fri, Jan 1');

    await pressButton('Delete entry');
    await pressButton('Delete');

    expect(await listStoredWeights()).toMatchObject([{ date: TODAY }]);
  });
});

describe('the log form', () => {
  async function renderForm(weightsByDate = {}, options = {}) {
    await buildMeasurements(services, weightsByDate, options);
    await renderApp(services);
    await pressButton(/^Log (your )?weight/);
  }

  async function changeDate(dayLabel) {
    await pressButton('Date');
    await pickDate(dayLabel);
  }

  test('keeps invalid text and gives a message at its field', async () => {
    await renderForm();

    await typeText('Weight in kg', '8o');
    await pressButton('Save');

    expect(screen.getByText('Enter a number above zero.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('8o');
  });

  test('saves typed text to the date picked afterwards', async () => {
    await renderForm({ [TODAY]: 80 });
    await typeText('Weight in kg', '80.4');

    await changeDate('Jan 7, 2027');
    await pressButton('Save');

    expect(await listStoredWeights()).toMatchObject([
      { date: TODAY, value: 80 },
      { date: '2027-01-07', value: 80.4 },
    ]);
  });

  test('deletes nothing when a field is cleared before the date changes', async () => {
    await renderForm({ '2027-01-07': 81, [TODAY]: 80 });
    await typeText('Weight in kg', '');

    await changeDate('Jan 7, 2027');
    await pressButton('Save');

    expect(await listStoredWeights()).toMatchObject([{ value: 80 }, { value: 81 }]);
  });

  test('adds a custom metric’s field beside the typed text', async () => {
    await renderForm();
    await typeText('Weight in kg', '80');

    await pressButton('Track something else');
    await typeText('Name', 'Body fat');
    await selectOption('Percent');
    await pressButton('Add measurement');

    expect(screen.getByLabelText('Body fat in %')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('80');
  });

  test('reports a failed save and keeps the text', async () => {
    await renderForm();
    await typeText('Weight in kg', '80');
    services.files.freeBytes = 0;

    await pressButton('Save');

    expect(screen.getByText('Couldn’t save your numbers. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Weight in kg')).toHaveDisplayValue('80');
  });

  test('asks before discarding typed text', async () => {
    await renderForm();
    await typeText('Weight in kg', '80');

    await pressButton('Go back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a collapsed field that a unit switch moved out of range does not block a check-in', async () => {
  await buildMeasurements(services, { [TODAY]: 5 }, { metric: 'arms', unit: 'in' });
  await buildSession(services, { show, poseCount: 2 });
  await renderApp(services);
  await pressButton('Review & save');

  await pressButton('Save');

  expect(screen.getByText('Check-in saved.')).toBeOnTheScreen();
});
