import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';
import { useMountProgress } from '../../hooks/useMountProgress';

export default function ShutterFlash() {
  const { colors } = useTheme();
  const progress = useMountProgress(250);
  const flashStyle = useAnimatedStyle(() => ({ opacity: 0.6 * (1 - progress.get()) }));
  // A white flash would light the athlete and change the photo.
  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.black }, flashStyle]}
    />
  );
}
