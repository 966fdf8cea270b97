import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

/** Fills its parent with a radial gradient centred at x and y, which may be percentages. */
export default function RadialGlow({ x, y, radius, color, opacity }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={color} stopOpacity={opacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
