// The commands of the checker sheet. Each takes a tihai from the analysis of the current piece.
import { removeReadings, restyleCells, setPartAim } from '../../../music/edits';
import {
  formatDuration,
  getPartCell,
  type Aim,
  type LandingRule,
  type Ticks,
  type UnitAddress,
} from '../../../music/model';
import {
  describePosition,
  holdLandingRule,
  insertsSilentAvartan,
  listNudges,
  locateShiftedStart,
  nudgeTihai,
  saveUserReading,
  type NudgeField,
  type ReadingDraft,
  type Repair,
  type Tihai,
} from '../../../music/tihai';
import type { SwaraUnit } from '../../../music/units';
import { replaceItem } from '../../../utils/arrays';
import { formatCount } from '../../../utils/numbers';
import { createFailure, createSuccess, mapResult } from '../../../utils/result';
import { capitalizeWord } from '../../../utils/strings';
import { createEdit, type Command, type Edit } from '../command';
import { resolveCursor, type EditorState } from '../editorState';

/** The cursor goes after the tihai, so that the next key cannot replace its landing stroke. */
function createRewriteEdit(
  { selection }: EditorState,
  { composition, range }: Pick<Repair, 'composition' | 'range'>,
): Edit {
  if (!range) return { composition };
  return {
    composition,
    cursor: { ...range, matraIndex: range.endIndex },
    selection: selection && range,
    movesNotes: true,
    describeLoss: (lostStrokes) => ({
      title: `Remove ${formatCount(lostStrokes.length, 'stroke')}?`,
      message: 'The rewritten tihai has no room for everything that is written here.',
      confirmLabel: 'Rewrite',
    }),
  };
}

export function applyRepair(repair: Repair): Command {
  return (state) =>
    createSuccess({ ...createRewriteEdit(state, repair), targetUnits: repair.removedUnits });
}

function nudgeBy(tihai: Tihai, field: NudgeField, ticks: Ticks): Command {
  return (state) =>
    mapResult(nudgeTihai(state.composition, tihai, field, ticks), (written) =>
      createRewriteEdit(state, written),
    );
}

/** Moves the gap or the start by one step. If that is refused, offers the nearest value that fits. */
export function stepTihai(tihai: Tihai, field: NudgeField, direction: 1 | -1): Command {
  return (state) => {
    const [stepTicks = 0, ...largerSteps] = listNudges(tihai, field, direction);
    const requested = nudgeBy(tihai, field, stepTicks);
    const result = requested(state);
    if (result.ok) {
      return insertsSilentAvartan(state.composition, result.value.composition, tihai.partIndex)
        ? {
            ...createFailure('The part before this one is still playing there.'),
            alternatives: [{ label: 'Start there an avartan later', command: requested }],
          }
        : result;
    }
    const nearestTicks = largerSteps.find((ticks) => nudgeBy(tihai, field, ticks)(state).ok);
    if (nearestTicks === undefined) return result;
    const value =
      field === 'gap'
        ? formatDuration(tihai.gapTicks + nearestTicks)
        : capitalizeWord(
            describePosition(locateShiftedStart(state.composition, tihai, nearestTicks)),
          );
    const command = nudgeBy(tihai, field, nearestTicks);
    return { ...result, alternatives: [{ label: `Nearest that fits: ${value}`, command }] };
  };
}

export function changeAim(partIndex: number, aim: Aim): Command {
  return ({ composition }) =>
    createSuccess({
      composition: setPartAim(composition, partIndex, aim),
      mergeKey: `aim ${partIndex}`,
    });
}

export function changeLandingRule(tihai: Tihai, landingRule: LandingRule | null): Command {
  return ({ composition }) =>
    createSuccess({ composition: holdLandingRule(composition, tihai, landingRule) });
}

export function setUserReading(draft: ReadingDraft): Command {
  return ({ composition }) =>
    createSuccess({ composition: saveUserReading(composition, draft), mergeKey: 'savedReading' });
}

export function clearUserReading(draft: ReadingDraft): Command {
  return ({ composition }) =>
    createSuccess({ composition: removeReadings(composition, draft.layerIndex, draft) });
}

/** Replaces one grace swara of the note at `address`. */
export function replaceKan(address: UnitAddress, kanIndex: number, swara: SwaraUnit): Command {
  return ({ composition }) => {
    const target = resolveCursor(composition, address);
    const cell = getPartCell(composition.sections, target) ?? [];
    const unit = cell[address.unitIndex];
    if (unit?.kind !== 'swara' || !unit.kan) return createFailure('This note has no kan.');
    const replaced = { ...unit, kan: replaceItem(unit.kan, kanIndex, swara) };
    return createEdit(
      restyleCells(composition, target, [replaceItem(cell, address.unitIndex, replaced)]),
      { targetUnits: [unit] },
    );
  };
}
