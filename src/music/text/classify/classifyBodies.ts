// Decides whether the body of each line is notes, a guide row or words.
import { clampNumber } from '../../../utils/numbers';
import { BUNDLED_BOLS } from '../../units';
import type { NotationKind } from '../words/cellText';
import { isMostlyNotes, type Body, type MeasuredBody } from './bodies';
import { findNamedDetails } from './detailHeadings';
import { areConsecutiveMatras, findLabelKind, hasSamOrKhali } from './guideLabels';
import type { MusicLine, TextLine } from './lines';
import { countMatraWords, getSpellingStyle, hasOtherStyle, isSpelledAsLyrics } from './lyrics';
import { findNotesAmongWords } from './remarks';
import { listWords, tokenizeMusic, type WordToken } from './tokens';
import {
  countNoteWords,
  countProseWords,
  hasOnlyNoteSyllables,
  isSentence,
  type WordCounter,
} from './wordClasses';

interface WordClassifier {
  readonly kind: NotationKind;
  readonly countWords: WordCounter;
  readonly isReadable: (word: string) => boolean;
}

interface BodyContext extends WordClassifier {
  readonly bodies: readonly MeasuredBody[];
  /** -1 if no body is mostly notes. */
  readonly firstNoteIndex: number;
  readonly noteStyle: string;
  readonly hasMarkerRow: boolean;
}

const SHORTEST_TAAL_LENGTH = 6;
const MAX_COUNT = 9;

// As in "Teen Taal ke bol", where Teen and ke are also bols.
const MAX_NOTE_WORDS_IN_TITLE = 2;
// One capitalised word of several syllables.
const PROPER_NOUN = /^[A-Z][a-z]{0,8}[aeiou][b-df-hj-np-tv-z]{1,3}[aeiou][a-z]{0,8}$/;
const SINGLE_WORD = /^\p{L}[\p{Ll}\p{Lo}\p{M}]+$/u;

function createMusicLine({ source, text, isTable }: Body): MusicLine {
  return {
    type: 'music',
    source,
    isTable,
    tokens: tokenizeMusic(text, source.text.length - text.length, isTable),
  };
}

function canRead({ tokens }: MusicLine, { isReadable }: BodyContext): boolean {
  return listWords(tokens).every(({ text }) => isReadable(text));
}

/** Among bols, numbers are counts unless they plainly number the matras of a line beside them. */
function classifyNumbers(
  body: MeasuredBody,
  labels: readonly WordToken[],
  index: number,
  context: BodyContext,
): TextLine {
  const { bodies, kind, firstNoteIndex, hasMarkerRow } = context;
  const { source, isTable } = body;
  const labelKind = findLabelKind(labels, hasMarkerRow);
  const counts = createMusicLine(body);
  // A row of markers may stand between the numbers and their notes.
  const neighbours = [-1, 1].map((step) => {
    const nextLabels = bodies[index + step]?.labels;
    const isMarkerRow = nextLabels && findLabelKind(nextLabels, hasMarkerRow) === 'marker';
    return bodies[index + (isMarkerRow ? 2 * step : step)];
  });
  const numbersNeighbour = neighbours.some(
    (other) =>
      other &&
      isMostlyNotes(other) &&
      (isTable || labels.length > MAX_COUNT || countMatraWords(other.text) === labels.length),
  );
  const isRepeatedCount =
    labels.length < SHORTEST_TAAL_LENGTH &&
    [bodies[index - 2], bodies[index + 2]].some((other) => other?.text === body.text);
  const isPlainlyGuide =
    labelKind === 'marker' ||
    (areConsecutiveMatras(labels) && numbersNeighbour && !isRepeatedCount);
  if (kind === 'bol' && !isPlainlyGuide && canRead(counts, context)) {
    return firstNoteIndex < 0 ? counts : { ...counts, alternative: 'numbers' };
  }
  return labelKind
    ? { type: 'guide', source, labels, labelKind, isTable }
    : { type: 'skipped', source };
}

