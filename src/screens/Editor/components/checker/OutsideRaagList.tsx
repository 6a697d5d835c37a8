import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/ui/Button';
import { ListRow } from '../../../../components/ui/ListRow';
import { PagedItems } from '../../../../components/ui/PagedItems';
import { layout } from '../../../../constants/layout';
import { spacing } from '../../../../constants/theme';
import { useEditor } from '../../../../contexts/EditorContext';
import { getRaag } from '../../../../music/catalog';
import {
  listNearestSwaras,
  listOutsideRaag,
  type OutsideRaagFinding,
} from '../../../../music/melody';
import {
  getSectionTitle,
  locateMatra,
  type Composition,
  type UnitAddress,
} from '../../../../music/model';
import { describeSwara } from '../../../../music/units';
import { replaceKan } from '../../../../services/editor/commands/checker';
import { replaceSwara } from '../../../../services/editor/commands/keys';
import { capitalizeWord } from '../../../../utils/strings';

export interface RaagFindingsProps {
  readonly composition: Composition;
  readonly onJump: (address: UnitAddress) => void;
}

export function describeAddress(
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

/** Each swara or kan that the raag does not use, with the nearest that it does. */
export function OutsideRaagList({ composition, onJump }: RaagFindingsProps) {
  const editor = useEditor();
  const raag = getRaag(composition.raagId);

  const renderFinding = ({ address, swara, kanIndex }: OutsideRaagFinding) => (
    <ListRow
      testID="outside-raag"
      title={capitalizeWord(
        `${kanIndex === null ? '' : 'the kan '}${describeSwara(swara)} is outside raag`,
      )}
      detail={`Not in ${raag.name} · ${describeAddress(composition, address)}`}
    >
      <View style={[layout.wrapRow, styles.actions]}>
        <Button variant="outline" label="Show" onPress={() => onJump(address)} />
        {listNearestSwaras(raag, swara).map((nearest) => (
          <Button
            key={nearest.value}
            variant="secondary"
            label={`Use ${describeSwara(nearest)}`}
            onPress={() =>
              editor.dispatch(
                kanIndex === null
                  ? replaceSwara(address, nearest)
                  : replaceKan(address, kanIndex, nearest),
              )
            }
          />
        ))}
      </View>
    </ListRow>
  );

  return <PagedItems items={listOutsideRaag(composition)} renderItem={renderFinding} />;
}

const styles = StyleSheet.create({ actions: { marginTop: spacing.small } });
