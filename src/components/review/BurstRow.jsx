import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { formatSlotName } from '../../domain/poses';
import AppText from '../ui/AppText';
import Grid from '../ui/Grid';
import PhotoTag from '../ui/PhotoTag';
import PhotoTile, { TILE_GAP } from '../ui/PhotoTile';
import Stack from '../ui/Stack';
import RetakeButton from './RetakeButton';
import SkippedTile from './SkippedTile';

export default function BurstRow({ slot, onSelectShot, onRetake }) {
  const name = formatSlotName(slot);
  return (
    <View style={styles.row}>
      <Stack isRow isSpread gap="sm">
        <AppText variant="rowTitle" role="heading" style={styles.name}>
          {name}
        </AppText>
        <RetakeButton slot={slot} onRetake={onRetake} />
      </Stack>
      <Grid columnCount={3} gap={TILE_GAP}>
        {slot.shots.length === 0 && <SkippedTile slot={slot} />}
        {slot.shots.map((shot) => (
          <PhotoTile
            key={shot.id}
            photo={shot}
            role="radio"
            aria-checked={shot.isKeeper}
            label={`${name}, shot ${shot.burstIndex + 1}`}
            isSelected={shot.isKeeper}
            isDimmed={!shot.isKeeper}
            onPress={() => onSelectShot(shot)}
          >
            {shot.isKeeper && <PhotoTag title="Keeper" icon="checkmark" isHighlighted />}
          </PhotoTile>
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -SPACING.md },
  name: { flexShrink: 1 },
});
