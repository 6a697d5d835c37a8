import { createContext } from 'react';
import type { Verdict } from '../music/tihai';

/** Each part's badge, by the index of the section that begins the part. */
export type PartVerdicts = ReadonlyMap<number, Verdict | null>;

export const PartVerdictsContext = createContext<PartVerdicts>(new Map());
