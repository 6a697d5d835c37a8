import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnitLine } from '../../../components/notation/UnitLine';
import { colors } from '../../../constants/theme';
import { decodeOpening } from '../../../services/library/opening';

export const OpeningNotes = memo(function OpeningNotes({
  opening,
}: {
  readonly opening: readonly string[];
}) {
  return (
    <View style={styles.line}>
      <UnitLine groups={decodeOpening(opening)} fontSize={14} color={colors.text} />
    </View>
  );
});

const styles = StyleSheet.create({ line: { overflow: 'hidden' } });
