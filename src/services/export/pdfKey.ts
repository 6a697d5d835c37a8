import type { Section } from '../../music/model';
import type { Script } from '../../music/notation';
import { SWARA_INFO, type Unit } from '../../music/units';

interface KeyEntry extends Readonly<Record<Script, string>> {
  readonly appliesTo: (unit: Unit) => boolean;
}

const KEY_ENTRIES: readonly KeyEntry[] = [
  {
    latin: 'r g d n: komal',
    devanagari: 'नीचे रेखा: कोमल',
    appliesTo: (unit) => unit.kind === 'swara' && SWARA_INFO[unit.value].variant === 'komal',
  },
  {
    latin: 'M: tivra',
    devanagari: 'ऊपर खड़ी रेखा: तीव्र',
    appliesTo: (unit) => unit.kind === 'swara' && SWARA_INFO[unit.value].variant === 'tivra',
  },
  {
    latin: 'Dot below: mandra',
    devanagari: 'नीचे बिंदु: मंद्र',
    appliesTo: (unit) => unit.octave === 'mandra',
  },
  {
    latin: 'Dot above: taar',
    devanagari: 'ऊपर बिंदु: तार',
    appliesTo: (unit) => unit.octave === 'taar',
  },
  {
    latin: 'Raised note: kan',
    devanagari: 'ऊपर छोटा स्वर: कण',
    appliesTo: (unit) => 'kan' in unit,
  },
  { latin: 'Arc above: meend', devanagari: 'ऊपर चाप: मींड', appliesTo: (unit) => 'meend' in unit },
  { latin: 'Brackets: khatka', devanagari: 'कोष्ठक: खटका', appliesTo: (unit) => 'khatka' in unit },
  {
    latin: 'Dash: hold',
    devanagari: '– या ऽ: ठहराव',
    appliesTo: (unit) => unit.kind === 'sustain',
  },
  { latin: 'Comma: rest', devanagari: 'अल्पविराम: मौन', appliesTo: (unit) => unit.kind === 'rest' },
];

/** Each distinct unit object of the piece, including grace swaras. */
function listUsedUnits(sections: readonly Section[]): Unit[] {
  const units = new Set<Unit>();
  for (const cell of sections.flatMap(({ layers }) => layers.flat())) {
    for (const unit of cell ?? []) {
      units.add(unit);
      if (unit.kind === 'swara') unit.kan?.forEach((grace) => units.add(grace));
    }
  }
  return [...units];
}

/** Explains only the signs that `sections` use. */
export function listKeyEntries(sections: readonly Section[], script: Script): string[] {
  const units = listUsedUnits(sections);
  return KEY_ENTRIES.filter(({ appliesTo }) => units.some(appliesTo)).map((entry) => entry[script]);
}
