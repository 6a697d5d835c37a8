import { useState } from 'react';
import { RaagField, TaalField } from './PickerFields';
import { PickerSheet, type PickerField } from './PickerSheet';

type PickedIds = Readonly<Record<PickerField, string>>;

/** The raag and taal fields of a form, and the sheet that is open for one of them, if any. */
export function usePicker({ raagId, taalId }: PickedIds, onChange: (ids: PickedIds) => void) {
  const ids = { raagId, taalId };
  const [field, setField] = useState<PickerField | null>(null);
  return {
    raagField: <RaagField raagId={raagId} onPress={() => setField('raagId')} />,
    taalField: <TaalField taalId={taalId} onPress={() => setField('taalId')} />,
    sheet: field && (
      <PickerSheet
        field={field}
        selectedId={ids[field]}
        onSelect={(id) => onChange({ ...ids, [field]: id })}
        onClose={() => setField(null)}
      />
    ),
  };
}
