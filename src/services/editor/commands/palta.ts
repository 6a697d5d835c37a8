import { countMatras, type Composition } from '../../../music/model';
import { hasPaltaEdits } from '../../../music/palta';
import { createSuccess } from '../../../utils/result';
import type { Command } from '../command';
import { listRangeUnits } from './selection';

export function replacePalta(palta: Composition): Command {
  return ({ composition }) =>
    createSuccess({
      composition: palta,
      targetUnits: hasPaltaEdits(composition)
        ? []
        : listRangeUnits(composition, {
            layerIndex: 0,
            startIndex: 0,
            endIndex: countMatras(composition.sections),
          }),
      describeLoss: () => ({
        title: 'Replace your edits?',
        message: 'Generating again rewrites every step of this palta.',
        confirmLabel: 'Replace',
      }),
    });
}
