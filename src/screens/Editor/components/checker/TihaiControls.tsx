import { Stepper } from '../../../../components/ui/Stepper';
import { useEditor } from '../../../../contexts/EditorContext';
import { formatDuration, getMatraTick, getPart, type Composition } from '../../../../music/model';
import { describePosition, type NudgeField, type Tihai } from '../../../../music/tihai';
import { changeAim, stepTihai } from '../../../../services/editor/commands/checker';
import { capitalizeWord } from '../../../../utils/strings';
import { AimControl } from './AimControl';

interface TihaiControlsProps {
  readonly composition: Composition;
  readonly tihai: Tihai;
}

/** Changes a tihai's gap and start, and its part's aim. */
export function TihaiControls({ composition, tihai }: TihaiControlsProps) {
  const editor = useEditor();
  const { partIndex, gapTicks, range } = tihai;

  const stepField = (field: NudgeField, change: number) =>
    editor.dispatch(stepTihai(tihai, field, change > 0 ? 1 : -1));

  return (
    <>
      <Stepper
        label="Gap"
        value={gapTicks}
        valueText={formatDuration(gapTicks)}
        onChange={(value) => stepField('gap', value - gapTicks)}
      />
      <Stepper
        label="Start"
        value={range.startTick}
        valueText={capitalizeWord(describePosition(tihai.start))}
        minimum={getMatraTick(getPart(composition.sections, partIndex).startIndex)}
        onChange={(value) => stepField('start', value - range.startTick)}
      />
      <AimControl
        key={partIndex}
        composition={composition}
        partIndex={partIndex}
        aim={tihai.aim}
        onChange={(aim) => editor.dispatch(changeAim(partIndex, aim))}
      />
    </>
  );
}
