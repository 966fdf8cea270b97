import {
  changeSlotsDivision,
  createDefaultPlan,
  createDefaultSlots,
  estimateSessionMinutes,
  getEnabledSlots,
  insertSlot,
  moveSlot,
  removeSlot,
  toggleSlot,
} from '../../src/domain/sessionPlan';

const FRONT = { poseId: 'front', slotIndex: 0, isEnabled: true };
const SECOND_FRONT = { ...FRONT, slotIndex: 1 };
const BACK = { poseId: 'back', slotIndex: 0, isEnabled: true };
const QUARTER_TURNS = 'front left-side back right-side';

test.each([
  ['bikini', 'front back'],
  ['mens-physique', 'front back'],
  ['figure', QUARTER_TURNS],
  ['wellness', QUARTER_TURNS],
  ['custom', QUARTER_TURNS],
  [
    'classic-physique',
    `${QUARTER_TURNS} front-double-biceps side-chest back-double-biceps abdominals-and-thighs favorite-classic`,
  ],
  [
    'bodybuilding',
    `${QUARTER_TURNS} front-double-biceps front-lat-spread side-chest back-double-biceps back-lat-spread side-triceps abdominals-and-thighs most-muscular`,
  ],
])('%s calls its mandatory poses in order', (division, expectedPoseIds) => {
  const slots = getEnabledSlots(createDefaultPlan('show', division));

  expect(slots.map((slot) => slot.poseId).join(' ')).toBe(expectedPoseIds);
});

test('a new plan has the default options', () => {
  expect(createDefaultPlan('show', 'bikini')).toMatchObject({
    trigger: 'voice',
    countdownSec: 3,
    burstCount: 1,
    ghostOpacity: 0.35,
    cameraFacing: 'front',
    isFramingEnabled: true,
  });
});

test('a repeated pose gets its own slotIndex', () => {
  expect(insertSlot([FRONT, BACK], FRONT, 1)).toEqual([FRONT, SECOND_FRONT, BACK]);
});

test('a pose that is added again reuses its free slotIndex', () => {
  expect(insertSlot([SECOND_FRONT], FRONT)).toEqual([SECOND_FRONT, FRONT]);
});

test('removing a pose keeps the slotIndex of its repeat', () => {
  expect(removeSlot([FRONT, SECOND_FRONT], 0)).toEqual([SECOND_FRONT]);
});

test('moveSlot moves a slot to the target index', () => {
  expect(moveSlot([FRONT, SECOND_FRONT, BACK], 0, 2)).toEqual([SECOND_FRONT, BACK, FRONT]);
});

test('turning a pose off leaves its repeat on', () => {
  expect(toggleSlot([FRONT, SECOND_FRONT], FRONT)).toEqual([
    { ...FRONT, isEnabled: false },
    SECOND_FRONT,
  ]);
});

test('a change of division keeps only the poses that the athlete added', () => {
  const slots = [...createDefaultSlots('bodybuilding'), SECOND_FRONT];

  expect(changeSlotsDivision(slots, 'bodybuilding', 'figure')).toEqual([
    ...createDefaultSlots('figure'),
    SECOND_FRONT,
  ]);
});

test.each([
  ['bikini', 1],
  ['classic-physique', 2],
])('a %s session takes about %i min', (division, expectedMinutes) => {
  expect(estimateSessionMinutes(createDefaultPlan('show', division))).toBe(expectedMinutes);
});
