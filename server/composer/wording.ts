import type { Taal } from '../../src/music/catalog';
import type { Division } from '../../src/music/model';
import { describeStartMatra } from '../../src/music/suggestion';

export const DIVISION_NAMES: Record<Division, string> = {
  1: 'one note to a matra',
  2: 'dugun',
  3: 'tigun',
  4: 'chaugun',
  5: 'khand',
  6: 'chhagun',
  7: 'misra',
  8: 'athgun',
};

/** "starts on khali in dugun". */
export function describeEntry(taal: Taal, startMatra: number, division: Division): string {
  const speed = division > 1 ? ` in ${DIVISION_NAMES[division]}` : '';
  return `starts on ${describeStartMatra(taal, startMatra)}${speed}`;
}
