import { AppText } from '../../../../components/ui/AppText';
import { Notice } from '../../../../components/ui/Notice';
import { countLayers, locateTick, type UnitAddress } from '../../../../music/model';
import {
  describeDifference,
  MAX_CHECKED_STROKE_COUNT,
  type RepeatDifference,
  type TihaiCheck,
} from '../../../../music/tihai';
import { formatCount } from '../../../../utils/numbers';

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
