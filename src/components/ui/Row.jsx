import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import PremiumMark, { PREMIUM_HINT } from './PremiumMark';
import Touchable from './Touchable';

/** `leading` replaces the icon circle. `trailing` replaces the chevron of a row with onPress. */
export default function Row({
  icon,
  tone = 'accent',
  leading,
  title,
  caption,
  value,
  trailing,
  isLocked = false,
  onPress,
  ...touchableProps
}) {
  const hasChevron = Boolean(onPress) && trailing === undefined;
  const content = (
    <>
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <View style={[styles.texts, Boolean(value) && styles.textsBesideValue]}>
        <AppText variant="rowTitle" tone={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText tone="secondary" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {isLocked && <PremiumMark />}
      {hasChevron ? <Icon name="chevron-forward" size={18} tone="secondary" /> : trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      label={[title, caption, value].filter(Boolean).join(', ')}
      accessibilityHint={isLocked ? PREMIUM_HINT : undefined}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 11,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
  textsBesideValue: { flexGrow: 0, maxWidth: '60%' },
  value: { flex: 1, textAlign: 'right' },
});
