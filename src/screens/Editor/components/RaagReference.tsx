import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { UnitLine } from '../../../components/notation/UnitLine';
import { AppText } from '../../../components/ui/AppText';
import { colors, spacing } from '../../../constants/theme';
import { useEditorState } from '../../../contexts/EditorContext';
import { getRaag } from '../../../music/catalog';
import { createSwara, REST, type Unit } from '../../../music/units';

/** The raag's aroha, avaroha, pakad, vadi and samvadi, each under its label. */
export function RaagFacts({ raagId }: { readonly raagId: string }) {
  const { aroha, avaroha, pakad, vadi, samvadi } = getRaag(raagId);
  const facts = {
    Aroha: aroha,
    Avaroha: avaroha,
    Pakad: pakad.flatMap<Unit>((phrase) => [...phrase, REST]).slice(0, -1),
    Vadi: [createSwara(vadi)],
    Samvadi: [createSwara(samvadi)],
  };
  return Object.entries(facts).map(([label, units]) => (
    <View key={label} style={styles.fact}>
      <AppText variant="label">{label}</AppText>
      <UnitLine groups={units} />
    </View>
  ));
}

export const RaagStrip = memo(function RaagStrip() {
  const raagId = useEditorState((state) => state.composition.raagId);
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.facts}
    >
      <RaagFacts raagId={raagId} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1, borderBottomColor: colors.cardBorder },
  facts: {
    gap: spacing.gutter,
    paddingHorizontal: spacing.notation,
    paddingVertical: spacing.hair,
  },
  fact: { maxWidth: '100%' },
});
