import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import TextButton from '../ui/TextButton';

export const FAILURE_TITLES = {
  noPerson: 'Couldn’t find you in both photos',
  noFit: 'These two don’t line up',
  failed: 'Couldn’t auto-align these photos',
};

const STATUS_TEXTS = { detecting: 'Aligning…', manual: 'By hand' };
const GESTURE_HINT = 'Pinch, drag and rotate the second photo.';

export default function AlignmentControls({ alignment, isAdjusting, onAdjustingChange }) {
  const { status, isAuto, hasManualTransform, setIsAuto, saveTransform } = alignment;

  if (isAdjusting) {
    const actions = (
      <>
        <TextButton
          title="Reset"
          isDisabled={!hasManualTransform}
          onPress={() => saveTransform(null)}
        />
        <TextButton title="Done" onPress={() => onAdjustingChange(false)} />
      </>
    );
    return (
      <RowGroup tone="accent">
        <Row title="Align by hand" caption={GESTURE_HINT} trailing={actions} />
      </RowGroup>
    );
  }
  return (
    <>
      {status in FAILURE_TITLES && (
        <Banner icon="hand-left-outline" title={FAILURE_TITLES[status]} message={GESTURE_HINT} />
      )}
      <Stack isRow gap="sm">
        <Stack isFilling>
          <RowGroup>
            <SwitchRow
              title="Auto-align"
              label="Auto-align"
              caption={STATUS_TEXTS[status]}
              isOn={isAuto}
              onChange={setIsAuto}
            />
          </RowGroup>
        </Stack>
        <Button
          icon="move"
          label="Align by hand"
          variant="secondary"
          onPress={() => onAdjustingChange(true)}
        />
      </Stack>
    </>
  );
}
