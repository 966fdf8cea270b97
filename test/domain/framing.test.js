import { FRAMING_PROMPTS, getFramingInstruction } from '../../src/domain/framing';
import { buildLandmarks } from './landmarkBuilders';

function getPrompt(frameOptions, ghostOptions) {
  const ghostLandmarks = ghostOptions ? buildLandmarks(ghostOptions) : null;
  return FRAMING_PROMPTS[getFramingInstruction(buildLandmarks(frameOptions), ghostLandmarks)];
}

describe('without a ghost', () => {
  test('asks the athlete into an empty frame', () => {
    expect(FRAMING_PROMPTS[getFramingInstruction(null, null)]).toBe('Step into the frame');
  });

  test('accepts a centred whole body', () => {
    expect(getFramingInstruction(buildLandmarks(), null)).toBe('good');
  });

  test('accepts an offset of less than half a step', () => {
    expect(getPrompt({ transform: { dx: 0.1 } })).toBe('Good');
  });

  test('asks a distant athlete to come closer', () => {
    expect(getPrompt({ transform: { scale: 0.5 } })).toBe('Come closer');
  });

  test('does not ask to come closer when that would cut off the feet', () => {
    expect(getPrompt({ transform: { scale: 0.5, dy: 0.27 } })).toBe('Good');
  });

  test.each([
    ['camera', 0.15, 'Step back, your feet are cut off'],
    ['camera', -0.15, 'Step back, your head is cut off'],
    ['away', 0.15, 'Move away from the camera, your feet are cut off'],
    ['imageLeft', -0.15, 'Move away from the camera, your head is cut off'],
  ])('facing %s at dy %d says "%s"', (facing, dy, expectedPrompt) => {
    expect(getPrompt({ facing, transform: { dy } })).toBe(expectedPrompt);
  });

  test.each([
    ['camera', -0.2, 'Step to your left'],
    ['camera', 0.2, 'Step to your right'],
    ['away', -0.2, 'Step to your right'],
    ['away', 0.2, 'Step to your left'],
    ['imageLeft', -0.2, 'Step back'],
    ['imageLeft', 0.2, 'Step forward'],
    ['imageRight', -0.2, 'Step forward'],
    ['imageRight', 0.2, 'Step back'],
  ])('facing %s at dx %d says "%s"', (facing, dx, expectedPrompt) => {
    expect(getPrompt({ facing, transform: { dx } })).toBe(expectedPrompt);
  });
});

describe('with a ghost', () => {
  test('accepts the position of a small, off-centre ghost', () => {
    const options = { transform: { scale: 0.5, dx: 0.2 } };

    expect(getPrompt(options, options)).toBe('Good');
  });

  test('guides a centred athlete to the ghost', () => {
    expect(getPrompt({}, { transform: { dx: 0.15 } })).toBe('Step to your left');
  });

  test('asks an athlete who is smaller than the ghost to come closer', () => {
    expect(getPrompt({ transform: { scale: 0.85 } }, {})).toBe('Come closer');
  });

  test.each([
    ['camera', 'Step back'],
    ['away', 'Move away from the camera'],
  ])('facing %s and larger than the ghost says "%s"', (facing, expectedPrompt) => {
    expect(getPrompt({ facing }, { transform: { scale: 0.85 } })).toBe(expectedPrompt);
  });

  test('ignores a vertical offset, which no step corrects', () => {
    expect(getPrompt({ transform: { dy: -0.05 } }, { transform: { dy: 0.05 } })).toBe('Good');
  });

  test.each([
    ['feet', 0.3],
    ['head', -0.2],
  ])('accepts a frame that cuts off the %s as the ghost does', (_, dy) => {
    expect(getPrompt({ transform: { dy } }, { transform: { dy } })).toBe('Good');
  });

  test('guides to the centre when the ghost shows too little of the body', () => {
    expect(getPrompt({}, { transform: { dx: 0.2, dy: 0.8 } })).toBe('Good');
  });
});
