import { z } from 'zod';
import type { Composition } from '../../music/model';
import { createFailure, type Result } from '../../utils/result';
import { decodeComposition, FORMAT_VERSION } from './compositionFormat';
import { upgradeCompositionV1 } from './v1/upgrade';

export const NEWER_VERSION_REASON = 'Made with a newer version';

export const versionSchema = z.int().min(1);

/** Upgrades the JSON of a file or a record from `version` to FORMAT_VERSION, then decodes it. */
export function decodeVersionedComposition(json: unknown, version: number): Result<Composition> {
  if (version > FORMAT_VERSION) return createFailure(NEWER_VERSION_REASON);
  if (version === FORMAT_VERSION) return decodeComposition(json);
  const upgraded = upgradeCompositionV1(json);
  return upgraded.ok ? decodeVersionedComposition(upgraded.value, 2) : upgraded;
}
