import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Disclosure } from '../../../../components/ui/Disclosure';
import { Field } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Stepper } from '../../../../components/ui/Stepper';
import { useEditor } from '../../../../contexts/EditorContext';
import {
  addTicks,
  formatDuration,
  getMatraTick,
  LANDING_RULES,
  locateGridTick,
} from '../../../../music/model';
import { formatPosition, getReadingDraft, type ReadingDraft } from '../../../../music/tihai';
import {
  changeLandingRule,
  clearUserReading,
  setUserReading,
} from '../../../../services/editor/commands/checker';
import type { CheckerPage } from './useCheckerPage';

const RULE_OPTIONS = ['either', ...LANDING_RULES] as const;
const RULE_LABELS = { either: 'Either', lastStroke: 'Last stroke', phraseEnd: 'Phrase end' };

/** Changes how the notes are read, and never the notes. */
export function ReadingControls({ composition, part, scope, tihai }: CheckerPage) {
  const editor = useEditor();
  const draft = getReadingDraft(composition, scope, tihai);
  if (!draft) return null;
  const { startTick, phraseTicks, gapTicks, stepTicks, isSaved } = draft;
  const changeReading = (changes: Partial<ReadingDraft>) =>
    editor.dispatch(setUserReading({ ...draft, ...changes }));

  return (
    <Disclosure title={tihai ? 'Lands with, Read as' : 'Read as'}>
      <Field label={`Read as: ${isSaved ? 'set by you' : 'automatic'}`}>
        <AppText variant="detail">
          Tell the checker where you hear the phrases. No note changes.
        </AppText>
        <Stepper
          label="From"
          value={startTick}
          valueText={`Matra ${formatPosition(locateGridTick(composition.sections, startTick))}`}
          step={stepTicks}
          minimum={getMatraTick(part.startIndex)}
          maximum={draft.endTick - 3 * stepTicks}
          onChange={(value) => changeReading({ startTick: addTicks(startTick, value - startTick) })}
        />
        <Stepper
          label="P"
          value={phraseTicks}
          valueText={formatDuration(phraseTicks)}
          step={stepTicks}
          minimum={stepTicks}
          maximum={draft.endTick - startTick}
          onChange={(value) => changeReading({ phraseTicks: value })}
        />
        <Stepper
          label="G"
          value={gapTicks}
          valueText={formatDuration(gapTicks)}
          step={stepTicks}
          maximum={draft.endTick - startTick}
          onChange={(value) => changeReading({ gapTicks: value })}
        />
        {isSaved && tihai?.source !== 'user' && (
          <Notice
            tone="warning"
            message="Read this way, the third phrase does not end with the last stroke, so this reading is not used."
          />
        )}
        <Button
          variant="outline"
          label={isSaved ? 'Read automatically' : 'Use this reading'}
          onPress={() => editor.dispatch(isSaved ? clearUserReading(draft) : setUserReading(draft))}
        />
      </Field>
      {tihai && (
        <Field label="Lands with">
          <SegmentedControl
            label="Lands with"
            options={RULE_OPTIONS}
            optionLabels={RULE_LABELS}
            value={tihai.heldRule ?? 'either'}
            onChange={(rule) =>
              editor.dispatch(changeLandingRule(tihai, rule === 'either' ? null : rule))
            }
          />
        </Field>
      )}
    </Disclosure>
  );
}
