import type { Composition } from '../../music/model';
import { encodeComposition, FORMAT_VERSION } from './compositionFormat';

export function writeCompositionFile(composition: Composition): string {
  return `${JSON.stringify({ version: FORMAT_VERSION, ...encodeComposition(composition) })}\n`;
}
