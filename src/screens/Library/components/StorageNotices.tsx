import { View } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { formatCount } from '../../../utils/numbers';
import { styles } from '../styles/LibraryScreen.styles';

interface StorageNoticesProps {
  readonly damagedCount: number;
  readonly unreadableCount: number;
  readonly onReviewDamaged: () => void;
}

/** Accounts for the records that are stored but not listed. */
export function StorageNotices({
  damagedCount,
  unreadableCount,
  onReviewDamaged,
}: StorageNoticesProps) {
  if (damagedCount + unreadableCount === 0) return null;
  return (
    <View style={styles.controls}>
      {damagedCount > 0 && (
        <Notice
          tone="warning"
          message={formatCount(damagedCount, 'damaged composition')}
          action={{ label: 'Review', onPress: onReviewDamaged }}
        />
      )}
      {unreadableCount > 0 && (
        <Notice
          message={`Couldn’t read ${formatCount(unreadableCount, 'composition')} just now. Trying again…`}
        />
      )}
    </View>
  );
}
