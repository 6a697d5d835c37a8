// A part of the handout: its heading, the captions of its tihais, and its rows.
import type { Taal } from '../../music/catalog';
import { formatDigits, type Script } from '../../music/notation';
import { getItemAt } from '../../utils/arrays';
import type { Passage, PrintedPart } from './passages';
import {
  createSpacer,
  createSpanBlocks,
  createTextBlocks,
  stackBlocks,
  type Block,
} from './pdfBlocks';
import { createPassageBlocks, REPEAT_SIGN } from './pdfPassage';
import { CONTENT_HEIGHT, type PrintSize } from './pdfStyles';
import {
  describePassage,
  describeSamStrokes,
  describeTihai,
  describeVerdict,
  SEPARATOR,
} from './pdfText';
import { WORDINGS } from './pdfWording';
import type { TextSpan } from './svg';

interface PartStyle {
  readonly script: Script;
  readonly size: PrintSize;
  /** The piece's only taal, which headings leave out. Null if it has several. */
  readonly impliedTaal: Taal | null;
}

const CAPTION_FONT_SIZE = 9.5;
const EM_SPACE = '\u2003';
/** A part up to this height moves to the next page whole. */
const MAX_UNSPLIT_HEIGHT = CONTENT_HEIGHT / 4;

function createCaptionSpan(text: string, className = 'quiet'): TextSpan {
  return { text, fontSize: CAPTION_FONT_SIZE, className };
}

function listPassageSpans(passage: Passage, { script, impliedTaal }: PartStyle): TextSpan[] {
  const position = createCaptionSpan(describePassage(passage, impliedTaal, script));
  if (!passage.repeatedTihai) return [position];
  const label = formatDigits(`${WORDINGS[script].palla} ${REPEAT_SIGN} `, script);
  return [createCaptionSpan(label, 'bold'), position];
}

/** The first tihai is captioned on the heading's line, and each other on a line of its own. */
function createHeadingBlocks({ part, passages, tihais }: PrintedPart, style: PartStyle): Block[] {
  const { script, size } = style;
  const firstPassage = getItemAt(passages, 0);
  const name = WORDINGS[script].formatTerms(getItemAt(part.sections, 0).name);
  const nameSpan = {
    text: name && name + EM_SPACE,
    fontSize: size.headingFontSize,
    className: 'bold',
  };
  // The parts of a drill sheet are named after their starts.
  const passageSpans = listPassageSpans(firstPassage, style).filter(
    ({ text }) => text !== name.toLowerCase(),
  );
  if (tihais.length === 0) return createSpanBlocks([nameSpan, ...passageSpans]);

  const separator = createCaptionSpan(passageSpans.length > 0 ? SEPARATOR : '');
  return tihais.flatMap((tihai, index) => [
    ...createSpanBlocks([
      ...(index === 0 ? [nameSpan, ...passageSpans, separator] : []),
      createCaptionSpan(
        describeTihai(tihai, getItemAt(firstPassage.matras, 0), script) + SEPARATOR,
      ),
      createCaptionSpan(describeVerdict(tihai, script), tihai.verdict.tone),
    ]),
    ...createTextBlocks(createCaptionSpan(describeSamStrokes(tihai, script))),
  ]);
}

function keepTogether(blocks: Block[]): Block[] {
  const stacked = stackBlocks(blocks);
  return stacked.height <= MAX_UNSPLIT_HEIGHT ? [stacked] : blocks;
}

export function createPartBlocks(printedPart: PrintedPart, style: PartStyle): Block[] {
  const { script, size } = style;
  const blocks = printedPart.passages.flatMap((passage, index) => {
    const lines =
      index === 0
        ? createHeadingBlocks(printedPart, style)
        : createSpanBlocks(listPassageSpans(passage, style));
    const rows = createPassageBlocks(passage, printedPart.allMarks, script, size);
    // A page never ends between a heading and its first row.
    const opening = [getItemAt(lines, -1), createSpacer(size.headingGap), getItemAt(rows, 0)];
    return [...keepTogether([...lines.slice(0, -1), stackBlocks(opening)]), ...rows.slice(1)];
  });
  return keepTogether(blocks);
}
