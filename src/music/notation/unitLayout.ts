// Places the glyphs and marks of one unit. Constants are in em.
import { sumNumbers } from '../../utils/numbers';
import { SWARA_INFO, type SwaraUnit, type Unit } from '../units';
import { formatGlyph, measureText, type Box, type Script } from './glyphs';
import type { HoldContext } from './holdContext';

export interface UnitStyle {
  readonly script: Script;
  readonly fontSize: number;
  readonly kanFontSize: number;
}

/** A note, a grace swara or a khatka's bracket. */
export interface PlacedGlyph {
  /** The grace swara for a glyph of a kan, otherwise the unit itself. */
  readonly unit: Unit;
  readonly text: string;
  readonly fontSize: number;
  readonly centerX: number;
  readonly baselineY: number;
  /** The advance width of the text by the height of its ink. */
  readonly box: Box;
  /** The octave dot, komal line and tivra stroke. */
  readonly marks: readonly Box[];
}

export interface PlacedUnit {
  readonly left: number;
  readonly right: number;
  readonly note: PlacedGlyph;
  /** In reading order, including `note`. */
  readonly glyphs: readonly PlacedGlyph[];
  /** The context before this unit. */
  readonly context: HoldContext;
}

type Origin = Pick<PlacedGlyph, 'centerX' | 'baselineY'>;

interface InkExtent {
  readonly ascent: number;
  readonly descent: number;
}

/** The height of a kan's baseline, in em of its note. */
export const KAN_RAISE = 0.58;
/** The height of taar tivra Ma in Devanagari, the tallest swara. */
export const MAX_SWARA_ASCENT = 1.29;
/** The depth of mandra komal Ga in Latin, the deepest swara. */
export const MAX_SWARA_DESCENT = 0.52;

export const LATIN_SWARA_SPACING = 0.03;
const SYLLABLE_SPACING = 0.12;
const BRACKET_WIDTH = measureText('(');
const BRACKET_INK = { ascent: 0.78, descent: 0.15 };
const BOL_INK = { ascent: 0.92, descent: 0.29 };
const HOLD_AND_REST_INK = { ascent: 0.64, descent: 0.2 };
const MARK_GAP = 0.08;
const DOT_SIZE = 0.21;
const STROKE_THICKNESS = 0.08;
const TIVRA_STROKE_LENGTH = 0.28;
// Dots keep these distances from the baseline, so that most are level.
const MIN_TAAR_DOT_HEIGHT = 0.86;
const MIN_MANDRA_DOT_DEPTH = 0.13;

/** The space between neighbouring units. Syllables need more than single letters. */
export function getUnitSpacing(script: Script, hasBol: boolean): number {
  return hasBol || script === 'devanagari' ? SYLLABLE_SPACING : LATIN_SWARA_SPACING;
}

// By unit value, because opening a piece measures every unit in it.
const glyphWidths = { latin: new Map<string, number>(), devanagari: new Map<string, number>() };

function measureGlyph(unit: Unit, script: Script): number {
  let width = glyphWidths[script].get(unit.value);
  if (width === undefined) {
    width = measureText(formatGlyph(unit, script));
    glyphWidths[script].set(unit.value, width);
  }
  return width;
}

/** The width of `unit` with its brackets and without its kan. */
export function measureNote(unit: Unit, script: Script): number {
  const hasBrackets = unit.kind === 'swara' && unit.khatka;
  return measureGlyph(unit, script) + (hasBrackets ? 2 * BRACKET_WIDTH : 0);
}

function measureGrace(grace: SwaraUnit, script: Script): number {
  return measureGlyph(grace, script) + getUnitSpacing(script, false);
}

/** The width of the kan of `unit`, in em of the kan's font. */
export function measureKan(unit: Unit, script: Script): number {
  if (unit.kind !== 'swara' || !unit.kan) return 0;
  return sumNumbers(unit.kan.map((grace) => measureGrace(grace, script)));
}

export function measureUnit(unit: Unit, { script, fontSize, kanFontSize }: UnitStyle): number {
  return measureKan(unit, script) * kanFontSize + measureNote(unit, script) * fontSize;
}

/** Upper bounds, from the outlines of the bundled fonts. */
function getInkExtent(unit: Unit, script: Script): InkExtent {
  if (unit.kind !== 'swara') return unit.kind === 'bol' ? BOL_INK : HOLD_AND_REST_INK;
  if (script === 'latin') return { ascent: 0.75, descent: unit.value === 'g' ? 0.23 : 0.02 };
  const hasVowelSign = ['Re', 'Ni'].includes(SWARA_INFO[unit.value].syllable);
  return { ascent: hasVowelSign ? 0.91 : 0.64, descent: 0.03 };
}

