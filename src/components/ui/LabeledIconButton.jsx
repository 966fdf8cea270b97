import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PremiumMark, { PREMIUM_HINT } from './PremiumMark';
import Touchable from './Touchable';

/** A round toolbar button with its title below. Buttons in one row share its width equally. */
export default function LabeledIconButton({
  icon,
  title,
  label = title,
  tone = 'text',
  isBusy = false,
  isDisabled = false,
  isLocked = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      label={label}
      accessibilityHint={isLocked ? PREMIUM_HINT : undefined}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View style={styles.circle}>
        {isBusy ? (
          <ActivityIndicator color={colors[tone]} />
        ) : (
          <Icon name={icon} size={22} tone={tone} />
        )}
        {isLocked && <PremiumMark isOverlaid />}
      </View>
      <AppText variant="caption" tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: { flex: 1, alignItems: 'center', gap: SPACING.xs },
    circle: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.full,
      backgroundColor: colors.raised,
    },
  });
