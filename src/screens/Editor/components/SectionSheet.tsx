import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { EditorSheetProps } from '../../../components/editor/types';
import { TaalField } from '../../../components/fields/PickerFields';
import { PickerSheet } from '../../../components/fields/PickerSheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ListRow } from '../../../components/ui/ListRow';
import { ScrollRow } from '../../../components/ui/ScrollRow';
import { Sheet } from '../../../components/ui/Sheet';
import { Stepper } from '../../../components/ui/Stepper';
import { TextField } from '../../../components/ui/TextField';
import { layout } from '../../../constants/layout';
import { buildRemovalConfirmation, useEditCommit } from '../../../hooks/useEditCommit';
import { useTaalChange } from '../../../hooks/useTaalChange';
import {
  duplicateSection,
  isolateAvartan,
  listWrittenOffsets,
  removeSection,
  renameSection,
  setAvartanCount,
  swapSections,
} from '../../../music/edits';
import { locateMatra, MAX_AVARTAN_COUNT, MAX_SECTION_NAME_LENGTH } from '../../../music/model';
import { getItemAt } from '../../../utils/arrays';

const USUAL_NAMES = ['Sthayi', 'Manjha', 'Antara', 'Tihai'];

/** Options for the section that holds the cursor. */
export function SectionSheet({ editor, onClose }: EditorSheetProps) {
  const { composition, cursor } = useStore(editor.store);
  const commitEdit = useEditCommit(editor);
  const changeTaal = useTaalChange(editor, onClose);
  const [taalScope, setTaalScope] = useState<'section' | 'avartan' | null>(null);
  const { sections } = composition;
  const { sectionIndex, taal, ...location } = locateMatra(sections, cursor.matraIndex);
  const section = getItemAt(sections, sectionIndex);
  const avartanNumber = Math.min(location.avartanNumber, section.avartans);

  const changeName = (name: string) =>
    editor.applyEdit(renameSection(composition, sectionIndex, name), {
      mergeKey: `sectionName:${sectionIndex}`,
    });

  const buildConfirmation = (startOffset: number, subject: string) =>
    buildRemovalConfirmation(subject, listWrittenOffsets(section, startOffset).length);

  function changeAvartanCount(avartans: number): void {
    commitEdit(setAvartanCount(composition, sectionIndex, avartans), {
      confirmation: buildConfirmation(avartans * taal.matras, 'the last avartan'),
      // A cursor in the removed avartan would otherwise move this sheet to the next section.
      onApplied: () => editor.moveCursorToSection(sectionIndex),
    });
  }

  function moveSection(targetIndex: number): void {
    commitEdit(swapSections(composition, Math.min(sectionIndex, targetIndex)), {
      onApplied: () => editor.moveCursorToSection(targetIndex),
    });
  }

  if (taalScope) {
    const target =
      taalScope === 'avartan'
        ? isolateAvartan(composition, sectionIndex, avartanNumber - 1)
        : { composition, sectionIndex };
    return (
      <PickerSheet
        field="taalId"
        selectedId={taal.id}
        onSelect={(taalId) => changeTaal(target, taalId)}
        onClose={() => setTaalScope(null)}
      />
    );
  }

  return (
    <Sheet
      title={sections.length > 1 ? `Section ${sectionIndex + 1} of ${sections.length}` : 'Section'}
      onClose={onClose}
    >
      <TextField
        label="Section name"
        placeholder="Name (optional)"
        maxLength={MAX_SECTION_NAME_LENGTH}
        value={section.name}
        onChangeText={changeName}
      />
      <ScrollRow>
        {USUAL_NAMES.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            isSelected={name === section.name}
            onPress={() => changeName(name)}
          />
        ))}
      </ScrollRow>
      <TaalField taalId={taal.id} onPress={() => setTaalScope('section')} />
      {section.avartans > 1 && (
        <ListRow
          title={`Another taal for avartan ${avartanNumber}`}
          detail="The cursor’s avartan becomes its own section"
          onPress={() => setTaalScope('avartan')}
        />
      )}
      <Stepper
        label="Avartans"
        value={section.avartans}
        minimum={1}
        maximum={MAX_AVARTAN_COUNT}
        onChange={changeAvartanCount}
      />
      {sections.length > 1 && (
        <View style={layout.stretchRow}>
          <Button
            variant="outline"
            icon="arrow-up"
            label="Move up"
            disabled={sectionIndex === 0}
            onPress={() => moveSection(sectionIndex - 1)}
            style={layout.fill}
          />
          <Button
            variant="outline"
            icon="arrow-down"
            label="Move down"
            disabled={sectionIndex === sections.length - 1}
            onPress={() => moveSection(sectionIndex + 1)}
            style={layout.fill}
          />
        </View>
      )}
      <View style={layout.stretchRow}>
        <Button
          variant="outline"
          icon="copy-outline"
          label="Duplicate"
          onPress={() =>
            commitEdit(duplicateSection(composition, sectionIndex), { onApplied: onClose })
          }
          style={layout.fill}
        />
        <Button
          variant="outline"
          icon="trash-outline"
          label="Remove"
          aria-label="Remove section"
          disabled={sections.length === 1}
          onPress={() =>
            commitEdit(removeSection(composition, sectionIndex), {
              confirmation: buildConfirmation(0, 'this section'),
              onApplied: onClose,
            })
          }
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}
