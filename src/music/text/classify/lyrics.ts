// Tells a row of lyrics or sitar strokes from the row of swaras above it.
import { containsDevanagari } from '../../../utils/strings';

export function getSpellingStyle(text: string): string {
  if (containsDevanagari(text)) return /गा|मा|पा|रि/.test(text) ? 'longDevanagari' : 'devanagari';
  if (/[A-Z][Hh]?[aeiAEI]/.test(text)) return 'capitalisedSyllables';
  return /[aei]/.test(text) ? 'smallSyllables' : 'letters';
}

export function countMatraWords(text: string): number {
  return text.split(/[\s|/]+/).filter(Boolean).length;
}

/** `noteStyle` is the style of the text's notes. Bare letters are notes in any text. */
export function hasOtherStyle(text: string, noteStyle: string): boolean {
  return !['letters', noteStyle].includes(getSpellingStyle(text));
}

/** Lyrics that read as swaras are spelled unlike the text's notes. */
export function isSpelledAsLyrics(text: string, textAbove: string, noteStyle: string): boolean {
  if (!hasOtherStyle(text, noteStyle)) return false;
  return (
    getSpellingStyle(text) === 'smallSyllables' ||
    containsDevanagari(text) !== containsDevanagari(textAbove) ||
    countMatraWords(text) === countMatraWords(textAbove)
  );
}
