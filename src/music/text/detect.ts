import { buildBolDictionary, readBolWord } from './bolWord';
import { normalizeText, parseLine } from './lines';
import { readSwaraWord } from './swaraWord';
import { MAX_WORD_LENGTH, TOKEN_PATTERN, type ReaderContext } from './words';
import type { NotationKind } from './write';

const DETECTION_WORD_COUNT = 64;

/** Presets the Swara/Bol switch: by the export's own heading, else by which reads more words. */
export function detectNotationKind(text: string, context: ReaderContext): NotationKind {
  const sample = normalizeText(text.slice(0, DETECTION_WORD_COUNT * MAX_WORD_LENGTH));
  const declared = /^\s*#\s*notation:\s*(swara|bol)/im.exec(sample)?.[1]?.toLowerCase();
  if (declared === 'swara' || declared === 'bol') return declared;

  const words = sample.split(/[\r\n]+/).flatMap((line) => {
    const parsed = parseLine(line.trim());
    return (parsed.ok && parsed.value.music?.match(TOKEN_PATTERN)) || [];
  });
  const dictionary = buildBolDictionary(context.customBols);
  const distinctWords = [...new Set(words)].slice(0, DETECTION_WORD_COUNT);
  const swaraCount = distinctWords.filter((word) => {
    const units = readSwaraWord(word, context.raag);
    // Bracketed swaras and "S" for a hold also occur among bols.
    return (
      units.ok &&
      !word.includes('[') &&
      units.value.some((unit) => unit.kind === 'swara') &&
      !/^S+$/.test(word)
    );
  }).length;
  const bolCount = distinctWords.filter((word) => {
    const units = readBolWord(word.slice(0, MAX_WORD_LENGTH), dictionary, context.raag);
    const bols = units.ok ? units.value.filter((unit) => unit.kind === 'bol') : [];
    return bols.length > 0 && bols.every((bol) => dictionary.has(bol.value));
  }).length;
  // Dha, Ga and Re read either way. Alone, dha is usually a bol and the others are swaras.
  const isBolText =
    bolCount === swaraCount ? /dha|धा/i.test(distinctWords.join()) : bolCount > swaraCount;
  return isBolText ? 'bol' : 'swara';
}
