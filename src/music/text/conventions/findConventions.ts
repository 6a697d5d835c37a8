// Finds the conventions that a text uses. Their rewrites apply in the order of these lists.
import { listMusicLines, type TextLine } from '../classify/lines';
import { moveMarksAfterNames } from '../words/swaraWord';
import type { WordContext } from '../words/wordReader';
import { BOL_FINDERS } from './bolConventions';
import { findWordLines, LINE_FINDERS } from './lineConventions';
import { OCTAVE_FINDERS } from './octaveConventions';
import { AS_WRITTEN, createRewrite, type Answers, type Convention } from './questions';
import { RHYTHM_FINDERS } from './rhythmConventions';
import { createSample } from './sample';
import { findTivraApostrophes, findUnderscoredNotes, SWARA_FINDERS } from './swaraConventions';

const findPrintedMarks = () => createRewrite({ rewriteWord: moveMarksAfterNames });

const FINDERS = {
  swara: [
    ...LINE_FINDERS,
    findUnderscoredNotes,
    findPrintedMarks,
    findTivraApostrophes,
    ...RHYTHM_FINDERS,
    ...OCTAVE_FINDERS,
    ...SWARA_FINDERS,
  ],
  bol: [...LINE_FINDERS, findUnderscoredNotes, ...RHYTHM_FINDERS, ...BOL_FINDERS],
};

export function findConventions(
  lines: readonly TextLine[],
  context: WordContext,
  answers: Answers,
): Convention[] {
  const typedLines = listMusicLines(lines).filter(({ isExact }) => !isExact);
  const wordLines = findWordLines(typedLines);
  // The marks in a line of lyrics say nothing about the notes.
  const certainLines = typedLines.filter(({ alternative }) => alternative !== 'words');
  const skipsWords =
    wordLines && answers[wordLines.prompt] !== AS_WRITTEN && certainLines.length > 0;
  const sample = createSample(skipsWords ? certainLines : typedLines, context);
  const conventions = FINDERS[context.kind].map((findConvention) => findConvention(sample));
  return [wordLines, ...conventions].filter((convention) => convention !== null);
}
