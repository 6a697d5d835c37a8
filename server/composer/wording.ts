import type { Taal } from '../../src/music/catalog';
import { SPEED_NAMES, type Division } from '../../src/music/model';
import { describeStartMatra } from '../../src/music/suggestion';

export const DIVISION_NAMES = { ...SPEED_NAMES, 1: 'one note to a matra' };

/** "starts on khali in dugun". */
export function describeEntry(taal: Taal, startMatra: number, division: Division): string {
  const speed = division > 1 ? ` in ${DIVISION_NAMES[division]}` : '';
  return `starts on ${describeStartMatra(taal, startMatra)}${speed}`;
}
