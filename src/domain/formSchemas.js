import { object, string } from 'yup';
import {
  METRIC_NAME_MAX_LENGTH,
  POSE_NAME_MAX_LENGTH,
  SHOW_NAME_MAX_LENGTH,
  VOICE_PHRASE_LENGTH,
} from '../constants/limits';
import { collapseWhitespace, isSameName } from './text';
import { containsPhrase, splitWords, VOICE_COMMANDS } from './voicePhrase';

/** Returns the schema of a required single-line text field. */
function createNameSchema(maxLength, requiredMessage) {
  return string()
    .transform((text) => collapseWhitespace(text))
    .required(requiredMessage)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export const SHOW_SCHEMA = object({
  name: createNameSchema(SHOW_NAME_MAX_LENGTH, 'Give your show or goal a name.'),
  division: string().required(),
  showDate: string().nullable(),
  prepStartDate: string().required(),
});

export const CUSTOM_POSE_SCHEMA = object({
  name: createNameSchema(POSE_NAME_MAX_LENGTH, 'Give the pose a name.'),
});

export const VOICE_PHRASE_SCHEMA = object({
  phrase: createNameSchema(VOICE_PHRASE_LENGTH.max, 'Type the phrase you want to say.')
    .min(VOICE_PHRASE_LENGTH.min, `Use at least ${VOICE_PHRASE_LENGTH.min} characters.`)
    .test('hasWords', 'Use words you can say out loud.', (phrase) => splitWords(phrase).length > 0)
    .test(
      'hasNoCommand',
      '“Retake” and “skip” are voice commands. Pick other words.',
      (phrase) => !VOICE_COMMANDS.some((command) => containsPhrase(phrase, command)),
    ),
});

export function createCustomMetricSchema(existingMetrics) {
  return object({
    name: createNameSchema(METRIC_NAME_MAX_LENGTH, 'Give the measurement a name.').test(
      'isUnique',
      'You already track that.',
      (name) => !existingMetrics.some((metric) => isSameName(metric.name, name)),
    ),
    kind: string().required(),
  });
}
