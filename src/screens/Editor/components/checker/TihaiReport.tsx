import { useEffect, useMemo } from 'react';
import { AppText } from '../../../../components/ui/AppText';
import { Stepper } from '../../../../components/ui/Stepper';
import { useEditor } from '../../../../contexts/EditorContext';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import {
  formatDuration,
  getMatraTick,
  getPart,
  type Composition,
  type UnitAddress,
} from '../../../../music/model';
import {
  describePosition,
  listFindings,
  listRepairs,
  type NudgeField,
  type Tihai,
} from '../../../../music/tihai';
import { changeAim, stepTihai } from '../../../../services/editor/commands/checker';
import { capitalizeWord } from '../../../../utils/strings';
import { AimControl } from './AimControl';
import { FindingList } from './FindingList';
import { RepairRow } from './RepairRow';
import { RepeatLineup } from './RepeatLineup';
import { TihaiFigures } from './TihaiFigures';
import { TihaiVerdict } from './TihaiVerdict';

interface TihaiReportProps {
  readonly composition: Composition;
  readonly tihai: Tihai;
  readonly onJump: (address: UnitAddress) => void;
}

/** One tihai's verdict, with the repairs and controls that change it. */
export function TihaiReport({ composition, tihai, onJump }: TihaiReportProps) {
  const editor = useEditor();
  const { playHaptic } = useRuntime().services;
  const { partIndex, gapTicks, range } = tihai;
  const repairs = useMemo(() => listRepairs(composition, tihai), [composition, tihai]);
  const [mainFinding, ...otherFindings] = listFindings(tihai);
  const isGreen = tihai.verdict.tone === 'pass';

  useEffect(() => {
    if (isGreen) playHaptic('success');
  }, [isGreen, playHaptic]);

  const stepField = (field: NudgeField, change: number) =>
    editor.dispatch(stepTihai(tihai, field, change > 0 ? 1 : -1));

  const renderRepairs = (undoesSlip: boolean) =>
    repairs
      .filter((repair) => repair.undoesSlip === undoesSlip)
      .map((repair) => (
        <RepairRow
          key={repair.title + repair.detail}
          repair={repair}
          isBest={repair === repairs[0]}
        />
      ));

  return (
    <>
      <TihaiVerdict tihai={tihai} finding={mainFinding} onJump={onJump} />
      <RepeatLineup tihai={tihai} />
      <FindingList findings={otherFindings} onJump={onJump} />
      {renderRepairs(true)}
      <TihaiFigures tihai={tihai} />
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
      {/* These come and go as the steppers are tapped, so they sit below, where nothing shifts. */}
      {repairs.some(({ undoesSlip }) => !undoesSlip) && (
        <AppText variant="label">
          {tihai.status === 'misses' ? 'Make it land' : 'Land with a stroke'}
        </AppText>
      )}
      {renderRepairs(false)}
    </>
  );
}
