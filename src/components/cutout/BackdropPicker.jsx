import { StyleSheet } from 'react-native';
import { BACKDROPS } from '../../constants/backdrops';
import { RADIUS, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { useSaveSettings, useSettings } from '../../hooks/useSettings';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';
import Backdrop from './Backdrop';

export default function BackdropPicker() {
  const styles = useStyles(createStyles);
  const { backdropId } = useSettings();
  const saveSettings = useSaveSettings();
  return (
    <Stack isRow gap="sm" role="radiogroup" aria-label="Backdrop" style={styles.picker}>
      {BACKDROPS.map(({ id, name }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === backdropId}
          label={`${name} backdrop`}
          onPress={() => saveSettings({ backdropId: id })}
          style={[styles.ring, id === backdropId && styles.selected]}
        >
          <Backdrop backdropId={id} style={styles.swatch} />
        </Touchable>
      ))}
    </Stack>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    picker: { minHeight: 54, justifyContent: 'center' },
    ring: {
      width: TOUCH_TARGET_SIZE,
      height: TOUCH_TARGET_SIZE,
      padding: 3,
      borderRadius: RADIUS.full,
      borderWidth: 2,
      borderColor: colors.track,
    },
    selected: { borderColor: colors.primary },
    swatch: { flex: 1, borderRadius: TOUCH_TARGET_SIZE / 2 },
  });
