import { NotationPreview } from '../../../components/notation/NotationPreview';
import { Field } from '../../../components/ui/Field';
import { Notice } from '../../../components/ui/Notice';
import { SegmentedControl } from '../../../components/ui/SegmentedControl';
import { Stepper } from '../../../components/ui/Stepper';
import { getTaal } from '../../../music/catalog';
import { PALTA_DIRECTIONS } from '../../../music/model';
import { findExactTaal, MAX_GROUPING, MIN_GROUPING, type Palta } from '../../../music/palta';
import { formatCount } from '../../../utils/numbers';
import type { PaltaDraft } from '../usePaltaDraft';
import { SeedField } from './SeedField';

const DIRECTION_LABELS = { asc: 'Ascending', desc: 'Descending', both: 'Both' };

function PaltaPreview({
  palta,
  onSelectTaal,
}: {
  readonly palta: Palta;
  readonly onSelectTaal: (taalId: string) => void;
}) {
  const { composition, matraCount } = palta;
  const needsPadding = matraCount % getTaal(composition.taalId).matras !== 0;
  const exactTaal = needsPadding ? findExactTaal(matraCount) : undefined;
  return (
    <Field label={`Preview · ${formatCount(matraCount, 'matra')}`}>
      {exactTaal && (
        <Notice
          message={`It fills ${exactTaal.name} exactly, with no rests.`}
          action={{ label: 'Use it', onPress: () => onSelectTaal(exactTaal.id) }}
        />
      )}
      <NotationPreview composition={composition} maxMatraCount={32} />
    </Field>
  );
}

export function PaltaFields({ draft }: { readonly draft: PaltaDraft }) {
  const { palta, update } = draft;
  return (
    <>
      <SeedField
        raagId={draft.raagId}
        text={draft.seedText}
        seed={draft.seed}
        error={palta.ok ? null : palta.reason}
        remarks={palta.ok ? palta.value.remarks : []}
        onChangeText={(seedText) => update({ seedText })}
      />
      <SegmentedControl
        label="Direction"
        options={PALTA_DIRECTIONS}
        optionLabels={DIRECTION_LABELS}
        value={draft.direction}
        onChange={(direction) => update({ direction })}
        testIDPrefix="palta"
      />
      <Stepper
        label="Grouping"
        value={draft.grouping}
        valueText={`${draft.grouping} a matra`}
        minimum={MIN_GROUPING}
        maximum={MAX_GROUPING}
        onChange={(chosenGrouping) => update({ chosenGrouping })}
      />
      {palta.ok && (
        <PaltaPreview palta={palta.value} onSelectTaal={(taalId) => update({ taalId })} />
      )}
    </>
  );
}
