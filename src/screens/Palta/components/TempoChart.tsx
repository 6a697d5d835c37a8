import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { Field } from '../../../components/ui/Field';
import { fonts } from '../../../constants/fonts';
import { layout } from '../../../constants/layout';
import { colors } from '../../../constants/theme';
import { formatDay } from '../../../services/dates';
import { getItemAt } from '../../../utils/arrays';
import type { CleanSession } from '../cleanSessions';

const HEIGHT = 132;
const PLOT = { left: 36, right: 8, top: 10, bottom: 104 };
const MAX_POINT_COUNT = 30;
const LABEL_PROPS = { fontFamily: fonts.regular, fontSize: 11, fill: colors.quietText };

interface TempoChartProps {
  /** Oldest first, and not empty. */
  readonly sessions: readonly CleanSession[];
}

function TempoPlot({ sessions }: TempoChartProps) {
  const [width, setWidth] = useState(0);
  const recent = sessions.slice(-MAX_POINT_COUNT);
  const minBpm = Math.min(...recent.map((session) => session.startBpm));
  const maxBpm = Math.max(minBpm + 10, ...recent.map((session) => session.cleanBpm));
  const [firstDay, lastDay] = [0, -1].map((index) => formatDay(getItemAt(recent, index).startedAt));
  const right = width - PLOT.right;
  const getY = (tempoBpm: number) =>
    PLOT.bottom - ((tempoBpm - minBpm) / (maxBpm - minBpm)) * (PLOT.bottom - PLOT.top);
  // The line begins at the first session's start tempo, so one session already shows a climb.
  const tempos = [getItemAt(recent, 0).startBpm, ...recent.map((session) => session.cleanBpm)];
  const points = tempos.map((tempoBpm, index) => ({
    cx: PLOT.left + ((right - PLOT.left) * index) / recent.length,
    cy: getY(tempoBpm),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Tempo over time: ${tempos.join(', ')} BPM`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={HEIGHT}>
        {[minBpm, maxBpm].map((tempoBpm) => (
          <G key={tempoBpm}>
            <Line
              x1={PLOT.left}
              x2={right}
              y1={getY(tempoBpm)}
              y2={getY(tempoBpm)}
              stroke={colors.controlBorder}
            />
            <SvgText {...LABEL_PROPS} x={PLOT.left - 10} y={getY(tempoBpm) + 4} textAnchor="end">
              {tempoBpm}
            </SvgText>
          </G>
        ))}
        <Polyline
          points={points.map(({ cx, cy }) => `${cx},${cy}`).join(' ')}
          stroke={colors.palta}
          strokeWidth={2.5}
          strokeLinejoin="round"
          fill="none"
        />
        {points.slice(1).map((point, index) => (
          <Circle key={index} {...point} r={4} fill={colors.sam} />
        ))}
        <SvgText {...LABEL_PROPS} x={PLOT.left} y={HEIGHT - 6}>
          {firstDay === lastDay ? 'Start' : firstDay}
        </SvgText>
        <SvgText {...LABEL_PROPS} x={right} y={HEIGHT - 6} textAnchor="end">
          {lastDay}
        </SvgText>
      </Svg>
    </View>
  );
}

/** The highest clean tempo of each recent session. */
export function TempoChart({ sessions }: TempoChartProps) {
  return (
    <View style={layout.card}>
      <Field label="Clean tempo over time">
        <TempoPlot sessions={sessions} />
      </Field>
    </View>
  );
}
