import { listMetrics } from '../../../src/db/customMetricRepository';
import { listMeasurementsOnDate } from '../../../src/db/measurementRepository';
import { addDays } from '../../../src/domain/dates';
import {
  createCustomMetric,
  logMeasurements,
  removeCustomMetric,
} from '../../../src/lib/numbers/measurements';
import { getMetricSummary, listChartPoints, listTableRows } from '../../../src/lib/numbers/series';
import { buildMeasurements, buildShow } from '../../support/builders';
import { createTestServices, TODAY } from '../../support/services';

const WEIGHT_IN_KG = { metric: 'weight', unit: 'kg' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function listTodaysMeasurements() {
  return listMeasurementsOnDate(services.database, TODAY);
}

describe('logging', () => {
  test('replaces the value and unit of the same metric and date', async () => {
    await buildMeasurements(services, { [TODAY]: 80 });

    await buildMeasurements(services, { [TODAY]: 160.14 }, { unit: 'lb' });

    expect(await listTodaysMeasurements()).toMatchObject([{ value: 160.14, unit: 'lb' }]);
  });

  test('deletes only the given date for a null value', async () => {
    await buildMeasurements(services, { '2027-01-01': 81, [TODAY]: 80 });

    await buildMeasurements(services, { [TODAY]: null });

    expect(await listChartPoints(services, WEIGHT_IN_KG)).toMatchObject([{ date: '2027-01-01' }]);
  });

  test('stores none of the changes when one fails', async () => {
    const measurementChanges = [
      { metric: 'weight', value: 80, unit: 'kg' },
      { metric: 'waist', value: 80, unit: 'unknown' },
    ];

    await expect(logMeasurements(services, { date: TODAY, measurementChanges })).rejects.toThrow();

    expect(await listTodaysMeasurements()).toEqual([]);
  });
});

test('removing a custom metric deletes its entries and no others', async () => {
  await createCustomMetric(services, { name: 'Calves', kind: 'length' });
  const { id } = (await listMetrics(services.database)).at(-1);
  await buildMeasurements(services, { [TODAY]: 41 }, { metric: id, unit: 'cm' });
  await buildMeasurements(services, { [TODAY]: 80 });

  await removeCustomMetric(services, id);

  expect(await listTodaysMeasurements()).toMatchObject([{ metric: 'weight' }]);
});

describe('series', () => {
  test('the last row of a page finds its baseline on the next page', async () => {
    const dailyValues = Array.from({ length: 12 }, (_, age) => [addDays(TODAY, -age), 80 + age]);
    await buildMeasurements(services, Object.fromEntries(dailyValues));

    const rows = await listTableRows(services, { ...WEIGHT_IN_KG, limit: 2, offset: 2 });

    expect(rows).toMatchObject([
      { date: '2027-01-06', weeklyChange: -7 },
      { date: '2027-01-05', weeklyChange: -7 },
    ]);
  });

  test('the first average of a range includes the days before the range', async () => {
    await buildMeasurements(services, { '2027-01-02': 82, [TODAY]: 80 });

    const points = await listChartPoints(services, { ...WEIGHT_IN_KG, fromDate: TODAY });

    expect(points).toEqual([{ date: TODAY, value: 80, average: 81 }]);
  });

  test('a series of ten years keeps its ends and one entry in 15 days', async () => {
    await buildMeasurements(services, {
      '2017-01-08': 70,
      '2017-01-09': 71,
      '2026-12-24': 82,
      '2026-12-25': 81,
      [TODAY]: 80,
    });

    const points = await listChartPoints(services, WEIGHT_IN_KG);

    expect(points.map(({ value }) => value)).toEqual([70, 71, 82, 80]);
  });

  test('a sampled point averages all entries of its 7 days, in any unit', async () => {
    await buildMeasurements(services, {
      '2017-01-08': 70,
      '2027-01-01': 70,
      '2027-01-02': 45.359237,
    });
    await buildMeasurements(services, { [TODAY]: 110 }, { unit: 'lb' });

    const points = await listChartPoints(services, { metric: 'weight', unit: 'lb' });

    expect(points.at(-1)).toEqual({ date: TODAY, value: 110, average: expect.closeTo(105, 6) });
  });

  test('the weekly change spans entries in different units', async () => {
    await buildMeasurements(services, { '2027-01-01': 100 }, { unit: 'lb' });
    await buildMeasurements(services, { [TODAY]: 45 });

    expect(await getMetricSummary(services, WEIGHT_IN_KG)).toMatchObject({ weeklyChange: -0.4 });
  });

  test('the weekly change spans two shows', async () => {
    await buildShow(services);
    await buildMeasurements(services, { '2027-01-01': 80 });
    await buildShow(services, { name: 'Nationals' });
    await buildMeasurements(services, { [TODAY]: 80.5 });

    expect(await getMetricSummary(services, WEIGHT_IN_KG)).toMatchObject({ weeklyChange: 0.5 });
  });

  test('there is no summary without entries', async () => {
    expect(await getMetricSummary(services, WEIGHT_IN_KG)).toBeNull();
  });
});
