/** A4, in points. */
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;
const PAGE_MARGIN = 40;
const FOOTER_HEIGHT = 22;

export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = PAGE_HEIGHT - 2 * PAGE_MARGIN - FOOTER_HEIGHT;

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
.bold { font-weight: 600; }
.centered { text-anchor: middle; }
.right { text-anchor: end; }
.quiet { fill: #555; }
.hairline { fill: #D4D4D4; }
.arc { fill: none; stroke: #111; stroke-width: 0.7; stroke-linecap: round; }
.phrase-0 { fill: #0F766E; }
.phrase-1 { fill: #1D4ED8; }
.phrase-2 { fill: #6D28D9; }
.tint { opacity: 0.09; }`;
}
