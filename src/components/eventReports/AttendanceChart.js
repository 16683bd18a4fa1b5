import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path, Text as SvgText } from 'react-native-svg';
import { formatPeople } from '../../global/formatters.js';
import { colors, spacing, typography } from '../../global/theme.js';
import { buildChartPaths, listCountTicks } from './chartGeometry.js';

const PLOT_HEIGHT = 128;
const MARGINS = { top: spacing.small, left: 28, bottom: spacing.extraLarge };
const CHART_HEIGHT = MARGINS.top + PLOT_HEIGHT + MARGINS.bottom;
const LINE_WIDTH = 2;
const TIME_LABELS = [
  { fraction: 0, anchor: 'start' },
  { fraction: 0.5, anchor: 'middle' },
  { fraction: 1, anchor: 'end' },
];

/** The number of people present over time. `timeline` has at least one step. */
export function AttendanceChart({ timeline }) {
  const [width, setWidth] = useState(0);
  const counts = timeline.map(({ attendeeCount }) => attendeeCount);
  const peakCount = Math.max(...counts);
  const countTicks = listCountTicks(peakCount);
  const plot = { width: width - MARGINS.left, height: PLOT_HEIGHT, maxCount: countTicks.at(-1) };
  const { linePath, areaPath } = buildChartPaths(counts, plot);

  const startMs = Date.parse(timeline[0].startsAt);
  const endMs = Date.parse(timeline.at(-1).endsAt);
  const formatTime = (time) => format(time, isSameDay(startMs, endMs) ? 'HH:mm' : 'EEE HH:mm');
  const peakTime = formatTime(timeline[counts.indexOf(peakCount)].startsAt);

  return (
    <View
      accessible
      role="img"
      aria-label={`Attendance from ${formatTime(startMs)} to ${formatTime(endMs)}, with a peak of ${formatPeople(peakCount)} at ${peakTime}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {plot.width > 0 && (
        <Svg width={width} height={CHART_HEIGHT}>
          <G transform={`translate(${MARGINS.left} ${MARGINS.top})`}>
            <Path d={areaPath} fill={colors.actionTint} />
            {countTicks.map((count) => (
              <G
                key={count}
                transform={`translate(0 ${PLOT_HEIGHT * (1 - count / plot.maxCount)})`}
              >
                <Line x2={plot.width} stroke={colors.border} />
                <AxisLabel x={-spacing.small} y={spacing.tiny} anchor="end" text={String(count)} />
              </G>
            ))}
            <Path
              d={linePath}
              fill="none"
              stroke={colors.action}
              strokeWidth={LINE_WIDTH}
              strokeLinejoin="round"
            />
            {TIME_LABELS.map(({ fraction, anchor }) => (
              <AxisLabel
                key={anchor}
                x={fraction * plot.width}
                y={PLOT_HEIGHT + MARGINS.bottom - spacing.tiny}
                anchor={anchor}
                text={formatTime(startMs + fraction * (endMs - startMs))}
              />
            ))}
          </G>
        </Svg>
      )}
    </View>
  );
}

function AxisLabel({ x, y, anchor, text }) {
  const { fontFamily, fontSize, color } = typography.metadata;
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={fontFamily}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </SvgText>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT },
});
