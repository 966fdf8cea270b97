import { TIMELAPSE_FRAME_SECONDS } from '../../constants/limits';
import { ALL_SHOWS_OPTION, createShowOption, createSlotOption } from '../../domain/options';
import { useListShowsQuery } from '../../store/showEndpoints';
import BackdropPicker from '../cutout/BackdropPicker';
import OptionRow from '../ui/OptionRow';
import RowGroup from '../ui/RowGroup';
import SliderRow from '../ui/SliderRow';
import SwitchRow from '../ui/SwitchRow';
import DateRangeRow from './DateRangeRow';

/** `selection` is the result of useTimelapsePhotos. */
export default function TimelapseOptions({ selection, options, onChange }) {
  const { data: shows = [] } = useListShowsQuery();
  return (
    <RowGroup>
      <OptionRow
        title="Show"
        options={[ALL_SHOWS_OPTION, ...shows.map(createShowOption)]}
        value={selection.showId}
        onChange={selection.selectShow}
      />
      <OptionRow
        title="Pose"
        options={selection.slots.map(createSlotOption)}
        value={selection.slotKey}
        onChange={selection.selectSlot}
      />
      {selection.fromDate && (
        <DateRangeRow
          fromDate={selection.fromDate}
          toDate={selection.toDate}
          onChange={selection.selectDates}
        />
      )}
      <SliderRow
        title="Each photo"
        value={options.frameSeconds}
        valueText={`${options.frameSeconds.toFixed(1)} s`}
        range={TIMELAPSE_FRAME_SECONDS}
        onChange={(frameSeconds) => onChange({ frameSeconds })}
      />
      <SwitchRow
        title="Remove background"
        isOn={options.hasCutout}
        onChange={(hasCutout) => onChange({ hasCutout })}
      />
      {options.hasCutout && <BackdropPicker />}
      <SwitchRow
        title="Auto-align"
        isOn={options.isAligned}
        onChange={(isAligned) => onChange({ isAligned })}
      />
      <SwitchRow
        title="Captions"
        isOn={options.hasCaptions}
        onChange={(hasCaptions) => onChange({ hasCaptions })}
      />
    </RowGroup>
  );
}
