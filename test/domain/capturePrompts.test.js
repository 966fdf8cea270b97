import { getPoseCall, getPrompt } from '../../src/domain/capturePrompts';

const SESSION = {
  phase: 'waiting',
  trigger: 'voice',
  orderIndex: 0,
  slots: [
    { poseName: 'Side chest', slotIndex: 0 },
    { poseName: 'Side chest', slotIndex: 1 },
  ],
};

test.each([
  [{ trigger: 'voice' }, 'Say “hit it”'],
  [{ trigger: 'stillness' }, 'Hold still'],
  [{ trigger: 'timer' }, 'Get set'],
  [{ phase: 'framing' }, 'Take your spot'],
  [{ phase: 'framing', framingInstruction: 'comeCloser' }, 'Come closer'],
  [{ phase: 'counting' }, null],
  [{ phase: 'shooting' }, 'Hold it'],
  [{ phase: 'storing' }, 'Got it'],
  [{ phase: 'failed', failure: 'lowStorage' }, 'Storage is full'],
])('the prompt for %j is %s', (changes, expectedPrompt) => {
  expect(getPrompt({ ...SESSION, ...changes }, 'hit it')).toBe(expectedPrompt);
});

test.each([
  [{ needsTriggerPrompt: true }, 'Side chest. Say “hit it”.'],
  [{ needsTriggerPrompt: false }, 'Side chest.'],
  [{ orderIndex: 1 }, 'Side chest 2.'],
  [
    { needsTriggerPrompt: true, hasFallenBack: true, trigger: 'stillness' },
    'Side chest. Voice isn’t available. Hold still to start each pose.',
  ],
])('the pose call for %j is %s', (changes, expectedCall) => {
  expect(getPoseCall({ ...SESSION, ...changes }, 'hit it')).toBe(expectedCall);
});
