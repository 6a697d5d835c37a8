// The reasons that a phrase has no way to land.
import { createFailure, type Failure } from '../../../utils/result';
import { TOO_LONG_REASON } from '../../edits';
import { addTicks, locateGridTick } from '../../model';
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

/** Why `lineCount` tihais of the request cannot be written, where that is known without solving. */
export function findRequestFailure(request: BuildRequest, lineCount = 1): Failure | null {
  const { material, target, notesEndTick } = request;
  const lengths = measureMaterial(material, target.rule);
  const minTick = addTicks(notesEndTick, lineCount * measureToLanding(lengths, lengths.minGaps));
  if (findLandingTick(target, minTick) !== null) return findMovementFailure(request);
  const { taal } = locateGridTick(target.sections, minTick);
  const lacksAim = target.landingMatra > taal.matras;
  return createFailure(
    lacksAim ? `${taal.name} has no matra ${target.landingMatra}.` : TOO_LONG_REASON,
  );
}
