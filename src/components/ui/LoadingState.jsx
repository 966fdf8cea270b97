import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export default function LoadingState() {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label="Loading" color={colors.accent} style={styles.indicator} />;
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxxl },
});
