import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';

export default function AppSlider({ label, range, ...sliderProps }) {
  const { colors, isDark } = useTheme();
  return (
    <Slider
      accessibilityLabel={label}
      minimumValue={range.min}
      maximumValue={range.max}
      step={range.step}
      tapToSeek
      thumbSize={24}
      minimumTrackTintColor={colors.primary}
      maximumTrackTintColor={colors.track}
      thumbTintColor={isDark ? colors.white : colors.primarySolid}
      style={styles.slider}
      {...sliderProps}
    />
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: TOUCH_TARGET_SIZE },
});
