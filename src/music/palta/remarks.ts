// User-facing text on how a seed or a raag was adapted.
import { getItemAt } from '../../utils/arrays';
import { capitalizeWord } from '../../utils/strings';
import type { Raag } from '../catalog';
import type { PaltaSpec } from '../model';
import {
  createSwara,
  describeSwara,
  formatToken,
  hasOtherForm,
  SWARA_INFO,
  type Swara,
  type SwaraUnit,
} from '../units';
import type { SeedShape } from './pattern';

/** "Ni", or "shuddha Ni" where the raag has another Ni. */
function nameSwara(raag: Raag, swara: Swara): string {
  const { syllable, variant } = SWARA_INFO[swara];
  return hasOtherForm(raag.swaras, swara)
    ? `${variant} ${syllable}`
    : describeSwara(createSwara(swara));
}

function nameSwaras(raag: Raag, swaras: readonly Swara[], conjunction: string): string {
  const names = swaras.map((swara) => nameSwara(raag, swara));
  return [names.slice(0, -1).join(', '), getItemAt(names, -1)]
    .filter(Boolean)
    .join(` ${conjunction} `);
}

function explainOffLadder(raag: Raag, { offLadderSwaras, isFalling }: SeedShape): string {
  const swaras = [...new Set(offLadderSwaras.map(({ value }) => value))];
  const foreignSwaras = swaras.filter((swara) => !raag.swaras.has(swara));
  if (foreignSwaras.length === 0) {
    const movement = isFalling ? 'come down' : 'climb';
    return `${raag.name} does not ${movement} through ${nameSwaras(raag, swaras, 'or')}`;
  }
  const names = capitalizeWord(nameSwaras(raag, foreignSwaras, 'and'));
  return `${names} ${foreignSwaras.length > 1 ? 'are' : 'is'} not in ${raag.name}`;
}

function formatGroup(swaras: readonly SwaraUnit[]): string {
  return swaras.map(formatToken).join(' ');
}

/** `typedShape` is that of the seed as typed, and `spec` has the seed that was used. */
export function listRemarks(
  raag: Raag,
  typedShape: SeedShape,
  { seed, direction }: PaltaSpec,
  swaras: readonly SwaraUnit[],
): string[] {
  const remarks: string[] = [];
  if (typedShape.offLadderSwaras.length > 0) {
    remarks.push(`${explainOffLadder(raag, typedShape)}. Using ${formatGroup(seed)}`);
  }
  const firstGroup = formatGroup(swaras.slice(0, seed.length));
  if (firstGroup !== formatGroup(seed)) {
    const movement = direction === 'desc' ? 'descent' : 'climb';
    remarks.push(`The ${movement} mirrors the seed, so it begins ${firstGroup}`);
  }
  const lacksLadder =
    (direction !== 'desc' && !raag.ladderUp) || (direction !== 'asc' && !raag.ladderDown);
  if (lacksLadder) {
    remarks.push(
      `${raag.name} moves in zigzags, so this is an exercise on its notes, not the raag itself.`,
    );
  }
  return remarks;
}
