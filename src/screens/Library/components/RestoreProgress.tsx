import { View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { styles } from '../styles/LibraryScreen.styles';
import type { RestoreProgressStore } from '../useImport';

export function RestoreProgress({ store }: { readonly store: RestoreProgressStore }) {
  const percent = useStore(store, (state) => state.percent);
  if (percent === null) return null;
  return (
    <View style={styles.controls}>
      <ProgressBar label="Restoring your library" percent={percent} />
    </View>
  );
}
