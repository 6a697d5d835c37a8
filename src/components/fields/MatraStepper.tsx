import type { ComponentProps } from 'react';
import { describeMatra } from '../../music/tihai';
import { capitalizeWord } from '../../utils/strings';
import { Stepper } from '../ui/Stepper';

/** Steps through 1-based matra numbers, showing 1 as "Sam". */
export function MatraStepper(props: ComponentProps<typeof Stepper>) {
  return <Stepper minimum={1} valueText={capitalizeWord(describeMatra(props.value))} {...props} />;
}
