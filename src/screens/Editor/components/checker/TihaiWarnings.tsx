import { AppText } from '../../../../components/AppText';
import { Notice } from '../../../../components/Notice';
import { countLayers, type UnitAddress } from '../../../../music/grid';
import { formatCount } from '../../../../music/numbers';
import { MAX_CHECKED_STROKE_COUNT, type TihaiCheck } from '../../../../music/tihai/check';
import type { RepeatDifference } from '../../../../music/tihai/reading';
import { describeDifference } from '../../../../music/tihai/verdict';
import { locateTick } from '../../../../music/timeline';

const MAX_LISTED_DIFFERENCE_COUNT = 3;

interface TihaiWarningsProps {
  readonly check: TihaiCheck;
  readonly onJump: (address: UnitAddress) => void;
}

/** What was read, and where the repeats differ. */
export function TihaiWarnings({ check, onJump }: TihaiWarningsProps) {
  const { scope, timeline } = check;
  const differences = check.reading?.differences ?? [];
  const unlistedCount = differences.length - MAX_LISTED_DIFFERENCE_COUNT;
  const isSelection = 'startIndex' in scope;

  function jumpToDifference({ tick, actual }: RepeatDifference): void {
    onJump({
      layerIndex: scope.layerIndex,
      matraIndex: locateTick(timeline, tick).matraIndex,
      unitIndex: actual?.unitIndex ?? 0,
    });
  }

  return (
    <>
      {isSelection && (
        <Notice
          message={`Checking the ${formatCount(scope.endIndex - scope.startIndex, 'selected matra')}.`}
        />
      )}
      {!isSelection && countLayers(timeline.sections) > 1 && (
        <Notice
          message={`Checking layer ${scope.layerIndex + 1}. Tap a matra in another layer to check that one.`}
        />
      )}
      {check.reading?.source === 'user' && (
        <Notice message="The start, P and G are the ones you set under Read as." />
      )}
      {check.isTruncated && (
        <Notice
          message={`Only the last ${MAX_CHECKED_STROKE_COUNT} strokes were read. For a longer tihai, use Read as.`}
        />
      )}
      {differences.slice(0, MAX_LISTED_DIFFERENCE_COUNT).map((difference) => (
        <Notice
          key={difference.tick}
          tone="warning"
          message={describeDifference(check, difference)}
          action={{ label: 'Show', onPress: () => jumpToDifference(difference) }}
        />
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption">
          and {formatCount(unlistedCount, 'more difference')}, flagged on the grid
        </AppText>
      )}
    </>
  );
}
