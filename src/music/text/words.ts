import { createFailure, createSuccess, type Result } from '../../utils/result';
import type { Raag } from '../catalog';
import { DIVISION_RULE, isDivision, type Cell } from '../model';
import { buildBolDictionary, readBolWord } from './bolWord';
import { readSwaraWord } from './swaraWord';
import type { NotationKind } from './write';

export interface ReaderContext {
  readonly raag: Raag;
  readonly customBols: readonly string[];
}

export const MAX_WORD_LENGTH = 120;

// Groups: a word, in which "(k)" and "(t)" are marks; then the count after a closing bracket.
export const TOKEN_PATTERN = /((?:[^\s|()]|\([kt]\))+)|\(|\)(?:\s*[x×*]\s*(\d+))?/gi;

/** Reads words into cells, caching repeated words and collecting unknown bols. */
export function createWordReader(kind: NotationKind, { raag, customBols }: ReaderContext) {
  const dictionary = buildBolDictionary(customBols);
  const cellsByWord = new Map<string, Cell>([['~', null]]);
  const newBols = new Set<string>();

  function readWord(word: string): Result<Cell> {
    const cached = cellsByWord.get(word);
    if (cached !== undefined) return createSuccess(cached);
    if (word.length > MAX_WORD_LENGTH) {
      return createFailure('It is too long for one matra. Put a space after each matra.');
    }
    const units =
      kind === 'swara' ? readSwaraWord(word, raag) : readBolWord(word, dictionary, raag);
    if (!units.ok) return units;
    if (!isDivision(units.value.length)) {
      return createFailure(`It has ${units.value.length} units. ${DIVISION_RULE}`);
    }
    for (const unit of units.value) {
      if (unit.kind === 'bol' && !dictionary.has(unit.value)) newBols.add(unit.value);
    }
    cellsByWord.set(word, units.value);
    return units;
  }

  return { readWord, newBols };
}
