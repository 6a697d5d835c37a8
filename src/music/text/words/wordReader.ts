import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { DIVISION_RULE, isDivision, type Cell } from '../../model';
import type { Unit } from '../../units';
import { MAX_WORD_LENGTH } from '../classify/tokens';
import type { Reading } from '../conventions/questions';
import type { BolDictionary } from './bolDictionary';
import { readBolWord, readExactBolWord } from './bolWord';
import { BLANK_WORD, EXPORT_SCALE, type NotationKind } from './cellText';
import { readSwaraWord, type Scale } from './swaraWord';

export interface WordContext {
  readonly kind: NotationKind;
  readonly scale: Scale;
  readonly dictionary: BolDictionary;
}

/** A typed word is one matra, unless a reading splits or removes it. */
export type WordReader = (word: string) => Result<readonly Cell[]>;

function createReader(
  readUnits: (word: string) => Result<Unit[]>,
  readings: readonly Reading[],
): WordReader {
  const rewrites = readings.flatMap(({ rewriteWord }) => rewriteWord ?? []);
  const resultsByWord = new Map<string, Result<readonly Cell[]>>();

  function readCells(typedWord: string): Result<readonly Cell[]> {
    if (typedWord.length > MAX_WORD_LENGTH) {
      return createFailure('It is too long for one matra. Put a space after each matra.');
    }
    const rewritten = rewrites.reduce(
      (text, rewrite) => text.replace(/[^ ]+/g, rewrite),
      typedWord,
    );
    const cells: Cell[] = [];
    for (const word of rewritten.replaceAll('—', '-').match(/[^ ]+/g) ?? []) {
      const cell = word === BLANK_WORD ? createSuccess(null) : readUnits(word);
      if (!cell.ok) return cell;
      if (cell.value && !isDivision(cell.value.length)) {
        return createFailure(`It has ${cell.value.length} units. ${DIVISION_RULE}`);
      }
      cells.push(cell.value);
    }
    return createSuccess(cells);
  }

  return (word) => {
    const result = resultsByWord.get(word) ?? readCells(word);
    resultsByWord.set(word, result);
    return result;
  };
}

/** Reads words after the rewrites of `readings`, caching each distinct word. */
export function createWordReader(
  { kind, dictionary, scale }: WordContext,
  readings: readonly Reading[],
): WordReader {
  return createReader(
    (word) =>
      kind === 'swara' ? readSwaraWord(word, scale) : readBolWord(word, dictionary, scale),
    readings,
  );
}

/** Reads the words of Aamad's own export. */
export function createExactWordReader(kind: NotationKind): WordReader {
  const readUnits = kind === 'swara' ? readSwaraWord : readExactBolWord;
  return createReader((word) => readUnits(word, EXPORT_SCALE), []);
}
