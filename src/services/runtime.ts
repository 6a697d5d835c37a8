import { createStore } from 'zustand/vanilla';
import type { AppServices } from './appServices';
import type { Clipping } from './editor/commands/selection';
import { createBackup } from './library/backup';
import { createLibrary } from './library/library';
import { createLibraryContext } from './library/libraryContext';
import { restoreBackup } from './library/restore';
import type { ProgressListener } from './library/timeSlices';
import { createPlayer } from './playback/player';
import { createSettings } from './settings';
import type { Backup } from './storage/backupFile';
import { createWriteQueue } from './storage/writeQueue';
import { createSuggestionQuota } from './suggestionQuota';

/** The app's long-lived state, which outlives any screen. */
export function createRuntime(services: AppServices) {
  const writeQueue = createWriteQueue();
  const libraryContext = createLibraryContext(services, writeQueue);
  const settings = createSettings(services.storage, writeQueue);
  return {
    services,
    writeQueue,
    library: createLibrary(libraryContext),
    settings,
    createBackup: (onProgress: ProgressListener) =>
      createBackup(libraryContext, settings, onProgress),
    restoreBackup: (backup: Backup, onProgress: ProgressListener) =>
      restoreBackup(libraryContext, settings, backup, onProgress),
    suggestionQuota: createSuggestionQuota(services.storage, writeQueue),
    player: createPlayer(services),
    clipboard: createStore<Clipping>(() => ({ cells: [], readings: [] })),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
