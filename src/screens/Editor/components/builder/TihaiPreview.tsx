import { memo, useDeferredValue } from 'react';
import { NotationPreview } from '../../../../components/notation/NotationPreview';
import { AppText } from '../../../../components/ui/AppText';
import { useSheetContentWidth } from '../../../../components/ui/Sheet';
import type { Playhead } from '../../../../hooks/usePlayback';
import { findWrittenRange, getPart, type MatraInterval } from '../../../../music/model';
import {
  describeSum,
  findCheckedTihai,
  formatPhraseAndGap,
  type WrittenTihai,
} from '../../../../music/tihai';
import { clampNumber } from '../../../../utils/numbers';

const MAX_LEAD_UP_MATRA_COUNT = 8;
const FIRST_PAINT_MATRA_COUNT = 24;
const MAX_SHOWN_MATRA_COUNT = 96;

/** The tihai with the last of its part's earlier notes, which lead up to it. */
export function getPreviewRange({ composition, range }: WrittenTihai): MatraInterval {
  const part = getPart(composition.sections, range.partIndex);
  const firstIndex = part.startIndex + (findWrittenRange(part.sections)?.startIndex ?? 0);
  return {
    startIndex: Math.max(firstIndex, range.startIndex - MAX_LEAD_UP_MATRA_COUNT),
    endIndex: range.endIndex,
  };
}

interface TihaiPreviewProps {
  readonly built: WrittenTihai;
  readonly playhead: Playhead;
}

export const TihaiPreview = memo(function TihaiPreview({ built, playhead }: TihaiPreviewProps) {
  const tihai = findCheckedTihai(built);
  const range = getPreviewRange(built);
  const shownCount = useDeferredValue(
    clampNumber(range.endIndex - range.startIndex, FIRST_PAINT_MATRA_COUNT, MAX_SHOWN_MATRA_COUNT),
    FIRST_PAINT_MATRA_COUNT,
  );
  const width = useSheetContentWidth();
  const sum = tihai && describeSum(tihai);
  return (
    <>
      <NotationPreview
        composition={built.composition}
        range={range}
        initialWidth={width}
        maxMatraCount={shownCount}
        tihaiMarks={tihai ? [tihai.marks] : []}
        playhead={playhead}
      />
      {sum && (
        <AppText variant="detail" isCentered>
          {`${formatPhraseAndGap(tihai)}\n${sum.equation}${sum.remark}`}
        </AppText>
      )}
    </>
  );
});
