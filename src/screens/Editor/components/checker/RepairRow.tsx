import { Button } from '../../../../components/ui/Button';
import { ListRow } from '../../../../components/ui/ListRow';
import { useEditor } from '../../../../contexts/EditorContext';
import type { Repair } from '../../../../music/tihai';
import { applyRepair } from '../../../../services/editor/commands/checker';

export function RepairRow({
  repair,
  isBest,
}: {
  readonly repair: Repair;
  readonly isBest: boolean;
}) {
  const editor = useEditor();
  return (
    <ListRow
      title={repair.title}
      detail={repair.detail}
      isSelected={isBest}
      trailing={
        <Button
          variant={isBest ? 'primary' : 'secondary'}
          label="Apply"
          aria-label={`Apply: ${repair.title}`}
          testID="checker-repair"
          onPress={() => editor.dispatch(applyRepair(repair))}
        />
      }
    />
  );
}
