import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Disclosure } from '../../../../components/ui/Disclosure';
import { Notice } from '../../../../components/ui/Notice';
import { Stepper } from '../../../../components/ui/Stepper';
import { useEditor } from '../../../../contexts/EditorContext';
import {
  addTicks,
  countMatras,
  formatDuration,
  getMatraTick,
  locateGridTick,
  TICKS_PER_MATRA,
  type Composition,
} from '../../../../music/model';
import {
  formatPosition,
  getOverrideDraft,
  type ReadingDraft,
  type TihaiCheck,
} from '../../../../music/tihai';
import { clearReading, setUserReading } from '../../../../services/editor/commands/checker';

interface ReadingControlsProps {
  readonly composition: Composition;
  readonly check: TihaiCheck;
}

/** Overrides the start, P and G that the checker reads, without changing a note. */
export function ReadingControls({ composition, check }: ReadingControlsProps) {
  const editor = useEditor();
  const { reading, stepTicks, saved } = getOverrideDraft(composition, check);
  const isOverridden = saved !== undefined;
  const startText = `Matra ${formatPosition(locateGridTick(composition.sections, reading.startTick))}`;

  const changeReading = (changes: Partial<ReadingDraft>) =>
    editor.dispatch(setUserReading(check.scope.layerIndex, { ...reading, ...changes }));

  return (
    <Disclosure title={`Read as: ${isOverridden ? 'set by you' : 'automatic'}`}>
      <AppText variant="detail">
        Tell the checker where you hear the phrases. No note changes.
      </AppText>
      <Stepper
        label="From"
        value={reading.startTick}
        valueText={startText}
        step={stepTicks}
        maximum={countMatras(composition.sections) * TICKS_PER_MATRA}
        onChange={(value) => changeReading({ startTick: addTicks(getMatraTick(0), value) })}
      />
      <Stepper
        label="P"
        value={reading.phraseTicks}
        valueText={formatDuration(reading.phraseTicks)}
        step={stepTicks}
        minimum={stepTicks}
        onChange={(phraseTicks) => changeReading({ phraseTicks })}
      />
      <Stepper
        label="G"
        value={reading.gapTicks}
        valueText={formatDuration(reading.gapTicks)}
        step={stepTicks}
        onChange={(gapTicks) => changeReading({ gapTicks })}
      />
      {isOverridden && check.reading?.source !== 'user' && (
        <Notice
          tone="warning"
          message="Read this way, one of the phrases has no notes, so the automatic reading is shown."
        />
      )}
      {isOverridden && (
        <Button
          variant="outline"
          label="Read automatically"
          onPress={() => editor.dispatch(clearReading(saved))}
        />
      )}
    </Disclosure>
  );
}
