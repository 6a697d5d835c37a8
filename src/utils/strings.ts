export function capitalizeWord(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

export function containsDevanagari(text: string): boolean {
  return /[\u0900-\u097F]/.test(text);
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** removeDiacritics('dhā') is "dha". Devanagari signs are kept. */
export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/** The source of a regular expression that matches any of `patterns`. Their flags are not kept. */
export function joinPatterns(patterns: readonly RegExp[]): string {
  return patterns.map(({ source }) => source).join('|');
}
