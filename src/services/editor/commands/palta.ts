import { countMatras, type Composition, type PracticePlan } from '../../../music/model';
import { getPracticePlan, hasPaltaEdits, movePaltaToRaag } from '../../../music/palta';
import { createSuccess, mapResult } from '../../../utils/result';
import type { Command } from '../command';
import { changeDetails } from './details';
import { listRangeUnits } from './selection';

/** Asks first only if the user has edited the notes. An automatic title follows the raag. */
export function replacePalta(palta: Composition): Command {
  return (state) => {
    const { composition } = state;
    const wholeRange = {
      layerIndex: 0,
      startIndex: 0,
      endIndex: countMatras(composition.sections),
    };
    return mapResult(changeDetails({ raagId: palta.raagId })(state), (renamed) => ({
      composition: { ...palta, title: renamed.composition.title },
      targetUnits: hasPaltaEdits(composition) ? [] : listRangeUnits(composition, wholeRange),
      describeLoss: () => ({
        title: 'Replace your edits?',
        message: 'Generating again rewrites every step of this palta.',
        confirmLabel: 'Replace',
      }),
    }));
  };
}

/** A generated palta is generated again in the new raag. Any other piece keeps its notes. */
export function changeRaag(raagId: string): Command {
  return (state) => {
    const { composition } = state;
    if (raagId === composition.raagId) return createSuccess({ composition });
    if (!composition.paltaSpec) return changeDetails({ raagId })(state);
    const palta = movePaltaToRaag(composition, composition.paltaSpec, raagId);
    return palta.ok ? replacePalta(palta.value.composition)(state) : palta;
  };
}

export function changePracticePlan(changes: Partial<PracticePlan>): Command {
  return ({ composition }) =>
    createSuccess({
      composition: {
        ...composition,
        practicePlan: { ...getPracticePlan(composition), ...changes },
      },
      mergeKey: 'practicePlan',
    });
}
