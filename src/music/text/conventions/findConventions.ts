// Finds the conventions that a text uses. Their rewrites apply in the order of these lists.
import { listMusicLines, type TextLine } from '../classify/lines';
import { moveMarksAfterNames } from '../words/swaraWord';
import type { WordContext } from '../words/wordReader';
import { BOL_FINDERS } from './bolConventions';
import { LINE_FINDERS } from './lineConventions';
import { OCTAVE_FINDERS } from './octaveConventions';
import { createRewrite, type Convention } from './questions';
import { RHYTHM_FINDERS } from './rhythmConventions';
import { createSample } from './sample';
import { findTivraApostrophes, SWARA_FINDERS } from './swaraConventions';

const findPrintedMarks = () => createRewrite({ rewriteWord: moveMarksAfterNames });

const FINDERS = {
  swara: [
    ...LINE_FINDERS,
    findPrintedMarks,
    findTivraApostrophes,
    ...RHYTHM_FINDERS,
    ...OCTAVE_FINDERS,
    ...SWARA_FINDERS,
  ],
  bol: [...LINE_FINDERS, ...RHYTHM_FINDERS, ...BOL_FINDERS],
};

export function findConventions(lines: readonly TextLine[], context: WordContext): Convention[] {
  const typedLines = listMusicLines(lines).filter(({ isExact }) => !isExact);
  const sample = createSample(typedLines, context);
  return FINDERS[context.kind].flatMap((findConvention) => findConvention(sample) ?? []);
}
