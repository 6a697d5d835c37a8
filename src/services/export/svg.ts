import escapeHtml from 'escape-html';
import type { Box } from '../../music/notation';

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The only way that text enters the document, so all of it is escaped. */
export function drawText(
  text: string,
  x: number,
  y: number,
  fontSize: number,
  className = '',
): string {
  const position = `x="${roundCoordinate(x)}" y="${roundCoordinate(y)}"`;
  return `<text ${position} font-size="${roundCoordinate(fontSize)}" class="${className}">${escapeHtml(text)}</text>`;
}

export function drawBox(box: Box, className = '', cornerRadius = 0): string {
  const [x, y, width, height, radius] = [box.x, box.y, box.width, box.height, cornerRadius].map(
    roundCoordinate,
  );
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" class="${className}"/>`;
}

export function drawArc({ x, y, width, height }: Box): string {
  const [startX, startY, halfWidth, depth, fullWidth] = [
    x,
    y + height / 4,
    width / 2,
    1.5 * height,
    width,
  ].map(roundCoordinate);
  return `<path d="M${startX} ${startY}q${halfWidth} ${depth} ${fullWidth} 0" class="arc"/>`;
}

export function drawGroup(x: number, y: number, children: readonly string[]): string {
  return `<g transform="translate(${roundCoordinate(x)} ${roundCoordinate(y)})">${children.join('')}</g>`;
}
