import { useState } from 'react';
import { useEditor, useEditorState } from '../../contexts/EditorContext';
import { getTaal } from '../../music/catalog';
import { getStartMatra } from '../../music/edits';
import { findLongestTaalLength, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../../music/model';
import {
  changeDetails,
  changeLandingMatra,
  changeStartMatra,
  type Details,
} from '../../services/editor/commands/details';
import { changeRaag } from '../../services/editor/commands/palta';
import { MatraStepper } from '../fields/MatraStepper';
import { SoundFields } from '../fields/SoundFields';
import { usePicker } from '../fields/usePicker';
import { Field } from '../ui/Field';
import { Sheet, type SheetProps } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function DetailsSheet({ onClose }: SheetProps) {
  const editor = useEditor();
  const composition = useEditorState((state) => state.composition);
  const [initialTitle] = useState(composition.title);
  // Null until the user types, so that the field follows an automatic title.
  const [titleText, setTitleText] = useState<string | null>(null);

  const updateDetails = (changes: Partial<Details>) => editor.dispatch(changeDetails(changes));

  function changeTitle(text: string): void {
    setTitleText(text);
    updateDetails({ title: text.trim() || initialTitle });
  }

  const picker = usePicker(composition, ({ raagId }) => editor.dispatch(changeRaag(raagId)));
  return (
    picker.sheet ?? (
      <Sheet title="Details" onClose={onClose}>
        <Field label="Title">
          <TextField
            label="Title"
            placeholder={initialTitle}
            maxLength={MAX_TITLE_LENGTH}
            value={titleText ?? composition.title}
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
              onChange={(matra) => editor.dispatch(changeStartMatra(matra))}
            />
            <MatraStepper
              label="Lands on"
              value={composition.landingMatra}
              maximum={findLongestTaalLength(composition.sections)}
              onChange={(matra) => editor.dispatch(changeLandingMatra(matra))}
            />
          </>
        )}
      </Sheet>
    )
  );
}
