import { ScrollView, useWindowDimensions } from 'react-native';
import { useSetting } from '../../../hooks/useSetting';
import { createBol, PRIMARY_BOLS, SECONDARY_BOLS, type Unit } from '../../../music/units';
import { chunkItems } from '../../../utils/arrays';
import { KEY_GAP, KEY_HEIGHT, KeyRow, KeyRows, UnitKey } from './Key';

// Dha ends most phrases, so it is on both pages.
const SECOND_PAGE_BOLS = ['dha', ...SECONDARY_BOLS];
const SEVEN_KEY_WINDOW_WIDTH = 370;
const SHORT_WINDOW_HEIGHT = 700;

export function BolKeys({
  isSecondPage,
  onPress,
}: {
  readonly isSecondPage: boolean;
  readonly onPress: (unit: Unit) => void;
}) {
  const [customBols] = useSetting('customBols');
  const { width, height } = useWindowDimensions();
  // A partly visible row shows that the page scrolls.
  const maxHeight = (height < SHORT_WINDOW_HEIGHT ? 2.3 : 3.4) * (KEY_HEIGHT + KEY_GAP);
  const columnCount = width < SEVEN_KEY_WINDOW_WIDTH ? 5 : 7;
  const rows = isSecondPage
    ? [...chunkItems(SECOND_PAGE_BOLS, columnCount), ...chunkItems(customBols, 3)]
    : chunkItems(PRIMARY_BOLS, 4);
  return (
    <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={{ maxHeight }}>
      <KeyRows>
        {rows.map((row) => (
          <KeyRow key={row.join()}>
            {row.map((bol) => (
              <UnitKey key={bol} unit={createBol(bol)} onPress={onPress} />
            ))}
          </KeyRow>
        ))}
      </KeyRows>
    </ScrollView>
  );
}
