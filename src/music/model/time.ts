/** Musical time as an integer. */
export type Ticks = number;

/** A half-open interval of ticks. */
export interface TickRange {
  readonly startTick: Ticks;
  readonly endTick: Ticks;
}

/** Divisible by every division, and again by the four strokes of a compound bol. */
export const TICKS_PER_MATRA: Ticks = 96;

export const DIVISIONS = [1, 2, 3, 4, 6, 8] as const;
export type Division = (typeof DIVISIONS)[number];

export const DIVISION_RULE = `A matra divides into ${DIVISIONS.slice(0, -1).join(', ')} or ${DIVISIONS.at(-1)}.`;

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
