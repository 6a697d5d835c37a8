// Decides whether the body of a line is notes, a guide row or words, and whether notes are swaras or bols.
import { clampNumber, sumNumbers } from '../../../utils/numbers';
import { containsDevanagari } from '../../../utils/strings';
import type { SourceLine } from '../clean/cleanLines';
import { areConsecutiveMatras, findLabelKind, hasSamOrKhali, listGuideLabels } from './guideLabels';
import type { NotationKind } from '../words/cellText';
import { findNamedDetails } from './detailHeadings';
import type { MusicLine, TextLine } from './lines';
import { listWords, tokenizeMusic, type WordToken } from './tokens';
import { countNoteWords, countProseWords, type WordCounter, type WordCounts } from './wordClasses';

/** The rest of a line after any label. */
export interface Body {
  readonly type: 'body';
  readonly source: SourceLine;
  readonly text: string;
  readonly isTable: boolean;
  /** The heading that the line's label is, if the body turns out to be notes. */
  readonly label?: TextLine;
}

interface MeasuredBody extends Body {
  readonly counts: WordCounts;
  /** Null unless the body has only markers and numbers. */
  readonly labels: readonly WordToken[] | null;
}

interface BodyContext {
  readonly kind: NotationKind;
  readonly isReadable: (word: string) => boolean;
}

const SHORTEST_TAAL_LENGTH = 6;
const MAX_COUNT = 9;

// As in "Teen Taal ke bol", where Teen and ke are also bols.
const MAX_NOTE_WORDS_IN_TITLE = 2;

/** The syllables that notes are made of, known or not. */
const NOTE_SOUNDS = {
  swara: /(?:[srgmpn]|dh?)[aeiy]*h?/gi,
  bol: /[dtkgn][dtkgnrlmh]*[aeiu]*[rlm]?[aeiu]*/gi,
};

/** With as many other words as notes, a short line has a typing error and a longer one is prose. */
function isSentence(counts: WordCounts): boolean {
  const excess = countProseWords(counts) - countNoteWords(counts);
  return excess > 0 || (excess === 0 && counts.term > 0 && countProseWords(counts) > 2);
}

function isMostlyNotes({ counts, labels, text }: MeasuredBody): boolean {
  return !labels && !isSentence(counts) && (countNoteWords(counts) > 0 || /[Ss~-]/.test(text));
}

export function measureBodies(bodies: readonly Body[], countWords: WordCounter): MeasuredBody[] {
  return bodies.map((body) => ({
    ...body,
    counts: countWords(body.text),
    labels: listGuideLabels(body.text, body.isTable),
  }));
}

