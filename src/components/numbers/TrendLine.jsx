import { useId } from 'react';
import { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** The average line of a chart geometry, dashed across gaps, with its area and a marker at { x, y }. */
export default function TrendLine({ geometry, marker }) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.primary} stopOpacity={0.32} />
          <Stop offset={1} stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      {geometry.gapPath !== '' && (
        <Path
          d={geometry.gapPath}
          fill="none"
          stroke={colors.secondary}
          strokeOpacity={0.5}
          strokeDasharray="3 5"
        />
      )}
      <Path
        d={geometry.linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={marker.x}
        cy={marker.y}
        r={4.5}
        fill={colors.white}
        stroke={colors.primary}
        strokeWidth={3}
      />
    </>
  );
}
