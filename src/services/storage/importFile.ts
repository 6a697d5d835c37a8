// Identifies a picked or opened file. Sizes are checked before contents throughout.
import { z } from 'zod';
import type { Composition } from '../../music/model';
import { isTextExport } from '../../music/text';
import { createFailure, createSuccess, mapResult, type Result } from '../../utils/result';
import type { IncomingFile } from '../appServices';
import {
  BACKUP_KIND,
  BACKUP_LIMIT_RULE,
  decodeBackup,
  MAX_BACKUP_BYTE_LENGTH,
  type Backup,
} from './backupFile';
import { FORMAT_VERSION } from './compositionFormat';
import { parseJson } from './json';
import { decodeVersionedComposition, NEWER_VERSION_REASON, versionSchema } from './migrations';
import { findLimitViolation } from './storageLimits';

type ImportedContent =
  | { readonly kind: 'composition'; readonly composition: Composition }
  | { readonly kind: 'backup'; readonly backup: Backup };

const MAX_COMPOSITION_BYTE_LENGTH = 2 * 1024 * 1024;

/** More arrays and objects than a backup of the largest size has. Each costs far more than its text. */
const MAX_CONTAINER_COUNT = 2_500_000;

const FOREIGN_FILE_REASON =
  'This is not an Aamad file. Choose a composition or a backup saved from Aamad (.json).';

const OVERSIZED_COMPOSITION = createFailure('This file is over 2 MB, more than any composition.');

const headerSchema = z
  .object({
    version: versionSchema.optional().catch(undefined),
    kind: z.unknown().optional(),
    raagId: z.unknown().optional(),
    taalId: z.unknown().optional(),
  })
  .catch({});

function hasTooManyContainers(text: string): boolean {
  // The brace of a kan is followed by a swara, so it does not match.
  const containerPattern = /\[|\{\s*["}]/g;
  let count = 0;
  while (count <= MAX_CONTAINER_COUNT && containerPattern.test(text)) count++;
  return count > MAX_CONTAINER_COUNT;
}

function describeInvalidJson(text: string): string {
  if (text === '') return 'This file is empty.';
  if (isTextExport(text)) {
    return 'This is notation as text. Copy it, open a composition and choose Type or paste.';
  }
  return /^\{\s*"/.test(text)
    ? 'This file is damaged or was cut short. Ask for it to be sent again.'
    : FOREIGN_FILE_REASON;
}

function decodeContent(json: unknown, isOverCompositionSize: boolean): Result<ImportedContent> {
  const { version, kind, raagId, taalId } = headerSchema.parse(json);
  const isNewer = version !== undefined && version > FORMAT_VERSION;
  if (kind !== BACKUP_KIND && raagId === undefined && taalId === undefined) {
    // A later format may rename every field, and other apps' JSON may also have a `version`.
    return createFailure(
      isNewer ? `${NEWER_VERSION_REASON}, or not an Aamad file.` : FOREIGN_FILE_REASON,
    );
  }
  if (isNewer) return createFailure(NEWER_VERSION_REASON);
  if (version === undefined) {
    return createFailure('This file does not say which version of Aamad made it.');
  }
  if (kind === BACKUP_KIND) {
    return mapResult(decodeBackup(json), (backup) => ({ kind: 'backup', backup }));
  }
  if (isOverCompositionSize) return OVERSIZED_COMPOSITION;
  const composition = decodeVersionedComposition(json, version);
  if (!composition.ok) return composition;
  return (
    findLimitViolation(composition.value) ??
    createSuccess({ kind: 'composition', composition: composition.value })
  );
}

/** Reads a composition file or a backup. Rejects if `file` cannot be read. */
export async function readImportFile(file: IncomingFile): Promise<Result<ImportedContent>> {
  if (file.byteLength > MAX_BACKUP_BYTE_LENGTH) {
    return createFailure(
      `This file is too large. A composition file cannot be over 2 MB. ${BACKUP_LIMIT_RULE}`,
    );
  }
  // trim() also removes a byte-order mark.
  const text = (await file.readText()).trim();
  const isOverCompositionSize = file.byteLength > MAX_COMPOSITION_BYTE_LENGTH;
  if (isOverCompositionSize && !text.includes(BACKUP_KIND)) return OVERSIZED_COMPOSITION;
  if (hasTooManyContainers(text)) return createFailure(BACKUP_LIMIT_RULE);
  const json = parseJson(text);
  return json === undefined
    ? createFailure(describeInvalidJson(text))
    : decodeContent(json, isOverCompositionSize);
}
