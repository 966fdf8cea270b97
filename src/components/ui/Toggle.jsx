import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../../constants/theme';
import { useStyles } from '../../context/ThemeContext';

const THUMB_OFFSET = 20;

/** The drawing of a switch. Its parent handles the press and has the switch role. */
export default function Toggle({ isOn }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { width: 50, padding: 2, borderRadius: RADIUS.full, backgroundColor: colors.track },
    activeTrack: { backgroundColor: colors.primarySolid },
    thumb: {
      width: 26,
      height: 26,
      borderRadius: RADIUS.full,
      backgroundColor: colors.white,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
  });
