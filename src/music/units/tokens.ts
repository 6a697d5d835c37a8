// Canonical unit tokens, as used by bundled data and stored records. User input is not parsed here.
import { isValidBol } from './bol';
import {
  createBol,
  createSwara,
  OCTAVES,
  REST,
  SUSTAIN,
  SWARAS,
  type SwaraUnit,
  type Unit,
} from './unit';

/** Returns ".n", "S'", "dha", "-" or ",". */
export function formatToken(unit: Unit): string {
  if (unit.octave === 'mandra') return `.${unit.value}`;
  return unit.octave === 'taar' ? `${unit.value}'` : unit.value;
}

const ALL_SWARAS = OCTAVES.flatMap((octave) => SWARAS.map((swara) => createSwara(swara, octave)));

const FIXED_UNITS = new Map<string, Unit>(
  [...ALL_SWARAS, SUSTAIN, REST].map((unit) => [formatToken(unit), unit]),
);

/** Inverse of `formatToken`. Returns undefined for an invalid token. */
export function parseToken(token: string): Unit | undefined {
  return FIXED_UNITS.get(token) ?? (isValidBol(token) ? createBol(token) : undefined);
}

function parseTrustedToken(token: string): Unit {
  const unit = parseToken(token);
  if (!unit) throw new Error(`Invalid unit token "${token}"`);
  return unit;
}

/** Parses trusted swara text into one unit array per matra: ".nS gm P-". */
export function parseSwaraCells(text: string): Unit[][] {
  return text.split(' ').map((word) => (word.match(/\.?[^.']'?/g) ?? []).map(parseTrustedToken));
}

/** Parses trusted bol text into one unit array per matra: "DhaGe TiRaKiTa Dha-". */
export function parseBolCells(text: string): Unit[][] {
  return text
    .split(' ')
    .map((word) => word.split(/(?=[^a-z])/).map((token) => parseTrustedToken(token.toLowerCase())));
}

/** Parses trusted swara text into a flat list without rhythm: ".N R G". */
export function parseSwaras(text: string): SwaraUnit[] {
  return parseSwaraCells(text)
    .flat()
    .filter((unit) => unit.kind === 'swara');
}
