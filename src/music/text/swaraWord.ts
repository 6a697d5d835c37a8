import { createFailure, createSuccess, type Result } from '../../utils/result';
import type { Raag } from '../catalog';
import { createSwara, REST, SUSTAIN, SWARA_INFO, SWARAS, type Swara, type Unit } from '../units';

const SPELLINGS_BY_SYLLABLE = {
  Sa: ['saa', 'sa', 'सा', 'स'],
  Re: ['re', 'ri', 'रे', 'रि'],
  Ga: ['ga', 'गा', 'ग'],
  Ma: ['ma', 'मा', 'म'],
  Pa: ['pa', 'पा', 'प'],
  Dha: ['dha', 'धा', 'ध'],
  Ni: ['nee', 'ni', 'नि', 'नी'],
};

const SYLLABLE_BY_SPELLING = new Map(
  Object.entries(SPELLINGS_BY_SYLLABLE).flatMap(([syllable, spellings]) =>
    spellings.map((spelling) => [spelling, syllable]),
  ),
);

// Groups: mandra mark, syllable or letter, suffix marks. Any other character matches on its own.
const TOKEN_PATTERN = new RegExp(
  `(\\.|^')?(${[...SYLLABLE_BY_SPELLING.keys()].join('|')}|[srgmpdn])((?:['_#]|\\([kt]\\))*)|[^]`,
  'giu',
);

function listForms(syllable: string): Swara[] {
  return SWARAS.filter((swara) => SWARA_INFO[swara].syllable === syllable);
}

/** An unmarked syllable takes the raag's form, or shuddha where the raag has both or neither. */
function resolveName(name: string, raag: Raag): Swara | undefined {
  const syllable = SYLLABLE_BY_SPELLING.get(name.toLowerCase());
  if (!syllable) return SWARAS.find((swara) => swara === name);
  const forms = listForms(syllable);
  const raagForms = forms.filter((swara) => raag.swaras.has(swara));
  return raagForms.length === 1
    ? raagForms[0]
    : forms.find((swara) => SWARA_INFO[swara].variant === 'shuddha');
}

function readSwara(name: string, isMandra: boolean, marks: string, raag: Raag): Result<Unit> {
  const unmarked = resolveName(name, raag);
  if (!unmarked) {
    return createFailure(
      `“${name}” is not a swara. Small letters are komal, so write ${name.toUpperCase()}.`,
    );
  }

  const taarCount = marks.split("'").length - 1;
  if (taarCount + Number(isMandra) > 1) return createFailure('A swara takes only one octave mark.');
  const isKomal = /[_k]/i.test(marks);
  const isTivra = /[#t]/i.test(marks);
  if (isKomal && isTivra) return createFailure('A swara cannot be both komal and tivra.');

  const { syllable } = SWARA_INFO[unmarked];
  const variant = isKomal ? 'komal' : 'tivra';
  const swara =
    isKomal || isTivra
      ? listForms(syllable).find((form) => SWARA_INFO[form].variant === variant)
      : unmarked;
  if (!swara) return createFailure(`${syllable} has no ${variant} form.`);
  if (isMandra) return createSuccess(createSwara(swara, 'mandra'));
  return createSuccess(createSwara(swara, taarCount > 0 ? 'taar' : 'madhya'));
}

/** Reads the units of one matra: ".nS", "GaMa(t)" or "सारे". */
export function readSwaraWord(word: string, raag: Raag): Result<Unit[]> {
  const units: Unit[] = [];
  for (const [token, mandraMark, name, marks = ''] of word.matchAll(TOKEN_PATTERN)) {
    if (name) {
      const swara = readSwara(name, mandraMark !== undefined, marks, raag);
      if (!swara.ok) return swara;
      units.push(swara.value);
    } else if (token === '-' || token === ',') {
      units.push(token === '-' ? SUSTAIN : REST);
    } else if (token !== '[' && token !== ']') {
      return createFailure(
        token === '.'
          ? 'The dot for mandra goes before its swara, as in .N.'
          : `“${token}” is not a swara.`,
      );
    }
  }
  return createSuccess(units);
}
