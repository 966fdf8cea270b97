import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import TimelapseDialogs from '../../components/timelapse/TimelapseDialogs';
import TimelapseOptions from '../../components/timelapse/TimelapseOptions';
import TimelapsePreview from '../../components/timelapse/TimelapsePreview';
import TimelapseResult from '../../components/timelapse/TimelapseResult';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import QueryFallback, { hasLoaded } from '../../components/ui/QueryFallback';
import Screen from '../../components/ui/Screen';
import StackHeader from '../../components/ui/StackHeader';
import { TIMELAPSE_FRAME_SECONDS, TIMELAPSE_MIN_FRAME_COUNT } from '../../constants/limits';
import { formatCount } from '../../domain/text';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useTimelapseExport } from '../../hooks/useTimelapseExport';
import { useTimelapsePhotos } from '../../hooks/useTimelapsePhotos';

const INITIAL_OPTIONS = {
  frameSeconds: TIMELAPSE_FRAME_SECONDS.initial,
  hasCutout: false,
  isAligned: true,
  hasCaptions: true,
};

/** route.params is { showId, poseId, slotIndex }; the last two are optional. */
export default function TimelapseScreen({ route }) {
  const isFocused = useIsFocused();
  const exportGate = usePremiumGate('export');
  const cutoutGate = usePremiumGate('cutout');
  const selection = useTimelapsePhotos(route.params);
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const { videoUri, createVideo, closeVideo, dialogProps } = useTimelapseExport();
  const { photos, queries } = selection;
  const hasEnoughPhotos = photos.length >= TIMELAPSE_MIN_FRAME_COUNT;

  function handleOptionsChange(changes) {
    const applyChanges = () => setOptions((current) => ({ ...current, ...changes }));
    if (changes.hasCutout) {
      cutoutGate.runGated(applyChanges);
    } else {
      applyChanges();
    }
  }

  if (videoUri) {
    return <TimelapseResult uri={videoUri} onEdit={closeVideo} />;
  }
  if (!hasLoaded(...queries)) {
    return (
      <Screen header={<StackHeader title="Timelapse" />}>
        <QueryFallback queries={queries} />
      </Screen>
    );
  }

  const footer = (
    <Button
      title={`Create video · ${formatCount(photos.length, 'photo')}`}
      icon="film"
      isDisabled={!hasEnoughPhotos}
      isLocked={exportGate.isLocked}
      onPress={() => exportGate.runGated(() => createVideo({ ...options, photos }))}
    />
  );
  return (
    <Screen header={<StackHeader title="Timelapse" />} footer={footer}>
      {hasEnoughPhotos ? (
        <TimelapsePreview
          photos={photos}
          options={options}
          isSuspended={!isFocused || dialogProps.task.progress !== null}
        />
      ) : (
        <EmptyState
          icon="film-outline"
          title="Two photos needed"
          message="Pick another pose or wider dates, or save another check-in."
        />
      )}
      <TimelapseOptions selection={selection} options={options} onChange={handleOptionsChange} />
      <TimelapseDialogs {...dialogProps} />
    </Screen>
  );
}
