// Spoken descriptions for screen readers and messages.
import { getAccent, type Taal } from '../catalog';
import type { Cell } from '../model';
import { describeSwara, formatBolInLatin, type Unit } from '../units';

export function describeUnit(unit: Unit): string {
  switch (unit.kind) {
    case 'swara':
      return describeSwara(unit);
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
