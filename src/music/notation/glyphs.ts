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
/** Drawn inside the consonant before it, as in क्र, so it has no advance. */
const SUBJOINED_RA = '्र';

/** An upper bound on the width of `text`, in em. */
export function measureText(text: string): number {
  let width = 0;
  for (const character of text.replaceAll(SUBJOINED_RA, '')) {
    width += ADVANCE_WIDTHS[character] ?? UNKNOWN_ADVANCE_WIDTH;
  }
  return width;
}

/** The distance from the centre of a line box down to the baseline, in em, from the font metrics. */
export function getBaselineOffset(text: string): number {
  return containsDevanagari(text) ? 0.244 : 0.364;
}

/** In Devanagari a sustain is an avagraha after a bol and a dash otherwise. */
export function formatGlyph(unit: Unit, script: Script, followsBol = false): string {
  const isDevanagari = script === 'devanagari';
  switch (unit.kind) {
    case 'swara':
      return isDevanagari ? SWARA_INFO[unit.value].devanagari : unit.value;
    case 'bol':
      return isDevanagari
        ? formatBolInDevanagari(unit.value)
        : capitalizeWord(formatBolInLatin(unit.value));
    case 'sustain':
      return isDevanagari && followsBol ? 'ऽ' : '–';
    case 'rest':
      return ',';
  }
}

/** Writes the digits of `text` in `script`. In Devanagari, 10 is "१०", and "1⅓" is "१ १/३". */
export function formatDigits(text: string | number, script: Script): string {
  if (script === 'latin') return String(text);
  return String(text)
    .replace(/(\d?)([⅓-⅞])/g, (_, whole: string, fraction: string) =>
      `${whole} ${fraction.normalize('NFKD').replace('⁄', '/')}`.trimStart(),
    )
    .replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));
}

export function formatMarker(marker: string, script: Script): string {
  return marker === 'X' && script === 'devanagari' ? '×' : formatDigits(marker, script);
}
