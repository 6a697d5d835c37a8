import { PHRASE_COLORS } from '../../constants/theme';
import type { PrintStyle } from '../../music/notation';

/** A4, in points. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
const PAGE_MARGIN = 30;
const FOOTER_HEIGHT = 14;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * PAGE_MARGIN - FOOTER_HEIGHT;

export const MIN_PRINT_FONT_SIZE = 9;

export interface PrintSize {
  readonly notation: Pick<PrintStyle, 'scale' | 'maxFontSize' | 'isCondensed'>;
  readonly headingFontSize: number;
  readonly headingGap: number;
  readonly rowGap: number;
}

export const FULL_PRINT_SIZE: PrintSize = {
  notation: { scale: 0.8, maxFontSize: 12.5, isCondensed: false },
  headingFontSize: 12,
  headingGap: 5,
  rowGap: 17,
};

/** From larger to smaller. */
export const REDUCED_PRINT_SIZES: readonly PrintSize[] = [
  {
    notation: { scale: 0.72, maxFontSize: 11.5, isCondensed: false },
    headingFontSize: 11,
    headingGap: 2,
    rowGap: 9,
  },
  {
    notation: { scale: 0.64, maxFontSize: 10, isCondensed: true },
    headingFontSize: 10,
    headingGap: 0,
    rowGap: 4,
  },
];

/** Base64 TrueType data. */
export interface PdfFonts {
  readonly regular: string;
  readonly semiBold: string;
  readonly devanagari: string;
}

function declareFont(family: string, weight: string, base64: string): string {
  return `@font-face { font-family: ${family}; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
}

/** Each page is one SVG scaled to the paper's width, so print engines cannot reflow it. */
export const PAGE_VIEW_BOX = `${-PAGE_MARGIN} ${-PAGE_MARGIN} ${PAGE_WIDTH} ${PAGE_HEIGHT - 6}`;

export function buildStyleSheet(fonts: PdfFonts): string {
  return `
${declareFont('Inter', '400', fonts.regular)}
${declareFont('Inter', '600', fonts.semiBold)}
${declareFont('Devanagari', '400 600', fonts.devanagari)}
@page { size: A4; margin: 0; }
body { margin: 0; font-family: Inter, Devanagari, sans-serif; }
svg { display: block; width: 100%; fill: #111; break-inside: avoid; }
svg + svg { break-before: page; }
.bold, .note, .sam-label, .warning, .fail { font-weight: 600; }
.centered, .note, .marker, .sam-label { text-anchor: middle; }
.right { text-anchor: end; }
.quiet { fill: #555; }
.pass { fill: #047857; }
.warning, .sam-label { fill: #B45309; }
.fail { fill: #B91C1C; }
.hairline { fill: #D4D4D4; }
.paper { fill: #FFF; }
${PHRASE_COLORS.map((color, index) => `.phrase-${index} { fill: ${color}; }`).join('\n')}
.tint { opacity: 0.15; }`;
}
