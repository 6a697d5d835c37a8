import { formatMatras, type PerformedTick, type UnitAddress } from '../../model';
import { listGapRanges, measureRange } from '../detection';
import { findGapExcessTick, getSlipTick } from './marks';
import { findUnitAt } from './partClock';
import { describeSlip } from './slipText';
import type { Tihai } from './tihai';
import { describeAim } from './verdictText';

export interface Finding {
  readonly message: string;
  /** The slot that shows it, if there is one. */
  readonly address: UnitAddress | null;
}

/** Everything but a miss that keeps a tihai from being green, in order of importance. */
export function listFindings(tihai: Tihai): Finding[] {
  const { reading, clock, layerIndex, landing, marks } = tihai;
  const findings: Finding[] = [];
  const addFinding = (message: string, tick: PerformedTick | null) =>
    findings.push({ message, address: tick === null ? null : findUnitAt(clock, layerIndex, tick) });

  const gapExcessTick = findGapExcessTick(reading);
  if (gapExcessTick !== null) {
    const lengths = listGapRanges(reading).map((gap) => formatMatras(measureRange(gap)));
    addFinding(`The gaps are ${lengths.join(' and ')}. They must be equal.`, gapExcessTick);
  }
  for (const slip of reading.slips) {
    addFinding(describeSlip(tihai, slip).message, getSlipTick(slip));
  }
  if (reading.repeatCount > 3) {
    const count = reading.repeatCount === 4 ? 'four' : reading.repeatCount;
    addFinding(`The phrase is played ${count} times. A tihai has three.`, null);
  }
  if (landing.missTicks === 0 && !marks.landingUnit && !tihai.meetsMukhda) {
    addFinding(`No stroke falls on ${describeAim(tihai)}.`, null);
  }
  return findings;
}
