import type { Composition } from '../../music/composition';
import { formatSeed } from '../../music/palta/seed';
import { getRaag } from '../../music/raag';
import { getTaal } from '../../music/taal';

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
