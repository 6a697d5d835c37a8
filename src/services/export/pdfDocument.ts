import escapeHtml from 'escape-html';
import { getTaal } from '../../music/catalog';
import { buildTimeline, type Composition } from '../../music/model';
import { formatDigits, type Script } from '../../music/notation';
import { analyzeComposition } from '../../music/tihai';
import { listPrintedParts } from './passages';
import {
  createSpacer,
  createSpanBlocks,
  createTextBlocks,
  paginateBlocks,
  stackBlocks,
  type Block,
} from './pdfBlocks';
import { listKeyEntries } from './pdfKey';
import { createPartBlocks } from './pdfPart';
import {
  buildStyleSheet,
  CONTENT_HEIGHT,
  CONTENT_WIDTH,
  FULL_PRINT_SIZE,
  MIN_PRINT_FONT_SIZE,
  PAGE_VIEW_BOX,
  REDUCED_PRINT_SIZES,
  type PdfFonts,
  type PrintSize,
} from './pdfStyles';
import { formatHeader, SEPARATOR, type Header } from './pdfText';
import { drawBox, drawGroup, drawText } from './svg';

/** A longer piece is a book rather than a handout, and keeps the full size. */
const MAX_REDUCIBLE_PAGE_COUNT = 6;
const PAGE_NUMBER_WIDTH = 50;

const RULE: Block = {
  height: 24,
  draw: () => drawBox({ x: 0, y: 9, width: CONTENT_WIDTH, height: 0.8 }),
};

function createHeaderBlocks({ title, subtitle }: Header, notes: string): Block[] {
  const noteLines = createTextBlocks({ text: notes.trim(), fontSize: 10.5, className: '' });
  return [
    ...createTextBlocks({ text: title, fontSize: 20, className: 'bold centered' }),
    ...createTextBlocks({ text: subtitle, fontSize: 11, className: 'centered' }),
    RULE,
    ...(noteLines.length > 0 ? [...noteLines, createSpacer(10)] : []),
  ];
}

function createRunningHead(title: string): Block {
  return stackBlocks([
    ...createTextBlocks({ text: title, fontSize: 10, className: 'quiet centered' }),
    createSpacer(8),
  ]);
}

function createKeyBlock(entries: readonly string[]): Block {
  const spans = entries.map((entry, index) => ({
    text: index < entries.length - 1 ? entry + SEPARATOR : entry,
    fontSize: MIN_PRINT_FONT_SIZE,
    className: 'quiet',
  }));
  return stackBlocks(createSpanBlocks(spans, CONTENT_WIDTH - PAGE_NUMBER_WIDTH));
}

/** Uses a smaller size only where that saves a page. */
function choosePages(paginate: (size: PrintSize) => Block[][]): Block[][] {
  let pages = paginate(FULL_PRINT_SIZE);
  for (const size of REDUCED_PRINT_SIZES) {
    if (pages.length === 1 || pages.length > MAX_REDUCIBLE_PAGE_COUNT) break;
    const reducedPages = paginate(size);
    if (reducedPages.length < pages.length) pages = reducedPages;
  }
  return pages;
}

function drawPage(blocks: readonly Block[], key: Block, pageNumber: string): string {
  const numberSpan = { text: pageNumber, fontSize: MIN_PRINT_FONT_SIZE, className: 'quiet right' };
  const footer = drawGroup(0, CONTENT_HEIGHT, [
    key.draw(),
    drawText(numberSpan, CONTENT_WIDTH, MIN_PRINT_FONT_SIZE),
  ]);
  return `<svg viewBox="${PAGE_VIEW_BOX}">${stackBlocks(blocks).draw()}${footer}</svg>`;
}

/** A self-contained HTML document of A4 pages, for the platform to print as a PDF. */
export function buildPdfHtml(composition: Composition, script: Script, fonts: PdfFonts): string {
  const { sections, taalId, notes } = composition;
  const header = formatHeader(composition, script);
  const headerBlocks = createHeaderBlocks(header, notes);
  const parts = listPrintedParts(buildTimeline(sections), analyzeComposition(composition));
  const impliedTaal = sections.every((section) => section.taalId === taalId)
    ? getTaal(taalId)
    : null;

  const pages = choosePages((size) => {
    const blocks = parts.flatMap((part) => createPartBlocks(part, { script, size, impliedTaal }));
    return paginateBlocks([...headerBlocks, ...blocks], createRunningHead(header.title));
  });
  const key = createKeyBlock(listKeyEntries(sections, script));
  const body = pages.map((blocks, pageIndex) =>
    drawPage(blocks, key, formatDigits(`${pageIndex + 1} / ${pages.length}`, script)),
  );
  const head = `<meta charset="utf-8"><title>${escapeHtml(header.title)}</title><style>${buildStyleSheet(fonts)}</style>`;
  return `<!doctype html><html><head>${head}</head><body>${body.join('')}</body></html>`;
}
