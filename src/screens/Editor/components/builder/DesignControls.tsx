// What to build, and where. Each is memoised, so a tap redraws little more than the preview.
import { memo } from 'react';
import { Field } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { findWrittenRange, locateGridTick, type Part } from '../../../../music/model';
import {
  describePosition,
  DESTINATIONS,
  MOVEMENTS,
  type BuildOptions,
} from '../../../../music/tihai';
import { getItemAt } from '../../../../utils/arrays';
import { PhraseCard, type PhraseField } from './PhraseCard';

/** The longest part name that fits a segment after "Finish". */
const MAX_SHOWN_NAME_LENGTH = 7;

type ControlProps<Name extends keyof BuildOptions> = Pick<BuildOptions, Name> & {
  readonly onChange: (changes: Partial<Pick<BuildOptions, Name>>) => void;
};

interface FormControlsProps extends ControlProps<'isChakradar' | 'opening' | 'phrase'> {
  readonly onEditField: (field: PhraseField) => void;
}

export const FormControls = memo(function FormControls(props: FormControlsProps) {
  const { isChakradar, opening, phrase, onChange, onEditField } = props;
  return (
    <>
      <SegmentedControl
        label="Form"
        options={['tihai', 'chakradar']}
        value={isChakradar ? 'chakradar' : 'tihai'}
        onChange={(form) => onChange({ isChakradar: form === 'chakradar' })}
      />
      {isChakradar && <PhraseCard field="opening" phrase={opening} onPress={onEditField} />}
      <PhraseCard field="phrase" phrase={phrase} onPress={onEditField} />
    </>
  );
});

export const MovementControl = memo(function MovementControl(props: ControlProps<'movement'>) {
  const octave = useIsNarrow() ? 'Oct' : 'Octave';
  return (
    <Field label="Each repeat">
      <SegmentedControl
        label="Each repeat"
        options={MOVEMENTS}
        optionLabels={{
          same: 'Same',
          stepUp: 'Step ↑',
          stepDown: 'Step ↓',
          octaveUp: `${octave} ↑`,
          octaveDown: `${octave} ↓`,
        }}
        value={props.movement}
        onChange={(movement) => props.onChange({ movement })}
      />
    </Field>
  );
});

interface DestinationControlProps extends ControlProps<'destination' | 'sourceRange'> {
  readonly part: Part;
}

function describeThisPart(
  { part, sourceRange }: DestinationControlProps,
  isNarrow: boolean,
): string {
  const { name } = getItemAt(part.sections, 0);
  const showsName = name !== '' && name.length <= MAX_SHOWN_NAME_LENGTH && !isNarrow;
  if (sourceRange || !findWrittenRange(part.sections)) {
    return showsName ? `In ${name}` : 'This part';
  }
  if (showsName) return `Finish ${name}`;
  return isNarrow ? 'Finish part' : 'Finish this part';
}

export const DestinationControl = memo(function DestinationControl(props: DestinationControlProps) {
  const { part, destination, sourceRange, onChange } = props;
  const isNarrow = useIsNarrow();
  return (
    <Field label="Where">
      <SegmentedControl
        label="Where"
        testIDPrefix="builder"
        options={DESTINATIONS}
        optionLabels={{
          'this-part': describeThisPart(props, isNarrow),
          'new-line': 'New line',
          'every-matra': 'Every matra',
        }}
        value={destination}
        onChange={(value) => onChange({ destination: value })}
      />
      {sourceRange && destination === 'this-part' && (
        <Notice
          message={`This replaces your tihai from ${describePosition(locateGridTick(part.sections, sourceRange.startTick))}.`}
          action={{ label: 'Keep it', onPress: () => onChange({ sourceRange: null }) }}
        />
      )}
    </Field>
  );
});
