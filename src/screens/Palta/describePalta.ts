import { getRaag, getTaal } from '../../music/catalog';
import type { Composition } from '../../music/model';
import { formatSeed } from '../../music/palta';

/** "Bilawal · Dadra · seed SRG". */
export function describePalta({ raagId, taalId, paltaSpec }: Composition): string {
  return [
    getRaag(raagId).name,
    getTaal(taalId).name,
    paltaSpec && `seed ${formatSeed(paltaSpec.seed)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}
