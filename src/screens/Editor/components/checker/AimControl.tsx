import { useState } from 'react';
import { MatraStepper } from '../../../../components/fields/MatraStepper';
import { InlineField } from '../../../../components/ui/Field';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import {
  findLongestTaalLength,
  getPart,
  type Aim,
  type Composition,
} from '../../../../music/model';
import { getMukhdaMatra } from '../../../../music/tihai';

const AIM_KINDS = ['sam', 'mukhda', 'other'] as const;

interface AimControlProps {
  readonly composition: Composition;
  readonly partIndex: number;
  readonly aim: Aim;
  readonly onChange: (aim: Aim) => void;
}

/** Where a part's tihais should land: sam, the mukhda or another matra. */
export function AimControl({ composition, partIndex, aim, onChange }: AimControlProps) {
  // Keeps the stepper open while it passes through sam.
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const mukhdaMatra = getMukhdaMatra(composition);
  const isOther = aim !== 'mukhda' && (isOtherChosen || aim !== 1);
  const namedKind = aim === 'mukhda' ? aim : 'sam';

  function chooseKind(kind: (typeof AIM_KINDS)[number]): void {
    const chosenAim = {
      sam: 1,
      mukhda: 'mukhda' as const,
      other: aim === 'mukhda' ? mukhdaMatra : aim,
    }[kind];
    setIsOtherChosen(kind === 'other');
    if (chosenAim !== aim) onChange(chosenAim);
  }

  function changeMatra(matraNumber: number): void {
    setIsOtherChosen(true);
    onChange(matraNumber);
  }

  return (
    <>
      <InlineField label="Lands on">
        <SegmentedControl
          label="Lands on"
          isCompact
          testIDPrefix="landing"
          options={AIM_KINDS}
          optionLabels={{ sam: 'Sam', mukhda: `Mukhda ${mukhdaMatra}`, other: 'Other' }}
          value={isOther ? 'other' : namedKind}
          onChange={chooseKind}
        />
      </InlineField>
      {isOther && (
        <MatraStepper
          label="Landing matra"
          value={aim}
          maximum={findLongestTaalLength(getPart(composition.sections, partIndex).sections)}
          onChange={changeMatra}
        />
      )}
    </>
  );
}
