import { getPart, listParts, type Composition } from '../../music/model';
import { analyzeComposition, getVerdictAt, type TihaiMarks, type Verdict } from '../../music/tihai';
import { memoizeByIdentity } from '../../utils/memoize';
import type { EditorState } from './editorState';

/** The verdict at the cursor, with the marks and badges of the piece. */
export interface LiveVerdict extends Verdict {
  readonly marks: readonly TihaiMarks[];
  /** Each part's badge, by the index of the section that begins the part. */
  readonly partVerdicts: ReadonlyMap<number, Verdict | null>;
  /** Only the parts below this index are checked. Infinity once the whole piece is. */
  readonly partLimit: number;
}

type VerdictInput = Pick<EditorState, 'composition' | 'cursor' | 'selection'>;

export const UNCHECKED: LiveVerdict = {
  tone: 'neutral',
  label: 'Checking',
  marks: [],
  partVerdicts: new Map(),
  partLimit: 0,
};

const getPartVerdicts = memoizeByIdentity(
  (composition: Composition) =>
    new Map(
      analyzeComposition(composition).parts.map(({ verdict }, partIndex) => [
        getPart(composition.sections, partIndex).sectionIndex,
        verdict,
      ]),
    ),
);

/** Leaves out whatever a part from `partLimit` onwards could change. */
function computePartialVerdict(input: VerdictInput, partLimit: number): LiveVerdict {
  const { cursor, selection } = input;
  // One more part is read, because a tihai may run on into it.
  const readParts = listParts(input.composition.sections).slice(0, partLimit + 1);
  const composition = {
    ...input.composition,
    sections: readParts.flatMap(({ sections }) => sections),
  };
  const tihais = analyzeComposition(composition)
    .parts.slice(0, partLimit)
    .flatMap((part) => part.tihais);
  // A surmalika's label counts the notes of the whole piece, and so does "No tihai yet".
  const isVerdictKnown =
    composition.type === 'tihai' && tihais.length > 0 && !selection && cursor.partIndex < partLimit;
  return {
    ...(isVerdictKnown ? getVerdictAt(composition, cursor, null) : UNCHECKED),
    marks: tihais.map(({ marks }) => marks),
    partVerdicts: new Map([...getPartVerdicts(composition)].slice(0, partLimit)),
    partLimit,
  };
}

/** Parts are memoised, so a call with a larger `partLimit` analyses only the added ones. */
export function computeLiveVerdict(input: VerdictInput, partLimit: number): LiveVerdict {
  const { composition, cursor, selection } = input;
  if (partLimit < listParts(composition.sections).length) {
    return computePartialVerdict(input, partLimit);
  }
  return {
    ...getVerdictAt(composition, cursor, selection),
    marks: analyzeComposition(composition).marks,
    partVerdicts: getPartVerdicts(composition),
    partLimit: Infinity,
  };
}
