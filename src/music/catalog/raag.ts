import raagRecords from './raags.json';
import { getItemAt } from '../../utils/arrays';
import { parseSwaras, type Swara, type SwaraUnit } from '../units';

export interface Raag {
  readonly id: string;
  readonly name: string;
  readonly devanagari: string;
  readonly aliases: readonly string[];
  readonly thaat: string | null;
  readonly time: string;
  readonly aroha: readonly SwaraUnit[];
  readonly avaroha: readonly SwaraUnit[];
  readonly vadi: Swara;
  readonly samvadi: Swara;
  readonly pakad: readonly (readonly SwaraUnit[])[];
  /** The aroha without its zigzags. Null when a straight run does not represent the raag. */
  readonly ladderUp: readonly SwaraUnit[] | null;
  readonly ladderDown: readonly SwaraUnit[] | null;
  /** Sa with the raag's nyasa swaras, or with its vadi and samvadi where those are not known. */
  readonly restingSwaras: ReadonlySet<Swara>;
  /** Only passed through: never held, on sam, or at either end of a phrase. */
  readonly weakSwaras: ReadonlySet<Swara>;
  /** The union of the aroha and the avaroha. */
  readonly swaras: ReadonlySet<Swara>;
}

function parseSwaraSet(text: string): Set<Swara> {
  return new Set(parseSwaras(text).map((swara) => swara.value));
}

function parseRaag(record: (typeof raagRecords)[number]): Raag {
  return {
    ...record,
    aroha: parseSwaras(record.aroha),
    avaroha: parseSwaras(record.avaroha),
    vadi: getItemAt(parseSwaras(record.vadi), 0).value,
    samvadi: getItemAt(parseSwaras(record.samvadi), 0).value,
    pakad: record.pakad.map(parseSwaras),
    ladderUp: record.ladderUp === null ? null : parseSwaras(record.ladderUp),
    ladderDown: record.ladderDown === null ? null : parseSwaras(record.ladderDown),
    restingSwaras: parseSwaraSet(`S ${record.nyasa ?? `${record.vadi} ${record.samvadi}`}`),
    weakSwaras: parseSwaraSet(record.weak ?? ''),
    swaras: parseSwaraSet(`${record.aroha} ${record.avaroha}`),
  };
}

export const RAAGS: readonly Raag[] = raagRecords.map(parseRaag);

const RAAGS_BY_ID = new Map(RAAGS.map((raag) => [raag.id, raag]));

export function isRaagId(raagId: string): boolean {
  return RAAGS_BY_ID.has(raagId);
}

export function getRaag(raagId: string): Raag {
  const raag = RAAGS_BY_ID.get(raagId);
  if (!raag) throw new Error(`Unknown raagId "${raagId}"`);
  return raag;
}
