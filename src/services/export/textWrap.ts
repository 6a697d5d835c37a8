import { measureText } from '../../music/notation';

/** Breaks at spaces, and inside a word only when it is wider than a line. */
export function wrapText(text: string, maxEmWidth: number): string[] {
  return text.split(/\r?\n/).flatMap((paragraph) => {
    const pieces = paragraph
      .split(/(?<=\s)/)
      .flatMap((word) => (measureText(word) > maxEmWidth ? [...word] : word));
    const lines: string[] = [];
    let line = '';
    for (const piece of pieces) {
      if (measureText(line + piece.trimEnd()) > maxEmWidth) {
        lines.push(line);
        line = '';
      }
      line += piece;
    }
    return [...lines, line];
  });
}
