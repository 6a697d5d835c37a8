import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { TaalRing } from '../../../../components/notation/TaalRing';
import { AppText } from '../../../../components/ui/AppText';
import { PassBadge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { LiveRegion } from '../../../../components/ui/LiveRegion';
import { layout } from '../../../../constants/layout';
import { colors, spacing } from '../../../../constants/theme';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import {
  getCycleFraction,
  TICKS_PER_MATRA,
  type PerformedTick,
  type UnitAddress,
} from '../../../../music/model';
import {
  describeTihai,
  formatHeadline,
  getLandingTick,
  type Finding,
  type Tihai,
} from '../../../../music/tihai';

interface TihaiVerdictProps {
  readonly tihai: Tihai;
  /** The most important one, which takes the place of the description. */
  readonly finding: Finding | undefined;
  readonly onJump: (address: UnitAddress) => void;
}

const LandingRing = memo(function LandingRing({ tihai }: { readonly tihai: Tihai }) {
  const { landing, reading } = tihai;
  const isNarrow = useIsNarrow();
  const { taal } = landing.location;
  const landingTick = getLandingTick(reading, landing.rule);
  // Turns are counted back from the landing, in the taal where it falls.
  const convertToTurn = (tick: PerformedTick) =>
    getCycleFraction(landing.location) +
    Math.min(0, tick - landingTick) / (taal.matras * TICKS_PER_MATRA);
  // A tihai longer than an avartan spirals inward.
  const hasRoomForName =
    !isNarrow && convertToTurn(landingTick) - convertToTurn(reading.phrases[0].startTick) <= 1;
  return (
    <TaalRing
      size={isNarrow ? 128 : 152}
      taal={taal}
      arcs={reading.phrases.map(({ startTick, endTick }) => ({
        startTurn: convertToTurn(startTick),
        endTurn: convertToTurn(endTick),
      }))}
      landing={{
        turn: convertToTurn(landingTick),
        color: landing.missTicks === 0 ? colors.sam : colors.fail,
      }}
    >
      <AppText variant="badge" isCentered allowFontScaling={false} style={styles.taalName}>
        {hasRoomForName ? taal.name : taal.matras}
      </AppText>
    </TaalRing>
  );
});

export function TihaiVerdict({ tihai, finding, onJump }: TihaiVerdictProps) {
  const headline = formatHeadline(tihai);
  const description = describeTihai(tihai);
  const address = finding?.address;
  return (
    <View style={layout.row}>
      <LandingRing tihai={tihai} />
      <LiveRegion message={headline} style={styles.summary}>
        <View style={[layout.wrapRow, styles.badgeRow]}>
          <PassBadge tone={tihai.verdict.tone} testID="checker-verdict" />
          {address && <Button variant="outline" label="Show" onPress={() => onJump(address)} />}
        </View>
        <AppText variant="heading">{headline}</AppText>
        {finding && (
          <AppText variant="detail" testID="checker-warning">
            {finding.message}
          </AppText>
        )}
        {description !== '' && <AppText variant="detail">{description}</AppText>}
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, gap: spacing.hair },
  taalName: { maxWidth: 72 },
  badgeRow: { justifyContent: 'space-between' },
});
