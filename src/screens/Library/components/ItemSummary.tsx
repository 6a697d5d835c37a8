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

const TYPE_ICONS = {
  tihai: { icon: 'pencil', color: colors.accentText },
  surmalika: { icon: 'musical-notes', color: colors.surmalika },
  palta: { icon: 'repeat', color: colors.sam },
} as const;

export interface ItemSummaryProps {
  readonly summary: CompositionSummary;
  readonly today: number;
  readonly isNarrow: boolean;
}

function renderThumbnail({ type, landingTurn, verdict }: CompositionSummary, size: number) {
  if (type !== 'tihai' || landingTurn === null) {
    return <IconTile {...TYPE_ICONS[type]} size={size} />;
  }
  const landing = { turn: landingTurn, color: verdict?.tone === 'fail' ? colors.fail : colors.sam };
  return <TaalRing size={size} arcs={createMarkArcs(landingTurn)} landing={landing} />;
}

function renderBadge({ bestBpm, verdict }: CompositionSummary) {
  if (bestBpm === null) return verdict && <Badge {...verdict} />;
  return <Badge tone="warning" icon="trending-up" label={`Best ${bestBpm} BPM`} />;
}

export function ItemSummary({ summary, today, isNarrow }: ItemSummaryProps) {
  return (
    <>
      {renderThumbnail(summary, isNarrow ? 38 : 50)}
      <View style={layout.fill}>
        <AppText variant="strong" numberOfLines={2} style={styles.title}>
          {summary.title}
        </AppText>
        <AppText variant="detail">{describeSetup(summary)}</AppText>
        {summary.opening.length > 0 && <OpeningNotes opening={summary.opening} />}
        <View style={[layout.wrapRow, styles.status]}>
          {renderBadge(summary)}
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
