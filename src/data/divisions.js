const QUARTER_TURNS = ['front', 'left-side', 'back', 'right-side'];
const SIDES = ['left-side', 'right-side'];

/** `poseIds` is in calling order. `disabledPoseIds` are listed in a new plan but switched off. */
export const DIVISIONS = [
  {
    id: 'bodybuilding',
    name: 'Bodybuilding',
    bodyType: 'male',
    poseIds: [
      ...QUARTER_TURNS,
      'front-double-biceps',
      'front-lat-spread',
      'side-chest',
      'back-double-biceps',
      'back-lat-spread',
      'side-triceps',
      'abdominals-and-thighs',
      'most-muscular',
    ],
    disabledPoseIds: [],
  },
  {
    id: 'classic-physique',
    name: 'Classic physique',
    bodyType: 'male',
    poseIds: [
      ...QUARTER_TURNS,
      'front-double-biceps',
      'side-chest',
      'back-double-biceps',
      'abdominals-and-thighs',
      'favorite-classic',
      'vacuum',
    ],
    disabledPoseIds: ['vacuum'],
  },
  {
    id: 'mens-physique',
    name: 'Men’s physique',
    bodyType: 'male',
    poseIds: QUARTER_TURNS,
    disabledPoseIds: SIDES,
  },
  {
    id: 'bikini',
    name: 'Bikini',
    bodyType: 'female',
    poseIds: QUARTER_TURNS,
    disabledPoseIds: SIDES,
  },
  { id: 'figure', name: 'Figure', bodyType: 'female', poseIds: QUARTER_TURNS, disabledPoseIds: [] },
  {
    id: 'wellness',
    name: 'Wellness',
    bodyType: 'female',
    poseIds: QUARTER_TURNS,
    disabledPoseIds: [],
  },
  { id: 'custom', name: 'Custom', bodyType: 'male', poseIds: QUARTER_TURNS, disabledPoseIds: [] },
];

export function getDivision(divisionId) {
  return DIVISIONS.find((division) => division.id === divisionId);
}
