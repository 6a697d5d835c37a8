import taalRecords from './taals.json';
import { getItemAt, repeatItem } from '../../utils/arrays';
import { parseBolCells, type Unit } from '../units';

export interface Taal {
  readonly id: string;
  readonly name: string;
  readonly devanagari: string;
  readonly aliases: readonly string[];
  readonly matras: number;
  readonly vibhags: readonly number[];
  /** One per vibhag: "X", "0" or a tali number. */
  readonly markers: readonly string[];
  /** One per matra: the marker on a vibhag's first matra, otherwise null. */
  readonly matraMarkers: readonly (string | null)[];
  /** One unit array per matra. */
  readonly theka: readonly (readonly Unit[])[];
}

export type Accent = 'sam' | 'tali' | 'khali';

export const TAALS: readonly Taal[] = taalRecords.map((record) => ({
  ...record,
  matraMarkers: record.vibhags.flatMap((matraCount, vibhagIndex) => [
    getItemAt(record.markers, vibhagIndex),
    ...repeatItem(null, matraCount - 1),
  ]),
  theka: parseBolCells(record.theka),
}));

const TAALS_BY_ID = new Map(TAALS.map((taal) => [taal.id, taal]));

export function isTaalId(taalId: string): boolean {
  return TAALS_BY_ID.has(taalId);
}

export function getTaal(taalId: string): Taal {
  const taal = TAALS_BY_ID.get(taalId);
  if (!taal) throw new Error(`Unknown taalId "${taalId}"`);
  return taal;
}

/** `matraNumber` is 1-based. Matra 1 is sam even where its marker is khali, as in rupak. */
export function getAccent(taal: Taal, matraNumber: number): Accent | null {
  if (matraNumber === 1) return 'sam';
  const marker = taal.matraMarkers[matraNumber - 1];
  if (!marker) return null;
  return marker === '0' ? 'khali' : 'tali';
}

/** The first khali other than sam, or null if the taal has none. */
export function findKhaliMatra(taal: Taal): number | null {
  const index = taal.matraMarkers.indexOf('0', 1);
  return index < 0 ? null : index + 1;
}
