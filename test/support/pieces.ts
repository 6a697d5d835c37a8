// Pieces written for these tests.
import { replaceSections } from '../../src/music/model';
import { generatePalta } from '../../src/music/palta';
import { parseSwaras } from '../../src/music/units';
import { buildComposition, buildSections, repeatPhrase, unwrapResult } from './compositions';

/** P 5, G 1 from sam in teentaal: the last stroke is on sam. */
export const TEXTBOOK_TEXT = repeatPhrase('S R G m P', ',');

/** P 5, G 0.5 from sam in teentaal: the third phrase ends at sam. */
export const PHRASE_END_TEXT = 'S R G m P ,S -R -G -m -P -, S R G m P';

export const GAT_ENDING = buildComposition(repeatPhrase(".nS gm Pn DP S'", '-'), {
  title: 'Gat ending',
  raagId: 'bhimpalasi',
});

export const LATE_TIHAI = buildComposition(repeatPhrase('S R G m P', '-'), {
  title: 'Late tihai',
  firstMatra: 2,
});

const FARMAISHI_OPENING =
  'DhaGe TeTe TaGe TeTe KreDha TeTe DhaGeNaTi NaKaDhiNa Dha-TiRaKiTaTaKa Ta-TiRaKiTaTaKa TuNa KatTa';
const FARMAISHI_INNER_PHRASE = 'TiRaKiTa TaKaTa- KaTaGaDi GeNa Dha';

/** 81 matras of teentaal. */
export const FARMAISHI_TEXT = repeatPhrase(
  `${FARMAISHI_OPENING} ${repeatPhrase(FARMAISHI_INNER_PHRASE)}`,
);
export const FARMAISHI = buildComposition(FARMAISHI_TEXT, { title: 'Farmaishi chakradar' });

export const SURMALIKA = replaceSections(
  buildComposition('', { title: 'Sargam for class 3', type: 'surmalika', raagId: 'bhimpalasi' }),
  [
    ...buildSections(
      '~ ~ ~ ~ ~ ~ ~ ~ .n S m g m P - P m - g m P n D P m g R S .n S gm Pn m - g R S - .n S',
      'teentaal',
      'Sthayi',
    ),
    ...buildSections(
      "~ ~ ~ ~ ~ ~ ~ ~ g m P n P n S' - S' - n S' g' R' S' - n D P m g m P m g - R R S - - -",
      'teentaal',
      'Antara',
    ),
  ],
);

export const PALTA = unwrapResult(
  generatePalta(
    buildComposition('', {
      title: 'Morning riyaz',
      type: 'palta',
      mode: 'palta',
      taalId: 'dadra',
      tempoBpm: 60,
    }),
    {
      seed: parseSwaras('SRG'),
      direction: 'both',
      grouping: 3,
    },
  ),
).composition;

export const THREE_AGAINST_FOUR = buildComposition(
  ["SRG RGm GmP mPD PDN DNS' S'ND NDP", 'DhaGeTeTe TaGeTeTe '.repeat(4)],
  { title: 'Three against four', taalId: 'keherwa' },
);

export const FOUR_DENSE_LAYERS = buildComposition(
  [
    'DhaTiRaKiTaTaKaDhin',
    'DheReDheReKiTaTaKa',
    'DhinDhinDhetDhetTheiTheiTatTat',
    'Dha-GeNa-TunNaKat',
  ].map((cell) => `${cell} `.repeat(16)),
  { title: 'Four layers of athgun for the senior tabla class, second draft with corrections' },
);
