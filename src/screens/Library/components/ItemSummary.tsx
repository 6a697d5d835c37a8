import { StyleSheet, View } from 'react-native';
import { createMarkArcs, TaalRing } from '../../../components/notation/TaalRing';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { IconTile } from '../../../components/ui/IconTile';
import { layout } from '../../../constants/layout';
import { colors, spacing } from '../../../constants/theme';
import { describeSetup } from '../../../music/model';
import { formatDay } from '../../../services/dates';
import type { CompositionSummary } from '../../../services/library/summary';

interface ItemSummaryProps {
  readonly summary: CompositionSummary;
}

function Thumbnail({ summary: { type, landingTurn, verdict } }: ItemSummaryProps) {
  if (type === 'surmalika') return <IconTile icon="musical-notes" color={colors.surmalika} />;
  if (type === 'palta') return <IconTile icon="repeat" color={colors.sam} />;
  if (landingTurn === null) return <IconTile icon="pencil" color={colors.accentText} />;
  const landing = { turn: landingTurn, color: verdict.tone === 'pass' ? colors.sam : colors.fail };
  return <TaalRing size={50} arcs={createMarkArcs(landingTurn)} landing={landing} />;
}

export function ItemSummary({ summary }: ItemSummaryProps) {
  return (
    <>
      <Thumbnail summary={summary} />
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {summary.title}
        </AppText>
        <AppText variant="detail">{describeSetup(summary)}</AppText>
        <View style={[layout.wrapRow, styles.status]}>
          {summary.bestBpm === null ? (
            <Badge {...summary.verdict} />
          ) : (
            <Badge tone="warning" icon="trending-up" label={`Best ${summary.bestBpm} BPM`} />
          )}
          <AppText variant="caption">{formatDay(summary.updatedAt)}</AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: 28 },
  status: { justifyContent: 'space-between', marginTop: spacing.small },
});
