import { useEffect, useMemo } from 'react';
import { AppText } from '../../../../components/ui/AppText';
import { useRuntime } from '../../../../contexts/RuntimeContext';
import type { Composition, UnitAddress } from '../../../../music/model';
import { listFindings, listRepairs, type Tihai } from '../../../../music/tihai';
import { FindingList } from './FindingList';
import { RepairRow } from './RepairRow';
import { RepeatLineup } from './RepeatLineup';
import { TihaiControls } from './TihaiControls';
import { TihaiFigures } from './TihaiFigures';
import { TihaiVerdict } from './TihaiVerdict';

interface TihaiReportProps {
  readonly composition: Composition;
  readonly tihai: Tihai;
  readonly showsControls: boolean;
  readonly onJump: (address: UnitAddress) => void;
}

/** One tihai's verdict, with the repairs and controls that change it. */
export function TihaiReport({ composition, tihai, showsControls, onJump }: TihaiReportProps) {
  const { playHaptic } = useRuntime().services;
  const [mainFinding, ...otherFindings] = listFindings(tihai);
  // A finding's repairs are above the figures, which would shift if they came later.
  const showsRepairs = showsControls || mainFinding !== undefined;
  const repairs = useMemo(
    () => (showsRepairs ? listRepairs(composition, tihai) : []),
    [composition, showsRepairs, tihai],
  );
  const isGreen = tihai.verdict.tone === 'pass';

  useEffect(() => {
    if (isGreen) playHaptic('success');
  }, [isGreen, playHaptic]);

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
      {showsControls && <TihaiControls composition={composition} tihai={tihai} />}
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
