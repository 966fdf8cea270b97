import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';

export default function Badge({ title, tone = 'accent', style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.tints[tone] }, style]}>
      <AppText variant="badge" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: SPACING.xs, borderRadius: RADIUS.full },
});
