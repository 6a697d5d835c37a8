// A drill sheet: the same ending, reached from every matra of the taal.
import { getItemAt } from '../../../utils/arrays';
import { memoizeByIdentity } from '../../../utils/memoize';
import { createFailure, createSuccess, mapResult, type Result } from '../../../utils/result';
import { getTaal } from '../../catalog';
import { getStartMatra, spliceSections, TOO_LONG_REASON } from '../../edits';
import {
  countMatras,
  findWrittenRange,
  getMatraTick,
  getPart,
  MAX_MATRA_COUNT,
  NO_DIVISION_REASON,
  type Composition,
  type Section,
} from '../../model';
import type { WrittenTihai } from '../writing';
import { buildTihai } from './build';
import { findRequestFailure } from './refusal';
import { listRuleRequests, type BuildRequest } from './request';
import { listCandidates } from './variants';
import { findWayFrom, type Way } from './way';

export interface DrillSheet {
  readonly composition: Composition;
  /** One part for each starting matra, in order. */
  readonly lines: readonly { readonly way: Way; readonly range: WrittenTihai['range'] }[];
}

/** One way from each matra, all under the first landing rule that has them; null if neither does. */
function listDrillWays(request: BuildRequest, matraCount: number): Way[] | null {
  for (const ruleRequest of listRuleRequests(request)) {
    const candidates = listCandidates(ruleRequest);
    const ways: Way[] = [];
    while (ways.length < matraCount) {
      const way = findWayFrom(ruleRequest, candidates, getMatraTick(ways.length));
      if (!way) break;
      ways.push(way);
    }
    if (ways.length === matraCount) return ways;
  }
  return null;
}

/** Writes each way in a composition of its own, so that a line's cost does not depend on the piece. */
function buildLineSections(
  request: BuildRequest,
  ways: readonly Way[],
  blank: Section,
): Result<Section[]> {
  const sections: Section[] = [];
  for (const [index, way] of ways.entries()) {
    const named = { ...blank, name: `From matra ${index + 1}` };
    const composition = { ...request.composition, sections: [named] };
    const line = buildTihai({ ...request, composition, partIndex: 0 }, way);
    if (!line.ok) return line;
    const written = line.value.composition.sections;
    sections.push({ ...getItemAt(written, 0), aim: blank.aim }, ...written.slice(1));
    if (countMatras(sections) > MAX_MATRA_COUNT) return createFailure(TOO_LONG_REASON);
  }
  return createSuccess(sections);
}

/** Writes the sheet in place of the request's new part, and of the part before it if that is blank. */
export const buildDrillSheet = memoizeByIdentity((request: BuildRequest): Result<DrillSheet> => {
  const { composition, layerIndex, target } = request;
  const blank = getItemAt(getPart(composition.sections, request.partIndex).sections, 0);
  const { matras } = getTaal(blank.taalId);
  const failure = findRequestFailure(request, matras);
  if (failure) return failure;
  const ways = listDrillWays(request, matras);
  if (!ways) return createFailure(NO_DIVISION_REASON);

  const cursorPart = getPart(composition.sections, request.partIndex - 1);
  const replacesCursorPart = findWrittenRange(cursorPart.sections) === null;
  const firstPart = replacesCursorPart
    ? cursorPart
    : getPart(composition.sections, request.partIndex);
  // A sheet that opens the piece has no gat, and so no mukhda to aim at.
  const aim = firstPart.partIndex === 0 && blank.aim === 'mukhda' ? target.landingMatra : blank.aim;
  const sections = buildLineSections(request, ways, { ...blank, aim });
  if (!sections.ok) return sections;

  const replacedCount = 1 + (replacesCursorPart ? cursorPart.sections.length : 0);
  const spliced = spliceSections(
    composition,
    firstPart.sectionIndex,
    replacedCount,
    sections.value,
  );
  return mapResult(spliced, (sheet) => ({
    composition: { ...sheet, startMatra: getStartMatra(sheet) },
    lines: ways.map((way, index) => {
      const part = getPart(sheet.sections, firstPart.partIndex + index);
      const endIndex = part.startIndex + (findWrittenRange(part.sections)?.endIndex ?? 0);
      const { partIndex } = part;
      return {
        way,
        range: { partIndex, layerIndex, startIndex: part.startIndex + index, endIndex },
      };
    }),
  }));
});
