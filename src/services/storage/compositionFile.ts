import { z } from 'zod';
import type { Composition } from '../../music/model';
import { createFailure, type Result } from '../../utils/result';
import type { IncomingFile } from '../appServices';
import { encodeComposition, FORMAT_VERSION } from './compositionFormat';
import { parseJson } from './json';
import { decodeVersionedComposition } from './migrations';

const MAX_FILE_BYTE_LENGTH = 2 * 1024 * 1024;

const versionSchema = z.object({ version: z.int().min(1) });

export function writeCompositionFile(composition: Composition): string {
  return `${JSON.stringify({ version: FORMAT_VERSION, ...encodeComposition(composition) })}\n`;
}

/** Checks the size, then the version, then the fields. Rejects if `file` cannot be read. */
export async function readCompositionFile(file: IncomingFile): Promise<Result<Composition>> {
  if (file.byteLength > MAX_FILE_BYTE_LENGTH) {
    return createFailure('This file is over 2 MB, more than any composition.');
  }
  // trim() also removes a byte-order mark.
  const text = (await file.readText()).trim();
  if (text === '') return createFailure('This file is empty.');
  const json = parseJson(text);
  if (json === undefined) {
    return createFailure('This is not a composition file (.json in UTF-8), or it was cut short.');
  }

  const header = versionSchema.safeParse(json);
  if (!header.success) {
    return createFailure('This is not an Aamad composition: it has no format version.');
  }

  return decodeVersionedComposition(json, header.data.version);
}
