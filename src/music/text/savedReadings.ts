// The line of an export that says how a tihai is read:
// "Tihai from 6 for 11, read as phrase 3, gap 1, lands with last stroke #k3f9".
import { memoizeByIdentity } from '../../utils/memoize';
import type { Taal } from '../catalog';
import {
  formatMatras,
  LANDING_RULES,
  TICKS_PER_MATRA,
  type Cell,
  type SavedReading,
  type Section,
  type Ticks,
} from '../model';
import { formatToken } from '../units';

const RULE_NAMES = { lastStroke: 'last stroke', phraseEnd: 'phrase end' };
const SOURCE_VERBS = { builder: 'built', user: 'read' };

const CHECKSUM_LENGTH = 4;
const CHECKSUM_RADIX = 36;
// The largest prime that fits in CHECKSUM_LENGTH digits.
const CHECKSUM_MODULUS = 1_679_609;

const MATRAS_SOURCE = '([\\d ./⅓-⅞]{1,16})';
const SAVED_READING_LINE = new RegExp(
  [
    `^(Tihai(?: in layer (\\d))? from ${MATRAS_SOURCE}(?: of avartan (\\d+))? for ${MATRAS_SOURCE}`,
    `(?:, (built|read) as phrase ${MATRAS_SOURCE}, gap ${MATRAS_SOURCE})?`,
    `(?:, lands with ([a-z ]{1,16}))?) #(\\w+)$`,
  ].join(''),
);

function hashText(text: string, seed = 0): number {
  let hash = seed;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 131 + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return hash;
}

const hashLayer = memoizeByIdentity((cells: readonly Cell[]) =>
  hashText(
    cells
      .map((cell) => cell?.map(formatToken).join(''))
      .join(' ')
      .trimEnd(),
  ),
);

/** A reading ends when its notes change, so the checksum covers them as well as `description`. */
function formatChecksum(description: string, taal: Taal, cells: readonly Cell[] = []): string {
  return hashText(description + taal.id, hashLayer(cells))
    .toString(CHECKSUM_RADIX)
    .padStart(CHECKSUM_LENGTH, '0');
}

/** The inverse of `formatMatras`. */
function parseMatras(text = ''): Ticks {
  const [, whole, fraction = '0/1'] = /^([\d.]*?) ?(\d+\/\d+|[⅓-⅞])?$/.exec(text) ?? [];
  const [numerator, denominator] = fraction.normalize('NFKC').split(/\D/);
  return Math.round((Number(whole) + Number(numerator) / Number(denominator)) * TICKS_PER_MATRA);
}

export function formatSavedReading(
  { layerIndex, offsetTicks, lengthTicks, shape, landingRule }: SavedReading,
  layers: Section['layers'],
  taal: Taal,
): string {
  const avartanTicks = taal.matras * TICKS_PER_MATRA;
  const avartan = Math.floor(offsetTicks / avartanTicks) + 1;
  const description = [
    'Tihai',
    layerIndex > 0 && ` in layer ${layerIndex + 1}`,
    ` from ${formatMatras((offsetTicks % avartanTicks) + TICKS_PER_MATRA)}`,
    avartan > 1 && ` of avartan ${avartan}`,
    ` for ${formatMatras(lengthTicks)}`,
    shape && `, ${SOURCE_VERBS[shape.source]} as phrase ${formatMatras(shape.phraseTicks)}`,
    shape && `, gap ${formatMatras(shape.gapTicks)}`,
    landingRule && `, lands with ${RULE_NAMES[landingRule]}`,
  ]
    .filter(Boolean)
    .join('');
  return `${description} #${formatChecksum(description, taal, layers[layerIndex])}`;
}

export function isSavedReadingLine(text: string): boolean {
  return SAVED_READING_LINE.test(text);
}

/** Null if `line` or the notes of its layer have changed since the export. */
export function parseSavedReading(
  line: string,
  layers: Section['layers'],
  taal: Taal,
): SavedReading | null {
  const [
    ,
    description = '',
    layer = 1,
    start,
    avartan = 1,
    length,
    verb,
    phrase,
    gap,
    rule,
    checksum,
  ] = SAVED_READING_LINE.exec(line) ?? [];
  const layerIndex = Number(layer) - 1;
  if (checksum !== formatChecksum(description, taal, layers[layerIndex])) return null;
  const source = verb === SOURCE_VERBS.user ? 'user' : 'builder';
  const earlierMatraCount = (Number(avartan) - 1) * taal.matras;
  return {
    layerIndex,
    offsetTicks: (earlierMatraCount - 1) * TICKS_PER_MATRA + parseMatras(start),
    lengthTicks: parseMatras(length),
    shape: verb ? { source, phraseTicks: parseMatras(phrase), gapTicks: parseMatras(gap) } : null,
    landingRule: LANDING_RULES.find((candidate) => RULE_NAMES[candidate] === rule) ?? null,
  };
}
