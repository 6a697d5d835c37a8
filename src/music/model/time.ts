declare const clock: unique symbol;

/** A duration, as an integer. The difference of two positions on one clock is a duration. */
export type Ticks = number & { readonly [clock]?: 'duration' };

/** A position on the page: matraIndex * TICKS_PER_MATRA plus an offset. */
export type GridTick = number & { readonly [clock]: 'grid' };

/** A position in performed time, which skips blank avartans between sections. */
export type PerformedTick = number & { readonly [clock]: 'performed' };

/** A half-open interval on one clock. */
export interface TickRange<Position extends number> {
  readonly startTick: Position;
  readonly endTick: Position;
}

export type GridRange = TickRange<GridTick>;
export type PerformedRange = TickRange<PerformedTick>;

/** Divisible by every division, and again by the four strokes of a compound bol. */
export const TICKS_PER_MATRA: Ticks = 3360;

export const FIRST_PERFORMED_TICK = 0 as PerformedTick;

export function getMatraTick(matraIndex: number): GridTick {
  return (matraIndex * TICKS_PER_MATRA) as GridTick;
}

export function getMatraIndex(gridTick: GridTick): number {
  return Math.floor(gridTick / TICKS_PER_MATRA);
}

/** Moves a position along its own clock. `ticks` may be negative. */
export function addTicks<Position extends GridTick | PerformedTick>(
  position: Position,
  ticks: Ticks,
): Position {
  return (position + ticks) as Position;
}

export function getEarlierTick<Position extends number>(
  left: Position,
  right: NoInfer<Position>,
): Position {
  return left < right ? left : right;
}

export function getLaterTick<Position extends number>(
  left: Position,
  right: NoInfer<Position>,
): Position {
  return left > right ? left : right;
}

export const DIVISIONS = [1, 2, 3, 4, 5, 6, 7, 8] as const;
export type Division = (typeof DIVISIONS)[number];

/** The name of each division as a speed. */
export const SPEED_NAMES: Readonly<Record<Division, string>> = {
  1: 'thah',
  2: 'dugun',
  3: 'tigun',
  4: 'chaugun',
  5: 'khand',
  6: 'chhagun',
  7: 'misra',
  8: 'athgun',
};

export const DIVISION_RULE = `A matra divides into 1 to ${DIVISIONS.at(-1)}.`;

export function isDivision(unitCount: number): unitCount is Division {
  return DIVISIONS.some((division) => division === unitCount);
}

const FRACTION_GLYPHS: Readonly<Record<string, string>> = {
  '1/3': '⅓',
  '2/3': '⅔',
  '1/6': '⅙',
  '5/6': '⅚',
  '1/8': '⅛',
  '3/8': '⅜',
  '5/8': '⅝',
  '7/8': '⅞',
};

export function findGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : findGreatestCommonDivisor(right, left % right);
}

/** Formats non-negative `ticks` in matras: "5", "0.5" or "1⅓". */
export function formatMatras(ticks: Ticks): string {
  if (ticks % (TICKS_PER_MATRA / 4) === 0) return String(ticks / TICKS_PER_MATRA);
  const wholePart = Math.floor(ticks / TICKS_PER_MATRA) || '';
  const remainder = ticks % TICKS_PER_MATRA;
  const divisor = findGreatestCommonDivisor(remainder, TICKS_PER_MATRA);
  const fraction = `${remainder / divisor}/${TICKS_PER_MATRA / divisor}`;
  return `${wholePart}${FRACTION_GLYPHS[fraction] ?? ` ${fraction}`}`.trim();
}

/** Formats `ticks` with its unit: "1 matra" or "1.5 matras". */
export function formatDuration(ticks: Ticks): string {
  const isSingular = ticks > 0 && ticks <= TICKS_PER_MATRA;
  return `${formatMatras(ticks)} ${isSingular ? 'matra' : 'matras'}`;
}
