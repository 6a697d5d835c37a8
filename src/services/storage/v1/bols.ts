// Version 1 chose a bol's Devanagari from its neighbours when printing. Version 2 stores it.
import type { SectionV1 } from './schema';

/** Version 1 transliterated these as custom bols. The values are the spellings that it printed. */
const CUSTOM_BOL_SPELLINGS = new Map([
  ['tig', 'tĭg'],
  ['dig', 'dĭg'],
  ['thun', 'thuṉ'],
  ['tra', 'trā'],
]);

const SILENT_TOKENS = new Set(['', '-', ',']);

function respellBol(token: string, previousStroke?: string, nextToken?: string): string {
  if (token === 'ta') {
    if (previousStroke === 'ki' || previousStroke === 'ti') return 'ṭa';
    return nextToken === 'ka' || nextToken === 'ki' ? 'tă' : 'ta';
  }
  if (token === 'te') return nextToken === 'te' || nextToken === 're' ? 'te' : 'ṭe';
  return CUSTOM_BOL_SPELLINGS.get(token) ?? token;
}

export function respellBols(sections: readonly SectionV1[]): SectionV1[] {
  const previousStrokes: string[] = [];

  function respellCell(cell: string, layerIndex: number): string {
    const spellings = cell.split(' ').map((token, index, tokens) => {
      const spelling = respellBol(token, previousStrokes[layerIndex], tokens[index + 1]);
      if (!SILENT_TOKENS.has(token)) previousStrokes[layerIndex] = token;
      return spelling;
    });
    return spellings.join(' ');
  }

  return sections.map((section) => ({
    ...section,
    layers: section.layers.map((cells, layerIndex) =>
      cells.map((cell) => respellCell(cell, layerIndex)),
    ),
  }));
}
