import { useState } from 'react';
import { View } from 'react-native';
import { Notice } from '../../../components/ui/Notice';
import { formatCount } from '../../../utils/numbers';
import { styles } from '../styles/LibraryScreen.styles';

export function DamagedNotice({ damagedIds }: { readonly damagedIds: readonly string[] }) {
  const [dismissedCount, setDismissedCount] = useState(0);
  if (dismissedCount === damagedIds.length) return null;
  return (
    <View style={styles.controls}>
      <Notice
        tone="warning"
        message={`${formatCount(damagedIds.length, 'damaged composition')} could not be read. Nothing was overwritten, and the rest are safe.`}
        action={{ label: 'Hide', onPress: () => setDismissedCount(damagedIds.length) }}
      />
    </View>
  );
}
