// One matra as a word of text that reads back exactly.
import { getItemAt } from '../../../utils/arrays';
import { capitalizeWord, containsDevanagari } from '../../../utils/strings';
import { containsBol, type Cell, type Section } from '../../model';
import type { Script } from '../../notation';
import {
  BUNDLED_BOLS,
  formatBolInLatin,
  formatToken,
  SWARA_INFO,
  type SwaraUnit,
  type Unit,
} from '../../units';
import { spellPhrases } from './bolPhrases';
import { readExactBolWord, UNIT_SEPARATOR } from './bolWord';
import type { Scale } from './swaraWord';

export const NOTATION_KINDS = ['swara', 'bol'] as const;
export type NotationKind = (typeof NOTATION_KINDS)[number];

export const BLANK_WORD = '~';

/** An export marks every komal and tivra swara, so its unmarked syllables are shuddha. */
export const EXPORT_SCALE: Scale = { swaras: new Set() };

const OCTAVE_SIGNS = { mandra: '\u093c', madhya: '', taar: '\u0902' };
const VARIANT_SIGNS = { komal: '\u0952', shuddha: '', tivra: '\u0951' };

/** Spellings that stop a bol from being read as part of a well-known phrase. */
const LONG_SPELLINGS = new Map(Object.entries({ ta: 'tā', na: 'nā', te: 'tē', dhi: 'dhī' }));

export function getNotationKind(sections: readonly Section[]): NotationKind {
  const hasBol = sections.some(({ layers }) => layers.some((layer) => layer.some(containsBol)));
  return hasBol ? 'bol' : 'swara';
}

function formatDevanagariSwara({ value, octave, kan, khatka, meend }: SwaraUnit): string {
  const { devanagari, variant } = SWARA_INFO[value];
  const name = devanagari + OCTAVE_SIGNS[octave] + VARIANT_SIGNS[variant];
  const kanText = kan ? `{${kan.map(formatDevanagariSwara).join('')}}` : '';
  return `${kanText}${khatka ? `(${name})` : name}${meend ? '>' : ''}`;
}

function formatUnit(unit: Unit, script: Script): string {
  return unit.kind === 'swara' && script === 'devanagari'
    ? formatDevanagariSwara(unit)
    : formatToken(unit);
}

function spellUnits(
  units: readonly Unit[],
  script: Script,
  spellBol: (bol: string, index: number) => string,
): string[] {
  return units.map((unit, index) => {
    if (unit.kind === 'bol') {
      return containsDevanagari(unit.value)
        ? `{${unit.value}}`
        : capitalizeWord(spellBol(unit.value, index));
    }
    if (unit.kind === 'swara') return `[${formatUnit(unit, script)}]`;
    return unit.kind === 'sustain' && script === 'devanagari' ? 'ऽ' : unit.value;
  });
}

function joinSpellings(spellings: readonly string[], separator = ''): string {
  return spellings.join(separator).replaceAll('][', '');
}

function readsBackAs(word: string, units: readonly Unit[]): boolean {
  const read = readExactBolWord(word.replaceAll('ऽ', '-'), EXPORT_SCALE);
  return read.ok && units.every(({ value }, index) => read.value[index]?.value === value);
}

/** Uses everyday spelling, with a diacritic only on the bols that would otherwise be misread. */
function formatLatinBols(units: readonly Unit[]): string {
  const getExactSpelling = ({ value }: Unit) => LONG_SPELLINGS.get(value) ?? value;
  const spellings = units.map(({ value }) =>
    containsDevanagari(value) ? value : formatBolInLatin(value),
  );
  for (;;) {
    // Capitals delimit Latin bols, so only a well-known phrase can change how one is read.
    const phraseBols = spellPhrases(spellings);
    const misreadIndex = units.findIndex(
      (unit, index) =>
        (phraseBols[index] ?? spellings[index]) !== unit.value &&
        spellings[index] !== getExactSpelling(unit),
    );
    if (misreadIndex < 0) break;
    spellings[misreadIndex] = getExactSpelling(getItemAt(units, misreadIndex));
  }
  return joinSpellings(spellUnits(units, 'latin', (_, index) => getItemAt(spellings, index)));
}

/** Runs the bols together, with separators only if they would otherwise be misread. */
function formatDevanagariBols(units: readonly Unit[]): string {
  const spellings = spellUnits(
    units,
    'devanagari',
    (bol) => BUNDLED_BOLS.get(bol)?.devanagari ?? bol,
  );
  const unbraced = spellings.map((spelling) => spelling.replace(/^\{(.*)\}$/, '$1'));
  const middleIndex = Math.floor(units.length / 2);
  const candidates = [
    joinSpellings(unbraced),
    joinSpellings([
      ...unbraced.slice(0, middleIndex),
      UNIT_SEPARATOR,
      ...unbraced.slice(middleIndex),
    ]),
  ];
  return (
    candidates.find((word) => readsBackAs(word, units)) ?? joinSpellings(spellings, UNIT_SEPARATOR)
  );
}

/** A custom bol keeps the script that it was typed in. */
export function formatCellText(cell: Cell, kind: NotationKind, script: Script = 'latin'): string {
  if (!cell) return BLANK_WORD;
  if (kind === 'swara') return cell.map((unit) => formatUnit(unit, script)).join('');
  return script === 'latin' ? formatLatinBols(cell) : formatDevanagariBols(cell);
}
