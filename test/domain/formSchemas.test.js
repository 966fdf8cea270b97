import { BUILT_IN_METRICS } from '../../src/data/metrics';
import {
  createCustomMetricSchema,
  CUSTOM_POSE_SCHEMA,
  SHOW_SCHEMA,
  VOICE_PHRASE_SCHEMA,
} from '../../src/domain/formSchemas';

describe('a show', () => {
  const show = { division: 'bikini', showDate: null, prepStartDate: '2027-01-08' };

  test('has its name’s whitespace collapsed', () => {
    expect(SHOW_SCHEMA.validateSync({ ...show, name: ' Spring   Classic ' }).name).toBe(
      'Spring Classic',
    );
  });

  test('accepts a name of 60 characters', () => {
    expect(SHOW_SCHEMA.isValidSync({ ...show, name: 'a'.repeat(60) })).toBe(true);
  });

  test.each([
    ['  ', 'Give your show or goal a name.'],
    ['a'.repeat(61), 'Use 60 characters or fewer.'],
  ])('rejects the name "%s"', (name, expectedMessage) => {
    expect(() => SHOW_SCHEMA.validateSync({ ...show, name })).toThrow(expectedMessage);
  });
});

describe('a voice phrase', () => {
  test.each(['go', 'a'.repeat(30), 'skipper ready', 'los geht’s'])('can be "%s"', (phrase) => {
    expect(VOICE_PHRASE_SCHEMA.isValidSync({ phrase })).toBe(true);
  });

  test.each([
    [' a ', 'Use at least 2 characters.'],
    ['a'.repeat(31), 'Use 30 characters or fewer.'],
    ['?!', 'Use words you can say out loud.'],
    ['Skip it', 'voice commands'],
    ['no retake!', 'voice commands'],
  ])('cannot be "%s"', (phrase, expectedMessage) => {
    expect(() => VOICE_PHRASE_SCHEMA.validateSync({ phrase })).toThrow(expectedMessage);
  });
});

test('a custom pose needs a name', () => {
  expect(() => CUSTOM_POSE_SCHEMA.validateSync({ name: ' ' })).toThrow('Give the pose a name.');
});

test('a custom metric cannot repeat an existing name in another case', () => {
  const schema = createCustomMetricSchema(BUILT_IN_METRICS);

  expect(() => schema.validateSync({ name: ' WAIST ', kind: 'length' })).toThrow(
    'You already track that.',
  );
});
