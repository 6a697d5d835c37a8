// Canonical unit tokens, as used by bundled data and stored records. User input is not parsed here.
import { isValidBol } from './bol';
import {
  createBol,
  createSwara,
  MAX_KAN_LENGTH,
  OCTAVES,
  REST,
  setOrnaments,
  SUSTAIN,
  SWARAS,
  type SwaraUnit,
  type Unit,
} from './unit';

function formatPlainToken(unit: Unit): string {
  if (unit.octave === 'mandra') return `.${unit.value}`;
  return unit.octave === 'taar' ? `${unit.value}'` : unit.value;
}

/** Returns ".n", "S'", "dha", "-" or ",". With kan, khatka and meend a swara is "{GR}(S)>". */
export function formatToken(unit: Unit): string {
  const token = formatPlainToken(unit);
  if (unit.kind !== 'swara') return token;
  const kan = unit.kan ? `{${unit.kan.map(formatPlainToken).join('')}}` : '';
  return `${kan}${unit.khatka ? `(${token})` : token}${unit.meend ? '>' : ''}`;
}

const ALL_SWARAS = OCTAVES.flatMap((octave) => SWARAS.map((swara) => createSwara(swara, octave)));

const FIXED_UNITS = new Map<string, Unit>(
  [...ALL_SWARAS, SUSTAIN, REST].map((unit) => [formatToken(unit), unit]),
);

const SWARA_SOURCE = `(?:\\.[${SWARAS.join('')}]|[${SWARAS.join('')}]'?)`;

// Groups: the kan, a swara in khatka brackets, a swara without them, and the meend mark.
const ORNAMENTED_PATTERN = new RegExp(
  `^(?:\\{(${SWARA_SOURCE}{1,${MAX_KAN_LENGTH}})\\})?(?:\\((${SWARA_SOURCE})\\)|(${SWARA_SOURCE}))(>)?$`,
);

function parseOrnamentedToken(token: string): SwaraUnit | undefined {
  const [, kan, bracketed, plain = '', meend] = ORNAMENTED_PATTERN.exec(token) ?? [];
  const swara = FIXED_UNITS.get(bracketed ?? plain);
  if (swara?.kind !== 'swara') return undefined;
  return setOrnaments(swara, {
    kan: kan ? parseSwaras(kan) : [],
    khatka: Boolean(bracketed),
    meend: Boolean(meend),
  });
}

/** Inverse of `formatToken`. Returns undefined for an invalid token. */
export function parseToken(token: string): Unit | undefined {
  return (
    FIXED_UNITS.get(token) ?? (isValidBol(token) ? createBol(token) : parseOrnamentedToken(token))
  );
}

function parseTrustedToken(token: string): Unit {
  const unit = parseToken(token);
  if (!unit) throw new Error(`Invalid unit token "${token}"`);
  return unit;
}

/** Parses trusted swara text into one unit array per matra: ".nS gm P-". */
export function parseSwaraCells(text: string): Unit[][] {
  return text
    .split(' ')
    .map((word) => (word.match(/(\{.*?\})?\(?\.?[^.']'?\)?>?/g) ?? []).map(parseTrustedToken));
}

/** Parses trusted bol text into one unit array per matra: "DhaGe TiRaKiTa Dha-". */
export function parseBolCells(text: string): Unit[][] {
  return text
    .split(' ')
    .map((word) =>
      word.split(/(?=\P{Ll})/u).map((token) => parseTrustedToken(token.toLowerCase())),
    );
}

/** Parses trusted swara text into a flat list without rhythm: ".N R G". */
export function parseSwaras(text: string): SwaraUnit[] {
  return parseSwaraCells(text)
    .flat()
    .filter((unit) => unit.kind === 'swara');
}
