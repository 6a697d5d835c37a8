// SVG path data for filling, so that the screen and the PDF draw the same outlines.
import type { Arc } from './arcs';
import type { Box } from './glyphs';

/** The thickness of an arc's closed end, as a share of its thickness in the middle. */
const TIP_THICKNESS_RATIO = 0.4;

export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

function formatPoint(x: number, y: number): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** A box with fully rounded ends, which is a circle when the box is square. */
export function traceMark({ x, y, width, height }: Box): string {
  const radius = Math.min(width, height) / 2;
  const halfCircle = `A${formatPoint(radius, radius)} 0 0 1 `;
  const [right, bottom] = [x + width, y + height];
  const [first, second, third, fourth] =
    width >= height
      ? [
          formatPoint(x + radius, y),
          formatPoint(right - radius, y),
          formatPoint(right - radius, bottom),
          formatPoint(x + radius, bottom),
        ]
      : [
          formatPoint(right, y + radius),
          formatPoint(right, bottom - radius),
          formatPoint(x, bottom - radius),
          formatPoint(x, y + radius),
        ];
  return `M${first}L${second}${halfCircle}${third}L${fourth}${halfCircle}${first}Z`;
}

/** A crescent: the outer edge from left to right, then the inner edge back. */
export function traceArc(arc: Arc): string {
  const { height, thickness } = arc;
  // `depth` is the distance from the outer edge's apex towards the notes.
  const getPoint = (widthFraction: number, depth: number) =>
    formatPoint(
      arc.x + widthFraction * arc.width,
      arc.y + (arc.side === 'above' ? depth : height - depth),
    );
  const getEndDepths = (isOpen: boolean) =>
    isOpen
      ? { outer: 0, inner: thickness }
      : { outer: height - TIP_THICKNESS_RATIO * thickness, inner: height };
  const start = getEndDepths(arc.isStartOpen);
  const end = getEndDepths(arc.isEndOpen);
  return [
    `M${getPoint(0, start.outer)}`,
    `Q${getPoint(0.25, 0)} ${getPoint(0.5, 0)}`,
    `Q${getPoint(0.75, 0)} ${getPoint(1, end.outer)}`,
    `L${getPoint(1, end.inner)}`,
    `Q${getPoint(0.75, thickness)} ${getPoint(0.5, thickness)}`,
    `Q${getPoint(0.25, thickness)} ${getPoint(0, start.inner)}Z`,
  ].join('');
}
