import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A chip with isSelected is a radio option; without it, a button. */
export default function Chip({ title, label = title, icon, trailingIcon, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const tone = isSelected ? 'accent' : 'secondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      label={label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="bodyStrong" tone={tone} numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { maxWidth: 260, paddingVertical: SPACING.xs },
    chip: {
      minHeight: 36,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingHorizontal: 14,
      borderRadius: RADIUS.dialog,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.tints.accent },
    title: { flexShrink: 1 },
  });
