// Classifies each line of typed notation as a heading, a marker row or music.
import { createFailure, createSuccess, type Result } from '../../utils/result';
import { capitalizeWord } from '../../utils/strings';
import { buildSearchKey, foldSpelling, TAALS } from '../catalog';
import { MAX_LAYER_COUNT, MAX_SECTION_NAME_LENGTH } from '../model';

export interface ParsedLine {
  readonly section?: { readonly name: string; readonly taalId: string | null };
  readonly layerIndex?: number;
  readonly music?: string;
}

const SECTION_HEADING = /^#+\s*section\b\s*(?:\((.*?)\)(?=\s*(?::|$)))?\s*:?\s*(.*)$/i;
const LAYER_HEADING = /^#*\s*layer\s*(\d+)\s*:?$/i;
const PART_HEADING =
  /^#*\s*((?:a?stha+y?(?:i|ee)|anta?ra+|manjha|sanchari|abhog|स्थायी|स्थाई|अंतरा|अन्तरा)(?: \d+)?)\s*(?::(.*))?$/i;
const METADATA_HEADING =
  /^(title|name|ra+ga?|ta+la?|laya?|tempo|bpm|tha+t|matras?|beats|vadi|samvadi|time|jati|composer|by|source|date|type|राग|ताल|लय|थाट)\s*(:|-\s)/i;
const UNPUNCTUATED_HEADING = /^(raag|taal|राग|ताल)\s/i;
const MARKER = /^([x×+o]|[\d०-९]*)$/i;

/** Maps typographic variants to the characters that the word readers expect. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u2060\uFEFF\u00AD]/g, '')
    .replace(/[‘’′`]/g, "'")
    .replace(/[‐–—−ऽ]/g, '-')
    .replace(/[।॥│]/g, '|');
}

function parseSectionHeading(taalName: string | undefined, name: string): Result<ParsedLine> {
  if (name.length > MAX_SECTION_NAME_LENGTH) {
    return createFailure(`A section name holds up to ${MAX_SECTION_NAME_LENGTH} characters.`);
  }
  if (taalName === undefined) return createSuccess({ section: { name, taalId: null } });
  const spelling = foldSpelling(taalName);
  const taal = TAALS.find((candidate) => buildSearchKey(candidate).split('|').includes(spelling));
  return taal
    ? createSuccess({ section: { name, taalId: taal.id } })
    : createFailure(`“${taalName}” is not a known taal.`);
}

/** `line` is trimmed and normalised. A skipped line gives an empty object. */
export function parseLine(line: string): Result<ParsedLine> {
  const section = SECTION_HEADING.exec(line);
  if (section) return parseSectionHeading(section[1], section[2] ?? '');

  const part = PART_HEADING.exec(line);
  if (part) {
    return createSuccess({
      section: { name: capitalizeWord((part[1] ?? '').toLowerCase()), taalId: null },
      music: part[2],
    });
  }

  const layer = LAYER_HEADING.exec(line);
  if (layer) {
    const layerNumber = Number(layer[1]);
    const isValid = layerNumber >= 1 && layerNumber <= MAX_LAYER_COUNT;
    return isValid
      ? createSuccess({ layerIndex: layerNumber - 1 })
      : createFailure(`Layers are numbered 1 to ${MAX_LAYER_COUNT}.`);
  }

  const isMetadata = METADATA_HEADING.test(line) || UNPUNCTUATED_HEADING.test(line);
  const isMarkerRow = line.split(/[\s|]+/).every((word) => MARKER.test(word));
  if (line.startsWith('#') || isMetadata || isMarkerRow) return createSuccess({});
  if (line.includes(':')) {
    return createFailure(
      'If this line is a heading, start it with #. If it is music, remove its label.',
    );
  }
  return createSuccess({ music: line });
}
