import { StyleSheet, View } from 'react-native';
import { TaalRing } from '../../../../components/notation/TaalRing';
import { AppText } from '../../../../components/ui/AppText';
import { PassBadge } from '../../../../components/ui/Badge';
import { StatTile } from '../../../../components/ui/StatTile';
import { layout } from '../../../../constants/layout';
import { colors, spacing } from '../../../../constants/theme';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import {
  formatMatras,
  getCycleFraction,
  locateTick,
  TICKS_PER_MATRA,
  type PerformedTick,
} from '../../../../music/model';
import {
  describeLanding,
  describeRepeats,
  formatPosition,
  formatTihaiSum,
  formatVerdictHeadline,
  listPhraseRanges,
  type TihaiCheck,
} from '../../../../music/tihai';

function LandingRing({ check: { landing, reading, status } }: { readonly check: TihaiCheck }) {
  const isNarrow = useIsNarrow();
  const { taal } = landing.location;
  // Turns are counted back from the landing, in the taal where it falls.
  const convertToTurn = (tick: PerformedTick) =>
    getCycleFraction(landing.location) +
    Math.min(0, tick - landing.tick) / (taal.matras * TICKS_PER_MATRA);
  const arcs = (reading ? listPhraseRanges(reading) : []).map(({ startTick, endTick }) => ({
    startTurn: convertToTurn(startTick),
    endTurn: convertToTurn(endTick),
  }));
  return (
    <TaalRing
      size={isNarrow ? 148 : 184}
      taal={taal}
      arcs={arcs}
      landing={{
        turn: convertToTurn(landing.tick),
        color: status === 'pass' ? colors.sam : colors.fail,
      }}
    >
      {!isNarrow && (
        <AppText variant="control" isCentered style={styles.taalName}>
          {taal.name}
        </AppText>
      )}
      <AppText variant="caption" isCentered allowFontScaling={false}>
        {taal.matras}
        {isNarrow ? '\n' : ' '}matras
      </AppText>
    </TaalRing>
  );
}

export function TihaiVerdict({ check }: { readonly check: TihaiCheck }) {
  const { reading, landing, timeline } = check;
  return (
    <>
      <View style={layout.row}>
        <LandingRing check={check} />
        <View aria-live="polite" style={styles.summary}>
          <PassBadge hasPassed={check.status === 'pass'} testID="checker-verdict" />
          <AppText variant="heading">{formatVerdictHeadline(check)}</AppText>
          <AppText variant="detail">
            {describeLanding(check)} {reading && describeRepeats(check, reading)}
          </AppText>
        </View>
      </View>
      <View style={layout.stretchRow}>
        <StatTile
          label="Phrase P"
          value={reading ? formatMatras(reading.phraseTicks) : '–'}
          testID="checker-p"
        />
        <StatTile
          label="Gap G"
          value={reading ? formatMatras(reading.gapTicks) : '–'}
          testID="checker-g"
        />
        <StatTile
          label="Start"
          value={reading ? formatPosition(locateTick(timeline, reading.startTick)) : '–'}
          testID="checker-start"
        />
        <StatTile
          label="Landing"
          value={formatPosition(landing.location)}
          color={landing.missTicks === 0 ? colors.sam : colors.fail}
          testID="checker-landing"
        />
      </View>
      {reading && (
        <View>
          <AppText variant="control" isCentered color={colors.secondaryText}>
            R = {formatTihaiSum(check, reading)}
          </AppText>
          <AppText variant="caption" isCentered>
            {landing.rule === 'lastStroke'
              ? 'Counting each closing stroke with the gap'
              : 'Three phrases and two gaps'}
          </AppText>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, alignItems: 'flex-start', gap: spacing.hair },
  taalName: { maxWidth: 80 },
});
