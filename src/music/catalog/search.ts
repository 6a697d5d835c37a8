import { memoizeByIdentity } from '../../utils/memoize';
import type { Raag } from './raag';
import type { Taal } from './taal';

/** Folds common romanisation differences: "Teen Taal" and "tintal" give the same key. */
export function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u093c\s().,'’‘-]/g, '')
    .replace(/o[uw]/g, 'au')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([a-z])\1+/g, '$1');
}

const WORD_SEPARATOR = /[\s|/(),:;"“”_–—-]+/;

function listFoldedWords(text: string): string[] {
  return text.split(WORD_SEPARATOR).map(foldSpelling).filter(Boolean);
}

/** A key with one entry from each word of `text` to its end: "|marubihag|bihag". */
export function buildTextSearchKey(text: string): string {
  const words = listFoldedWords(text);
  return words.map((_, index) => `|${words.slice(index).join('')}`).join('');
}

export const buildSearchKey = memoizeByIdentity(({ name, devanagari, aliases }: Raag | Taal) =>
  [name, devanagari, ...aliases].map(buildTextSearchKey).join(''),
);

const CATEGORY_WORDS = new Set(['rag', 'raga', 'tal', 'tala', 'राग', 'ताल']);

/**
 * Returns a predicate over search keys. Each word of `query` must start a word of the key, or
 * continue the query word before it, as in "bhim palasi".
 */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = listFoldedWords(query);
  const terms = words.length > 1 ? words.filter((word) => !CATEGORY_WORDS.has(word)) : words;
  return (searchKey) =>
    terms.every(
      (term, index) =>
        searchKey.includes(`|${term}`) ||
        (index > 0 && searchKey.includes(`|${terms[index - 1]}${term}`)),
    );
}
