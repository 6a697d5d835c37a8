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
import { OpeningNotes } from './OpeningNotes';

interface SummaryProps {
  readonly summary: CompositionSummary;
}

function Thumbnail({ summary: { type, landingTurn, verdict } }: SummaryProps) {
  if (type === 'surmalika') return <IconTile icon="musical-notes" color={colors.surmalika} />;
  if (type === 'palta') return <IconTile icon="repeat" color={colors.sam} />;
  if (landingTurn === null) return <IconTile icon="pencil" color={colors.accentText} />;
  const landing = { turn: landingTurn, color: verdict?.tone === 'fail' ? colors.fail : colors.sam };
  return <TaalRing size={50} arcs={createMarkArcs(landingTurn)} landing={landing} />;
}

function StatusBadge({ summary: { bestBpm, verdict } }: SummaryProps) {
  if (bestBpm === null) return verdict && <Badge {...verdict} />;
  return <Badge tone="warning" icon="trending-up" label={`Best ${bestBpm} BPM`} />;
}

export function ItemSummary({ summary, today }: SummaryProps & { readonly today: number }) {
  return (
    <>
      <Thumbnail summary={summary} />
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {summary.title}
        </AppText>
        <AppText variant="detail">{describeSetup(summary)}</AppText>
        {summary.opening.length > 0 && <OpeningNotes opening={summary.opening} />}
        <View style={[layout.wrapRow, styles.status]}>
          <StatusBadge summary={summary} />
          <AppText variant="caption" style={styles.date}>
            {formatDay(summary.updatedAt, today)}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingRight: 28 },
  status: { marginTop: spacing.hair },
  date: { marginLeft: 'auto' },
});
