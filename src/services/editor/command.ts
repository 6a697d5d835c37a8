import type { Composition, MatraRange } from '../../music/model';
import type { SoundUnit, Unit } from '../../music/units';
import { formatCount } from '../../utils/numbers';
import { mapResult, type Result } from '../../utils/result';
import type { CursorTarget, EditorState, KeypadState } from './editorState';

/** The wording of the question that precedes a loss of notes. */
export interface LossQuestion {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
}

/** The state that a command asks for. Omitted fields stay as they are. */
export interface Edit {
  readonly composition: Composition;
  readonly cursor?: CursorTarget;
  readonly selection?: MatraRange | null;
  /** Required only when a layer is removed. Added layers get their ids from the dispatcher. */
  readonly layerIds?: readonly number[];
  readonly keypad?: Partial<KeypadState>;
  /** Consecutive edits with the same key, such as a slider drag, share one undo step. */
  readonly mergeKey?: string;
  /** Set when the purpose is to move notes, so a stroke that only changes position is not lost. */
  readonly movesNotes?: boolean;
  /** The units that the user selected for replacement or removal. They need no confirmation. */
  readonly targetUnits?: readonly Unit[];
  readonly describeLoss?: (lostStrokes: readonly SoundUnit[]) => LossQuestion;
}

interface Alternative {
  readonly label: string;
  readonly command: Command;
}

/** A pure function. Its `alternatives` are offered beside a refusal or a loss question. */
export type Command = (
  state: EditorState,
) => Result<Edit> & { readonly alternatives?: readonly Alternative[] };

export function createEdit(
  result: Result<Composition>,
  options: Omit<Edit, 'composition'> = {},
): Result<Edit> {
  return mapResult(result, (composition) => ({ ...options, composition }));
}

/** A `describeLoss` for removing `subject`, such as "layer 2". */
export function describeRemoval(subject: string): Edit['describeLoss'] {
  return (lostStrokes) => ({
    title: `Remove ${subject}?`,
    message: `It has ${formatCount(lostStrokes.length, 'note')}.`,
    confirmLabel: 'Remove',
  });
}