/** Stacks marks outwards from the ink. The origin is the glyph's centre on the baseline. */
function listMarks(swara: SwaraUnit, script: Script): Box[] {
  const variant = script === 'devanagari' ? SWARA_INFO[swara.value].variant : null;
  let { ascent, descent } = getInkExtent(swara, script);
  const marks: Box[] = [];
  const addMark = (y: number, width: number, height: number) =>
    marks.push({ x: -width / 2, y, width, height });

  if (variant === 'komal') {
    addMark(descent + MARK_GAP, measureGlyph(swara, script) - 0.02, STROKE_THICKNESS);
    descent += MARK_GAP + STROKE_THICKNESS;
  }
  if (variant === 'tivra') {
    ascent += MARK_GAP + TIVRA_STROKE_LENGTH;
    addMark(-ascent, STROKE_THICKNESS, TIVRA_STROKE_LENGTH);
  }
  if (swara.octave === 'mandra') {
    addMark(Math.max(MIN_MANDRA_DOT_DEPTH, descent + MARK_GAP), DOT_SIZE, DOT_SIZE);
  }
  if (swara.octave === 'taar') {
    addMark(-Math.max(MIN_TAAR_DOT_HEIGHT, ascent + MARK_GAP) - DOT_SIZE, DOT_SIZE, DOT_SIZE);
  }
  return marks;
}

function placeBox(emBox: Box, { centerX, baselineY }: Origin, fontSize: number): Box {
  return {
    x: centerX + emBox.x * fontSize,
    y: baselineY + emBox.y * fontSize,
    width: emBox.width * fontSize,
    height: emBox.height * fontSize,
  };
}

function getInkBox(width: number, { ascent, descent }: InkExtent): Box {
  return { x: -width / 2, y: -ascent, width, height: ascent + descent };
}

function placeGlyph(
  unit: Unit,
  origin: Origin,
  { script, fontSize }: UnitStyle,
  followsBol = false,
): PlacedGlyph {
  const inkBox = getInkBox(measureGlyph(unit, script), getInkExtent(unit, script));
  const marks = unit.kind === 'swara' ? listMarks(unit, script) : [];
  return {
    unit,
    text: formatGlyph(unit, script, followsBol),
    fontSize,
    centerX: origin.centerX,
    baselineY: origin.baselineY,
    box: placeBox(inkBox, origin, fontSize),
    marks: marks.map((mark) => placeBox(mark, origin, fontSize)),
  };
}

function placeBracket(note: PlacedGlyph, text: '(' | ')'): PlacedGlyph {
  const { baselineY, fontSize } = note;
  const distance = (note.box.width + BRACKET_WIDTH * fontSize) / 2;
  const centerX = note.centerX + (text === '(' ? -distance : distance);
  const box = placeBox(getInkBox(BRACKET_WIDTH, BRACKET_INK), { centerX, baselineY }, fontSize);
  return { ...note, text, centerX, box, marks: [] };
}

function placeKan(
  kan: readonly SwaraUnit[],
  left: number,
  noteBaselineY: number,
  style: UnitStyle,
) {
  const baselineY = noteBaselineY - KAN_RAISE * style.fontSize;
  const kanStyle = { ...style, fontSize: style.kanFontSize };
  let x = left;
  return kan.map((grace) => {
    const width = measureGrace(grace, style.script) * style.kanFontSize;
    x += width;
    return placeGlyph(grace, { centerX: x - width / 2, baselineY }, kanStyle);
  });
}

/** Centres `unit`, with its kan and brackets, on `origin`. */
export function placeUnit(
  unit: Unit,
  context: HoldContext,
  origin: Origin,
  style: UnitStyle,
): PlacedUnit {
  const { baselineY } = origin;
  const width = measureUnit(unit, style);
  const left = origin.centerX - width / 2;
  const right = left + width;
  const centerX = right - (measureNote(unit, style.script) * style.fontSize) / 2;
  const note = placeGlyph(unit, { centerX, baselineY }, style, context === 'bol');
  if (unit.kind !== 'swara') return { left, right, note, glyphs: [note], context };

  const glyphs = [
    ...(unit.kan ? placeKan(unit.kan, left, baselineY, style) : []),
    ...(unit.khatka ? [placeBracket(note, '('), note, placeBracket(note, ')')] : [note]),
  ];
  return { left, right, note, glyphs, context };
}

export function getGlyphTop({ box, marks }: PlacedGlyph): number {
  return Math.min(box.y, ...marks.map((mark) => mark.y));
}

export function getGlyphBottom({ box, marks }: PlacedGlyph): number {
  return Math.max(box.y + box.height, ...marks.map((mark) => mark.y + mark.height));
}
