import { layOutSection } from '../../src/music/edits';
import {
  createComposition,
  getLayerCells,
  type Cell,
  type Composition,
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
      return /[aeiou]/.test(word) ? parseBolCells(word)[0] : parseSwaraCells(word)[0];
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

/** Builds a composition from one text per layer, starting on `firstMatra`. */
export function buildComposition(
  layerTexts: string | string[],
  { firstMatra = 1, ...overrides }: Partial<Composition> & { firstMatra?: number } = {},
): Composition {
  const composition = createComposition({ ...DEFAULT_SETUP, ...overrides });
  const texts = [layerTexts].flat().map((text) => '~ '.repeat(firstMatra - 1) + text);
  return { ...composition, sections: buildSections(texts, composition.taalId), ...overrides };
}

/** Three copies of `phrase` separated by `gap`. */
export function repeatPhrase(phrase: string, gap = ''): string {
  return [phrase, gap, phrase, gap, phrase].filter(Boolean).join(' ');
}
