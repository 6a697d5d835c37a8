import { MatraStepper } from '../../../../components/fields/MatraStepper';
import { Button } from '../../../../components/ui/Button';
import { Field, InlineField } from '../../../../components/ui/Field';
import { ListRow } from '../../../../components/ui/ListRow';
import { Notice } from '../../../../components/ui/Notice';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { Stepper } from '../../../../components/ui/Stepper';
import { useEditor } from '../../../../contexts/EditorContext';
import { useOverlays } from '../../../../contexts/OverlayContext';
import {
  findLongestTaalLength,
  formatDuration,
  LANDING_RULES,
  locateTick,
  type LandingRule,
  type Ticks,
} from '../../../../music/model';
import {
  describeMatra,
  describePosition,
  findLastStrokeMove,
  listRepairs,
  stepTihai,
  type CheckedTihai,
  type TihaiShape,
} from '../../../../music/tihai';
import { applyRewrite, holdLandingRule } from '../../../../services/editor/commands/checker';
import { changeLandingMatra } from '../../../../services/editor/commands/details';
import { capitalizeWord } from '../../../../utils/strings';

const RULE_LABELS = { lastStroke: 'Last stroke', phraseEnd: 'Phrase end' };

/** The repairs and the controls that rewrite the tihai or change how it is judged. */
export function TihaiControls({ tihai }: { readonly tihai: CheckedTihai }) {
  const editor = useEditor();
  const { showDialog } = useOverlays();
  const { composition, check, reading } = tihai;
  const { passingAlternative } = check;
  const lastStrokeMove = findLastStrokeMove(tihai);
  const repairs = lastStrokeMove ? [lastStrokeMove] : listRepairs(tihai);

  const formatters = {
    gapTicks: (shape: TihaiShape) => formatDuration(shape.gapTicks),
    startTick: (shape: TihaiShape) =>
      capitalizeWord(describePosition(locateTick(check.timeline, shape.startTick))),
  };
  const changeRule = (landingRule: LandingRule) =>
    editor.dispatch(holdLandingRule(tihai, landingRule));

  function stepField(field: keyof typeof formatters, value: Ticks): void {
    const { requested, nearest } = stepTihai(tihai, field, value > reading[field] ? 1 : -1);
    if (requested.ok) return editor.dispatch(applyRewrite(requested.value));
    const actions = nearest
      ? [
          {
            label: `Nearest that fits: ${formatters[field](nearest.shape)}`,
            onPress: () => editor.dispatch(applyRewrite(nearest)),
          },
        ]
      : [];
    showDialog({ title: 'Nothing was changed', message: requested.reason, actions });
  }

  const renderStepper = (label: string, field: keyof typeof formatters) => (
    <Stepper
      label={label}
      value={reading[field]}
      valueText={formatters[field](reading)}
      onChange={(value) => stepField(field, value)}
    />
  );

  return (
    <>
      {/* The steppers come first, so they stay under the finger as the advice below changes. */}
      {renderStepper('Gap', 'gapTicks')}
      {renderStepper('Start', 'startTick')}
      {passingAlternative && (
        <Notice
          message={`Counted by its ${RULE_LABELS[passingAlternative].toLowerCase()}, this tihai reaches ${describeMatra(check.landingMatra)}.`}
          action={{ label: 'Switch', onPress: () => changeRule(passingAlternative) }}
        />
      )}
      {repairs.length > 0 && (
        <Field label={lastStrokeMove ? 'Land with a stroke' : 'Make it land'}>
          {repairs.map(({ title, detail, rewrite }) => (
            <ListRow
              key={title}
              title={title}
              detail={detail}
              trailing={
                <Button
                  variant="secondary"
                  label="Apply"
                  aria-label={`Apply: ${title}`}
                  onPress={() => editor.dispatch(applyRewrite(rewrite))}
                />
              }
            />
          ))}
        </Field>
      )}
      <InlineField label="Lands with">
        <SegmentedControl
          label="Lands with"
          isCompact
          options={LANDING_RULES}
          optionLabels={RULE_LABELS}
          value={check.landing.rule}
          onChange={changeRule}
        />
      </InlineField>
      <MatraStepper
        label="Lands on"
        value={composition.landingMatra}
        maximum={findLongestTaalLength(composition.sections)}
        onChange={(landingMatra) => editor.dispatch(changeLandingMatra(landingMatra))}
      />
    </>
  );
}
