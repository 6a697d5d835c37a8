// Latin spelling merges letters that Devanagari separates. Well-known phrases say which is meant.
import { formatBolInLatin } from '../../units';

const PHRASES =
  `dha ti ta ti, tă ki ṭa, ki ṭa, ti ṭa, te ṭa, dhĭ ṭa, dhe ṭa, tă ka, ka tă, ga nă, nă ka,
  nă ga, te ṭe, ti ṭe, ki ṭe, ke ṭe, dhe ṭe, dhĭ ra, dhe re, ti ra, te re, dha ge, ta ge, ta ke,
  na ge, na ke, dha ti, ta ti, dha dha, dhi na, dhin na, ti na, tin na, tu na, tun na, ge na, ghe na,
  ke na, gi na, ki na, ga di, ge ne, kat ta, tra ka, tig dha, tig da, dig dig, thei thei, ta thei`
    .split(',')
    .map((phrase) => phrase.trim().split(' '));

interface Phrase {
  readonly bols: readonly string[];
  readonly spellings: readonly string[];
}

const PHRASES_BY_FIRST_SPELLING = new Map<string | undefined, Phrase[]>();
for (const bols of PHRASES) {
  const spellings = bols.map(formatBolInLatin);
  const earlierPhrases = PHRASES_BY_FIRST_SPELLING.get(spellings[0]) ?? [];
  PHRASES_BY_FIRST_SPELLING.set(spellings[0], [...earlierPhrases, { bols, spellings }]);
}

/** The stored bols of the first listed phrase that begins at `spellings[index]`. */
export function findPhraseAt(
  spellings: readonly string[],
  index: number,
): readonly string[] | undefined {
  return PHRASES_BY_FIRST_SPELLING.get(spellings[index])?.find((phrase) =>
    phrase.spellings.every((spelling, offset) => spelling === spellings[index + offset]),
  )?.bols;
}

/** For each typed spelling, its stored bol if it is part of a well-known phrase. */
export function spellPhrases(spellings: readonly string[]): (string | undefined)[] {
  const bols: (string | undefined)[] = [];
  while (bols.length < spellings.length) {
    bols.push(...(findPhraseAt(spellings, bols.length) ?? [undefined]));
  }
  return bols;
}
