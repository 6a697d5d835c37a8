import { engraveRow, layOutNotation } from '../../src/music/notation';
import { buildSections } from './compositions';

/** A phone that is 390 points wide. */
export const SCREEN_OPTIONS = {
  width: 358,
  script: 'latin',
  scale: 1,
  minFontSize: 12,
  minColumnWidth: 44,
  headingHeight: 0,
} as const;

export function layOutText(layerTexts: string | string[], options = {}) {
  const layout = layOutNotation(buildSections(layerTexts), { ...SCREEN_OPTIONS, ...options });
  return layout.rows.map(({ row }) => row);
}

/** The first layer of each row. */
export function engraveText(text: string, options = {}) {
  return layOutText(text, options).map((row) => engraveRow(row)[0]);
}
