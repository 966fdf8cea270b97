import { TRIGGER_OPTIONS } from '../../data/triggers';

const WAITING = { title: 'Waiting', color: 'primarySolid', textTone: 'white' };
const DONE = { title: 'Done', icon: 'checkmark-circle', color: 'successSolid', textTone: 'white' };

const APPEARANCES = {
  framing: { ...WAITING, icon: 'scan' },
  waiting: WAITING,
  counting: { title: 'Counting', icon: 'timer', color: 'warningSolid', textTone: 'white' },
  shooting: { title: 'Shooting', icon: 'camera', color: 'white', textTone: 'black' },
  storing: DONE,
  done: DONE,
  finishing: DONE,
  finished: DONE,
  paused: { title: 'Paused', icon: 'pause', color: 'raised', textTone: 'white' },
  failed: { title: 'Stopped', icon: 'alert-circle', color: 'dangerSolid', textTone: 'white' },
};

/** Returns the { title, icon, color, textTone } of the state banner. color is a theme colour key. */
export function getPhaseAppearance({ phase, trigger }) {
  const { icon } = TRIGGER_OPTIONS.find((option) => option.value === trigger);
  return { icon, ...APPEARANCES[phase] };
}
