import escapeHtml from 'escape-html';
import { roundCoordinate, type Box } from '../../music/notation';

export interface TextSpan {
  readonly text: string;
  readonly fontSize: number;
  readonly className: string;
}

function formatPosition(x: number, y: number): string {
  return `x="${roundCoordinate(x)}" y="${roundCoordinate(y)}"`;
}

/** The only way that text enters a page, so all of it is escaped. */
function formatTextElement(tagName: string, span: TextSpan, position = ''): string {
  const style = `font-size="${roundCoordinate(span.fontSize)}" class="${span.className}"`;
  return `<${tagName} ${position} ${style}>${escapeHtml(span.text)}</${tagName}>`;
}

export function drawText(span: TextSpan, x: number, y: number): string {
  return formatTextElement('text', span, formatPosition(x, y));
}

/** One line in several styles. */
export function drawSpans(spans: readonly TextSpan[], x: number, y: number): string {
  const content = spans.map((span) => formatTextElement('tspan', span)).join('');
  return `<text ${formatPosition(x, y)}>${content}</text>`;
}

export function drawBox({ x, y, width, height }: Box, className = ''): string {
  const size = `width="${roundCoordinate(width)}" height="${roundCoordinate(height)}"`;
  return `<rect ${formatPosition(x, y)} ${size} class="${className}"/>`;
}

export function drawPaths(paths: readonly string[], className: string): string {
  return paths.length > 0 ? `<path d="${paths.join('')}" class="${className}"/>` : '';
}

export function drawGroup(x: number, y: number, children: readonly string[]): string {
  return `<g transform="translate(${roundCoordinate(x)} ${roundCoordinate(y)})">${children.join('')}</g>`;
}
