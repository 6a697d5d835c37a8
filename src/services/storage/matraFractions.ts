// Files hold matras and fractions, so the tick resolution can change without a migration.

import { z } from 'zod';
import { findGreatestCommonDivisor, TICKS_PER_MATRA, type Ticks } from '../../music/model';

/** "8" or "17/2". */
export function encodeMatras(ticks: Ticks): string {
  const divisor = findGreatestCommonDivisor(ticks, TICKS_PER_MATRA);
  return divisor === TICKS_PER_MATRA
    ? `${ticks / divisor}`
    : `${ticks / divisor}/${TICKS_PER_MATRA / divisor}`;
}

function decodeMatras(text: string): Ticks {
  const [numerator, denominator = 1] = text.split('/');
  return (Number(numerator) * TICKS_PER_MATRA) / Number(denominator);
}

export const matrasSchema = z
  .string()
  .regex(/^\d{1,9}(\/\d{1,4})?$/)
  .transform(decodeMatras)
  .pipe(z.int());
