import { useOverlays } from '../contexts/OverlayContext';
import { getItemAt } from '../music/arrays';
import type { Composition } from '../music/composition';
import { changeSectionTaal, listWrittenOffsets } from '../music/edits/sections';
import { formatCount } from '../music/numbers';
import { getTaal } from '../music/taal';
import type { Editor } from '../services/editor/editorStore';
import { useEditCommit } from './useEditCommit';

interface SectionTarget {
  readonly composition: Composition;
  readonly sectionIndex: number;
}

/** Returns a function that changes a section's taal, asking first if cells would not fit. */
export function useTaalChange(editor: Editor, onApplied: () => void) {
  const { showDialog } = useOverlays();
  const commitEdit = useEditCommit(editor);

  return function changeTaal({ composition, sectionIndex }: SectionTarget, taalId: string): void {
    const section = getItemAt(composition.sections, sectionIndex);
    if (section.taalId === taalId) return;
    const taal = getTaal(taalId);
    const matraCount = section.avartans * taal.matras;
    const overflowCount = listWrittenOffsets(section, matraCount).length;
    const applyChange = (overflow: 'remove' | 'keep') =>
      commitEdit(changeSectionTaal(composition, sectionIndex, taalId, overflow), { onApplied });

    if (overflowCount === 0) return applyChange('keep');
    showDialog({
      title: `Remove notes beyond matra ${matraCount}?`,
      message: `In ${taal.name} this section has ${matraCount} matras, which leaves out ${formatCount(overflowCount, 'written matra')}.`,
      actions: [
        { label: 'Keep all in more avartans', onPress: () => applyChange('keep') },
        { label: 'Remove them', isDestructive: true, onPress: () => applyChange('remove') },
      ],
    });
  };
}
