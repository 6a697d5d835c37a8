import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../constants/layout';
import { colors, spacing } from '../../../constants/theme';
import type { NotationKind } from '../../../music/text';
import { AppText } from '../../ui/AppText';

const COMMON_MARKS = { '-': 'Hold', ',': 'Rest', '~': 'Blank matra', '( … )x3': 'Repeat' };

const MEANINGS_BY_MARK = {
  swara: {
    'r g d n': 'Komal',
    M: 'Tivra',
    '.N': 'Mandra',
    "S'": 'Taar',
    ...COMMON_MARKS,
    '{R}S': 'Kan',
    'm> r': 'Meend',
    '(P)': 'Khatka',
    'Taan 2:': 'New part',
  },
  bol: {
    DhaGe: 'Two bols',
    '12 34': 'Counts',
    ...COMMON_MARKS,
    '[SR]': 'Swaras',
    'Tihai 2:': 'New part',
  },
};

export const GrammarKey = memo(function GrammarKey({ kind }: { readonly kind: NotationKind }) {
  return (
    <View style={layout.stack}>
      <AppText variant="detail">
        A space ends a matra, and notes run together share one. Sa Re Ga, Devanagari, chats and
        tables work too.
      </AppText>
      <View style={styles.table}>
        {Object.entries(MEANINGS_BY_MARK[kind]).map(([mark, meaning]) => (
          <View key={mark} style={[layout.row, styles.entry]}>
            <AppText variant="control" color={colors.accentText} style={styles.mark}>
              {mark}
            </AppText>
            <AppText variant="caption" style={layout.shrink}>
              {meaning}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  table: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.small },
  entry: { width: '50%' },
  mark: { minWidth: 52 },
});
