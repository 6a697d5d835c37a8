import { layOutSection, saveReading } from '../../src/music/edits';
import {
  convertToTickRange,
  createComposition,
  findWrittenRange,
  getLayerCells,
  type Cell,
  type Composition,
  type SavedReading,
} from '../../src/music/model';
import { formatToken, parseBolCells, parseSwaraCells } from '../../src/music/units';
import type { Result } from '../../src/utils/result';
import { capitalizeWord } from '../../src/utils/strings';

export const DEFAULT_SETUP = {
  type: 'tihai',
  mode: 'expert',
  raagId: 'bilawal',
  taalId: 'teentaal',
  laya: 'madhya',
  tempoBpm: 120,
  baseOctave: 'madhya',
} as const;

export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) throw new Error(`Expected success, got failure: ${result.reason}`);
  return result.value;
}

/** Parses canonical notation independently of the app's text reader. "~" is a blank matra. */
export function parseCells(text: string): Cell[] {
  return text
    .split(/\s+/)
    .filter(Boolean)
    .map((word) => {
      if (word === '~') return null;
      return /[aeiou1-9]/.test(word) ? parseBolCells(word)[0] : parseSwaraCells(word)[0];
    });
}

export function formatCells(cells: readonly Cell[]): string {
  const formatUnit = (unit) =>
    unit.kind === 'bol' ? capitalizeWord(unit.value) : formatToken(unit);
  return cells.map((cell) => cell?.map(formatUnit).join('') ?? '~').join(' ');
}

/** A layer as text, without trailing blanks. */
export function formatLayer(composition: Composition, layerIndex = 0): string {
  return formatCells(getLayerCells(composition.sections, layerIndex)).replace(/( ?~)+$/, '');
}

export function buildSections(layerTexts: string | string[], taalId = 'teentaal', name = '') {
  const layers = [layerTexts].flat().map(parseCells);
  return layOutSection({ name, taalId, layers });
}

/** Builds a composition from one text per layer, from `firstMatra`. A reading covers all notes. */
export function buildComposition(
  layerTexts: string | string[],
  {
    firstMatra = 1,
    landingRule = null,
    shape = null,
    ...overrides
  }: Partial<Composition & SavedReading> & { firstMatra?: number } = {},
): Composition {
  const composition = createComposition({ ...DEFAULT_SETUP, ...overrides });
  const texts = [layerTexts].flat().map((text) => '~ '.repeat(firstMatra - 1) + text);
  const built = {
    ...composition,
    sections: buildSections(texts, composition.taalId),
    ...overrides,
  };
  if (!landingRule && !shape) return built;
  return saveReading(built, {
    ...convertToTickRange(findWrittenRange(built.sections)),
    layerIndex: 0,
    shape,
    landingRule,
  });
}

/** Three copies of `phrase` separated by `gap`. */
export function repeatPhrase(phrase: string, gap = ''): string {
  return [phrase, gap, phrase, gap, phrase].filter(Boolean).join(' ');
}

/** Builds a composition with one part for each entry of name and text. */
export function buildParts(
  textsByName: Record<string, string | string[]>,
  overrides: Partial<Composition> = {},
): Composition {
  const sections = Object.entries(textsByName).flatMap(([name, text]) =>
    buildSections(text, overrides.taalId, name),
  );
  return buildComposition('', { ...overrides, sections });
}
