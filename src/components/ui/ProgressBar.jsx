import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useStyles, useTheme } from '../../context/ThemeContext';

/** progress ranges from 0 to 1. */
export default function ProgressBar({ label, progress }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const animatedPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedPercent.get()}%` }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: 400 }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, fillStyle]}>
        <LinearGradient
          colors={[colors.primarySolid, colors.primaryLight]}
          start={[0, 0]}
          end={[1, 0]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.track },
    fill: { height: 8, borderRadius: RADIUS.full, overflow: 'hidden' },
  });
