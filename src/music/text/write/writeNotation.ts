import { getItemAt } from '../../../utils/arrays';
import { memoizeByIdentity } from '../../../utils/memoize';
import { formatCount } from '../../../utils/numbers';
import { capitalizeWord } from '../../../utils/strings';
import { getRaag, getTaal, type Raag, type Taal } from '../../catalog';
import { findWrittenRange, type Aim, type Cell, type Composition, type Section } from '../../model';
import { formatMarker, packEvenly, type Script } from '../../notation';
import type { Unit } from '../../units';
import { EXPORT_SIGNATURE, quoteText } from '../classify/exportLines';
import { formatSavedReading } from '../savedReadings';
import { BLANK_WORD, formatCellText, getNotationKind } from '../words/cellText';

interface Writer {
  readonly script: Script;
  readonly formatUnits: (units: readonly Unit[]) => string;
}

// Longer lines wrap in chat apps, which separates the markers from their notes.
const MAX_LINE_LENGTH = 44;

const PLAIN_NAME =
  /^(?!(?:title|note|layer ?\d+)$)[\p{L}\d](?:[\p{L}\p{M}\d .,'’…&+-]*[\p{L}\p{M}\d.…])?$/iu;
const NEEDS_QUOTES = /^[\s"]|\s$|[\r\n\u2028\u2029]/;

function formatName({ name, devanagari }: Raag | Taal, script: Script): string {
  return script === 'latin' ? name : devanagari;
}

function formatField(key: string, value: string): string {
  return `${key}: ${NEEDS_QUOTES.test(value) ? quoteText(value) : value}`.trimEnd();
}

/** Non-spacing marks take no column. */
function measureColumns(text: string): number {
  return text.replace(/\p{Mn}/gu, '').length;
}

/** `words` begin at `firstOffset` in the avartan. A double bar ends notes that stop inside a vibhag. */
function formatAvartan(
  words: readonly string[],
  firstOffset: number,
  taal: Taal,
  script: Script,
): string[] {
  const vibhags: { marker: string; text: string }[] = [];
  words.forEach((word, index) => {
    const marker = taal.matraMarkers[firstOffset + index];
    if (marker || index === 0) {
      vibhags.push({ marker: marker ? formatMarker(marker, script) : '', text: '' });
    }
    const endsVibhag = taal.matraMarkers[firstOffset + index + 1] !== null;
    const ending = index === words.length - 1 ? '|| ' : '';
    getItemAt(vibhags, -1).text += `${word} ${endsVibhag ? '| ' : ending}`;
  });
  const measured = vibhags.map((vibhag) => ({ ...vibhag, width: measureColumns(vibhag.text) }));
  return packEvenly(measured, ({ width }) => width, MAX_LINE_LENGTH)
    .flatMap((row) => [
      row.map(({ text }) => text),
      row.map(({ marker, width }) => marker.padEnd(width)),
    ])
    .map((parts) => parts.join('').trimEnd())
    .filter(Boolean);
}

/** The rows from a layer's first written matra to its last. */
function formatLayer(cells: readonly Cell[], taal: Taal, writer: Writer): string[] {
  const startIndex = cells.findIndex(Boolean);
  const endIndex = cells.findLastIndex(Boolean) + 1;
  const rows: string[] = [];
  for (let index = Math.max(0, startIndex); index < endIndex;) {
    const firstOffset = index % taal.matras;
    const words = cells
      .slice(index, Math.min(endIndex, index - firstOffset + taal.matras))
      .map((cell) => (cell ? writer.formatUnits(cell) : BLANK_WORD));
    rows.push(...formatAvartan(words, firstOffset, taal, writer.script));
    index += words.length;
  }
  return rows;
}

function formatStart(startIndex: number, { matras }: Taal): string {
  const avartan = startIndex < matras ? '' : ` of avartan ${Math.floor(startIndex / matras) + 1}`;
  return `from ${(startIndex % matras) + 1}${avartan}`;
}

function formatAim(aim: Aim): string {
  return `lands on ${aim === 1 ? 'sam' : aim}`;
}

function formatHeading(name: string, attributes: readonly (string | false)[]): string[] {
  const list = attributes.filter(Boolean).join(', ');
  const heading = [name, list && `(${list})`].filter(Boolean).join(' ');
  return heading ? [`${heading}:`] : [];
}

function formatSection(
  section: Section,
  previous: Section | undefined,
  pieceTaalId: string,
  writer: Writer,
): string[] {
  const { name, taalId, aim, avartans, layers, readings } = section;
  const taal = getTaal(taalId);
  const { startIndex, endIndex } = findWrittenRange([section]) ?? { startIndex: 0, endIndex: 0 };
  const lines = formatHeading(name === '' || PLAIN_NAME.test(name) ? name : quoteText(name), [
    previous !== undefined && name === '' && 'continued',
    [pieceTaalId, previous?.taalId ?? taalId].some((other) => other !== taalId) &&
      formatName(taal, writer.script),
    startIndex > 0 && formatStart(startIndex, taal),
    aim !== null && formatAim(aim),
    avartans > Math.ceil(endIndex / taal.matras) && formatCount(avartans, 'avartan'),
  ]);
  const doStartsDiffer = layers.some((cells) => cells.findIndex(Boolean) > startIndex);
  layers.forEach((cells, layerIndex) => {
    const firstIndex = cells.findIndex(Boolean);
    // The first section lists its blank layers too, which records how many the piece has.
    if (layers.length > 1 && (firstIndex >= 0 || !previous)) {
      lines.push(
        ...formatHeading(`Layer ${layerIndex + 1}`, [
          doStartsDiffer && firstIndex >= 0 && formatStart(firstIndex, taal),
        ]),
      );
    }
    lines.push(...formatLayer(cells, taal, writer));
  });
  // The builder's own P and G would add a line to every tihai that a student reads.
  const chosenReadings = readings.filter(
    ({ shape, landingRule }) => landingRule !== null || shape?.source === 'user',
  );
  return [
    '',
    ...lines,
    ...chosenReadings.map((reading) => formatSavedReading(reading, layers, taal)),
  ];
}

/** Plain-text notation that `readText` reads back as the same piece, with no question. */
export function writeNotation(composition: Composition, script: Script): string {
  const { sections, taalId, notes, startMatra, landingMatra } = composition;
  const kind = getNotationKind(sections);
  const writer = {
    script,
    formatUnits: memoizeByIdentity((units: readonly Unit[]) => formatCellText(units, kind, script)),
  };
  return [
    `${EXPORT_SIGNATURE}: ${composition.type} in ${kind}s`,
    formatField('Title', composition.title),
    `Raag: ${formatName(getRaag(composition.raagId), script)}`,
    `Taal: ${formatName(getTaal(taalId), script)}`,
    `Laya: ${capitalizeWord(composition.laya)}, ${composition.tempoBpm} BPM`,
    `Base octave: ${capitalizeWord(composition.baseOctave)}`,
    ...(startMatra > 1 ? [`Starts on: matra ${startMatra}`] : []),
    ...(landingMatra > 1 ? [`Lands on: matra ${landingMatra}`] : []),
    ...(notes ? notes.split('\n').map((line) => formatField('Note', line)) : []),
    ...sections.flatMap((section, index) =>
      formatSection(section, sections[index - 1], taalId, writer),
    ),
    '',
  ].join('\n');
}
