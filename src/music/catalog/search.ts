import type { Raag } from './raag';
import type { Taal } from './taal';

/** Folds common romanisation differences: "Teen Taal" and "tintal" give the same key. */
export function foldSpelling(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\u093c\s().,'-]/g, '')
    .replace(/e/g, 'i')
    .replace(/o/g, 'u')
    .replace(/w/g, 'v')
    .replace(/([a-z])\1+/g, '$1');
}

export function buildSearchKey({ name, devanagari, aliases }: Raag | Taal): string {
  return [name, devanagari, ...aliases].map(foldSpelling).join('|');
}

const CATEGORY_WORDS = new Set(['rag', 'raga', 'tal', 'tala', 'राग', 'ताल']);

/** Returns a predicate over search keys that requires every word of `query`. */
export function createSearchMatcher(query: string): (searchKey: string) => boolean {
  const words = query.trim().split(/\s+/).map(foldSpelling);
  const terms = words.length > 1 ? words.filter((word) => !CATEGORY_WORDS.has(word)) : words;
  return (searchKey) => terms.every((term) => searchKey.includes(term));
}
