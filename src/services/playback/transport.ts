// The editor's playback options, and the request that they make.
import { getPartTitle, type MatraInterval } from '../../music/model';
import type { PlayRequest } from '../../music/sound';
import { getCursorPart, listMutedLayers, type EditorState } from '../editor/editorState';

export interface TransportOptions {
  readonly isLooping: boolean;
  /** Plays the cursor's part instead of all parts. */
  readonly isPartOnly: boolean;
  readonly isWithGat: boolean;
  /** The selection when playback began. It outlasts the selection, so its notes can be edited. */
  readonly range: MatraInterval | null;
}

export const DEFAULT_TRANSPORT_OPTIONS: TransportOptions = {
  isLooping: false,
  isPartOnly: false,
  isWithGat: false,
  range: null,
};

export function buildPlayRequest(
  state: EditorState,
  { isLooping, isPartOnly, isWithGat, range }: TransportOptions,
): Omit<PlayRequest, 'accompaniment'> {
  return {
    composition: state.composition,
    mutedLayers: listMutedLayers(state),
    range: range ?? undefined,
    partIndex: isPartOnly && !range ? state.cursor.partIndex : undefined,
    isLooping,
    isWithGat,
  };
}

/** "Selection", "Taan 3" or "Whole piece". */
export function describeScope(state: EditorState, { range, isPartOnly }: TransportOptions): string {
  if (range) return 'Selection';
  return isPartOnly ? getPartTitle(state.composition, getCursorPart(state)) : 'Whole piece';
}
