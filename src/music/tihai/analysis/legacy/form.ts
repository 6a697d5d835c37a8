import { getItemAt } from '../../../../utils/arrays';
import { addTicks, locateTick, type Timeline } from '../../../model';
import { detectTihai, type TihaiReading } from './reading';

export type TihaiForm = 'bedam' | 'damdar' | 'chakradar' | 'farmaishi';

/** The tihai that ends the first phrase. One stroke played three times does not count. */
export function findInnerTihai(reading: TihaiReading): TihaiReading | null {
  const inner = detectTihai(getItemAt(reading.phrases, 0));
  if (!inner || inner.lastStroke !== getItemAt(inner.phrases, 2).at(-1)) return null;
  return getItemAt(inner.phrases, 0).length - inner.differences.length > 1 ? inner : null;
}

export function classifyTihai(timeline: Timeline, reading: TihaiReading): TihaiForm {
  const inner = findInnerTihai(reading);
  if (!inner) return reading.gapTicks === 0 ? 'bedam' : 'damdar';

  const innerPeriodTicks = inner.phraseTicks + inner.gapTicks;
  const outerPeriodTicks = reading.phraseTicks + reading.gapTicks;
  const firstLandingTick = addTicks(inner.lastStroke.tick, -2 * innerPeriodTicks);
  // Farmaishi: the nth inner landing of the nth repeat is on sam.
  const isFarmaishi = [0, 1, 2].every((repeatIndex) => {
    const location = locateTick(
      timeline,
      addTicks(firstLandingTick, repeatIndex * (innerPeriodTicks + outerPeriodTicks)),
    );
    return location.matraNumber === 1 && location.offsetTicks === 0;
  });
  return isFarmaishi ? 'farmaishi' : 'chakradar';
}
