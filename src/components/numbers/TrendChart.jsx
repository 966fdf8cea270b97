import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { createChartGeometry, findNearestIndex, listDateLabels } from '../../domain/chart';
import { formatValue } from '../../domain/measurements';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import AppText from '../ui/AppText';
import Stack from '../ui/Stack';
import TrendLine from './TrendLine';

const PLOT_HEIGHT = 170;
const PLOT_INSET = 8;
const AXIS_WIDTH = 44;

/** Dragging calls onSelect with the nearest point, and with null at the end. */
export default function TrendChart({ points, selectedPoint, onSelect }) {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const geometry = useMemo(
    () =>
      createChartGeometry(points, {
        left: PLOT_INSET,
        top: PLOT_INSET,
        right: width - AXIS_WIDTH,
        bottom: PLOT_HEIGHT - PLOT_INSET,
      }),
    [points, width],
  );
  const marker = geometry.positions[points.indexOf(selectedPoint)] ?? geometry.positions.at(-1);
  const dateLabels = listDateLabels(points[0].date, points.at(-1).date);

  function handleDrag({ x }) {
    onSelect(points[findNearestIndex(geometry.positions, x)]);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(handleDrag)
    .onUpdate(handleDrag)
    .onFinalize(() => onSelect(null));

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart from ${formatValue(points[0].value)} to ${formatValue(points.at(-1).value)}`}
    >
      <GestureDetector gesture={drag} touchAction="pan-y">
        <View collapsable={false} onLayout={handleLayout} style={styles.plot}>
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            <Path
              d={geometry.dotsPath}
              stroke={colors.secondary}
              strokeOpacity={0.5}
              strokeWidth={4.5}
              strokeLinecap="round"
            />
            {selectedPoint && (
              <Line
                x1={marker.x}
                x2={marker.x}
                y1={0}
                y2={PLOT_HEIGHT}
                stroke={colors.track}
                strokeWidth={1.5}
              />
            )}
            <TrendLine
              geometry={geometry}
              marker={{ x: marker.x, y: selectedPoint ? marker.y : marker.averageY }}
            />
          </Svg>
          {geometry.valueTicks.map(({ y, label }) => (
            <AppText
              key={label}
              variant="caption"
              tone="secondary"
              isNumeric
              allowFontScaling={false}
              style={[styles.valueTick, { top: y - 9 }]}
            >
              {label}
            </AppText>
          ))}
        </View>
      </GestureDetector>
      <Stack isRow isSpread style={[styles.dateAxis, dateLabels.length === 1 && styles.centered]}>
        {dateLabels.map((label) => (
          <AppText key={label} variant="caption" tone="secondary" maxFontSizeMultiplier={1.15}>
            {label}
          </AppText>
        ))}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
  valueTick: { position: 'absolute', right: 0 },
  dateAxis: { paddingRight: AXIS_WIDTH - PLOT_INSET },
  centered: { justifyContent: 'center' },
});
