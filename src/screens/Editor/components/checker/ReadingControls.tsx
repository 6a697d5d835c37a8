import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Disclosure } from '../../../../components/ui/Disclosure';
import { Notice } from '../../../../components/ui/Notice';
import { Stepper } from '../../../../components/ui/Stepper';
import {
  countMatras,
  formatDuration,
  locateGridTick,
  TICKS_PER_MATRA,
  type Composition,
} from '../../../../music/model';
import {
  formatPosition,
  getOverrideDraft,
  type TihaiCheck,
  type TihaiShape,
} from '../../../../music/tihai';
import type { Editor } from '../../../../services/editor/editorStore';

interface ReadingControlsProps {
  readonly editor: Editor;
  readonly composition: Composition;
  readonly check: TihaiCheck;
}

/** Overrides the start, P and G that the checker reads, without changing a note. */
export function ReadingControls({ editor, composition, check }: ReadingControlsProps) {
  const { reading, stepTicks } = getOverrideDraft(composition, check);
  const isOverridden = reading === composition.savedReading;
  const startText = `Matra ${formatPosition(locateGridTick(composition.sections, reading.startTick))}`;

  function saveReading(changes: Partial<TihaiShape>): void {
    editor.applyEdit(
      { ...composition, savedReading: { ...reading, ...changes } },
      { mergeKey: 'savedReading' },
    );
  }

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
        onChange={(startTick) => saveReading({ startTick })}
      />
      <Stepper
        label="P"
        value={reading.phraseTicks}
        valueText={formatDuration(reading.phraseTicks)}
        step={stepTicks}
        minimum={stepTicks}
        onChange={(phraseTicks) => saveReading({ phraseTicks })}
      />
      <Stepper
        label="G"
        value={reading.gapTicks}
        valueText={formatDuration(reading.gapTicks)}
        step={stepTicks}
        onChange={(gapTicks) => saveReading({ gapTicks })}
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
          onPress={() => editor.applyEdit({ ...composition, savedReading: null })}
        />
      )}
    </Disclosure>
  );
}
