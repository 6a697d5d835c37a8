import { createFailure, createSuccess, type Result } from '../../../utils/result';
import { capitalizeWord } from '../../../utils/strings';
import { isValidBol, MAX_BOL_LENGTH, PRIMARY_BOLS } from '../../units';
import { normalizeText } from '../clean/cleanLines';
import { EXACT_DICTIONARY } from './bolDictionary';

const MAX_CUSTOM_BOL_COUNT = 60;

/** Keeps the spelling of `input`. A bundled bol is accepted too, which brings its key forward. */
export function addCustomBol(customBols: readonly string[], input: string): Result<string[]> {
  const spelling = normalizeText(input).trim().toLowerCase();
  const bol = EXACT_DICTIONARY.get(spelling) ?? spelling;
  if (!isValidBol(bol)) {
    return createFailure(`Write the bol as 2 to ${MAX_BOL_LENGTH} letters, such as ghen or घें.`);
  }
  if (PRIMARY_BOLS.includes(bol) || customBols.includes(bol)) {
    return createFailure(`${capitalizeWord(spelling)} is already on the keypad.`);
  }
  if (customBols.length >= MAX_CUSTOM_BOL_COUNT) {
    return createFailure(`The keypad holds up to ${MAX_CUSTOM_BOL_COUNT} custom bols.`);
  }
  return createSuccess([...customBols, bol]);
}
