import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline, Text as SvgText } from 'react-native-svg';
import { MARKER_FONTS } from '../../constants/fonts';
import { layout } from '../../constants/layout';
import { colors, PHRASE_COLORS } from '../../constants/theme';
import { useSetting } from '../../hooks/useSetting';
import type { Taal } from '../../music/catalog';
import { formatMarker, traceMark } from '../../music/notation';

/** Positions are in turns clockwise from sam. They may exceed one turn. */
export interface RingArc {
  readonly startTurn: number;
  readonly endTurn: number;
}

interface TaalRingProps {
  readonly size: number;
  /** Draws the taal's matras and markers. */
  readonly taal?: Taal;
  /** The three phrases. When they span more than one turn they spiral inward. */
  readonly arcs?: readonly RingArc[];
  readonly landing?: { readonly turn: number; readonly color: string };
  readonly children?: ReactNode;
}

const MARKER_MARGIN = 22;
const POINTS_PER_TURN = 72;
const MAX_SPIRAL_DEPTH = 0.3;

export function measureRing(size: number, hasMarkers: boolean) {
  const strokeWidth = Math.min(12, size * 0.075);
  return { strokeWidth, radius: size / 2 - (hasMarkers ? MARKER_MARGIN : 1.3 * strokeWidth) };
}

/** The app's mark: three equal arcs that run to `landingTurn`. */
export function createMarkArcs(landingTurn: number): RingArc[] {
  return [0.07, 0.39, 0.71].map((turn) => ({
    startTurn: landingTurn + turn,
    endTurn: landingTurn + turn + 0.24,
  }));
}

export function TaalRing({ size, taal, arcs = [], landing, children }: TaalRingProps) {
  const [script] = useSetting('script');
  const { radius, strokeWidth } = measureRing(size, taal !== undefined);
  const firstTurn = arcs[0]?.startTurn ?? 0;
  const turnCount = (arcs.at(-1)?.endTurn ?? 0) - firstTurn;
  const spiralPitch =
    turnCount > 1.001 ? Math.min(strokeWidth, (MAX_SPIRAL_DEPTH * radius) / turnCount) : 0;
  const arcWidth = spiralPitch > 0 ? 0.72 * spiralPitch : strokeWidth;
  const innerRadius = radius - spiralPitch * turnCount;
  // Round caps extend an arc, so each end is pulled in to keep neighbouring phrases apart.
  const capTurns = arcWidth / 2 / (2 * Math.PI * radius);

  const locatePoint = (turn: number, distance: number) => ({
    cx: size / 2 + distance * Math.sin(2 * Math.PI * turn),
    cy: size / 2 - distance * Math.cos(2 * Math.PI * turn),
  });

  function traceArc({ startTurn, endTurn }: RingArc): string {
    const length = Math.max(0.001, endTurn - startTurn - 2 * capTurns);
    const segmentCount = Math.ceil(length * POINTS_PER_TURN);
    return Array.from({ length: segmentCount + 1 }, (_, index) => {
      const turn = startTurn + capTurns + (length * index) / segmentCount;
      const { cx, cy } = locatePoint(turn, radius - spiralPitch * (turn - firstTurn));
      return `${cx.toFixed(2)},${cy.toFixed(2)}`;
    }).join(' ');
  }

  function traceMatraDots({ matras, matraMarkers }: Taal): string {
    return matraMarkers
      .map((marker, index) => {
        const { cx, cy } = locatePoint(index / matras, innerRadius - arcWidth / 2 - 7);
        const diameter = marker ? 4.8 : 2.4;
        return traceMark({
          x: cx - diameter / 2,
          y: cy - diameter / 2,
          width: diameter,
          height: diameter,
        });
      })
      .join('');
  }

  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle
          cx={size / 2}
          cy={size / 2}
          r={radius}
          stroke={colors.control}
          strokeWidth={arcWidth}
          fill="none"
        />
        {arcs.map((arc, index) => (
          <Polyline
            key={index}
            points={traceArc(arc)}
            stroke={PHRASE_COLORS[index]}
            strokeWidth={arcWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
            fill="none"
          />
        ))}
        {taal && <Path d={traceMatraDots(taal)} fill={colors.secondaryText} />}
        {taal?.matraMarkers.map((marker, index) => {
          const { cx, cy } = locatePoint(index / taal.matras, radius + 16);
          return (
            marker && (
              <SvgText
                key={index}
                x={cx}
                y={cy + 4}
                textAnchor="middle"
                {...MARKER_FONTS[script]}
                fill={index === 0 ? colors.sam : colors.secondaryText}
              >
                {formatMarker(marker, script)}
              </SvgText>
            )
          );
        })}
        {landing && (
          <Circle
            {...locatePoint(landing.turn, innerRadius)}
            r={Math.max(4.5, 0.8 * arcWidth)}
            fill={landing.color}
            stroke={colors.background}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}
