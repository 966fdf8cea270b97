import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { SPACING } from '../../constants/theme';
import { useAlignment } from '../../hooks/useAlignment';
import AppSlider from '../ui/AppSlider';
import SegmentedControl from '../ui/SegmentedControl';
import Stack from '../ui/Stack';
import AlignmentControls, { FAILURE_TITLES } from './AlignmentControls';
import ComparisonCaptions from './ComparisonCaptions';
import ComparisonPanes from './ComparisonPanes';
import PhotoChooser from './PhotoChooser';
import ShareComparisonSheet from './ShareComparisonSheet';
import ShortcutChips from './ShortcutChips';

const MODE_OPTIONS = [
  { value: 'sideBySide', label: 'Side by side' },
  { value: 'blend', label: 'Blend' },
];
const BLEND_RANGE = { min: 0, max: 1, step: 0.01 };
const INITIAL_BLEND = 0.5;
const PANE_HEIGHT_PER_WIDTH = { sideBySide: 0.85, blend: 1.05 };

export default function ComparisonViewer({
  comparison,
  isSharing,
  onSelectPair,
  onSelectSlot,
  onCloseShare,
}) {
  const { photos } = comparison;
  const { width, height } = useWindowDimensions();
  const [mode, setMode] = useState('sideBySide');
  const [activeIndex, setActiveIndex] = useState(1);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const blend = useSharedValue(INITIAL_BLEND);
  const alignment = useAlignment(photos);
  const activePhoto = photos[activeIndex];
  const paneProps = { layers: alignment.layers, mode, blend };

  function handleModeChange(nextMode) {
    if (nextMode !== mode) {
      blend.set(INITIAL_BLEND);
      setMode(nextMode);
    }
  }

  function handleAdjust(transform) {
    setIsAdjusting(true);
    alignment.saveTransform(transform);
  }

  function handleSelectPhoto(photoId) {
    onSelectPair(photos.map((photo, index) => (index === activeIndex ? photoId : photo.id)));
  }

  return (
    <Stack gap="sm">
      <SegmentedControl
        label="Comparison mode"
        options={MODE_OPTIONS}
        value={mode}
        onChange={handleModeChange}
      />
      <ComparisonPanes
        key={mode}
        {...paneProps}
        size={{
          width: width - SPACING.sm,
          height: Math.min(width * PANE_HEIGHT_PER_WIDTH[mode], height / 2),
        }}
        activeIndex={activeIndex}
        isAdjusting={isAdjusting || alignment.status in FAILURE_TITLES}
        onAdjust={handleAdjust}
      />
      {mode === 'blend' && (
        <AppSlider
          label="Blend amount"
          range={BLEND_RANGE}
          value={INITIAL_BLEND}
          onValueChange={(value) => blend.set(value)}
        />
      )}
      {/* Without the captions, Reset and Done fit under the photos on a small screen. */}
      {!isAdjusting && (
        <ComparisonCaptions
          comparison={comparison}
          activeIndex={activeIndex}
          onSelectSide={setActiveIndex}
        />
      )}
      <AlignmentControls
        alignment={alignment}
        isAdjusting={isAdjusting}
        onAdjustingChange={setIsAdjusting}
      />
      <Stack gap="xs">
        <PhotoChooser
          key={`${activeIndex}:${activePhoto.showId}`}
          activePhoto={activePhoto}
          onSelectPhoto={handleSelectPhoto}
          onSelectSlot={onSelectSlot}
        />
        <ShortcutChips photos={photos} onSelectPair={onSelectPair} />
      </Stack>
      {isSharing && (
        <ShareComparisonSheet comparison={comparison} {...paneProps} onClose={onCloseShare} />
      )}
    </Stack>
  );
}
