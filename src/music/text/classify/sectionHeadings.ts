// Reads the headings of parts and layers: "Taan 2 (Rupak, from 4, to mukhda):".
import { MAX_AVARTAN_COUNT, MAX_LAYER_COUNT, MAX_SECTION_NAME_LENGTH } from '../../model';
import type { SourceLine } from '../clean/cleanLines';
import { findTaalId } from './detailHeadings';
import type { SectionHeading, TextLine } from './lines';
import { findNumber } from './tokens';

type Attributes = Omit<SectionHeading, 'name'>;

const MAX_HEADING_LENGTH = 400;

// "sam", "matra 9", "the 9th beat" or "९वीं मात्रा". The group is the name or the number.
const MATRA_SOURCE = String.raw`(?:the )?(?:matra |beat )?(sam|सम|khaa?li|खाली|mukhda|[\d०-९]{1,4})(?:st|nd|rd|th| ?वीं?)?(?: matra| beat| मात्रा)?`;
const KHALI = /khaa?li|खाली/i;
const START_ATTRIBUTE = new RegExp(
  String.raw`^(?:from|start(?:s|ing)?(?: on| from| at)?) ${MATRA_SOURCE}(?: of avartan (\d{1,2}))?$`,
  'i',
);
const HINDI_START_SOURCE = `${MATRA_SOURCE} (?:se|से)(?: shuru| शुरू)?`;
const HINDI_START_ATTRIBUTE = new RegExp(`^${HINDI_START_SOURCE}$`, 'i');
// "Matra 9" or "9th beat", unlike the length "9 matra".
const MATRA_POSITION = /^(?:(?:matra|beat) ?\d{1,2}|\d{1,2}(?:st|nd|rd|th) (?:matra|beat))$/i;
const AIM_ATTRIBUTE = new RegExp(String.raw`^(?:to|lands on) ${MATRA_SOURCE}$`, 'i');

// Groups: the name, then the attributes. "Taan (from 9)", "Taan from 9" or "तान ९ से".
const LABEL_FORMS = [
  /^([^(]*)\((.*)\)$/,
  /^(|.*? )((?:from|start\w*) .*)$/i,
  new RegExp(`^(|.*? )(${HINDI_START_SOURCE})$`, 'i'),
];
// Groups: the taal, then the name.
const HASH_SECTION_HEADING = /^#+\s*section\b\s*(?:\((.*?)\)(?=\s*(?::|$)))?\s*:?\s*(.*)$/i;
// Groups: the number, then the attributes.
const LAYER_LABEL = /^#*\s*layer\s*(\d+)\s*(?:\((.*)\))?$/i;

export function findMatraPosition(text: string): number | undefined {
  return MATRA_POSITION.test(text) ? findNumber(text) : undefined;
}

function readAttribute(text: string): Attributes | null {
  if (text === 'continued') return {};
  const [, startText, avartan = '1'] =
    START_ATTRIBUTE.exec(text) ?? HINDI_START_ATTRIBUTE.exec(text) ?? [];
  if (startText && !/mukhda/i.test(startText)) {
    const matra = KHALI.test(startText) ? 'khali' : (findNumber(startText) ?? 1);
    return { start: { matra, avartan: Math.max(1, Number(avartan)) } };
  }
  const matra = findMatraPosition(text);
  if (matra) return { start: { matra, avartan: 1 } };
  const aimText = AIM_ATTRIBUTE.exec(text)?.[1];
  if (aimText && !KHALI.test(aimText)) {
    return { aim: /mukhda/i.test(aimText) ? 'mukhda' : (findNumber(aimText) ?? 1) };
  }
  const avartans = Number(/^(\d+) avartans?$/i.exec(text)?.[1]);
  if (avartans <= MAX_AVARTAN_COUNT) return { avartans };
  const taalId = findTaalId(text);
  return taalId ? { taalId } : null;
}

/** Reads a comma-separated list. `remarks` are the items that are not attributes. */
export function readAttributes(list = '') {
  const attributes: Attributes = {};
  const remarks: string[] = [];
  for (const item of list.split(',').map((text) => text.trim())) {
    const attribute = readAttribute(item);
    if (attribute) Object.assign(attributes, attribute);
    else if (item) remarks.push(item);
  }
  return { attributes, remarks };
}

/** Splits a label into a name and attributes. Other words in brackets stay in the name. */
export function readSectionLabel(label: string): SectionHeading {
  const [, name = label, list] = LABEL_FORMS.map((form) => form.exec(label)).find(Boolean) ?? [];
  const { attributes, remarks } = readAttributes(list);
  if (remarks.length === 0) return { ...attributes, name: name.trim() };
  const hasAttributes = Object.keys(attributes).length > 0;
  return { ...attributes, name: hasAttributes ? `${name}(${remarks.join(', ')})` : label };
}

export function createSectionLine(
  source: SourceLine,
  heading: SectionHeading,
  canBeBlank: boolean,
): TextLine {
  return heading.name.length > MAX_SECTION_NAME_LENGTH
    ? {
        type: 'invalid',
        source,
        reason: `A section name holds up to ${MAX_SECTION_NAME_LENGTH} characters.`,
      }
    : { type: 'section', source, heading, canBeBlank };
}

/** Reads "# Section (Rupak): Antara". */
export function readHashSection(source: SourceLine): TextLine | null {
  if (!source.verbatim.startsWith('#')) return null;
  const match = HASH_SECTION_HEADING.exec(
    source.verbatim.slice(0, MAX_HEADING_LENGTH).replace(/\s+/g, ' '),
  );
  if (!match) return null;
  const [, list, name = ''] = match;
  const { attributes, remarks } = readAttributes(list);
  return remarks.length > 0
    ? { type: 'invalid', source, reason: `“${remarks[0]}” is not a known taal.` }
    : createSectionLine(source, { ...attributes, name }, true);
}

/** Reads "Layer 2" or "Layer 2 (from 9)". */
export function readLayerLabel(source: SourceLine, label: string): TextLine | null {
  const [, digits, list] = LAYER_LABEL.exec(label.slice(0, MAX_HEADING_LENGTH)) ?? [];
  if (!digits) return null;
  const layerIndex = Number(digits) - 1;
  return layerIndex >= 0 && layerIndex < MAX_LAYER_COUNT
    ? { type: 'layer', source, layerIndex, start: readAttributes(list).attributes.start }
    : { type: 'invalid', source, reason: `Layers are numbered 1 to ${MAX_LAYER_COUNT}.` };
}
