// The commands of the checker sheet.
import { removeReadings, saveReading } from '../../../music/edits';
import {
  addTicks,
  convertToGridRange,
  type LandingRule,
  type PlacedReading,
} from '../../../music/model';
import {
  getOccupiedRange,
  measureTihai,
  type CheckedTihai,
  type ReadingDraft,
  type Rewrite,
} from '../../../music/tihai';
import { formatCount } from '../../../utils/numbers';
import { createSuccess } from '../../../utils/result';
import type { Command } from '../command';
import { getCursorAfter } from '../editorState';

export function applyRewrite({ composition, range }: Rewrite): Command {
  return ({ selection }) =>
    createSuccess({
      composition,
      cursor: selection
        ? { ...range, matraIndex: range.startIndex }
        : getCursorAfter(composition, range),
      selection: selection && range,
      movesNotes: true,
      describeLoss: (lostStrokes) => ({
        title: `Remove ${formatCount(lostStrokes.length, 'stroke')}?`,
        message: 'The rewritten tihai has no room for everything that is written here.',
        confirmLabel: 'Rewrite',
      }),
    });
}

export function holdLandingRule(
  { check, reading }: CheckedTihai,
  landingRule: LandingRule,
): Command {
  const { source, phraseTicks, gapTicks } = reading;
  return ({ composition }) =>
    createSuccess({
      composition: saveReading(composition, {
        ...convertToGridRange(check.timeline, getOccupiedRange(reading)),
        layerIndex: check.scope.layerIndex,
        shape: source === 'automatic' ? null : { source, phraseTicks, gapTicks },
        landingRule,
      }),
    });
}

export function setUserReading(
  layerIndex: number,
  { startTick, phraseTicks, gapTicks }: ReadingDraft,
): Command {
  return ({ composition }) =>
    createSuccess({
      composition: saveReading(composition, {
        layerIndex,
        startTick,
        endTick: addTicks(startTick, measureTihai(phraseTicks, gapTicks)),
        shape: { source: 'user', phraseTicks, gapTicks },
        landingRule: null,
      }),
      mergeKey: 'savedReading',
    });
}

export function clearReading(reading: PlacedReading): Command {
  return ({ composition }) =>
    createSuccess({ composition: removeReadings(composition, reading.layerIndex, reading) });
}
