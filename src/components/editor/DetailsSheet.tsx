import { useState } from 'react';
import { useStore } from 'zustand';
import { useEditCommit } from '../../hooks/useEditCommit';
import type { Composition } from '../../music/composition';
import { getStartIndex, getStartMatra, moveStart } from '../../music/edits/start';
import { findLongestTaalLength } from '../../music/grid';
import { MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../music/limits';
import { getTaal } from '../../music/taal';
import { Field } from '../Field';
import { MatraStepper } from '../MatraStepper';
import { usePicker } from '../pickers/usePicker';
import { Sheet } from '../Sheet';
import { SoundFields } from '../SoundFields';
import { TextField } from '../TextField';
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
