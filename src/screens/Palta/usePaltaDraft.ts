import { useState } from 'react';
import { getRaag } from '../../music/catalog';
import type { Composition, PaltaDirection } from '../../music/model';
import { formatSeed, generatePalta, getDefaultGrouping, readSeed } from '../../music/palta';

interface PaltaFormValues {
  readonly raagId: string;
  readonly taalId: string;
  readonly seedText: string;
  readonly direction: PaltaDirection;
  /** Null follows the seed's length. */
  readonly chosenGrouping: number | null;
}

function getInitialValues({ raagId, taalId, paltaSpec }: Composition): PaltaFormValues {
  if (!paltaSpec) {
    return { raagId, taalId, seedText: 'SRG', direction: 'both', chosenGrouping: null };
  }
  const { seed, direction, grouping } = paltaSpec;
  return {
    raagId,
    taalId,
    seedText: formatSeed(seed),
    direction,
    chosenGrouping: grouping === getDefaultGrouping(seed.length) ? null : grouping,
  };
}

/** The palta form's values, and the palta that they would generate from `composition`. */
export function usePaltaDraft(composition: Composition) {
  const [values, setValues] = useState(() => getInitialValues(composition));
  const { raagId, taalId, direction } = values;
  const seed = readSeed(values.seedText, getRaag(raagId));
  const grouping = values.chosenGrouping ?? getDefaultGrouping(seed.ok ? seed.value.length : 0);
  const palta = seed.ok
    ? generatePalta({ ...composition, raagId, taalId }, { seed: seed.value, direction, grouping })
    : seed;
  const update = (changes: Partial<PaltaFormValues>) => setValues({ ...values, ...changes });
  return { ...values, seed, grouping, palta, update };
}

export type PaltaDraft = ReturnType<typeof usePaltaDraft>;
