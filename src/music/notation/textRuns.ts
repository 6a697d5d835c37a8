// Joins neighbouring Latin swaras into one string, because each string costs the screen a view.
import { chunkItems, getItemAt, splitItems } from '../../utils/arrays';
import { LATIN_SWARA_SPACING, type PlacedGlyph } from './unitLayout';

/** Text whose letters fall where the layout placed them, when drawn with `letterSpacing`. */
export interface TextRun extends Pick<PlacedGlyph, 'text' | 'fontSize' | 'baselineY'> {
  readonly x: number;
  /** Includes the `letterSpacing` that follows the last letter. */
  readonly width: number;
  /** Absent for a single glyph, because on iOS even 0 turns off the kerning inside a bol. */
  readonly letterSpacing?: number;
}

/** Kerning and Android's rounding of font sizes accumulate along a run, moving letters off their dots. */
const MAX_RUN_LENGTH = 4;
const GAP_TOLERANCE = 0.05;

function isLatinSwara({ unit, text }: PlacedGlyph): boolean {
  return unit.kind === 'swara' && text === unit.value;
}

function startsRun(glyph: PlacedGlyph, previous: PlacedGlyph): boolean {
  const gap = glyph.box.x - previous.box.x - previous.box.width;
  return (
    !isLatinSwara(glyph) ||
    !isLatinSwara(previous) ||
    glyph.baselineY !== previous.baselineY ||
    Math.abs(gap - LATIN_SWARA_SPACING * glyph.fontSize) > GAP_TOLERANCE
  );
}

function createRun(glyphs: readonly PlacedGlyph[]): TextRun {
  const { fontSize, baselineY, box } = getItemAt(glyphs, 0);
  const lastBox = getItemAt(glyphs, -1).box;
  const letterSpacing = glyphs.length > 1 ? LATIN_SWARA_SPACING * fontSize : undefined;
  return {
    text: glyphs.map(({ text }) => text).join(''),
    fontSize,
    baselineY,
    x: box.x,
    width: lastBox.x + lastBox.width + (letterSpacing ?? 0) - box.x,
    letterSpacing,
  };
}

/** `glyphs` must be in reading order. */
export function listTextRuns(glyphs: readonly PlacedGlyph[]): TextRun[] {
  return splitItems(glyphs, startsRun)
    .flatMap((neighbours) => chunkItems(neighbours, MAX_RUN_LENGTH))
    .map(createRun);
}
