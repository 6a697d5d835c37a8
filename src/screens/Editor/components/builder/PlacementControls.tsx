import { Stepper } from '../../../../components/ui/Stepper';
import {
  addTicks,
  formatDuration,
  formatMatras,
  getMatraTick,
  locateGridTick,
  TICKS_PER_MATRA,
  type Section,
  type Ticks,
} from '../../../../music/model';
import { describePosition, type Placement } from '../../../../music/tihai';
import { capitalizeWord } from '../../../../utils/strings';

export interface PlacementProps {
  readonly sections: readonly Section[];
  readonly placement: Placement;
  readonly stepTicks: Ticks;
  readonly onChange: (changes: Partial<Placement>) => void;
}

export function PlacementControls({
  sections,
  placement,
  stepTicks,
  onChange,
  hasOuterGap,
}: PlacementProps & { readonly hasOuterGap: boolean }) {
  const renderGap = (label: string, field: 'gapTicks' | 'outerGapTicks') => (
    <Stepper
      label={label}
      value={placement[field]}
      valueText={formatDuration(placement[field])}
      step={stepTicks}
      onChange={(ticks) => onChange({ [field]: ticks })}
    />
  );
  return (
    <>
      <Stepper
        label="Start"
        value={placement.startTick}
        valueText={capitalizeWord(describePosition(locateGridTick(sections, placement.startTick)))}
        step={TICKS_PER_MATRA}
        onChange={(value) => onChange({ startTick: addTicks(getMatraTick(0), value) })}
      />
      {renderGap('Gap', 'gapTicks')}
      {hasOuterGap && renderGap('Outer gap', 'outerGapTicks')}
    </>
  );
}

/** Moves the start by whole avartans and by fractions of a matra. */
export function FineStartControls({
  sections,
  placement: { startTick },
  stepTicks,
  onChange,
}: PlacementProps) {
  const { avartanNumber, sectionIndex, offsetTicks, taal } = locateGridTick(sections, startTick);
  const cycleTicks = taal.matras * TICKS_PER_MATRA;
  return (
    <>
      <Stepper
        label="Avartan"
        value={startTick}
        valueText={
          sections.length > 1
            ? `${avartanNumber}, section ${sectionIndex + 1}`
            : String(avartanNumber)
        }
        step={cycleTicks}
        minimum={startTick % cycleTicks}
        onChange={(tick) => onChange({ startTick: addTicks(getMatraTick(0), tick) })}
      />
      <Stepper
        label="Fraction"
        value={offsetTicks}
        valueText={offsetTicks > 0 ? `+ ${formatMatras(offsetTicks)}` : 'None'}
        step={stepTicks}
        maximum={TICKS_PER_MATRA - stepTicks}
        onChange={(ticks) => onChange({ startTick: addTicks(startTick, ticks - offsetTicks) })}
      />
    </>
  );
}
