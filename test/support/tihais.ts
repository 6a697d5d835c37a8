import { TICKS_PER_MATRA } from '../../src/music/model';
import { analyzeComposition, describeTihai, listFindings } from '../../src/music/tihai';
import { buildComposition, buildParts } from './compositions';

export const listTihais = (composition) => analyzeComposition(composition).tihais;

/** The last tihai in a one-part piece, or undefined. */
export function checkText(text: string | string[], overrides = {}) {
  return listTihais(buildComposition(text, overrides)).at(-1);
}

/** The start from the first sam, P and G, in matras. */
export function readShape({ range, phraseTicks, gapTicks }) {
  return [range.startTick, phraseTicks, gapTicks].map((ticks) => ticks / TICKS_PER_MATRA);
}

/** Every sentence that the checker shows under its headline. */
export function explainTihai(tihai): string {
  return [...listFindings(tihai).map(({ message }) => message), describeTihai(tihai)]
    .join(' ')
    .trim();
}

export function startOnMatra(matraNumber: number, text: string): string {
  return '~ '.repeat(matraNumber - 1) + text;
}

const lessonParts = buildParts(
  {
    Gat: startOnMatra(9, 'G R .N R G M P M G - R G R .N R S'),
    'Taan 1': '.NR GM PM GR PM GR PM GR',
    'Taan 2': startOnMatra(9, "R'S' ND P- S'N DP M- ND PM G"),
    'Taan 3': startOnMatra(9, "GM DN S'- GM NS' -G MD NS'"),
    'Taan 4': "S'N DP MG RS G - S'N DP MG RS G - S'N DP MG RS G",
    'Taan 5': startOnMatra(6, ".NR GM DN S'N DN S'- G'R' S'- GR S- .G.R .S"),
    'Taan 6': startOnMatra(13, "GM DN S'- ND PM GR ND PM GR ND PM GR"),
  },
  { title: 'Yaman, lesson 4', raagId: 'yaman' },
);

/** A gat and six taans. The first and last aim at the mukhda, and the third drops a stroke. */
export const SIX_TAANS = {
  ...lessonParts,
  sections: lessonParts.sections.map((section) =>
    ['Taan 1', 'Taan 6'].includes(section.name) ? { ...section, aim: 'mukhda' } : section,
  ),
};
