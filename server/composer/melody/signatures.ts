// A signature is a figure from a raag's own lines that few other bundled raags have in theirs.
import { RAAGS, type Raag } from '../../../src/music/catalog';
import {
  createSwara,
  describeSwara,
  getPitch,
  hasOtherForm,
  SWARA_INFO,
  type SwaraUnit,
} from '../../../src/music/units';
import { getItemAt } from '../../../src/utils/arrays';
import { memoizeByIdentity } from '../../../src/utils/memoize';
import { countTurns, isBareRun, spellUnits } from './facts';

const MIN_LENGTH = 3;
const MAX_LENGTH = 9;
const EXCERPT_LENGTH = 5;
const JOIN_SEMITONES = { minimum: -4, maximum: 5 };

interface Figure {
  readonly swaras: readonly SwaraUnit[];
  readonly source: 'pakad' | 'aroha' | 'avaroha';
  /** False for one or two whole phrases of the pakad. */
  readonly isExcerpt: boolean;
}

export interface Signature extends Figure {
  readonly spelling: string;
  /** Lower marks the raag more clearly. */
  readonly cost: number;
}

/** Each two consecutive pakad phrases that can be sung without a break, as one line. */
export function listPakadPairs({ pakad, aroha, avaroha }: Raag): SwaraUnit[][] {
  return pakad.slice(1).flatMap((phrase, index) => {
    const previous = getItemAt(pakad, index);
    const last = getItemAt(previous, -1);
    const interval = getPitch(getItemAt(phrase, 0)) - getPitch(last);
    const canJoin =
      interval !== 0 &&
      interval >= JOIN_SEMITONES.minimum &&
      interval <= JOIN_SEMITONES.maximum &&
      (interval > 0 ? aroha : avaroha).some(({ value }) => value === last.value);
    return canJoin ? [[...previous, ...phrase]] : [];
  });
}

const RAAG_SPELLINGS = RAAGS.map((raag) =>
  [raag.aroha, raag.avaroha, ...raag.pakad, ...listPakadPairs(raag)].map(spellUnits).join(' '),
);

function listExcerpts(line: readonly SwaraUnit[], source: Figure['source']): Figure[] {
  return line.slice(EXCERPT_LENGTH - 1).map((_, start) => ({
    swaras: line.slice(start, start + EXCERPT_LENGTH),
    source,
    isExcerpt: true,
  }));
}

/** The first few notes of a pakad phrase, where they already have a shape, as .N R G does. */
function listOpenings(raag: Raag, phrase: readonly SwaraUnit[]): Figure[] {
  return [MIN_LENGTH, MIN_LENGTH + 1]
    .map((length) => phrase.slice(0, length))
    .filter(
      (swaras) => new Set(swaras.map(getPitch)).size >= MIN_LENGTH && !isBareRun(raag, swaras),
    )
    .map((swaras) => ({ swaras, source: 'pakad', isExcerpt: true }));
}

function rateFigure(raag: Raag, figure: Figure): Signature | null {
  const { swaras, source, isExcerpt } = figure;
  const spelling = spellUnits(swaras);
  const isBare = isBareRun(raag, swaras);
  const hasTurn = countTurns(swaras) > 0;
  const raagCount = RAAG_SPELLINGS.filter((lines) => lines.includes(spelling)).length;
  // A family shares its zigzags, as the Kanadas share g m R S.
  const maxRaagCount = (source === 'pakad' ? 2 : 1) + (isExcerpt ? 0 : 1) + (hasTurn ? 2 : 0);
  const minLength = isBare ? MIN_LENGTH + 1 : MIN_LENGTH;
  if (swaras.length < minLength || swaras.length > MAX_LENGTH || raagCount > maxRaagCount) {
    return null;
  }
  // A raag with both forms of a swara is known by the altered one, as Kedar is by tivra Ma.
  const hasAlteredForm = swaras.some(
    ({ value }) => SWARA_INFO[value].variant !== 'shuddha' && hasOtherForm(raag.swaras, value),
  );
  const cost =
    (isExcerpt ? 1 : 0) +
    (source === 'pakad' ? 0 : 0.8) +
    (hasTurn ? 0 : 0.3) +
    (hasAlteredForm ? 0 : 1.5);
  return { ...figure, spelling, cost };
}

/** Clearest first, then longest first. */
export const listSignatures = memoizeByIdentity((raag: Raag): Signature[] => {
  const figures: Figure[] = [
    ...[...raag.pakad, ...listPakadPairs(raag)].map((swaras): Figure => ({
      swaras,
      source: 'pakad',
      isExcerpt: false,
    })),
    ...raag.pakad.flatMap((phrase) => listExcerpts(phrase, 'pakad')),
    ...raag.pakad.flatMap((phrase) => listOpenings(raag, phrase)),
    ...listExcerpts(raag.aroha, 'aroha'),
    ...listExcerpts(raag.avaroha, 'avaroha'),
  ];
  return figures
    .flatMap((figure) => rateFigure(raag, figure) ?? [])
    .filter(
      ({ spelling }, index, all) => all.findIndex((other) => other.spelling === spelling) === index,
    )
    .sort((left, right) => left.cost - right.cost || right.swaras.length - left.swaras.length);
});

/** The clearest of `signatures` that `swaras` holds, in any octave. */
export function findSignature(signatures: readonly Signature[], swaras: readonly SwaraUnit[]) {
  const text = spellUnits(swaras);
  return signatures.find(({ spelling }) => text.includes(spelling));
}

/** "Ni Re Ga from Yaman’s pakad". Komal and tivra are named where the raag has both forms. */
export function describeSignature(raag: Raag, { swaras, source }: Signature): string {
  const names = swaras.map(({ value }) =>
    hasOtherForm(raag.swaras, value)
      ? describeSwara(createSwara(value))
      : SWARA_INFO[value].syllable,
  );
  return `${names.join(' ')} from ${raag.name}’s ${source}`;
}
