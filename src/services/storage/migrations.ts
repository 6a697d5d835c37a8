import type { Composition } from '../../music/model';
import { createFailure, type Result } from '../../utils/result';
import { decodeComposition, FORMAT_VERSION, parseWithSchema } from './compositionFormat';
import { compositionV1Schema, upgradeCompositionV1 } from './formatV1';

/** Upgrades the JSON of a file or a stored row from `version` to FORMAT_VERSION, then decodes it. */
export function decodeVersionedComposition(json: unknown, version: number): Result<Composition> {
  if (version > FORMAT_VERSION) return createFailure('Made with a newer version');
  if (version === FORMAT_VERSION) return decodeComposition(json);
  const parsed = parseWithSchema(compositionV1Schema, json);
  return parsed.ok ? decodeVersionedComposition(upgradeCompositionV1(parsed.value), 2) : parsed;
}
