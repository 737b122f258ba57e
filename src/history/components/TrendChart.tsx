import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui';
import { formatDeviation } from '@/lib';
import { useThemeColors } from '@/theme';

import { getDeviationScaleSec } from '../season-trend';

const CHART_HEIGHT = 124;
/** Leaves room for the markers, and centres the outer axis labels on their lines. */
const PADDING = 9;

type Point = { x: number; y: number };

function getPoints(seriesSec: readonly number[], scaleSec: number, width: number): Point[] {
  const stepX = (width - 2 * PADDING) / (seriesSec.length - 1);
  return seriesSec.map((deviationSec, index) => ({
    x: PADDING + index * stepX,
    y: CHART_HEIGHT / 2 - (deviationSec / scaleSec) * (CHART_HEIGHT / 2 - PADDING),
  }));
}

function formatPoints(points: readonly Point[]): string {
  return points.map(({ x, y }) => `${x},${y}`).join(' ');
}

type HighlightedLineProps = { points: readonly Point[]; targetLine: readonly Point[] };

function HighlightedLine({ points, targetLine }: HighlightedLineProps): ReactElement {
  const colors = useThemeColors();
  return (
    <>
      <Polygon
        points={formatPoints([...points, ...targetLine])}
        fill={colors.accent}
        fillOpacity={0.18}
      />
      <Polyline
        points={formatPoints(points)}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={3}
      />
      {points.slice(1).map(({ x, y }, index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors.accent}
          stroke={colors['scoreboard-end']}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

type Props = {
  /** Each series has the same length, which is at least 2. */
  allSeriesSec: readonly (readonly number[])[];
  highlightedSeriesSec?: readonly number[];
};

/** Draws each player's running deviation around a line that marks the target. */
export function TrendChart({ allSeriesSec, highlightedSeriesSec }: Props): ReactElement {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const scaleSec = getDeviationScaleSec([...allSeriesSec.flat(), ...(highlightedSeriesSec ?? [])]);
  const targetLine = getPoints([0, 0], scaleSec, width).reverse();

  return (
    <View aria-hidden className="flex-row" style={{ height: CHART_HEIGHT }}>
      <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT} fill="none">
          {[PADDING, CHART_HEIGHT - PADDING].map((y) => (
            <Line
              key={y}
              x1={PADDING}
              x2={width - PADDING}
              y1={y}
              y2={y}
              stroke={colors['scoreboard-control']}
            />
          ))}
          {allSeriesSec.map((seriesSec, index) => (
            <Polyline
              key={index}
              points={formatPoints(getPoints(seriesSec, scaleSec, width))}
              stroke={colors['on-scoreboard-secondary']}
              strokeLinejoin="round"
              strokeOpacity={0.22}
              strokeWidth={1.5}
            />
          ))}
          <Polyline
            points={formatPoints(targetLine)}
            stroke={colors['on-scoreboard']}
            strokeDasharray="3 4"
          />
          {highlightedSeriesSec && (
            <HighlightedLine
              points={getPoints(highlightedSeriesSec, scaleSec, width)}
              targetLine={targetLine}
            />
          )}
        </Svg>
      </View>
      <View className="w-[52px] items-end justify-between">
        {[formatDeviation(scaleSec), 'Target', formatDeviation(-scaleSec)].map((label) => (
          <AppText
            key={label}
            variant="footnote"
            color="on-scoreboard-secondary"
            maxFontSizeMultiplier={1.15}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
