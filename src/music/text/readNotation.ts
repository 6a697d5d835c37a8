import type { Raag } from '../catalog';
import { createComposition } from '../model';
import type { NotationKind } from './cellText';
import { readText } from './readText';

/** @deprecated Use `readText`. */
export function readNotation(
  text: string,
  kind: NotationKind,
  { raag, customBols }: { raag: Raag; customBols: string[] },
) {
  const composition = createComposition({
    type: 'tihai',
    mode: 'expert',
    raagId: raag.id,
    taalId: 'teentaal',
    laya: 'madhya',
    tempoBpm: 120,
    baseOctave: 'madhya',
  });
  return readText(
    { text, kind, customBols },
    { composition, cursor: { partIndex: 0, layerIndex: 0, matraIndex: 0 }, keypadKind: kind },
  );
}
