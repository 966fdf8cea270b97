import { BURST_COUNT, COUNTDOWN_SECONDS, GHOST_OPACITY } from '../../constants/limits';
import { formatPercent } from '../../domain/text';
import RowGroup from '../ui/RowGroup';
import SliderRow from '../ui/SliderRow';
import StepperRow from '../ui/StepperRow';
import SwitchRow from '../ui/SwitchRow';

export default function ShotOptions({ plan, onChange }) {
  const isBurstOn = plan.burstCount > 1;
  return (
    <RowGroup>
      <StepperRow
        title="Countdown"
        value={plan.countdownSec}
        valueText={`${plan.countdownSec} s`}
        range={COUNTDOWN_SECONDS}
        onChange={(countdownSec) => onChange({ countdownSec })}
      />
      <SwitchRow
        title="Burst"
        isOn={isBurstOn}
        onChange={(isOn) => onChange({ burstCount: isOn ? BURST_COUNT.initial : 1 })}
      />
      {isBurstOn && (
        <StepperRow
          title="Shots per pose"
          value={plan.burstCount}
          valueText={String(plan.burstCount)}
          range={BURST_COUNT}
          onChange={(burstCount) => onChange({ burstCount })}
        />
      )}
      <SwitchRow
        title="Tell me where to stand"
        isOn={plan.isFramingEnabled}
        onChange={(isFramingEnabled) => onChange({ isFramingEnabled })}
      />
      <SliderRow
        title="Ghost of last photo"
        value={plan.ghostOpacity}
        valueText={formatPercent(plan.ghostOpacity)}
        range={GHOST_OPACITY}
        onChange={(ghostOpacity) => onChange({ ghostOpacity })}
      />
    </RowGroup>
  );
}
