import { createSwara, getPitch, TAAR_SA_PITCH, type SwaraUnit } from '../../src/music/units';
import { getItemAt } from '../../src/utils/arrays';
import { clampNumber } from '../../src/utils/numbers';
import type { ComposerContext } from './draft';
import { pinPitches, traceContour, type NoteSlot } from './melody';
import { listRestingSwaras } from './raagModel';
import type { LineFrame, RhythmNote } from './surmalikaRhythm';

const MIN_LINE_MATRA_COUNT = 10;
const MAX_PART_MATRA_COUNT = 64;
const STHAYI_SHIFTS = { low: -4, middle: 0, high: 5 };

/** The frame of each line of one part. The sthayi and the antara have the same length. */
export function planLines({ taal, laya, preferences }: ComposerContext): LineFrame[] {
  const { cycleCount, length, difficulty, startMatra = 1 } = preferences;
  const cyclesPerLine = Math.ceil(MIN_LINE_MATRA_COUNT / taal.matras);
  const defaultLineCount = { short: 1, usual: 2, long: 3 }[length ?? 'usual'];
  const totalCycles = clampNumber(
    cycleCount ?? defaultLineCount * cyclesPerLine,
    cyclesPerLine,
    Math.floor(MAX_PART_MATRA_COUNT / taal.matras),
  );
  const lineCount = Math.floor(totalCycles / cyclesPerLine);
  const isDense = difficulty === 'hard' || (laya === 'vilambit' && difficulty !== 'easy');
  return Array.from({ length: lineCount }, (_, lineIndex) => ({
    taal,
    startMatra: startMatra >= 1 && startMatra <= taal.matras ? startMatra : 1,
    matraCount: (cyclesPerLine + (lineIndex === 0 ? totalCycles % cyclesPerLine : 0)) * taal.matras,
    division: preferences.division ?? (isDense ? 2 : 1),
  }));
}

/** The requested phrase, or else the opening of a pakad phrase, short enough to leave room in the line. */
export function pickMotif(
  { raag, preferences, random }: ComposerContext,
  line: LineFrame,
): readonly SwaraUnit[] {
  const requested = preferences.phrase?.filter((unit) => unit.kind === 'swara');
  const maxLength = Math.floor(line.matraCount / 3);
  return (
    requested ??
    random.pickItem(raag.pakad.filter((phrase) => phrase.length >= 3)).slice(0, maxLength)
  );
}

/** The sthayi states the motif and restates it with a higher peak; the antara climbs and descends. */
export function planSlots(
  context: ComposerContext,
  lines: readonly (readonly RhythmNote[])[],
  motifPitches: readonly number[],
): NoteSlot[] {
  const { raag, preferences, random } = context;
  const restingSwaras = listRestingSwaras(raag);
  const holdableSwaras = [
    ...restingSwaras,
    ...raag.pakad.map((phrase) => getItemAt(phrase, -1).value),
  ];
  const partLineCount = lines.length / 2;
  const shift = STHAYI_SHIFTS[preferences.register ?? 'middle'];
  const motifOffset = random.pickItem([0, 0, 1, 2, 3]);
  const finalPitch =
    preferences.endingSwara && raag.swaras.has(preferences.endingSwara)
      ? getPitch(createSwara(preferences.endingSwara))
      : 0;

  return lines.flatMap((rhythm, lineIndex) => {
    const isPartEnd = (lineIndex + 1) % partLineCount === 0;
    const traceLine = (waypoints: readonly number[]) =>
      traceContour(waypoints, rhythm.length).map((slot, index) => {
        const { isOnSam, isHeld } = getItemAt(rhythm, index);
        return {
          ...slot,
          ...(isOnSam && { allowedSwaras: restingSwaras }),
          ...(isHeld && { preferredSwaras: holdableSwaras }),
        };
      });

    if (lineIndex < partLineCount) {
      const motifStart = getItemAt(motifPitches, 0);
      // The sthayi centres on the vadi, which separates raags that share their swaras.
      const center = getPitch(createSwara(raag.vadi)) + shift;
      const peak = Math.max(center, 4 + shift) + Math.min(5, 2 + 3 * lineIndex);
      const slots = pinPitches(
        traceLine([
          motifStart,
          getItemAt(motifPitches, -1),
          peak,
          center,
          isPartEnd ? 0 : motifStart,
        ]),
        motifOffset,
        motifPitches,
      );
      return isPartEnd ? pinPitches(slots, rhythm.length - 1, [0]) : slots;
    }
    const isFirstAntaraLine = lineIndex === partLineCount;
    const opening = isFirstAntaraLine ? [5, 12] : [12, 15];
    const slots = traceLine([...opening, ...(isPartEnd ? [7, finalPitch] : [15, 11])]);
    const peaked = isFirstAntaraLine
      ? pinPitches(
          slots,
          Math.min(random.pickItem([1, 2, 3, 4, 4, 5]), Math.floor(rhythm.length / 3)),
          [TAAR_SA_PITCH],
        )
      : slots;
    return isPartEnd ? pinPitches(peaked, rhythm.length - 1, [finalPitch]) : peaked;
  });
}
