import {
  buildDrillSheet,
  buildTihai,
  createBuildRequest,
  offerWays,
  type BuildOptions,
  type Way,
} from '../../../music/tihai';
import { getItemAt } from '../../../utils/arrays';
import { mapResult } from '../../../utils/result';
import type { Command } from '../command';
import { getCursorAfter } from '../editorState';

/** Writes `way` as a new part, from the same matra. */
function writeOnNewLine(options: BuildOptions, way: Way): Command {
  return (state) => {
    const lineOptions = { ...options, phrase: way.phrase, destination: 'new-line' } as const;
    const request = createBuildRequest(state.composition, lineOptions);
    if (!request.ok) return request;
    const offer = offerWays(request.value, way);
    return offer.ok ? writeBuiltTihai(lineOptions, offer.value.defaultWay)(state) : offer;
  };
}

export function writeBuiltTihai(options: BuildOptions, way: Way): Command {
  return (state) => {
    const request = createBuildRequest(state.composition, options);
    if (!request.ok) return request;
    const edit = mapResult(buildTihai(request.value, way), ({ composition, range }) => ({
      composition,
      cursor: getCursorAfter(composition, range),
      selection: null,
    }));
    return edit.ok && !request.value.isNewPart
      ? { ...edit, alternatives: [{ label: 'Keep both', command: writeOnNewLine(options, way) }] }
      : edit;
  };
}

export function writeDrillSheet(options: BuildOptions): Command {
  return (state) => {
    const request = createBuildRequest(state.composition, options);
    if (!request.ok) return request;
    return mapResult(buildDrillSheet(request.value), ({ composition, lines }) => {
      const { partIndex, layerIndex, startIndex } = getItemAt(lines, 0).range;
      return {
        composition,
        cursor: { partIndex, layerIndex, matraIndex: startIndex },
        selection: null,
      };
    });
  };
}
