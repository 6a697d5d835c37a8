import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { ChoiceCard } from '../../../../components/ui/ChoiceCard';
import { Field } from '../../../../components/ui/Field';
import { ScrollRow } from '../../../../components/ui/ScrollRow';
import { spacing } from '../../../../constants/theme';
import { useHasPainted } from '../../../../hooks/useHasPainted';
import { areWaysEqual, type BuildRequest, type Way } from '../../../../music/tihai';
import { describeWay } from './describeWay';

const FIRST_PAINT_WAY_COUNT = 4;

interface WayCardProps {
  readonly way: Way;
  readonly title: string;
  readonly detail: string;
  readonly isSelected: boolean;
  readonly onSelect: (way: Way) => void;
}

/** Compared by value, because each solve returns new objects for the same ways. */
const WayCard = memo(function WayCard({ way, title, detail, isSelected, onSelect }: WayCardProps) {
  return (
    <ChoiceCard isSelected={isSelected} onPress={() => onSelect(way)}>
      <AppText variant="strong">{title}</AppText>
      <AppText variant="detail">{detail}</AppText>
    </ChoiceCard>
  );
}, isDeepEqual);

interface WayChoicesProps {
  readonly request: BuildRequest;
  readonly aimName: string;
  readonly ways: readonly Way[];
  readonly selected: Way;
  readonly onSelect: (way: Way) => void;
}

export function WayChoices({ request, aimName, ways, selected, onSelect }: WayChoicesProps) {
  const mountedWays = useHasPainted() ? ways : ways.slice(0, FIRST_PAINT_WAY_COUNT);
  const lacksLastStroke =
    request.target.rule === 'lastStroke' && ways.every(({ rule }) => rule === 'phraseEnd');
  return (
    <Field label={`Ways to land on ${aimName}`}>
      <View style={styles.bleed}>
        <ScrollRow>
          {mountedWays.map((way, index) => (
            <WayCard
              key={index}
              {...describeWay(request, way)}
              way={way}
              isSelected={areWaysEqual(way, selected)}
              onSelect={onSelect}
            />
          ))}
          <View style={styles.endMargin} />
        </ScrollRow>
      </View>
      {lacksLastStroke && (
        <AppText variant="detail">
          No division holds this rhythm with its last stroke on {aimName}, so these ways end there.
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  // The row runs to the sheet's edge, so part of the next card always shows.
  bleed: { marginRight: -spacing.notation },
  endMargin: { width: spacing.small },
});
