import { convertMeasurement, convertValue, getDisplayUnit } from '../../src/domain/units';
import { assertProperty, valueArbitrary } from './properties';

test.each([
  ['mass', 'metric', 'kg'],
  ['mass', 'imperial', 'lb'],
  ['length', 'metric', 'cm'],
  ['length', 'imperial', 'in'],
  ['percent', 'imperial', '%'],
])('%s in %s units is shown in %s', (kind, units, expectedUnit) => {
  expect(getDisplayUnit(kind, units)).toBe(expectedUnit);
});

test('100 lb is 45.359237 kg', () => {
  expect(convertValue(100, 'lb', 'kg')).toBeCloseTo(45.359237, 9);
});

test('a converted measurement keeps its other fields', () => {
  const measurement = { date: '2027-01-08', value: 30, unit: 'in' };

  expect(convertMeasurement(measurement, 'cm')).toEqual({
    date: '2027-01-08',
    value: 76.2,
    unit: 'cm',
  });
});

test('conversion to the same unit is exact', () => {
  assertProperty(valueArbitrary, (value) => {
    expect(convertValue(value, 'lb', 'lb')).toBe(value);
  });
});

test.each([
  ['lb', 'kg'],
  ['cm', 'in'],
])('conversion from %s to %s and back returns the value', (sourceUnit, targetUnit) => {
  assertProperty(valueArbitrary, (value) => {
    const convertedValue = convertValue(value, sourceUnit, targetUnit);

    expect(convertValue(convertedValue, targetUnit, sourceUnit)).toBeCloseTo(value, 9);
  });
});
