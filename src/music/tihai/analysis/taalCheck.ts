// Whether a part of a surmalika is whole in its taal.
import { formatCount } from '../../../utils/numbers';
import {
  findWrittenRange,
  formatDuration,
  getLayerCells,
  countLayers,
  locateMatra,
  TICKS_PER_MATRA,
  type Part,
} from '../../model';
import { isSoundUnit } from '../../units';
import { findEntryMatra, measureMiss } from './aim';
import type { TaalCheck } from './tihai';
import { describeMatra } from './verdictText';

/** The matra numbers on which a part can be said to begin: typed rests may precede its first stroke. */
function listStartMatras(part: Part | undefined): number[] {
  const written = part && findWrittenRange(part.sections);
  if (!written) return [];
  const { matraNumber } = locateMatra(part.sections, written.startIndex);
  return [matraNumber, findEntryMatra(part) ?? matraNumber];
}

function findLastStrokeIndex({ sections }: Part): number {
  return Math.max(
    ...Array.from({ length: countLayers(sections) }, (_, layerIndex) =>
      getLayerCells(sections, layerIndex).findLastIndex((cell) => cell?.some(isSoundUnit)),
    ),
  );
}

/** Returns null for a part with no stroke. */
export function checkPartInTaal(
  part: Part,
  nextPart: Part | undefined,
  mukhdaMatra: number,
): TaalCheck | null {
  const written = findWrittenRange(part.sections);
  if (!written || findEntryMatra(part) === null) return null;
  const following = locateMatra(part.sections, written.endIndex);
  const pass = (label: string, description = label) =>
    ({ tone: 'pass', label, description }) as const;
  const mukhda = describeMatra(mukhdaMatra);

  if (following.matraNumber === mukhdaMatra) return pass(`Returns to ${mukhda}`);
  if (listStartMatras(part).includes(following.matraNumber)) {
    const matras = formatCount(written.endIndex - written.startIndex, 'matra');
    return pass('Whole avartans', `Its ${matras} fill whole avartans`);
  }
  if (listStartMatras(nextPart).includes(following.matraNumber)) {
    return pass('Runs on', `Runs on into ${nextPart?.sections[0]?.name}`);
  }
  const endsOnSam = [written.endIndex - 1, findLastStrokeIndex(part)].some(
    (matraIndex) => locateMatra(part.sections, matraIndex).matraNumber === 1,
  );
  if (endsOnSam) return pass('Ends on sam');

  const missTicks = measureMiss({ ...following, offsetTicks: 0 }, mukhdaMatra);
  // A part shorter than one avartan has not yet come round, however little it has gone.
  const isUnfinished =
    missTicks > 0 && written.endIndex - written.startIndex < following.taal.matras;
  const shortTicks = isUnfinished
    ? following.taal.matras * TICKS_PER_MATRA - missTicks
    : -missTicks;
  const amount = formatDuration(Math.abs(shortTicks));
  return shortTicks > 0
    ? {
        tone: 'warning',
        label: `${amount} short`,
        description: `${amount} short of returning to ${mukhda}`,
      }
    : {
        tone: 'warning',
        label: `${amount} over`,
        description: `${amount} too long to return to ${mukhda}`,
      };
}
