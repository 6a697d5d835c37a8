// Blocks are measured first and drawn only once a size has been chosen.
import { measureText, packGreedily } from '../../music/notation';
import { getItemAt } from '../../utils/arrays';
import { sumNumbers } from '../../utils/numbers';
import { CONTENT_HEIGHT, CONTENT_WIDTH } from './pdfStyles';
import { drawGroup, drawSpans, drawText, type TextSpan } from './svg';
import { wrapText } from './textWrap';

/** Content that is never split across pages. */
export interface Block {
  readonly height: number;
  readonly draw: () => string;
}

const LINE_HEIGHT_RATIO = 1.45;

export function createSpacer(height: number): Block {
  return { height, draw: () => '' };
}

export function stackBlocks(blocks: readonly Block[]): Block {
  function draw(): string {
    let y = 0;
    const groups = blocks.map((block) => {
      y += block.height;
      return drawGroup(0, y - block.height, [block.draw()]);
    });
    return groups.join('');
  }
  return { height: sumNumbers(blocks.map((block) => block.height)), draw };
}

/** One block for each line, wrapped between words. */
export function createTextBlocks({ text, fontSize, className }: TextSpan): Block[] {
  const x = className.includes('centered') ? CONTENT_WIDTH / 2 : 0;
  const lines = text === '' ? [] : wrapText(text, CONTENT_WIDTH / fontSize);
  return lines.map((line) => ({
    height: LINE_HEIGHT_RATIO * fontSize,
    draw: () => drawText({ text: line, fontSize, className }, x, fontSize),
  }));
}

/** One block for each line, wrapped between spans. */
export function createSpanBlocks(spans: readonly TextSpan[], width = CONTENT_WIDTH): Block[] {
  const lines = packGreedily(spans, ({ text, fontSize }) => measureText(text) * fontSize, width);
  return lines.map((line) => {
    const fontSize = Math.max(...line.map((span) => span.fontSize));
    return { height: LINE_HEIGHT_RATIO * fontSize, draw: () => drawSpans(line, 0, fontSize) };
  });
}

/** Every page but the first begins with `runningHead`. */
export function paginateBlocks(blocks: readonly Block[], runningHead: Block): Block[][] {
  const pages: Block[][] = [[]];
  let y = 0;
  for (const block of blocks) {
    if (y + block.height > CONTENT_HEIGHT) {
      pages.push([runningHead]);
      y = runningHead.height;
    }
    getItemAt(pages, -1).push(block);
    y += block.height;
  }
  return pages;
}
