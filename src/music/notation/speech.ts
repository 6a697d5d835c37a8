// Spoken descriptions for screen readers and messages.
import { getAccent, type Taal } from '../catalog';
import type { Cell } from '../model';
import { describeSwara, formatBolInLatin, type SwaraUnit, type Unit } from '../units';

/** "Pa with kan Dha and khatka", or "Pa" for a plain swara. */
function describeOrnamentedSwara(swara: SwaraUnit): string {
  const ornaments = [
    swara.kan && `kan ${swara.kan.map(describeSwara).join(' ')}`,
    swara.khatka && 'khatka',
    swara.meend && 'meend',
  ].filter(Boolean);
  const name = describeSwara(swara);
  return ornaments.length > 0 ? `${name} with ${ornaments.join(' and ')}` : name;
}

export function describeUnit(unit: Unit): string {
  switch (unit.kind) {
    case 'swara':
      return describeOrnamentedSwara(unit);
    case 'bol':
      return formatBolInLatin(unit.value);
    case 'sustain':
      return 'hold';
    case 'rest':
      return 'rest';
  }
}

/** "Matra 9, khali, Pa, komal Ni". */
export function describeCell(taal: Taal, matraNumber: number, cell: Cell): string {
  const contents = cell ? cell.map(describeUnit) : ['blank'];
  return [`Matra ${matraNumber}`, getAccent(taal, matraNumber), ...contents]
    .filter(Boolean)
    .join(', ');
}
