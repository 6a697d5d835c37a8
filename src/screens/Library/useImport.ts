import { useEffect, useEffectEvent } from 'react';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { IncomingFile } from '../../services/appServices';
import { readCompositionFile } from '../../services/storage/compositionFile';
import { createFailure } from '../../utils/result';

type FileSource = () => IncomingFile | Promise<IncomingFile | null>;

/** Imports files opened with the app, and returns a function that imports from the picker. */
export function useImport(): () => Promise<void> {
  const { services, library } = useRuntime();
  const { showDialog, showToast } = useOverlays();

  async function readFile(openFile: FileSource) {
    const file = await openFile();
    return file && readCompositionFile(file);
  }

  async function importFile(openFile: FileSource): Promise<void> {
    const result = await readFile(openFile).catch(() =>
      createFailure('The file could not be read as text. Choose a .json composition file.'),
    );
    if (!result) return;
    if (!result.ok) return showDialog({ title: 'Couldn’t import', message: result.reason });
    library.addComposition(result.value);
    showToast('Added to your library');
  }

  const importOpenedFile = useEffectEvent(importFile);
  useEffect(
    () => services.files.observeOpenedFiles((openFile) => void importOpenedFile(openFile)),
    [services],
  );

  return () => importFile(services.files.pickFile);
}
