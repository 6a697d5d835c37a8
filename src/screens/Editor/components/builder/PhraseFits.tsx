import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { PagedItems } from '../../../../components/ui/PagedItems';
import { layout } from '../../../../constants/layout';
import {
  formatDuration,
  measureSpans,
  TICKS_PER_MATRA,
  type GridTick,
  type Span,
  type Ticks,
} from '../../../../music/model';
import {
  describeMatra,
  formatPhraseAndGap,
  getStepTicks,
  listPhraseFits,
  measureClosingStroke,
  type LandingTarget,
  type PhraseFit,
} from '../../../../music/tihai';

interface PhraseFitsProps {
  readonly target: LandingTarget;
  readonly startTick: GridTick;
  readonly phrase: readonly Span[];
  readonly onSelectGap: (gapTicks: Ticks) => void;
}

/** The P and G that land from a fixed start. Those that suit the current phrase can be tapped. */
export function PhraseFits({ target, startTick, phrase, onSelectGap }: PhraseFitsProps) {
  const closingTicks = measureClosingStroke(phrase) || TICKS_PER_MATRA;
  const overhangTicks = target.rule === 'lastStroke' ? closingTicks : 0;
  const fits = listPhraseFits(target, startTick, getStepTicks(phrase), overhangTicks);

  const renderFit = (fit: PhraseFit) =>
    fit.phraseTicks === measureSpans(phrase) ? (
      <Button
        variant="secondary"
        label={`Use ${formatPhraseAndGap(fit)}`}
        onPress={() => onSelectGap(fit.gapTicks)}
      />
    ) : (
      <Badge tone="neutral" icon="musical-note" label={formatPhraseAndGap(fit)} />
    );

  return (
    <>
      <AppText variant="detail">
        {fits.length > 0
          ? 'These phrase lengths and gaps reach'
          : 'No phrase in this pulse reaches'}{' '}
        {describeMatra(target.landingMatra)} within two cycles
        {overhangTicks > 0 && `, with a last stroke of ${formatDuration(overhangTicks)}`}.
      </AppText>
      <View style={layout.wrapRow}>
        <PagedItems items={fits} renderItem={renderFit} />
      </View>
    </>
  );
}
