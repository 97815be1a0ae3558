import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Polygon,
  Polyline,
  Stop,
  Text,
} from 'react-native-svg';
import { fontFamilies, useTheme, type Tone } from '../../theme';
import { MIN_SCALE_COUNT } from './ChartCard';

interface TrendLineProps {
  counts: number[];
  tone: Tone;
}

const HEIGHT = 72;
const PLOT_TOP = 22;
const PLOT_BOTTOM = HEIGHT - 6;
const PLOT_INSET = 12;
const LABEL_WIDTH_PER_DIGIT = 10;

export function TrendLine({ counts, tone }: TrendLineProps): ReactElement {
  const { colors, tones } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const color = tones[tone].foreground;
  const maxCount = Math.max(...counts);
  const pointSpacing = (width - 2 * PLOT_INSET) / Math.max(counts.length - 1, 1);
  const points = counts.map((count, index) => ({
    count,
    x: counts.length === 1 ? width / 2 : PLOT_INSET + index * pointSpacing,
    y: PLOT_BOTTOM - (count / Math.max(maxCount, MIN_SCALE_COUNT)) * (PLOT_BOTTOM - PLOT_TOP),
  }));
  const peakIndex = counts.lastIndexOf(maxCount);
  const canLabelEveryPoint = pointSpacing >= String(maxCount).length * LABEL_WIDTH_PER_DIGIT;
  const labelledPoints = points.filter(
    ({ count }, index) => count > 0 && (canLabelEveryPoint || index === peakIndex),
  );
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const area = `${points[0]?.x},${PLOT_BOTTOM} ${line} ${points.at(-1)?.x},${PLOT_BOTTOM}`;

  return (
    <View
      aria-hidden
      style={styles.plot}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={0.28} />
            <Stop offset={1} stopColor={color} stopOpacity={0.03} />
          </LinearGradient>
        </Defs>
        {[PLOT_TOP, PLOT_BOTTOM].map((y) => (
          <Line
            key={y}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.chipBorder}
            strokeDasharray="3 4"
          />
        ))}
        <Polygon points={area} fill={`url(#${gradientId})`} />
        <Polyline
          points={line}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {labelledPoints.map(({ x, y, count }, index) => (
          <G key={index}>
            <Circle cx={x} cy={y} r={3.5} fill={colors.surface} stroke={color} strokeWidth={2} />
            <Text
              x={x}
              y={y - 9}
              textAnchor="middle"
              fontFamily={fontFamilies.semiBold}
              fontSize={12}
              fill={colors.text}
            >
              {count}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: HEIGHT },
});
