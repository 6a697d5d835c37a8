import { View } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { PassBadge } from '../../../../components/ui/Badge';
import { Button } from '../../../../components/ui/Button';
import { EmptyState } from '../../../../components/ui/EmptyState';
import { layout } from '../../../../constants/layout';
import { useEditor } from '../../../../contexts/EditorContext';
import {
  addTicks,
  convertCellsToSpans,
  getMatraTick,
  getPartAim,
  getRangeCells,
  listOnsets,
  locateGridTick,
} from '../../../../music/model';
import { describePosition } from '../../../../music/tihai';
import { changeAim } from '../../../../services/editor/commands/checker';
import { AimControl } from './AimControl';
import type { CheckerPage } from './useCheckerPage';

/** The checker's page for notes that hold no tihai, which is not a failure. */
export function NoTihai({
  composition,
  part,
  scope,
  onOpenBuilder,
}: CheckerPage & { readonly onOpenBuilder: () => void }) {
  const editor = useEditor();
  const { sections } = composition;
  const lastOnset = listOnsets(convertCellsToSpans(getRangeCells(sections, scope))).at(-1);
  const builderButton = (
    <Button
      variant="secondary"
      icon="color-wand-outline"
      label="Open the builder"
      onPress={onOpenBuilder}
    />
  );
  if (lastOnset === undefined) {
    return (
      <EmptyState
        icon="musical-notes-outline"
        title="Nothing to check yet"
        message="Write a phrase three times on the grid, or enter it once in the builder."
      >
        {builderButton}
      </EmptyState>
    );
  }

  const lastStroke = locateGridTick(sections, addTicks(getMatraTick(scope.startIndex), lastOnset));
  return (
    <>
      <View style={layout.row}>
        <PassBadge tone="neutral" testID="checker-verdict" />
      </View>
      <AppText variant="heading">No three repeats found</AppText>
      <AppText variant="detail">
        A tihai plays one phrase three times. A gat, a theka or a plain taan needs none. The last
        stroke falls on {describePosition(lastStroke)}.
      </AppText>
      {builderButton}
      <AimControl
        composition={composition}
        partIndex={part.partIndex}
        aim={getPartAim(composition, part)}
        onChange={(aim) => editor.dispatch(changeAim(part.partIndex, aim))}
      />
    </>
  );
}
