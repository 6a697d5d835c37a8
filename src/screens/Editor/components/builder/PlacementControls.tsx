import { View } from 'react-native';
import { Stepper } from '../../../../components/ui/Stepper';
import { layout } from '../../../../constants/layout';
import {
  addTicks,
  formatMatras,
  getMatraTick,
  locateGridTick,
  TICKS_PER_MATRA,
  type Ticks,
} from '../../../../music/model';
import {
  changeWayGaps,
  changeWayStart,
  formatPosition,
  getStepTicks,
  measureMaterial,
  type BuildRequest,
  type Way,
} from '../../../../music/tihai';

export interface PlacementProps {
  readonly request: BuildRequest;
  readonly way: Way;
  readonly onChange: (way: Way) => void;
}

/** `ticks` counts from the part's first matra. */
function moveStart({ way, onChange }: PlacementProps, ticks: Ticks): void {
  onChange(changeWayStart(way, addTicks(getMatraTick(0), ticks)));
}

export function PlacementControls(props: PlacementProps) {
  const { request, way, onChange } = props;
  const { minGaps } = measureMaterial(request.material, way.rule);
  const gapFields = request.material.chakradar
    ? ([
        ['Inner gap', 'gapTicks'],
        ['Outer gap', 'outerGapTicks'],
      ] as const)
    : ([['Gap', 'gapTicks']] as const);
  return (
    <View style={layout.wrapRow}>
      <Stepper
        isCompact
        label="Start"
        value={way.startTick}
        valueText={formatPosition(locateGridTick(request.target.sections, way.startTick))}
        step={TICKS_PER_MATRA}
        onChange={(ticks) => moveStart(props, ticks)}
      />
      {request.material.phrase.length > 0 &&
        gapFields.map(([label, field]) => (
          <Stepper
            isCompact
            key={field}
            label={label}
            value={way[field]}
            valueText={formatMatras(way[field])}
            step={getStepTicks(way.phrase)}
            minimum={minGaps[field]}
            onChange={(ticks) => onChange(changeWayGaps(way, { [field]: ticks }))}
          />
        ))}
    </View>
  );
}

/** Moves the start by whole avartans and by fractions of a matra. */
export function FineStartControls(props: PlacementProps) {
  const { sections } = props.request.target;
  const { startTick } = props.way;
  const stepTicks = getStepTicks(props.way.phrase);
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
        onChange={(ticks) => moveStart(props, ticks)}
      />
      <Stepper
        label="Fraction"
        value={offsetTicks}
        valueText={offsetTicks > 0 ? `+ ${formatMatras(offsetTicks)}` : 'None'}
        step={stepTicks}
        maximum={TICKS_PER_MATRA - stepTicks}
        onChange={(ticks) => moveStart(props, startTick + ticks - offsetTicks)}
      />
    </>
  );
}
