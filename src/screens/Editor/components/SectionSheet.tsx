import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { TaalField } from '../../../components/fields/PickerFields';
import { PickerSheet } from '../../../components/fields/PickerSheet';
import { Button } from '../../../components/ui/Button';
import { Chip } from '../../../components/ui/Chip';
import { ListRow } from '../../../components/ui/ListRow';
import { ScrollRow } from '../../../components/ui/ScrollRow';
import { Sheet, type SheetProps } from '../../../components/ui/Sheet';
import { Stepper } from '../../../components/ui/Stepper';
import { TextField } from '../../../components/ui/TextField';
import { layout } from '../../../constants/layout';
import { useEditor } from '../../../contexts/EditorContext';
import { MAX_AVARTAN_COUNT, MAX_SECTION_NAME_LENGTH, type Section } from '../../../music/model';
import {
  changeAvartanCount,
  changeTaal,
  copySection,
  deleteSection,
  moveSection,
  renameSection,
} from '../../../services/editor/commands/sections';
import { locateCursor } from '../../../services/editor/editorState';
import { getItemAt } from '../../../utils/arrays';

/** The taan is numbered after those in `precedingSections`. */
function listUsualNames(precedingSections: readonly Section[]): string[] {
  const taanCount = precedingSections.filter(({ name }) => name.startsWith('Taan')).length;
  return ['Sthayi', 'Antara', 'Gat', `Taan ${taanCount + 1}`, 'Manjha', 'Tihai'];
}

/** Options for the section that holds the cursor. */
export function SectionSheet({ onClose }: SheetProps) {
  const editor = useEditor();
  const state = useStore(editor.store);

  const [taalScope, setTaalScope] = useState<'section' | 'avartan' | null>(null);
  const { sections } = state.composition;
  const { sectionIndex, taal, ...location } = locateCursor(state);
  const section = getItemAt(sections, sectionIndex);
  const avartanNumber = Math.min(location.avartanNumber, section.avartans);

  const changeName = (name: string) => editor.dispatch(renameSection(sectionIndex, name));

  if (taalScope) {
    const avartanIndex = taalScope === 'avartan' ? avartanNumber - 1 : undefined;
    return (
      <PickerSheet
        field="taalId"
        selectedId={taal.id}
        onSelect={(taalId) =>
          editor.dispatch(changeTaal({ sectionIndex, avartanIndex, taalId }), onClose)
        }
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
        placeholder={sectionIndex > 0 ? 'No name: continues the part above' : 'Name (optional)'}
        maxLength={MAX_SECTION_NAME_LENGTH}
        value={section.name}
        onChangeText={changeName}
      />
      <ScrollRow>
        {listUsualNames(sections.slice(0, sectionIndex)).map((name) => (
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
        onChange={(avartans) => editor.dispatch(changeAvartanCount(sectionIndex, avartans))}
      />
      {sections.length > 1 && (
        <View style={layout.stretchRow}>
          <Button
            variant="outline"
            icon="arrow-up"
            label="Move up"
            disabled={!moveSection(sectionIndex, -1)(state).ok}
            onPress={() => editor.dispatch(moveSection(sectionIndex, -1))}
            style={layout.fill}
          />
          <Button
            variant="outline"
            icon="arrow-down"
            label="Move down"
            disabled={!moveSection(sectionIndex, 1)(state).ok}
            onPress={() => editor.dispatch(moveSection(sectionIndex, 1))}
            style={layout.fill}
          />
        </View>
      )}
      <View style={layout.stretchRow}>
        <Button
          variant="outline"
          icon="copy-outline"
          label="Duplicate"
          onPress={() => editor.dispatch(copySection(sectionIndex), onClose)}
          style={layout.fill}
        />
        <Button
          variant="outline"
          icon="trash-outline"
          label="Remove"
          aria-label="Remove section"
          disabled={sections.length === 1}
          onPress={() => editor.dispatch(deleteSection(sectionIndex), onClose)}
          style={layout.fill}
        />
      </View>
    </Sheet>
  );
}
