import { getDivision } from '../../src/data/divisions';

export const SAMPLE_SIZE = { width: 900, height: 1200 };
export const EMPTY_ROOM_SAMPLE = 'empty-room';

const QUARTER_TURNS = ['front', 'left-side', 'back', 'right-side'];
const MALE_POSES_IN_ALL_STAGES = [
  'front-double-biceps',
  'side-chest',
  'back-double-biceps',
  'abdominals-and-thighs',
  'favorite-classic',
];
const MALE_POSES_IN_LAST_STAGE = [
  'front-lat-spread',
  'back-lat-spread',
  'side-triceps',
  'most-muscular',
  'vacuum',
];

/** Returns the closest image in dev/samples. stage ranges from 1 (off-season) to 4 (stage-ready). */
export function getSampleName({ poseId, division, stage }) {
  if (MALE_POSES_IN_ALL_STAGES.includes(poseId)) {
    return `male/${poseId}-${stage}`;
  }
  if (MALE_POSES_IN_LAST_STAGE.includes(poseId)) {
    return `male/${poseId}-4`;
  }
  const samplePoseId = QUARTER_TURNS.includes(poseId) ? poseId : 'front';
  return `${getDivision(division).bodyType}/${samplePoseId}-${stage}`;
}
