import { useState } from 'react';
import { useStore } from 'zustand';
import { useEditCommit } from '../../hooks/useEditCommit';
import { getTaal } from '../../music/catalog';
import { getStartIndex, getStartMatra, moveStart } from '../../music/edits';
import {
  findLongestTaalLength,
  MAX_NOTES_LENGTH,
  MAX_TITLE_LENGTH,
  type Composition,
} from '../../music/model';
import { MatraStepper } from '../fields/MatraStepper';
import { SoundFields } from '../fields/SoundFields';
import { usePicker } from '../fields/usePicker';
import { Field } from '../ui/Field';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';
import type { EditorSheetProps } from './types';

export function DetailsSheet({ editor, onClose }: EditorSheetProps) {
  const composition = useStore(editor.store, (state) => state.composition);
  const commitEdit = useEditCommit(editor);
  const [initialTitle] = useState(composition.title);
  const [titleText, setTitleText] = useState(composition.title);

  function updateDetails(changes: Partial<Composition>): void {
    editor.applyEdit(
      { ...editor.getComposition(), ...changes },
      { mergeKey: Object.keys(changes).join() },
    );
  }

  function changeTitle(text: string): void {
    setTitleText(text);
    updateDetails({ title: text.trim() || initialTitle });
  }

  function changeStart(startMatra: number): void {
    const onApplied = () =>
      editor.moveCursor({ layerIndex: 0, matraIndex: getStartIndex(editor.getComposition()) });
    commitEdit(moveStart(composition, startMatra), { onApplied });
  }

  const picker = usePicker(composition, updateDetails);
  return (
    picker.sheet ?? (
      <Sheet title="Details" onClose={onClose}>
        <Field label="Title">
          <TextField
            label="Title"
            placeholder={initialTitle}
            maxLength={MAX_TITLE_LENGTH}
            value={titleText}
            onChangeText={changeTitle}
          />
        </Field>
        <Field label="Notes">
          <TextField
            label="Notes"
            placeholder="For yourself or your students. They print on the PDF."
            multiline
            maxLength={MAX_NOTES_LENGTH}
            value={composition.notes}
            onChangeText={(notes) => updateDetails({ notes })}
          />
        </Field>
        {picker.raagField}
        <SoundFields value={composition} onChange={updateDetails} />
        {composition.type !== 'palta' && (
          <>
            <MatraStepper
              label="Starts on"
              value={getStartMatra(composition)}
              maximum={getTaal(composition.taalId).matras}
              onChange={changeStart}
            />
            <MatraStepper
              label="Lands on"
              value={composition.landingMatra}
              maximum={findLongestTaalLength(composition.sections)}
              onChange={(landingMatra) => updateDetails({ landingMatra })}
            />
          </>
        )}
      </Sheet>
    )
  );
}
