import { createFailure, createSuccess, type Result } from '../../utils/result';
import { capitalizeWord } from '../../utils/strings';
import { isValidBol, MAX_BOL_LENGTH, PRIMARY_BOLS, SECONDARY_BOLS } from '../units';
import { buildBolDictionary } from './bolWord';

const MAX_CUSTOM_BOL_COUNT = 60;

/** A variant spelling is stored as the bol it stands for, so exported text reads back the same. */
export function addCustomBol(customBols: readonly string[], input: string): Result<string[]> {
  const spelling = input.trim().toLowerCase();
  const bol = buildBolDictionary([]).get(spelling) ?? spelling;
  if (!isValidBol(bol)) {
    return createFailure(`Write the bol as 2 to ${MAX_BOL_LENGTH} Latin letters, such as ghen.`);
  }
  if ([...PRIMARY_BOLS, ...SECONDARY_BOLS, ...customBols].includes(bol)) {
    return createFailure(`${capitalizeWord(bol)} is already on the keypad.`);
  }
  if (customBols.length >= MAX_CUSTOM_BOL_COUNT) {
    return createFailure(`The keypad holds up to ${MAX_CUSTOM_BOL_COUNT} custom bols.`);
  }
  return createSuccess([...customBols, bol]);
}
