import { memo, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { countLayers } from '../../../music/model';
import type { Insertion } from '../../../music/text';
import { formatCount } from '../../../utils/numbers';
import { NotationPreview } from '../../notation/NotationPreview';
import { Field } from '../../ui/Field';
import { useSheetContentWidth } from '../../ui/Sheet';

const FIRST_CELL_COUNT = 8;
const MAX_CELL_COUNT = 96;
const FULL_PREVIEW_DELAY_MS = 300;

const MemoizedPreview = memo(NotationPreview);

/** Draws the first row at once and the rest afterwards, since they start below the screen. */
export function InsertionPreview({ insertion }: { readonly insertion: Insertion }) {
  const [cellCount, setCellCount] = useState(FIRST_CELL_COUNT);
  const { composition, range } = useDeferredValue(insertion);
  const width = useSheetContentWidth();

  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setCellCount(MAX_CELL_COUNT)),
      FULL_PREVIEW_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, []);

  return (
    <Field
      label={`Preview · ${formatCount(insertion.range.endIndex - insertion.range.startIndex, 'matra')}`}
    >
      <MemoizedPreview
        composition={composition}
        range={range}
        initialWidth={width}
        maxMatraCount={Math.ceil(cellCount / countLayers(composition.sections))}
      />
    </Field>
  );
}
