import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShort } from '../../../hooks/useIsShort';
import { useSetting } from '../../../hooks/useSetting';
import type { Script } from '../../../music/notation';
import {
  BUNDLED_BOLS,
  createBol,
  formatBolInDevanagari,
  formatBolInLatin,
  PRIMARY_BOLS,
  SECONDARY_BOLS,
  type Unit,
} from '../../../music/units';
import { sumNumbers } from '../../../utils/numbers';
import { KEY_GAP, KeyRows, UnitKey, useKeyHeight } from './Key';

const COLUMN_COUNT = 7;
const MAX_KEY_COLUMN_COUNT = 3;
const LETTERS_PER_COLUMN = 4;

// A partly visible row shows that the page scrolls.
const GLIMPSE_ROW_FRACTION = 0.35;

interface BolKeysProps {
  readonly isSecondPage: boolean;
  readonly onPress: (unit: Unit) => void;
}

function countColumns(bol: string, script: Script): number {
  const letterCount = formatBolInLatin(bol).length + (getHint(bol, script)?.length ?? 0);
  return Math.min(MAX_KEY_COLUMN_COUNT, Math.ceil(letterCount / LETTERS_PER_COLUMN));
}

function countRowColumns(row: readonly string[], script: Script): number {
  return sumNumbers(row.map((bol) => countColumns(bol, script)));
}

function packRows(bols: readonly string[], script: Script): string[][] {
  const rows: string[][] = [];
  for (const bol of bols) {
    const row = rows.at(-1);
    if (row && countRowColumns([...row, bol], script) <= COLUMN_COUNT) {
      row.push(bol);
    } else rows.push([bol]);
  }
  return rows;
}

/** The other script's spelling, for a bol that may print like another key. */
function getHint(bol: string, script: Script): string | undefined {
  const isPlainLatin = formatBolInLatin(bol) === bol;
  if (script === 'latin') return isPlainLatin ? undefined : formatBolInDevanagari(bol);
  return isPlainLatin && !BUNDLED_BOLS.has(bol) ? bol : undefined;
}

export function BolKeys({ isSecondPage, onPress }: BolKeysProps) {
  const [customBols] = useSetting('customBols');
  const [script] = useSetting('script');
  const rowHeight = useKeyHeight() + KEY_GAP;
  const maxHeight = ((useIsShort() ? 2 : 3) + GLIMPSE_ROW_FRACTION) * rowHeight;
  // Dha ends most phrases, so it is on both pages.
  const bols = isSecondPage
    ? [...new Set(['dha', ...customBols, ...SECONDARY_BOLS])]
    : PRIMARY_BOLS;
  return (
    <ScrollView
      key={String(isSecondPage)}
      nestedScrollEnabled
      alwaysBounceVertical={false}
      style={[styles.page, { maxHeight }]}
    >
      <KeyRows>
        {packRows(bols, script).map((row) => (
          <View key={row.join()} style={styles.row}>
            {row.map((bol) => (
              <View
                key={bol}
                style={[
                  styles.row,
                  styles.slot,
                  { width: `${(100 * countColumns(bol, script)) / countRowColumns(row, script)}%` },
                ]}
              >
                <UnitKey unit={createBol(bol)} hint={getHint(bol, script)} onPress={onPress} />
              </View>
            ))}
          </View>
        ))}
      </KeyRows>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { marginHorizontal: -KEY_GAP / 2 },
  row: { flexDirection: 'row' },
  slot: { paddingHorizontal: KEY_GAP / 2 },
});
