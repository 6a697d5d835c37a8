import { useState } from 'react';
import { RaagField, TaalField } from './PickerFields';
import { PickerSheet, type PickerField } from './PickerSheet';

type PickedIds = Readonly<Record<PickerField, string>>;

/** The raag and taal fields of a form, and the sheet that is open for one of them, if any. */
export function usePicker(ids: PickedIds, onChange: (changes: Partial<PickedIds>) => void) {
  const [field, setField] = useState<PickerField | null>(null);
  return {
    raagField: <RaagField raagId={ids.raagId} onPress={() => setField('raagId')} />,
    taalField: <TaalField taalId={ids.taalId} onPress={() => setField('taalId')} />,
    sheet: field && (
      <PickerSheet
        field={field}
        selectedId={ids[field]}
        onSelect={(id) => onChange({ [field]: id })}
        onClose={() => setField(null)}
      />
    ),
  };
}
