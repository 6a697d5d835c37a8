// The reasons that a phrase has no way to land.
import type { Failure } from '../../../utils/result';
import { TOO_LONG_REASON } from '../../edits';
import { addTicks, locateGridTick, NO_DIVISION_REASON } from '../../model';
import { measureMaterial, measureToLanding } from './design';
import { listMovedRepeats } from './movement';
import type { BuildRequest } from './request';
import { findLandingTick } from './solver';

export function findMovementFailure({ material, movement, raag }: BuildRequest): Failure | null {
  if (movement === 'same') return null;
  const notes = [...(material.chakradar?.opening ?? []), ...material.phrase];
  const repeats = listMovedRepeats(notes, movement, raag);
  return repeats.ok ? null : repeats;
}

export function explainNoWay({ material, target, notesEndTick }: BuildRequest): string {
  const lengths = measureMaterial(material, target.rule);
  const minTick = addTicks(notesEndTick, measureToLanding(lengths, lengths.minGaps));
  if (findLandingTick(target, minTick) !== null) return NO_DIVISION_REASON;
  const { taal } = locateGridTick(target.sections, minTick);
  return target.landingMatra > taal.matras
    ? `${taal.name} has no matra ${target.landingMatra}.`
    : TOO_LONG_REASON;
}
