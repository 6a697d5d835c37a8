import { shallow } from 'zustand/shallow';
import { AppText } from '../../../../components/AppText';
import { ScrollRow } from '../../../../components/ScrollRow';
import { ChoiceCard } from '../../../../components/ChoiceCard';
import { Field } from '../../../../components/Field';
import { Notice } from '../../../../components/Notice';
import { PagedItems } from '../../../../components/PagedItems';
import { capitalizeWord } from '../../../../music/strings';
import type { Placement } from '../../../../music/tihai/design';
import type { LandingTarget } from '../../../../music/tihai/solver';
import { describeMatra, describePosition } from '../../../../music/tihai/verdict';
import { formatMatras } from '../../../../music/time';
import { locateGridTick } from '../../../../music/timeline';

interface PlacementChoicesProps {
  readonly target: LandingTarget;
  readonly placements: readonly Placement[];
  readonly selected: Placement;
  readonly onSelect: (placement: Placement) => void;
}

function describeGaps({ gapTicks, outerGapTicks }: Placement): string {
  if (outerGapTicks > 0) return `gaps ${formatMatras(gapTicks)}, ${formatMatras(outerGapTicks)}`;
  return gapTicks > 0 ? `gap ${formatMatras(gapTicks)}` : 'no gap';
}

export function PlacementChoices({
  target,
  placements,
  selected,
  onSelect,
}: PlacementChoicesProps) {
  const renderChoice = (placement: Placement) => (
    <ChoiceCard isSelected={shallow(placement, selected)} onPress={() => onSelect(placement)}>
      <AppText variant="strong">
        {capitalizeWord(describePosition(locateGridTick(target.sections, placement.startTick)))}
      </AppText>
      <AppText variant="detail">{describeGaps(placement)}</AppText>
    </ChoiceCard>
  );
  return (
    <Field label={`Ways to land on ${describeMatra(target.landingMatra)}`}>
      {placements.length > 0 ? (
        <ScrollRow>
          <PagedItems items={placements} renderItem={renderChoice} />
        </ScrollRow>
      ) : (
        <Notice message="This phrase cannot land. It must last at least one matra, and fit in the piece." />
      )}
    </Field>
  );
}
