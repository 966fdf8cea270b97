import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { createChartGeometry } from '../../domain/chart';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import TrendLine from './TrendLine';

const HEIGHT = 60;
const MARKER_INSET = 7;

export default function Sparkline({ points }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.container}>
      {size && points.length > 1 && <SparklineDrawing points={points} width={size.width} />}
    </View>
  );
}

function SparklineDrawing({ points, width }) {
  const geometry = createChartGeometry(points, {
    left: 2,
    top: 2,
    right: width - MARKER_INSET,
    bottom: HEIGHT - 2,
  });
  const { x, averageY } = geometry.positions.at(-1);
  return (
    <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
      <TrendLine geometry={geometry} marker={{ x, y: averageY }} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, height: HEIGHT },
});