function couldBeLyrics(
  { text, counts }: MeasuredBody,
  index: number,
  context: BodyContext,
): boolean {
  const above = context.bodies[index - 1];
  if (!above || index <= context.firstNoteIndex) return false;
  const otherCount = counts.bol + countProseWords(counts);
  const isHalfOtherWords = otherCount > 1 && otherCount >= counts.swara + counts.either;
  const mayBeMisspelled = counts.bol <= 1 && hasOnlyNoteSyllables(text, 'swara');
  return (
    (isHalfOtherWords && !mayBeMisspelled && above.counts.swara > 0) ||
    isSpelledAsLyrics(text, above.text, context.noteStyle)
  );
}

/** "Garima" or "Gita" above or below the notes may be a person's name. */
function couldBeName(
  { text }: MeasuredBody,
  index: number,
  bodies: readonly MeasuredBody[],
): boolean {
  const isAtEdge = index === 0 || index === bodies.length - 1;
  const neighbour = bodies[index - 1] ?? bodies[index + 1];
  const word = text.trim();
  const isProperNoun = PROPER_NOUN.test(word) && !BUNDLED_BOLS.has(word.toLowerCase());
  return isAtEdge && isProperNoun && countMatraWords(neighbour?.text ?? '') > 1;
}

function classifyWords(body: MeasuredBody, index: number, context: BodyContext): TextLine {
  const { source, text, counts } = body;
  const { kind, firstNoteIndex, countWords } = context;
  const music = createMusicLine(body);
  const doubtful: TextLine = { ...music, alternative: 'words' };
  const skipped: TextLine = { type: 'skipped', source };
  if (!/[\p{L}~-]/u.test(text) && !canRead(music, context)) return skipped;

  const proseCount = countProseWords(counts);
  const isLyrics = kind === 'swara' && couldBeLyrics(body, index, context);
  const isName = couldBeName(body, index, context.bodies);
  const notes = proseCount > 0 && !body.isTable && findNotesAmongWords(text, kind, countWords);
  const areNotesLyrics = isLyrics && notes && hasOtherStyle(notes, context.noteStyle);
  if (notes && !areNotesLyrics) return { ...music, noteTokens: tokenizeMusic(notes, 0, false) };

  if (!isSentence(counts)) {
    if (isLyrics || isName) return doubtful;
    if (kind === 'swara') return music;
    const mayBeWords = counts.term > 0 || (counts.swara > counts.bol && index !== firstNoteIndex);
    return mayBeWords && canRead(music, context) ? doubtful : music;
  }
  if (counts.term > 0) return skipped;
  // Capitalised words read as new bols.
  if (kind === 'bol' && canRead(music, context)) return firstNoteIndex < 0 ? music : doubtful;
  // A line that may be misspelled notes is never skipped unasked.
  const hasManyNotes = index > firstNoteIndex && 2 * (counts[kind] + counts.either) >= proseCount;
  if (!hasManyNotes && !hasOnlyNoteSyllables(text, kind)) return skipped;
  return isLyrics || isName ? doubtful : music;
}

/** The details of a title that names a raag or taal. A name alone may also read as notes, as Dhamar does. */
function readTitle({ source, text, counts }: MeasuredBody): TextLine[] | null {
  const proseCount = countProseWords(counts);
  if (proseCount === 0 && !SINGLE_WORD.test(text.trim())) return null;
  if (countNoteWords(counts) > clampNumber(proseCount, 1, MAX_NOTE_WORDS_IN_TITLE)) return null;
  const details = findNamedDetails(text);
  if (Object.keys(details).length === 0) return null;
  return [
    { type: 'details', source, details },
    { type: 'skipped', source },
  ];
}

/** Returns the lines that each of `bodies` becomes. */
export function classifyBodies(
  bodies: readonly MeasuredBody[],
  classifier: WordClassifier,
): TextLine[][] {
  const firstNoteIndex = bodies.findIndex(
    (body, index) => isMostlyNotes(body) && !couldBeName(body, index, bodies),
  );
  const context = {
    ...classifier,
    bodies,
    firstNoteIndex,
    noteStyle: getSpellingStyle(bodies[firstNoteIndex]?.text ?? ''),
    hasMarkerRow: bodies.some(({ labels }) => labels && hasSamOrKhali(labels)),
  };
  return bodies.map((body, index) => {
    const title = readTitle(body);
    if (title) return title;
    const line = body.labels
      ? classifyNumbers(body, body.labels, index, context)
      : classifyWords(body, index, context);
    return body.label && line.type === 'music' ? [body.label, line] : [line];
  });
}
