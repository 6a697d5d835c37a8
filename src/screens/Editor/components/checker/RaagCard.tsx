import { StyleSheet, View } from 'react-native';
import { UnitLine } from '../../../../components/notation/UnitLine';
import { AppText } from '../../../../components/ui/AppText';
import { ListRow } from '../../../../components/ui/ListRow';
import { layout } from '../../../../constants/layout';
import { spacing } from '../../../../constants/theme';
import { getRaag } from '../../../../music/catalog';
import { createSwara, REST, type Unit } from '../../../../music/units';
import { capitalizeWord } from '../../../../utils/strings';

/** The raag's time, aroha, avaroha, pakad, vadi and samvadi. */
export function RaagCard({ raagId }: { readonly raagId: string }) {
  const { name, time, aroha, avaroha, pakad, vadi, samvadi } = getRaag(raagId);
  const facts = {
    Aroha: aroha,
    Avaroha: avaroha,
    Pakad: pakad.flatMap<Unit>((phrase) => [...phrase, REST]).slice(0, -1),
    Vadi: [createSwara(vadi)],
    Samvadi: [createSwara(samvadi)],
  };
  return (
    <ListRow title={`Raag ${name}`} detail={capitalizeWord(time)}>
      <View style={[layout.wrapRow, styles.facts]}>
        {Object.entries(facts).map(([label, units]) => (
          <View key={label} style={styles.fact}>
            <AppText variant="label">{label}</AppText>
            <UnitLine groups={units} />
          </View>
        ))}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: spacing.small, columnGap: spacing.gutter },
  fact: { maxWidth: '100%' },
});
