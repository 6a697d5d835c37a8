import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Composition } from '../../music/model';
import type { ScreenProps } from '../../navigation/routes';
import type { IncomingFile } from '../../services/appServices';
import type { Backup } from '../../services/storage/backupFile';
import { readImportFile } from '../../services/storage/importFile';
import { createFailure } from '../../utils/result';
import { describeRestore } from './describeRestore';

type FileSource = () => IncomingFile | Promise<IncomingFile | null>;

const ADDED_MESSAGE = 'Added to your library';

async function readFile(openFile: FileSource) {
  const file = await openFile();
  return file && readImportFile(file);
}

/** Imports the compositions and backups that are opened with the app or picked by `pickAndImport`. */
export function useImport() {
  const { services, library, restoreBackup } = useRuntime();
  const { showDialog, showToast } = useOverlays();
  const navigation = useNavigation<ScreenProps<'Library'>['navigation']>();
  // A store, so that progress renders the bar and not the list. `percent` is null when idle.
  const [restoreProgress] = useState(() => createStore(() => ({ percent: null as number | null })));

  const showFailure = (message: string) => showDialog({ title: 'Couldn’t import', message });

  async function addComposition(composition: Composition): Promise<void> {
    await library.importComposition(composition);
    if (navigation.isFocused()) return showToast(ADDED_MESSAGE);
    // Leaving the open screen unasked could discard a draft.
    showDialog({
      title: ADDED_MESSAGE,
      message: `“${composition.title}” is saved. Go to the library now?`,
      actions: [{ label: 'Show it', onPress: () => navigation.popTo('Library') }],
    });
  }

  async function restoreLibrary(backup: Backup): Promise<void> {
    const setPercent = (percent: number | null) => restoreProgress.setState({ percent });
    setPercent(0);
    const report = await restoreBackup(backup, setPercent).finally(() => setPercent(null));
    const feedback = describeRestore(report);
    if ('toast' in feedback) showToast(feedback.toast);
    else showDialog(feedback.dialog);
  }

  async function importFile(openFile: FileSource): Promise<void> {
    const result = await readFile(openFile).catch(() =>
      createFailure('The file could not be read. Choose a composition or a backup (.json).'),
    );
    if (!result) return;
    if (!result.ok) return showFailure(result.reason);
    try {
      if (result.value.kind === 'backup') await restoreLibrary(result.value.backup);
      else await addComposition(result.value.composition);
    } catch {
      showFailure('It couldn’t be saved, so nothing was added. Free some space and try again.');
    }
  }

  const importOpenedFile = useEffectEvent(importFile);
  useEffect(
    () => services.files.observeOpenedFiles((openFile) => void importOpenedFile(openFile)),
    [services],
  );

  return { pickAndImport: () => importFile(services.files.pickFile), restoreProgress };
}

export type RestoreProgressStore = ReturnType<typeof useImport>['restoreProgress'];
