// Pieces written for the layout and handout tests.
import { buildParts, repeatPhrase } from './compositions';

export const padToMatra = (matraNumber: number, text: string) =>
  '~ '.repeat(matraNumber - 1) + text;

const LESSON_PARTS = buildParts(
  {
    Gat: padToMatra(9, 'G R .N R G M {D}P M> G - R G R .N R S'),
    'Taan 1': `.NR GM ${repeatPhrase('PM GR')}`,
    'Taan 2': "S- .NR GM PM GM DN S'- N- R'S' ND P- S'N DP M- ND PM G",
    'Taan 3': padToMatra(9, "GM DN S'- GM DN S'- GM DN S'"),
    'Taan 4': repeatPhrase("S'N DP MG RS G", '-'),
    'Taan 5': padToMatra(6, ".NR GM DN S'N DN S'- G'R' S'- GR S- .G.R .S"),
    'Taan 6': padToMatra(13, `GM DN S'- ${repeatPhrase('ND PM GR')}`),
  },
  { title: 'Yaman, lesson 4', raagId: 'yaman', startMatra: 9 },
);

/** A gat from khali and six taans. The first and the last aim at the mukhda. */
export const YAMAN_LESSON = {
  ...LESSON_PARTS,
  sections: LESSON_PARTS.sections.map((section) =>
    /[16]$/.test(section.name) ? { ...section, aim: 'mukhda' as const } : section,
  ),
};

/** A line in dugun from `matraNumber`: lead-in notes, then a tihai of 9 matras that ends on sam. */
function writeDrillLine(matraNumber: number, leadInCells: string[], tihai: string): string {
  const leadInLength = (25 - matraNumber) % 16;
  return padToMatra(matraNumber, [...leadInCells.slice(0, leadInLength), tihai].join(' '));
}

function buildDrillSheet(leadIn: string, tihai: string) {
  const entries = Array.from({ length: 16 }, (_, index) => [
    `From matra ${index + 1}`,
    writeDrillLine(index + 1, leadIn.split(' '), tihai),
  ]);
  return buildParts(Object.fromEntries(entries), { title: 'Drill sheet', raagId: 'yaman' });
}

export const SWARA_DRILL_SHEET = buildDrillSheet(
  ".NR GM PM GR S- GM DN S'N DP MG RG MD NR' S'- ND",
  "GM DN S'- GM DN S'- GM DN S'",
);

export const BOL_DRILL_SHEET = buildDrillSheet(
  'DhaGe TeTe TaGe TeTe KreDha TeTe DhaGe NaTi NaKa DhiNa TuNa KatTa DhaTi DhaGe DhinNa',
  'TiRaKiTa TaKa Dha- TiRaKiTa TaKa Dha- TiRaKiTa TaKa Dha',
);

export const ORNAMENTED_SARGAM = buildParts(
  {
    Sthayi: padToMatra(9, 'G m {N}d - P - d m (P) - G m> r - S -'),
    Antara: padToMatra(9, "m P {N}d N S' - {G'}r' S'> - N> d P m> r S"),
  },
  { title: 'Bhairav sargam', type: 'surmalika', raagId: 'bhairav', startMatra: 9 },
);
