// The words of headings and titles, which are never notes.
import { foldSpelling } from '../../catalog';

function buildWordSet(words: string): ReadonlySet<string> {
  return new Set(words.split(/\s+/).map(foldSpelling));
}

const STHAYI_WORDS = buildWordSet('sthayi sthai sthayee asthayi asthai स्थायी स्थाई अस्थाई');
const ANTARA_WORDS = buildWordSet('antara antra अंतरा अन्तरा');
const SONG_PART_WORDS = new Set([
  ...STHAYI_WORDS,
  ...ANTARA_WORDS,
  ...buildWordSet('manjha sanchari abhog'),
]);

const PART_WORDS = new Set([
  ...SONG_PART_WORDS,
  ...buildWordSet(`taan tihai tehai tukda tukra toda tora palta alankar kaida kayda qaida rela paran
    chakradar chakkardar mukhda mukhra gat theka laggi uthan aamad tatkar alap aroh aroha avroh avaroh
    avroha avaroha arohi avrohi pakad dugun tigun chaugun variation part exercise
    taans tihais paltas
    तान तिहाई टुकड़ा तोड़ा पलटा अलंकार कायदा रेला परन चक्रदार मुखड़ा ठेका लग्गी आमद आलाप आरोह अवरोह पकड़
    तानें आरोही अवरोही दुगुन तिगुन चौगुन मांझा संचारी आभोग`),
]);

const NOTE_ROW_WORDS = buildWordSet(
  'bol bols swar swara swaras sargam note notes notation line row बोल स्वर सरगम',
);

const GUIDE_ROW_WORDS = buildWordSet(`matra matras beat beats count counts taal tala tali sign signs
  marker markers vibhag khali sam खाली मात्रा ताल ताली चिन्ह चिह्न विभाग`);

const REMARK_WORDS = buildWordSet(`thaat vadi samvadi nyas nyasa varjit jati time composer by source
  date type scale key pitch lyric lyrics word words sahitya division divisions claps
  थाट वादी संवादी सम्वादी जाति समय शब्द`);

const TITLE_WORDS =
  buildWordSet(`in the of for and or with raag raga laya vilambit madhya drut bandish khayal geet
  surmalika swarmalika tabla kathak sitar lesson class practice composition
  राग लय विलंबित मध्य द्रुत बंदिश गीत स्वरमालिका में`);

const VOCABULARY = new Set([
  ...PART_WORDS,
  ...NOTE_ROW_WORDS,
  ...GUIDE_ROW_WORDS,
  ...REMARK_WORDS,
  ...TITLE_WORDS,
]);

export type LabelRole = 'songPart' | 'part' | 'noteRow' | 'guideRow' | 'remark';

const ROLES: readonly (readonly [LabelRole, ReadonlySet<string>])[] = [
  ['songPart', SONG_PART_WORDS],
  ['part', PART_WORDS],
  ['noteRow', NOTE_ROW_WORDS],
  ['guideRow', GUIDE_ROW_WORDS],
  ['remark', REMARK_WORDS],
];

/** Bols such as "RaGa", "Tan" and "Thei" fold to the same keys as raga, taan and the. */
function isSpelledAsBols(word: string): boolean {
  return /\p{Ll}\p{Lu}/u.test(word) || /^(?:tan|thei)$/i.test(word);
}

export function isVocabulary(word: string): boolean {
  return (
    /^[\p{L}\p{M}]+$/u.test(word) && !isSpelledAsBols(word) && VOCABULARY.has(foldSpelling(word))
  );
}

const ORDINAL_SOURCE = String.raw`\d{1,2}(?:st|nd|rd|th)|first|second|third|last|(?:पहल|दूसर|तीसर)[ाी]`;
const NUMBERED_WORD = new RegExp(
  String.raw`^(?:(?:${ORDINAL_SOURCE}) )?([\p{L}\p{M}]+)(?: (?:no|नं)\.?)?[\s\d०-९#-]*$`,
  'iu',
);

/** The role of a label that is one known word, with or without a number: "Taan 2", "2nd taan", "Matra". */
export function findLabelRole(label: string): LabelRole | undefined {
  const [, word] = NUMBERED_WORD.exec(label.replace(/\(.*/, '').trim()) ?? [];
  if (!word || isSpelledAsBols(word)) return undefined;
  const key = foldSpelling(word);
  return ROLES.find(([, words]) => words.has(key))?.[0];
}

/** Equal for two spellings of one part's name, such as "Asthai" and "स्थायी". */
export function getPartKey(name: string): string {
  const key = foldSpelling(name);
  if (STHAYI_WORDS.has(key)) return 'sthayi';
  return ANTARA_WORDS.has(key) ? 'antara' : key;
}
