import { CUSTOM_METRIC_RANGES, WAIST_METRIC, WEIGHT_METRIC } from '../../src/data/metrics';
import {
  createFieldTexts,
  createMeasurementSchema,
  getMeasurementChanges,
  getMeasurementError,
  listReplacedValues,
} from '../../src/domain/measurementForm';

const metrics = [WEIGHT_METRIC, WAIST_METRIC];

/** Returns a form for a date that has a stored weight of 80 kg. */
function buildForm(editedTexts) {
  const storedTexts = { weight: '80', waist: '' };
  return { metrics, units: 'metric', storedTexts, texts: { ...storedTexts, ...editedTexts } };
}

describe('validation', () => {
  test.each(['', '  ', '93,5', '25', '350'])('accepts a weight of "%s"', (text) => {
    expect(getMeasurementError(text, WEIGHT_METRIC, 'metric')).toBeNull();
  });

  test.each(['8o', '-5', '0'])('rejects a weight of "%s"', (text) => {
    expect(getMeasurementError(text, WEIGHT_METRIC, 'metric')).toBe('Enter a number above zero.');
  });

  test.each([
    ['metric', 'Enter 25 to 350 kg.'],
    ['imperial', 'Enter 55 to 772 lb.'],
  ])('gives the plausible range in %s units', (units, expectedMessage) => {
    expect(getMeasurementError('935', WEIGHT_METRIC, units)).toBe(expectedMessage);
  });

  test('rejects a custom value that would be displayed as 0.0', () => {
    const metric = { kind: 'percent', range: CUSTOM_METRIC_RANGES.percent };

    expect(getMeasurementError('0.04', metric, 'metric')).toBe('Enter 0.1 to 100 %.');
  });

  test('accepts a stored value that a unit switch moved out of range', () => {
    const texts = createFieldTexts(metrics, [{ metric: 'waist', value: 15, unit: 'in' }], 'metric');

    expect(createMeasurementSchema(metrics, 'metric', texts).isValidSync({ texts })).toBe(true);
  });

  test('rejects a note of more than 2000 characters', () => {
    const schema = createMeasurementSchema(metrics, 'metric');

    expect(() => schema.validateSync({ note: 'a'.repeat(2001) })).toThrow('2000 characters');
  });
});

test.each([
  ['imperial', '160.14'],
  ['metric', '72.6'],
])('in %s units, the field for 160.14 lb opens with %s', (units, expectedText) => {
  const measurements = [{ metric: 'weight', value: 160.14, unit: 'lb' }];

  expect(createFieldTexts(metrics, measurements, units)).toEqual({
    weight: expectedText,
    waist: '',
  });
});

describe('changes', () => {
  test('hold only the edited fields', () => {
    expect(getMeasurementChanges(buildForm({ waist: '76,5' }))).toEqual([
      { metric: 'waist', value: 76.5, unit: 'cm' },
    ]);
  });

  test('omit a field retyped with the same value', () => {
    expect(getMeasurementChanges(buildForm({ weight: '80,0' }))).toEqual([]);
  });

  test('hold null for a cleared field', () => {
    expect(getMeasurementChanges(buildForm({ weight: '' }))).toEqual([
      { metric: 'weight', value: null, unit: 'kg' },
    ]);
  });

  test('replace only values that were stored', () => {
    expect(listReplacedValues(buildForm({ weight: '79', waist: '76' }))).toEqual(['Weight 80 kg']);
  });
});
