import { Field } from '../../../../components/ui/Field';
import { Notice } from '../../../../components/ui/Notice';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { useIsNarrow } from '../../../../hooks/useIsNarrow';
import { findWrittenRange, getPart } from '../../../../music/model';
import { canMoveRepeats, DESTINATIONS, MOVEMENTS } from '../../../../music/tihai';
import { getItemAt } from '../../../../utils/arrays';
import { describeStart } from './describeWay';
import { PhraseCard, type PhraseField } from './PhraseCard';
import type { Builder } from './useBuilder';

/** The longest part name that fits a segment after "Finish". */
const MAX_SHOWN_NAME_LENGTH = 7;

function describeThisPart({ composition, options }: Builder, isNarrow: boolean): string {
  const { sections } = getPart(composition.sections, options.partIndex);
  const { name } = getItemAt(sections, 0);
  const showsName = name !== '' && name.length <= MAX_SHOWN_NAME_LENGTH && !isNarrow;
  if (options.sourceRange || !findWrittenRange(sections)) {
    return showsName ? `In ${name}` : 'This part';
  }
  if (showsName) return `Finish ${name}`;
  return isNarrow ? 'Finish part' : 'Finish this part';
}

interface DesignControlsProps {
  readonly builder: Builder;
  readonly onEditField: (field: PhraseField) => void;
}

/** What to build, and where to write it. */
export function DesignControls({ builder, onEditField }: DesignControlsProps) {
  const { options, request, updateOptions, updateStyle } = builder;
  const isNarrow = useIsNarrow();
  const octave = isNarrow ? 'Oct' : 'Octave';
  return (
    <>
      <SegmentedControl
        label="Form"
        options={['tihai', 'chakradar']}
        value={options.isChakradar ? 'chakradar' : 'tihai'}
        onChange={(form) => updateOptions({ isChakradar: form === 'chakradar' })}
      />
      {options.isChakradar && (
        <PhraseCard field="opening" phrase={options.opening} onPress={onEditField} />
      )}
      <PhraseCard field="phrase" phrase={options.phrase} onPress={onEditField} />
      {canMoveRepeats(options) && (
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
            value={options.movement}
            onChange={(movement) => updateStyle({ movement })}
          />
        </Field>
      )}
      <Field label="Where">
        <SegmentedControl
          label="Where"
          testIDPrefix="builder"
          options={DESTINATIONS}
          optionLabels={{
            'this-part': describeThisPart(builder, isNarrow),
            'new-line': 'New line',
            'every-matra': 'Every matra',
          }}
          value={options.destination}
          onChange={(destination) => updateOptions({ destination })}
        />
      </Field>
      {request?.replacedRange && (
        <Notice
          message={`This replaces your tihai from ${describeStart(request, request.replacedRange.startTick)}.`}
          action={{ label: 'Keep it', onPress: () => updateOptions({ sourceRange: null }) }}
        />
      )}
    </>
  );
}
