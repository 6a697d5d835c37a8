// Facts measured on a finished melody, for scoring and for its explanation.
import type { Raag } from '../../src/music/catalog';
import { describeSwara, getPitch, SWARA_INFO, type SwaraUnit } from '../../src/music/units';
import { sumNumbers } from '../../src/utils/numbers';
import type { Traits } from './preferences';

export function classifyRegister(melody: readonly SwaraUnit[]): Traits['register'] {
  const meanPitch = sumNumbers(melody.map(getPitch)) / melody.length;
  if (meanPitch < 1) return 'low';
  return meanPitch > 9.5 ? 'high' : 'middle';
}

/** "Ga, the vadi," for use inside a sentence. */
export function describeRole(raag: Raag, swara: SwaraUnit): string {
  const name = describeSwara(swara);
  if (swara.value === raag.vadi) return `${name}, the vadi,`;
  return swara.value === raag.samvadi ? `${name}, the samvadi,` : name;
}

export function formatSyllables(melody: readonly SwaraUnit[]): string {
  return melody.map((swara) => SWARA_INFO[swara.value].syllable).join(' ');
}

/** The longest run of three or more notes that `melody` shares with the pakad, in any octave. */
export function findPakadQuote(raag: Raag, melody: readonly SwaraUnit[]): SwaraUnit[] {
  const spell = (line: readonly SwaraUnit[]) => line.map((swara) => swara.value).join('');
  const pakadText = raag.pakad.map(spell).join(' ');
  let quote: SwaraUnit[] = [];
  for (let start = 0; start < melody.length; start++) {
    for (
      let end = start + Math.max(3, quote.length + 1);
      end <= melody.length && pakadText.includes(spell(melody.slice(start, end)));
      end++
    ) {
      quote = melody.slice(start, end);
    }
  }
  return quote;
}
