import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useMountProgress } from '../../hooks/useMountProgress';
import AppText from '../ui/AppText';

/** Fully opaque on its first frame, so it appears together with the spoken number. */
export default function CountNumber({ count, fontSize }) {
  const progress = useMountProgress(250);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1.15 - 0.15 * progress.get() }],
  }));
  return (
    <Animated.View role="timer" style={[styles.container, scaleStyle]}>
      <AppText
        variant="hero"
        tone="white"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {count}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
