// Swaras as a hint names them: "Pa", "komal Ni" or "taar Sa".
import type { Raag } from '../../../src/music/catalog';
import { readSwaraWord } from '../../../src/music/text';
import { SWARA_INFO, SWARAS, type Swara, type SwaraUnit } from '../../../src/music/units';

const SYLLABLE = 'sa|re|ga|ma|pa|dha|ni';
const NAME = `(?:${SYLLABLE}|[srgmpdn])`;
const VARIANT_NAME = new RegExp(`\\b(komal|t(?:i|e+)vra|shudd?ha?) (${SYLLABLE})\\b`, 'gi');
const TAAR_NAME = new RegExp(`\\b(?:ta+r|upper|high) (${NAME})\\b`, 'gi');
const MANDRA_NAME = new RegExp(`\\b(?:mandra|lower|low) (${NAME})\\b`, 'gi');

/** The source of a pattern for one swara, after `abbreviateSwaraNames`. */
export const SWARA = `\\.?${NAME}\\b'?`;

/** Makes each name one word of notation: "komal Ni" becomes "n", and "taar Sa" becomes "Sa'". */
export function abbreviateSwaraNames(text: string): string {
  return text
    .replace(
      VARIANT_NAME,
      (name, variant: string, syllable: string) =>
        SWARAS.find(
          (swara) =>
            SWARA_INFO[swara].syllable.toLowerCase() === syllable.toLowerCase() &&
            SWARA_INFO[swara].variant.startsWith(variant.charAt(0).toLowerCase()),
        ) ?? name,
    )
    .replace(TAAR_NAME, "$1'")
    .replace(MANDRA_NAME, '.$1');
}

export function readSwaraName(name: string, raag: Raag): SwaraUnit | null {
  const units = readSwaraWord(name, raag);
  return units.ok && units.value[0]?.kind === 'swara' ? units.value[0] : null;
}

/** The swaras named in `text`. A syllable stands for each of its forms in the raag. */
export function listNamedSwaras(text: string, raag: Raag): Swara[] {
  return (text.match(new RegExp(`\\b${NAME}\\b`, 'gi')) ?? []).flatMap((name) => {
    const forms = [...raag.swaras].filter(
      (swara) => SWARA_INFO[swara].syllable.toLowerCase() === name.toLowerCase(),
    );
    return forms.length > 0 ? forms : (readSwaraName(name, raag)?.value ?? []);
  });
}
