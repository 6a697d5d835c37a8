import type { CompositionSetup } from '../music/composition';
import { isTempoInLaya, LAYA_TEMPOS, LAYAS, type Laya } from '../music/laya';
import { capitalizeWord } from '../music/strings';
import { Field } from './Field';
import { Notice } from './Notice';
import { SegmentedControl } from './SegmentedControl';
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
