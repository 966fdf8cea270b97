import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';
import PremiumMark, { PREMIUM_HINT } from './PremiumMark';
import Touchable from './Touchable';

/** variant is 'primary', 'secondary' or 'danger'. A button without title needs icon and label. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  isLocked = false,
  isFilling = false,
  isCompact = false,
  onPress,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const tone = variant === 'secondary' ? 'text' : 'white';
  return (
    <Touchable
      label={label}
      accessibilityHint={isLocked ? PREMIUM_HINT : undefined}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        styles[variant],
        isFilling && styles.filling,
        isCompact && styles.compact,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {!isBusy && icon && <Icon name={icon} tone={tone} />}
      {title && (
        <AppText
          variant="button"
          maxFontSizeMultiplier={1.15}
          tone={tone}
          isCentered
          style={styles.title}
        >
          {title}
        </AppText>
      )}
      {isLocked && <PremiumMark isOverlaid={!title} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: 52,
      minWidth: 52,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADIUS.button,
    },
    primary: {
      backgroundColor: colors.primarySolid,
      boxShadow: `0 6px 14px ${colors.primaryShadow}`,
    },
    secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.track },
    danger: { backgroundColor: colors.dangerSolid },
    filling: { flex: 1, alignSelf: 'stretch' },
    compact: {
      minHeight: TOUCH_TARGET_SIZE,
      gap: SPACING.xs,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.lg,
    },
    title: { flexShrink: 1 },
  });
