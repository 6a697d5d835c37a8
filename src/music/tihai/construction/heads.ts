// Shorter and longer phrases with the same ending.
import { getItemAt, repeatItem } from '../../../utils/arrays';
import type { Raag } from '../../catalog';
import {
  findGreatestCommonDivisor,
  isSoundSpan,
  listOnsets,
  measureSpans,
  TICKS_PER_MATRA,
  type Span,
} from '../../model';
import { findCompoundStrokes, findSwaraAtPitch, getBolStroke, getPitch } from '../../units';
import { isOctaveMovement, listSwaras, type Movement } from './movement';
import { listLeadInPitches } from './swaraLeadIn';

export interface HeadChange {
  readonly phrase: readonly Span[];
  /** Notes added at the head; negative when notes are dropped. */
  readonly addedCount: number;
  /** True if it opens on a weak swara or inside a word such as TiRa. */
  readonly hasWeakOpening: boolean;
}

const MAX_CHANGED_NOTE_COUNT = 48;
const MIN_NOTE_COUNT = 2;

function listSoundIndices(spans: readonly Span[]): number[] {
  return spans.flatMap((span, index) => (isSoundSpan(span) ? index : []));
}

function getStroke({ unit }: Span): string {
  return getBolStroke(unit?.value ?? '');
}

function getClosingSpan(phrase: readonly Span[]): Span {
  return getItemAt(phrase, phrase.findLastIndex(isSoundSpan));
}

function isCount(span: Span): boolean {
  return /^\d$/.test(getStroke(span));
}

/**
 * The indices of bols that are the second of a pair, like Ra in TiRa. Bols pair up backwards from
 * the end of each matra and from each stroke that is held, compound or the same as the closing one.
 */
function findWordEndIndices(phrase: readonly Span[]): Set<number> {
  const closingStroke = getStroke(getClosingSpan(phrase));
  const indices = new Set<number>();
  let tick = measureSpans(phrase);
  for (let index = phrase.length - 1; index > 0; index--) {
    const span = getItemAt(phrase, index);
    tick -= span.ticks;
    if (span.unit?.kind !== 'bol' || indices.has(index + 1)) continue;
    const beginsWord =
      getStroke(span) === closingStroke ||
      isCount(span) ||
      findCompoundStrokes(span.unit) !== undefined ||
      (tick % TICKS_PER_MATRA === 0 && span.ticks < TICKS_PER_MATRA) ||
      !phrase.slice(index - 1, index + 2).every(isSoundSpan);
    if (!beginsWord) indices.add(index);
  }
  return indices;
}

function listSwaraLeadIns(phrase: readonly Span[], raag: Raag, movement: Movement): Span[][] {
  // The lead-in moves at the speed of the phrase's first two notes.
  const ticks = listOnsets(phrase).slice(0, 3).reduce(findGreatestCommonDivisor, TICKS_PER_MATRA);
  const longest = listLeadInPitches(
    listSwaras(phrase).map(getPitch),
    raag,
    MAX_CHANGED_NOTE_COUNT,
    isOctaveMovement(movement),
  ).map((pitch) => ({ unit: findSwaraAtPitch(pitch), ticks }));
  return longest.map((_, index) => longest.slice(index));
}

/** Repeats the bols before the closing stroke. That stroke replaces half a word: Dha KiTa, not Ra KiTa. */
function listBolLeadIns(phrase: readonly Span[]): Span[][] {
  const body = phrase.slice(0, Math.max(1, phrase.findLastIndex(isSoundSpan)));
  const wordEndIndices = findWordEndIndices(phrase);
  const heads = listSoundIndices(body).map((index) => {
    // A ginti tihai counts from 1 again.
    if (isCount(getItemAt(body, 0))) return body.slice(0, body.length - index);
    return wordEndIndices.has(index)
      ? [{ ...getItemAt(body, index), unit: getClosingSpan(phrase).unit }, ...body.slice(index + 1)]
      : body.slice(index);
  });
  return Array.from({ length: Math.ceil(MAX_CHANGED_NOTE_COUNT / heads.length) }, (_, bodyCount) =>
    heads.slice(-MAX_CHANGED_NOTE_COUNT).map((head) => head.concat(...repeatItem(body, bodyCount))),
  ).flat();
}

function isWeakSwara({ unit }: Span, raag: Raag): boolean {
  return unit?.kind === 'swara' && raag.weakSwaras.has(unit.value);
}

export function listShortenedPhrases(phrase: readonly Span[], raag: Raag): HeadChange[] {
  const wordEndIndices = findWordEndIndices(phrase);
  return listSoundIndices(phrase)
    .slice(1, 1 - MIN_NOTE_COUNT)
    .slice(0, MAX_CHANGED_NOTE_COUNT)
    .map((index, offset) => ({
      phrase: phrase.slice(index),
      addedCount: -(offset + 1),
      hasWeakOpening: wordEndIndices.has(index) || isWeakSwara(getItemAt(phrase, index), raag),
    }));
}

/** The phrase with lead-in notes in its own style. */
export function listLengthenedPhrases(
  phrase: readonly Span[],
  raag: Raag,
  movement: Movement,
): HeadChange[] {
  const leadIns =
    getItemAt(phrase, 0).unit?.kind === 'swara'
      ? listSwaraLeadIns(phrase, raag, movement)
      : listBolLeadIns(phrase);
  return leadIns.map((leadIn) => ({
    phrase: leadIn.concat(phrase),
    addedCount: leadIn.filter(isSoundSpan).length,
    hasWeakOpening: isWeakSwara(getItemAt(leadIn, 0), raag),
  }));
}
