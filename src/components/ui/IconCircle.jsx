import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';

export default function IconCircle({ name, size = 44, tone = 'accent' }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.tints[tone] }]}
    >
      <Icon name={name} size={Math.round(size * 0.47)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
