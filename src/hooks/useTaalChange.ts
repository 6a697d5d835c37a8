import { useOverlays } from '../contexts/OverlayContext';
import { getTaal } from '../music/catalog';
import { changeSectionTaal, listWrittenOffsets } from '../music/edits';
import type { Composition } from '../music/model';
import type { Editor } from '../services/editor/editorStore';
import { getItemAt } from '../utils/arrays';
import { formatCount } from '../utils/numbers';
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
