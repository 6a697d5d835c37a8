import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { ChoiceCard } from '../../../../components/ui/ChoiceCard';
import { PagedItems } from '../../../../components/ui/PagedItems';
import { Stepper } from '../../../../components/ui/Stepper';
import { layout } from '../../../../constants/layout';
import {
  DIVISIONS,
  isDivision,
  SPEED_NAMES,
  TICKS_PER_MATRA,
  type Division,
  type GridTick,
} from '../../../../music/model';
import {
  describeMatra,
  formatPhraseAndGap,
  listPhraseFits,
  measurePulse,
  type BuildRequest,
  type PhraseFit,
} from '../../../../music/tihai';
import { formatCount } from '../../../../utils/numbers';
import { capitalizeWord } from '../../../../utils/strings';

interface PhraseFitsProps {
  readonly request: BuildRequest;
  readonly startTick: GridTick;
  readonly onSelect: (fit: PhraseFit, division: Division) => void;
}

/** The P and G that land from a fixed start, at a speed that the user chooses. */
export function PhraseFits({ request, startTick, onSelect }: PhraseFitsProps) {
  const [noteCount, setNoteCount] = useState(
    TICKS_PER_MATRA / measurePulse(request.material.phrase),
  );
  const division = isDivision(noteCount) ? noteCount : 1;
  const slotTicks = TICKS_PER_MATRA / division;
  const fits = listPhraseFits(request.target, startTick, slotTicks);
  const landing = describeMatra(request.target.landingMatra);

  const renderFit = (fit: PhraseFit) => (
    <ChoiceCard onPress={() => onSelect(fit, division)}>
      <AppText variant="strong">{formatPhraseAndGap(fit)}</AppText>
      <AppText variant="detail">{formatCount(fit.phraseTicks / slotTicks, 'note')}</AppText>
    </ChoiceCard>
  );
  return (
    <>
      <Stepper
        label="Speed"
        value={division}
        valueText={capitalizeWord(SPEED_NAMES[division])}
        minimum={1}
        maximum={DIVISIONS.length}
        onChange={setNoteCount}
      />
      <View style={layout.wrapRow}>
        <PagedItems items={fits} renderItem={renderFit} />
      </View>
      <AppText variant="detail">
        {fits.length > 0
          ? `Pick one and fill its slots, ${division} to a matra, to land on ${landing}.`
          : `No phrase at this speed reaches ${landing} within two avartans.`}
      </AppText>
    </>
  );
}
