import {
  isTempoInLaya,
  LAYA_TEMPOS,
  LAYAS,
  type CompositionSetup,
  type Laya,
} from '../../music/model';
import { capitalizeWord } from '../../utils/strings';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TempoField } from './TempoField';

type LayaTempo = Pick<CompositionSetup, 'laya' | 'tempoBpm'>;

export function LayaTempoFields({
  laya,
  tempoBpm,
  onChange,
}: LayaTempo & { readonly onChange: (value: LayaTempo) => void }) {
  const { minBpm, maxBpm, typicalBpm } = LAYA_TEMPOS[laya];

  /** A tempo that the user has not adjusted follows the laya. */
  function changeLaya(nextLaya: Laya): void {
    onChange({
      laya: nextLaya,
      tempoBpm: tempoBpm === typicalBpm ? LAYA_TEMPOS[nextLaya].typicalBpm : tempoBpm,
    });
  }

  return (
    <>
      <Field label="Laya">
        <SegmentedControl label="Laya" options={LAYAS} value={laya} onChange={changeLaya} />
      </Field>
      <TempoField
        tempoBpm={tempoBpm}
        onChange={(nextBpm) => onChange({ laya, tempoBpm: nextBpm })}
      />
      {!isTempoInLaya(tempoBpm, laya) && (
        <Notice
          message={`${capitalizeWord(laya)} laya is usually ${minBpm}–${maxBpm} BPM. You can keep ${tempoBpm}.`}
        />
      )}
    </>
  );
}
