import { createStore } from 'zustand/vanilla';
import type { AppServices } from './appServices';
import type { Clipping } from './editor/commands/selection';
import { createLibrary } from './library/library';
import { createPlayer } from './playback/player';
import { createSettings } from './settings';
import { createWriteQueue } from './storage/writeQueue';
import { createSuggestionQuota } from './suggestionQuota';

/** The app's long-lived state, which outlives any screen. */
export function createRuntime(services: AppServices) {
  const writeQueue = createWriteQueue();
  return {
    services,
    writeQueue,
    library: createLibrary(services.storage, writeQueue, services.createId),
    settings: createSettings(services.storage, writeQueue),
    suggestionQuota: createSuggestionQuota(services.storage, writeQueue),
    player: createPlayer(services),
    clipboard: createStore<Clipping>(() => ({ cells: [], readings: [] })),
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
