import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { StatTile } from '../../../../components/ui/StatTile';
import { layout } from '../../../../constants/layout';
import { colors } from '../../../../constants/theme';
import { formatMatras } from '../../../../music/model';
import { describeSum, formatPosition, type Tihai } from '../../../../music/tihai';

/** P, G, the start and the landing, and the sum that relates them. */
export const TihaiFigures = memo(function TihaiFigures({ tihai }: { readonly tihai: Tihai }) {
  const { phraseTicks, gapTicks, start, landing } = tihai;
  const { equation, remark } = describeSum(tihai);
  return (
    <>
      <View style={layout.stretchRow}>
        <StatTile label="Phrase P" value={formatMatras(phraseTicks)} testID="checker-p" />
        <StatTile label="Gap G" value={formatMatras(gapTicks)} testID="checker-g" />
        <StatTile label="Start" value={formatPosition(start)} testID="checker-start" />
        <StatTile
          label="Landing"
          value={formatPosition(landing.location)}
          color={landing.missTicks === 0 ? colors.sam : colors.fail}
          testID="checker-landing"
        />
      </View>
      <AppText variant="detail" isCentered>
        <AppText variant="control" color={colors.secondaryText}>
          {equation}
        </AppText>
        {remark}
      </AppText>
    </>
  );
});
