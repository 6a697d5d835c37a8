import type { CompositionSetup } from '../../music/model';
import { OCTAVES } from '../../music/units';
import { Field } from '../ui/Field';
import { SegmentedControl } from '../ui/SegmentedControl';
import { LayaTempoFields } from './LayaTempoFields';

type SoundSetup = Pick<CompositionSetup, 'laya' | 'tempoBpm' | 'baseOctave'>;

interface SoundFieldsProps {
  readonly value: SoundSetup;
  readonly onChange: (changes: Partial<SoundSetup>) => void;
}

/** A composition's laya, tempo and base octave. */
export function SoundFields({ value, onChange }: SoundFieldsProps) {
  return (
    <>
      <LayaTempoFields laya={value.laya} tempoBpm={value.tempoBpm} onChange={onChange} />
      <Field label="Base octave">
        <SegmentedControl
          label="Base octave"
          options={OCTAVES}
          value={value.baseOctave}
          onChange={(baseOctave) => onChange({ baseOctave })}
        />
      </Field>
    </>
  );
}
