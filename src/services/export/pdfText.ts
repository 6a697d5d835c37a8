// The words on the PDF, other than the notation.
import { getRaag, getTaal } from '../../music/catalog';
import type { Composition, Section } from '../../music/model';
import { measureText, type Script } from '../../music/notation';
import {
  describeFormAndStart,
  formatPhraseAndGap,
  formatVerdictHeadline,
  type TihaiCheck,
} from '../../music/tihai';
import { capitalizeWord } from '../../utils/strings';

const DEVANAGARI_TERMS = new Map([
  ['vilambit', 'विलंबित'],
  ['madhya', 'मध्य'],
  ['drut', 'द्रुत'],
  ['sthayi', 'स्थायी'],
  ['antara', 'अंतरा'],
  ['manjha', 'मांझा'],
]);

export const NOTATION_KEYS: Readonly<Record<Script, string>> = {
  latin:
    'r g d n: komal · M: tivra · Dot below: mandra · Dot above: taar · Dash: hold · Comma: rest · X sam · 0 khali',
  devanagari:
    'Line below: komal · Stroke above: tivra · Dot below: mandra · Dot above: taar · Dash, ऽ: hold · Comma: rest · × sam · ० khali',
};

function formatTaalName(taalId: string, script: Script): string {
  return getTaal(taalId)[script === 'latin' ? 'name' : 'devanagari'];
}

export function formatSubtitle(
  { raagId, taalId, laya, tempoBpm }: Composition,
  script: Script,
): string {
  const raag = getRaag(raagId);
  const taalName = formatTaalName(taalId, script);
  return script === 'latin'
    ? `Raag ${raag.name} · ${taalName} · ${capitalizeWord(laya)} laya, ${tempoBpm} BPM`
    : `राग ${raag.devanagari} · ${taalName} · ${DEVANAGARI_TERMS.get(laya)} लय, ${tempoBpm} BPM`;
}

/** Empty for a piece's only section when it is unnamed. The taal is named where taals differ. */
export function formatSectionHeading(
  sections: readonly Section[],
  section: Section,
  sectionIndex: number,
  script: Script,
): string {
  const translated =
    script === 'devanagari' ? DEVANAGARI_TERMS.get(section.name.toLowerCase()) : undefined;
  const name =
    (translated ?? section.name) || (sections.length > 1 ? `Section ${sectionIndex + 1}` : '');
  const hasTaalChange = sections.some(({ taalId }) => taalId !== section.taalId);
  return hasTaalChange ? `${name} · ${formatTaalName(section.taalId, script)}` : name;
}

export function formatTihaiCaption(check: TihaiCheck | null): string {
  if (!check?.reading) return '';
  return [
    describeFormAndStart(check, check.reading),
    formatPhraseAndGap(check.reading),
    formatVerdictHeadline(check),
  ].join(' · ');
}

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
