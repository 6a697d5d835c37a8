import escapeHtml from 'escape-html';
import type { Composition } from '../../music/model';
import { layOutNotation, MIN_NOTATION_FONT_SIZE, type Script } from '../../music/notation';
import { checkMainTihai, getTihaiMarks, type TihaiCheck } from '../../music/tihai';
import { getItemAt } from '../../utils/arrays';
import { drawRow } from './pdfRow';
import {
  buildStyleSheet,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  PAGE_VIEW_BOX,
  type PdfFonts,
} from './pdfStyles';
import {
  formatSectionHeading,
  formatSubtitle,
  formatTihaiCaption,
  NOTATION_KEYS,
  wrapText,
} from './pdfText';
import { drawBox, drawGroup, drawText } from './svg';

/** Content that is never split across pages. */
interface Block {
  readonly height: number;
  readonly shapes: readonly string[];
}

const NOTATION_SCALE = 0.8;
const HEADING_HEIGHT = 30;
const ROW_GAP = 10;

function createTextBlocks(text: string, fontSize: number, className: string): Block[] {
  const x = className.includes('centered') ? CONTENT_WIDTH / 2 : 0;
  const lines = text === '' ? [] : wrapText(text, CONTENT_WIDTH / fontSize);
  return lines.map((line) => ({
    height: 1.5 * fontSize,
    shapes: [drawText(line, x, fontSize, fontSize, className)],
  }));
}

function createHeaderBlocks(
  composition: Composition,
  check: TihaiCheck | null,
  script: Script,
): Block[] {
  return [
    ...createTextBlocks(composition.title, 21, 'bold centered'),
    ...createTextBlocks(formatSubtitle(composition, script), 12, 'centered'),
    { height: 24, shapes: [drawBox({ x: 0, y: 10, width: CONTENT_WIDTH, height: 0.8 })] },
    ...createTextBlocks(formatTihaiCaption(check), 11, 'bold'),
    ...createTextBlocks(composition.notes.trim(), 11, ''),
    { height: 6, shapes: [] },
  ];
}

function createNotationBlocks(
  { sections }: Composition,
  check: TihaiCheck | null,
  script: Script,
): Block[] {
  const options = {
    script,
    width: CONTENT_WIDTH,
    scale: NOTATION_SCALE,
    minFontSize: MIN_NOTATION_FONT_SIZE,
    minColumnWidth: 24,
    headingHeight: 0,
    prefersSingleRow: true,
  };
  const marks = getTihaiMarks(check);
  return layOutNotation(sections, options).rows.map(({ row, sectionIndex, isSectionStart }) => {
    const heading = isSectionStart
      ? formatSectionHeading(sections, getItemAt(sections, sectionIndex), sectionIndex, script)
      : '';
    const rowTop = heading ? HEADING_HEIGHT : 0;
    return {
      height: rowTop + row.height + ROW_GAP,
      shapes: [
        heading && drawText(heading, 0, 19, 13, 'bold'),
        drawGroup(0, rowTop, drawRow(row, marks, options)),
      ],
    };
  });
}

function paginateBlocks(blocks: readonly Block[]): string[][] {
  const pages: string[][] = [[]];
  let y = 0;
  for (const block of blocks) {
    if (y + block.height > CONTENT_HEIGHT) {
      pages.push([]);
      y = 0;
    }
    getItemAt(pages, -1).push(drawGroup(0, y, block.shapes));
    y += block.height;
  }
  return pages;
}

/** A self-contained HTML document of A4 pages, for the platform to print as a PDF. */
export function buildPdfHtml(composition: Composition, script: Script, fonts: PdfFonts): string {
  const check = checkMainTihai(composition);
  const pages = paginateBlocks([
    ...createHeaderBlocks(composition, check, script),
    ...createNotationBlocks(composition, check, script),
  ]);
  const body = pages.map((shapes, pageIndex) => {
    const footer = drawGroup(0, CONTENT_HEIGHT + 24, [
      drawText(NOTATION_KEYS[script], 0, 0, 7.5, 'quiet'),
      drawText(`${pageIndex + 1} / ${pages.length}`, CONTENT_WIDTH, 0, 8, 'quiet right'),
    ]);
    return `<svg viewBox="${PAGE_VIEW_BOX}">${shapes.join('')}${footer}</svg>`;
  });
  const head = `<meta charset="utf-8"><title>${escapeHtml(composition.title)}</title><style>${buildStyleSheet(fonts)}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${body.join('')}</body></html>`;
}
