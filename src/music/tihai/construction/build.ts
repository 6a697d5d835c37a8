import { mapResult, type Result } from '../../../utils/result';
import { setPartAim } from '../../edits';
import { addTicks, convertToTickRange, getPart, TICKS_PER_MATRA, type GridTick } from '../../model';
import { analyzeComposition, getAimMatra, type Tihai } from '../analysis';
import { writeTihai, type WrittenTihai } from '../writing';
import { composeRepeat, composeTihaiSpans, getOuterShape, measureMaterial } from './design';
import { listMovedRepeats } from './movement';
import { changePhrase, type BuildRequest } from './request';
import type { Way } from './way';

/** Writes `way` into the request's part, and saves its P and G as a reading on those notes. */
export function buildTihai(request: BuildRequest, way: Way): Result<WrittenTihai> {
  const { composition, partIndex, layerIndex, replacedRange, target } = request;
  const { material } = changePhrase(request, way.phrase);
  const repeats = listMovedRepeats(composeRepeat(material, way), request.movement, request.raag);
  if (!repeats.ok) return repeats;

  const partOffsetTicks = getPart(composition.sections, partIndex).startIndex * TICKS_PER_MATRA;
  const convertPartTick = (tick: GridTick) => addTicks(tick, partOffsetTicks);
  const written = writeTihai(
    composition,
    composeTihaiSpans(material, way, repeats.value),
    {
      partIndex,
      layerIndex,
      startTick: convertPartTick(way.startTick),
      shape: { ...getOuterShape(measureMaterial(material, way.rule), way), source: 'builder' },
      landingRule: way.isRuleHeld ? way.rule : null,
    },
    replacedRange && {
      startTick: convertPartTick(replacedRange.startTick),
      endTick: convertPartTick(replacedRange.endTick),
    },
  );
  // A tihai that opens the first part moves the mukhda to its own start, so it aims at the matra.
  return mapResult(written, (tihai) =>
    getAimMatra(tihai.composition, partIndex) === target.landingMatra
      ? tihai
      : { ...tihai, composition: setPartAim(tihai.composition, partIndex, target.landingMatra) },
  );
}

/** What the checker says about a written tihai. The builder has no verdict of its own. */
export function findCheckedTihai({ composition, range }: WrittenTihai): Tihai | null {
  const { startTick, endTick } = convertToTickRange(range);
  const middleTick = (startTick + endTick) / 2;
  const tihai = analyzeComposition(composition).parts[range.partIndex]?.tihais.find(
    (other) =>
      other.layerIndex === range.layerIndex &&
      other.range.startTick < endTick &&
      other.range.endTick > middleTick,
  );
  return tihai ?? null;
}
