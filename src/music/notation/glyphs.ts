import { capitalizeWord, containsDevanagari } from '../../utils/strings';
import { formatBolInDevanagari, formatBolInLatin, SWARA_INFO, type Unit } from '../units';
import advanceWidths from './advanceWidths.json';

export const SCRIPTS = ['latin', 'devanagari'] as const;
export type Script = (typeof SCRIPTS)[number];

export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** Advance widths of Inter SemiBold and Noto Sans Devanagari SemiBold, in em, rounded up. */
const ADVANCE_WIDTHS: Readonly<Record<string, number>> = {
  ...advanceWidths,
  // Wider than the glyph, so that consecutive sustains do not join into one line.
  '–': 0.62,
};
const UNKNOWN_ADVANCE_WIDTH = 1.3;

/** An upper bound on the width of `text`, in em. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text) width += ADVANCE_WIDTHS[character] ?? UNKNOWN_ADVANCE_WIDTH;
  return width;
}

/** The distance from the centre of a line box down to the baseline, in em, from the font metrics. */
export function getBaselineOffset(text: string): number {
  return containsDevanagari(text) ? 0.244 : 0.364;
}

/** In Devanagari a sustain is an avagraha after a bol and a dash otherwise. */
export function formatGlyph(unit: Unit, script: Script, previousBol?: string | null): string {
  const isDevanagari = script === 'devanagari';
  switch (unit.kind) {
    case 'swara':
      return isDevanagari ? SWARA_INFO[unit.value].devanagari : unit.value;
    case 'bol':
      return isDevanagari
        ? formatBolInDevanagari(unit.value)
        : capitalizeWord(formatBolInLatin(unit.value));
    case 'sustain':
      return isDevanagari && previousBol ? 'ऽ' : '–';
    case 'rest':
      return ',';
  }
}

export function formatMarker(marker: string, script: Script): string {
  if (script === 'latin') return marker;
  return marker === 'X' ? '×' : '०१२३४५६७८९'.charAt(Number(marker));
}

/**
 * The octave dot, komal line and tivra stroke of `unit`, to be drawn as rounded boxes.
 * The origin is the glyph's centre on the baseline.
 */
export function listGlyphMarks(unit: Unit, script: Script, fontSize: number): Box[] {
  if (unit.kind !== 'swara') return [];
  const variant = script === 'devanagari' ? SWARA_INFO[unit.value].variant : null;
  const createMark = (centerY: number, width: number, height: number): Box => ({
    x: (-width / 2) * fontSize,
    y: (centerY - height / 2) * fontSize,
    width: width * fontSize,
    height: height * fontSize,
  });
  const createDot = (centerY: number) => createMark(centerY, 0.21, 0.21);

  const marks: Box[] = [];
  if (variant === 'komal') marks.push(createMark(0.16, 0.72, 0.08));
  if (variant === 'tivra') marks.push(createMark(-0.85, 0.09, 0.32));
  if (unit.octave === 'mandra') marks.push(createDot(variant === 'komal' ? 0.39 : 0.26));
  if (unit.octave === 'taar') marks.push(createDot(variant ? -1.17 : -0.99));
  return marks;
}
