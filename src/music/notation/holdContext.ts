import type { Cell } from '../model';
import type { Unit } from '../units';

/** What a hold at some point of a layer would continue. It selects the hold's glyph and carries a meend. */
export type HoldContext = 'plain' | 'bol' | 'meend';

/** The context after `unit`. A null `unit` is a blank matra, which ends a meend as a rest does. */
export function advancePastUnit(context: HoldContext, unit: Unit | null): HoldContext {
  switch (unit?.kind) {
    case 'sustain':
      return context;
    case 'bol':
      return 'bol';
    case 'swara':
      return unit.meend ? 'meend' : 'plain';
    default:
      return context === 'meend' ? 'plain' : context;
  }
}

export function advancePastCell(context: HoldContext, cell: Cell): HoldContext {
  return cell ? cell.reduce(advancePastUnit, context) : advancePastUnit(context, null);
}

/** Whether a meend passes over `unit` or ends on it. */
export function continuesMeend(context: HoldContext, unit: Unit | undefined): boolean {
  return context === 'meend' && (unit?.kind === 'sustain' || unit?.kind === 'swara');
}
