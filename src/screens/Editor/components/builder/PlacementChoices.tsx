import { shallow } from 'zustand/shallow';
import { AppText } from '../../../../components/ui/AppText';
import { ChoiceCard } from '../../../../components/ui/ChoiceCard';
import { Field } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { PagedItems } from '../../../../components/ui/PagedItems';
import { ScrollRow } from '../../../../components/ui/ScrollRow';
import { formatMatras, locateGridTick } from '../../../../music/model';
import {
  describeMatra,
  describePosition,
  type LandingTarget,
  type Placement,
} from '../../../../music/tihai';
import { capitalizeWord } from '../../../../utils/strings';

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
