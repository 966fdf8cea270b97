import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { WEIGHT_METRIC } from '../../data/metrics';
import { countDays } from '../../domain/dates';
import { formatChange, subtractDisplayedValues } from '../../domain/measurements';
import { formatCount } from '../../domain/text';
import { convertMeasurement, getDisplayUnit } from '../../domain/units';
import { useCheckInCaption } from '../../hooks/useCheckInCaption';
import { useSettings } from '../../hooks/useSettings';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';

const SIDE_NAMES = ['First', 'Second'];

function formatInterval([firstPhoto, secondPhoto]) {
  const dayCount = Math.abs(countDays(firstPhoto.localDate, secondPhoto.localDate));
  if (dayCount === 0) {
    return 'Same day';
  }
  return dayCount % 7 === 0 || dayCount > 28
    ? formatCount(Math.round(dayCount / 7), 'week')
    : formatCount(dayCount, 'day');
}

function formatDifference(metric, units) {
  const unit = getDisplayUnit(metric.kind, units);
  const [first, second] = metric.measurements.map((measurement) =>
    convertMeasurement(measurement, unit),
  );
  const change = `${formatChange(subtractDisplayedValues(second.value, first.value))} ${unit}`;
  return metric.id === WEIGHT_METRIC.id ? change : `${change} ${metric.name.toLowerCase()}`;
}

/** With onSelectSide, each caption selects the side that the photo strip replaces. */
export default function ComparisonCaptions({
  comparison: { photos, metrics },
  activeIndex,
  onSelectSide,
}) {
  const styles = useStyles(createStyles);
  const getCaption = useCheckInCaption();
  const { units } = useSettings();
  const hasTwoShows = photos[0].showId !== photos[1].showId;

  function renderCaption(photo, index) {
    const { title, detail } = getCaption(photo);
    const texts = (
      <>
        <AppText variant="rowTitle" isCentered>
          {title}
        </AppText>
        <AppText variant="caption" tone="secondary" isCentered>
          {detail}
        </AppText>
        {hasTwoShows && (
          <AppText variant="caption" tone="accent" isCentered numberOfLines={1}>
            {photo.show.name}
          </AppText>
        )}
      </>
    );
    if (!onSelectSide) {
      return (
        <View key={index} style={styles.caption}>
          {texts}
        </View>
      );
    }
    const isActive = index === activeIndex;
    return (
      <Touchable
        key={index}
        role="radio"
        aria-checked={isActive}
        label={`${SIDE_NAMES[index]}: ${title}, ${detail}`}
        onPress={() => onSelectSide(index)}
        style={[styles.caption, isActive && styles.active]}
      >
        {texts}
      </Touchable>
    );
  }

  return (
    <Stack gap="sm">
      <Stack isRow gap="xs">
        {photos.map(renderCaption)}
      </Stack>
      <Stack isRow isWrapping gap="sm" style={styles.differences}>
        <Badge title={formatInterval(photos)} />
        {metrics.map((metric) => (
          <Badge key={metric.id} title={formatDifference(metric, units)} />
        ))}
      </Stack>
    </Stack>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    caption: { flex: 1, paddingVertical: SPACING.xs, borderRadius: RADIUS.input },
    active: { backgroundColor: colors.tints.accent },
    differences: { justifyContent: 'center' },
  });
