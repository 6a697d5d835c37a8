import { getPartTitle, type Composition } from '../../../music/model';
import { getFoldState, type FoldInput, type PlacedPart } from '../../../music/notation';
import { getItemAt } from '../../../utils/arrays';
import { FoldButton } from './FoldButton';
import { NextSamCell } from './NextSamCell';

interface PartControlsProps extends PlacedPart, Pick<FoldInput, 'cursor'> {
  readonly composition: Composition;
  readonly onFoldChange: (partIndex: number, isFolded: boolean) => void;
}

/** In a piece with several parts: a part's fold button, and the cell for its next sam. */
export function PartControls(props: PartControlsProps) {
  const { part, rows, nextSamTop, composition, cursor, onFoldChange } = props;
  const partTitle = getPartTitle(composition, part);
  const foldState = getFoldState(part, rows, { sections: composition.sections, cursor });
  return (
    <>
      {foldState && (
        <FoldButton
          partIndex={part.partIndex}
          partTitle={partTitle}
          isFolded={foldState === 'folded'}
          rowTop={getItemAt(rows, 0).top}
          onChange={onFoldChange}
        />
      )}
      {nextSamTop !== null && (
        <NextSamCell
          partIndex={part.partIndex}
          aria-label={`Continue ${partTitle} from the next sam`}
          style={{ position: 'absolute', top: nextSamTop }}
        />
      )}
    </>
  );
}
