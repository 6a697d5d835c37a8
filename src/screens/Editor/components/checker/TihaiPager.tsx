import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { IconButton } from '../../../../components/ui/IconButton';
import { layout } from '../../../../constants/layout';
import { colors, radii } from '../../../../constants/theme';
import { countLayers, getPartTitle } from '../../../../music/model';
import type { CheckerPage } from './useCheckerPage';

/** Names the tihai on show and turns to the others. A piece's only tihai needs neither. */
export function TihaiPager({
  composition,
  part,
  tihai,
  pageIndex,
  tihaiCount,
  turnPage,
}: CheckerPage) {
  if (tihaiCount === (tihai ? 1 : 0)) return null;
  const layer = tihai && countLayers(part.sections) > 1 ? `, layer ${tihai.layerIndex + 1}` : '';
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton
        isRepeatable
        variant="bare"
        icon="chevron-back"
        label="Previous tihai"
        onPress={() => turnPage(-1)}
      />
      <AppText isCentered color={colors.secondaryText} style={layout.fill}>
        <AppText variant="control">{getPartTitle(composition, part) + layer}</AppText>
        {tihai && ` · tihai ${pageIndex + 1} of ${tihaiCount}`}
      </AppText>
      <IconButton
        isRepeatable
        variant="bare"
        icon="chevron-forward"
        label="Next tihai"
        testID="checker-next"
        onPress={() => turnPage(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.key, backgroundColor: colors.control },
});
