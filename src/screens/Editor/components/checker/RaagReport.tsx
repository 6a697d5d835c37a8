import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Badge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { Field } from '../../../../components/ui/Field';
import { ListRow } from '../../../../components/ui/ListRow';
import { Notice } from '../../../../components/ui/Notice';
import { PagedItems } from '../../../../components/ui/PagedItems';
import { layout } from '../../../../constants/layout';
import { spacing } from '../../../../constants/theme';
import { useEditor } from '../../../../contexts/EditorContext';
import { getRaag } from '../../../../music/catalog';
import {
  listDirectionHints,
  listNearestSwaras,
  listOutsideRaag,
  type DirectionHint,
  type OutsideRaagFinding,
} from '../../../../music/melody';
import {
  getSectionTitle,
  locateMatra,
  type Composition,
  type UnitAddress,
} from '../../../../music/model';
import { describeSwara } from '../../../../music/units';
import { replaceSwara } from '../../../../services/editor/commands/keys';
import { getVerdict } from '../../../../services/library/summary';
import { capitalizeWord } from '../../../../utils/strings';
import { RaagFacts } from '../RaagReference';

interface RaagReportProps {
  readonly composition: Composition;
  readonly onJump: (address: UnitAddress) => void;
}

function describeAddress(
  composition: Composition,
  { matraIndex, layerIndex }: UnitAddress,
): string {
  const { sectionIndex, avartanNumber, matraNumber } = locateMatra(
    composition.sections,
    matraIndex,
  );
  const layer = layerIndex > 0 ? `, layer ${layerIndex + 1}` : '';
  return `${getSectionTitle(composition, sectionIndex)}, avartan ${avartanNumber}, matra ${matraNumber}${layer}`;
}

export function RaagReport({ composition, onJump }: RaagReportProps) {
  const editor = useEditor();
  const raag = getRaag(composition.raagId);
  const verdict = getVerdict(composition, null);
  const hints = listDirectionHints(composition);
  const summaries = {
    pass: `Every swara belongs to ${raag.name}.`,
    fail: `${raag.name} does not use these swaras. You may still keep them.`,
    neutral: `Swaras you write are checked against ${raag.name}.`,
  };

  const renderFinding = ({ address, swara }: OutsideRaagFinding) => (
    <ListRow
      testID="outside-raag"
      title={`${capitalizeWord(describeSwara(swara))} is outside raag`}
      detail={describeAddress(composition, address)}
    >
      <View style={[layout.wrapRow, styles.actions]}>
        <Button variant="outline" label="Show" onPress={() => onJump(address)} />
        {listNearestSwaras(raag, swara).map((nearest) => (
          <Button
            key={nearest.value}
            variant="secondary"
            label={`Use ${describeSwara(nearest)}`}
            onPress={() => editor.dispatch(replaceSwara(address, nearest))}
          />
        ))}
      </View>
    </ListRow>
  );

  const renderHint = ({ address, swara, direction }: DirectionHint) => (
    <Notice
      message={`${raag.name} usually takes ${describeSwara(swara)} only on the way ${direction === 'rising' ? 'down' : 'up'}. ${describeAddress(composition, address)}.`}
      action={{ label: 'Show', onPress: () => onJump(address) }}
    />
  );

  return (
    <>
      <View style={layout.wrapRow}>
        <Badge {...verdict} />
        <AppText>{summaries[verdict.tone]}</AppText>
      </View>
      <PagedItems items={listOutsideRaag(composition)} renderItem={renderFinding} />
      {hints.length > 0 && (
        <Field label="Worth a listen">
          <PagedItems items={hints} renderItem={renderHint} />
        </Field>
      )}
      <ListRow title={`Raag ${raag.name}`} detail={capitalizeWord(raag.time)}>
        <View style={[layout.wrapRow, styles.actions, styles.facts]}>
          <RaagFacts raagId={raag.id} />
        </View>
      </ListRow>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.small },
  facts: { columnGap: spacing.gutter },
});
