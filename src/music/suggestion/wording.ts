import { capitalizeWord } from '../../utils/strings';
import { getAccent, getTaal, type Taal } from '../catalog';
import { describeMatra, describePosition } from '../tihai';
import type { Suggestion } from './validate';

/** "sam", "khali" or "matra 3". In a taal with several khalis, each goes by its number. */
export function describeStartMatra(taal: Taal, matraNumber: number): string {
  const hasOneKhali = taal.markers.indexOf('0') === taal.markers.lastIndexOf('0');
  return hasOneKhali && getAccent(taal, matraNumber) === 'khali'
    ? 'khali'
    : describeMatra(matraNumber);
}

/** "Damdar from matra 3" or "Surmalika from khali". */
export function getSuggestionTitle({ composition, tihai }: Suggestion): string {
  const start = tihai?.start ?? { matraNumber: composition.startMatra, offsetTicks: 0 };
  const position =
    start.offsetTicks === 0
      ? describeStartMatra(getTaal(composition.taalId), start.matraNumber)
      : describePosition(start);
  return `${capitalizeWord(tihai?.form ?? composition.type)} from ${position}`;
}