/** Dha, Ga and Re read either way. Dha alone is a bol, as are counts. */
export function detectKind(
  bodies: readonly MeasuredBody[],
  preferredKind: NotationKind,
): NotationKind {
  const noteBodies = bodies.filter(isMostlyNotes);
  const balance = sumNumbers(noteBodies.map(({ counts }) => counts.bol - counts.swara));
  if (balance !== 0) return balance > 0 ? 'bol' : 'swara';
  const text = (noteBodies.length > 0 ? noteBodies : bodies.filter(({ labels }) => labels))
    .map((body) => body.text)
    .join(' ');
  if (/dha|धा/i.test(text)) {
    return text.includes('[') || !/ga|re|ग|रे/i.test(text) ? 'bol' : preferredKind;
  }
  if (/s/i.test(text)) return 'swara';
  return /(?:^|[\s(])[1-9१-९]/.test(text) && !/[^\P{L}x]/u.test(text) ? 'bol' : preferredKind;
}

/** How a line of swaras is spelled. Lyrics that read as swaras are spelled unlike the notes above them. */
function getSpellingStyle(text: string): string {
  if (containsDevanagari(text)) return /गा|मा|पा|रि/.test(text) ? 'longDevanagari' : 'devanagari';
  if (/[A-Z][Hh]?[aeiAEI]/.test(text)) return 'capitalisedSyllables';
  return /[aei]/.test(text.replace(/times|baar/, '')) ? 'smallSyllables' : 'letters';
}

function countMatraWords({ text }: Body): number {
  return text.split(/[\s|/]+/).filter(Boolean).length;
}

function couldBeLyrics(
  body: MeasuredBody,
  above: MeasuredBody | undefined,
  firstStyle: string,
): boolean {
  const style = getSpellingStyle(body.text);
  if (!above || style === firstStyle || style === 'letters') return false;
  const isDistinct =
    style === 'smallSyllables' || containsDevanagari(body.text) !== containsDevanagari(above.text);
  return isDistinct || countMatraWords(body) === countMatraWords(above);
}

function createMusicLine({ source, text, isTable }: Body): MusicLine {
  return {
    type: 'music',
    source,
    isTable,
    tokens: tokenizeMusic(text, source.text.length - text.length, isTable),
  };
}

/** Returns the lines that each of `bodies` becomes. */
export function classifyBodies(
  bodies: readonly MeasuredBody[],
  { kind, isReadable }: BodyContext,
): TextLine[][] {
  const firstNoteIndex = bodies.findIndex(isMostlyNotes);
  const firstStyle = getSpellingStyle(bodies[firstNoteIndex]?.text ?? '');
  const hasMarkerRow = bodies.some(({ labels }) => labels && hasSamOrKhali(labels));
  const canRead = ({ tokens }: MusicLine) =>
    listWords(tokens).every(({ text }) => isReadable(text));

  /** Among bols, numbers are counts unless they plainly number the matras of a line beside them. */
  function classifyNumbers(
    body: MeasuredBody,
    labels: readonly WordToken[],
    index: number,
  ): TextLine {
    const { source, isTable } = body;
    const labelKind = findLabelKind(labels, hasMarkerRow);
    const counts = createMusicLine(body);
    const numbersNeighbour = [bodies[index - 1], bodies[index + 1]].some(
      (other) =>
        other &&
        isMostlyNotes(other) &&
        (isTable || labels.length > MAX_COUNT || countMatraWords(other) === labels.length),
    );
    const isRepeatedCount =
      labels.length < SHORTEST_TAAL_LENGTH &&
      [bodies[index - 2], bodies[index + 2]].some((other) => other?.text === body.text);
    const isPlainlyGuide =
      labelKind === 'marker' ||
      (areConsecutiveMatras(labels) && numbersNeighbour && !isRepeatedCount);
    if (kind === 'bol' && !isPlainlyGuide && canRead(counts)) {
      return firstNoteIndex < 0 ? counts : { ...counts, alternative: 'numbers' };
    }
    return labelKind
      ? { type: 'guide', source, labels, labelKind, isTable }
      : { type: 'skipped', source };
  }

  function classifyBody(body: MeasuredBody, index: number): TextLine {
    const { source, counts, labels } = body;
    if (labels) return classifyNumbers(body, labels, index);
    const proseCount = countProseWords(counts);
    const music = createMusicLine(body);
    const doubtful: TextLine = { ...music, alternative: 'words' };
    if (!/[\p{L}~-]/u.test(body.text) && !canRead(music)) return { type: 'skipped', source };

    if (!isSentence(counts)) {
      const isSuspect =
        kind === 'bol'
          ? counts.term > 0 || (counts.swara > counts.bol && index !== firstNoteIndex)
          : couldBeLyrics(body, bodies[index - 1], firstStyle);
      return isSuspect && canRead(music) ? doubtful : music;
    }
    // Capitalised words read as new bols.
    if (kind === 'bol' && counts.term === 0 && canRead(music)) {
      return firstNoteIndex < 0 ? music : doubtful;
    }
    // A line that may be misspelled notes is refused rather than skipped.
    const isAmongNotes = firstNoteIndex < 0 || index > firstNoteIndex;
    const hasManyNotes = counts.term === 0 && 2 * (counts[kind] + counts.either) >= proseCount;
    const soundsLikeNotes =
      counts.term === 0 && !/\p{L}/u.test(body.text.replace(NOTE_SOUNDS[kind], ''));
    return soundsLikeNotes || (isAmongNotes && hasManyNotes) ? music : { type: 'skipped', source };
  }

  return bodies.map((body, index) => {
    const { source, text, label, counts } = body;
    // A name alone may also read as notes, as Dhamar and दादरा do.
    const mayBeTitle =
      countProseWords(counts) > 0 || /^\p{L}[\p{Ll}\p{Lo}\p{M}]+$/u.test(text.trim());
    const details = mayBeTitle ? findNamedDetails(text) : {};
    if (
      Object.keys(details).length > 0 &&
      countNoteWords(counts) <= clampNumber(countProseWords(counts), 1, MAX_NOTE_WORDS_IN_TITLE)
    ) {
      return [
        { type: 'details', source, details },
        { type: 'skipped', source },
      ];
    }
    const line = classifyBody(body, index);
    return label && line.type === 'music' ? [label, line] : [line];
  });
}
