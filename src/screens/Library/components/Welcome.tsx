import { ScrollView, useWindowDimensions, View } from 'react-native';
import { createMarkArcs, TaalRing } from '../../../components/notation/TaalRing';
import { AppText } from '../../../components/ui/AppText';
import { layout } from '../../../constants/layout';
import { colors } from '../../../constants/theme';
import { useAvailableModes } from '../../../hooks/useAvailableModes';
import { useIsShort } from '../../../hooks/useIsShort';
import { getTaal } from '../../../music/catalog';
import type { Mode } from '../../../music/model';
import { clampNumber } from '../../../utils/numbers';
import { styles } from '../styles/LibraryScreen.styles';
import { ModeCard } from './ModeCard';

export function Welcome({ onSelectMode }: { readonly onSelectMode: (mode: Mode) => void }) {
  const modes = useAvailableModes();
  const isShort = useIsShort();
  const ringSize = clampNumber(useWindowDimensions().height / 4, 156, 204);
  return (
    <ScrollView contentContainerStyle={styles.welcome}>
      <View style={[layout.center, styles.welcomeMessage]}>
        {!isShort && (
          <TaalRing
            size={ringSize}
            taal={getTaal('teentaal')}
            arcs={createMarkArcs(0)}
            landing={{ turn: 0, color: colors.sam }}
          >
            <AppText variant="display" color={colors.sam} allowFontScaling={false}>
              आमद
            </AppText>
          </TaalRing>
        )}
        <AppText role="heading" variant="title" isCentered>
          No compositions yet
        </AppText>
        <AppText isCentered>Choose how you would like to begin.</AppText>
      </View>
      {modes.map((mode) => (
        <ModeCard key={mode} mode={mode} onPress={() => onSelectMode(mode)} />
      ))}
    </ScrollView>
  );
}
