import { getTaal } from '../../src/music/catalog';
import { convertCellsToSpans, getPart, TICKS_PER_MATRA } from '../../src/music/model';
import {
  buildDrillSheet,
  buildTihai,
  changeOptions,
  convertToPhrase,
  createBuilderDraft,
  createBuildRequest,
  findCheckedTihai,
  offerWays,
} from '../../src/music/tihai';
import { formatLayer, parseCells, unwrapResult } from './compositions';

/** Trailing rests end a phrase mid-matra: "SR Gm P," lasts 2.5 matras. */
export const parsePhrase = (text: string) => convertToPhrase(convertCellsToSpans(parseCells(text)));

/** The draft that the builder opens with, after `changes`. `matra` counts from 1 within the part. */
export function openDraft(
  composition,
  { partIndex = 0, matra = 1, selection = null, ...changes }: Record<string, unknown> = {},
) {
  const matraIndex = getPart(composition.sections, partIndex).startIndex + matra - 1;
  const draft = createBuilderDraft(
    composition,
    { partIndex, layerIndex: 0, matraIndex },
    selection,
  );
  return Object.keys(changes).length > 0 ? changeOptions(draft, changes) : draft;
}

/** What the builder shows and would write for `draft`. */
export function solveDraft(composition, draft) {
  const request = unwrapResult(createBuildRequest(composition, draft.options));
  const { ways, defaultWay } = unwrapResult(offerWays(request, draft.previousWay));
  const way = draft.chosenWay ?? defaultWay;
  const built = unwrapResult(buildTihai(request, way));
  const text = formatLayer(getPart(built.composition.sections, request.partIndex));
  return { request, ways, way, built, text, tihai: findCheckedTihai(built) };
}

export const runBuilder = (composition, options) =>
  solveDraft(composition, openDraft(composition, options));

export function runDrill(composition, options) {
  const draft = openDraft(composition, { ...options, destination: 'every-matra' });
  return buildDrillSheet(unwrapResult(createBuildRequest(composition, draft.options)));
}

/** A part's strokes with their onsets, counted from its cells without the app's timeline. */
export function countStrokes({ sections }) {
  const strokes = sections
    .flatMap(({ layers }) => layers[0])
    .flatMap((cell, matraIndex) =>
      (cell ?? []).map((unit, unitIndex) => ({
        unit,
        tick: matraIndex * TICKS_PER_MATRA + (unitIndex * TICKS_PER_MATRA) / cell.length,
      })),
    )
    .filter(({ unit }) => unit.kind === 'swara' || unit.kind === 'bol');
  return { strokes, cycleTicks: getTaal(sections[0].taalId).matras * TICKS_PER_MATRA };
}
