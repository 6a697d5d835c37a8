import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { layout } from '../../constants/layout';

/** A row that scrolls sideways when its items overflow. */
export function ScrollRow({ children }: { readonly children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={layout.fitContent}
      contentContainerStyle={layout.stretchRow}
    >
      {children}
    </ScrollView>
  );
}
