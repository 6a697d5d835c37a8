// The commands of the details sheet.
import { getStartIndex, moveStart, setPartAim } from '../../../music/edits';
import { getDefaultTitle, listParts, type Composition } from '../../../music/model';
import { createSuccess, mapResult } from '../../../utils/result';
import type { Command } from '../command';

export type Details = Pick<
  Composition,
  'title' | 'notes' | 'raagId' | 'laya' | 'tempoBpm' | 'baseOctave'
>;

/** A title that the user has not changed follows the raag. */
export function changeDetails(changes: Partial<Details>): Command {
  return ({ composition }) => {
    const hasDefaultTitle = composition.title === getDefaultTitle(composition);
    const title = hasDefaultTitle
      ? getDefaultTitle({ ...composition, ...changes })
      : composition.title;
    return createSuccess({
      composition: { ...composition, title, ...changes },
      mergeKey: Object.keys(changes).join(),
    });
  };
}

export function changeStartMatra(startMatra: number): Command {
  return (state) =>
    mapResult(moveStart(state.composition, startMatra), (composition) => ({
      composition,
      cursor: { layerIndex: 0, matraIndex: getStartIndex(composition) },
      selection: null,
      mergeKey: 'startMatra',
      movesNotes: true,
    }));
}

/** Sets the default aim. A composition with one part has no other, so its part follows. */
export function changeLandingMatra(landingMatra: number): Command {
  return ({ composition }) =>
    createSuccess({
      composition:
        listParts(composition.sections).length === 1
          ? setPartAim(composition, 0, landingMatra)
          : { ...composition, landingMatra },
      mergeKey: 'landingMatra',
    });
}
