import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import { formatSlotName } from '../../domain/poses';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';
import Toggle from '../ui/Toggle';
import Touchable from '../ui/Touchable';
import PoseIllustration from './PoseIllustration';

export default function SlotRow({ slot, division, onToggle, onOpenMenu }) {
  const styles = useStyles(createStyles);
  const name = formatSlotName(slot);
  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View testID={`Drag ${name}`} style={styles.target}>
          <Icon name="reorder-two-outline" size={22} tone="secondary" />
        </View>
      </Sortable.Handle>
      <PoseIllustration poseId={slot.poseId} division={division} />
      <AppText
        variant="rowTitle"
        tone={slot.isEnabled ? 'text' : 'secondary'}
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {name}
      </AppText>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${name}`}
        isPlain
        onPress={onOpenMenu}
      />
      <Touchable
        role="switch"
        aria-checked={slot.isEnabled}
        label={name}
        onPress={onToggle}
        style={styles.target}
      >
        <Toggle isOn={slot.isEnabled} />
      </Touchable>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: 62,
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: SPACING.lg,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.surface,
    },
    target: {
      minWidth: TOUCH_TARGET_SIZE,
      height: 56,
      alignItems: 'center',
      justifyContent: 'center',
    },
    name: { flex: 1, marginLeft: SPACING.sm },
  });
