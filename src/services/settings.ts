import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { LAYAS, raagIdSchema, taalIdSchema, tempoSchema } from '../music/model';
import { SCRIPTS } from '../music/notation';
import { TONICS } from '../music/sound';
import { isValidBol } from '../music/units';
import type { KeyValueStore } from './appServices';
import { readRow, writeRow } from './storage/storageRows';
import type { WriteQueue } from './storage/writeQueue';

const SETTINGS_KEY = 'settings';

// Each field falls back on its own, so one invalid value does not reset the others.
const settingsSchema = z.object({
  script: z.enum(SCRIPTS).catch('latin'),
  defaultTaalId: taalIdSchema.catch('teentaal'),
  defaultLaya: z.enum(LAYAS).catch('madhya'),
  defaultTempoBpm: tempoSchema.catch(120),
  tonic: z.enum(TONICS).catch('C'),
  aiEnabled: z.boolean().catch(true),
  crashReportsEnabled: z.boolean().catch(false),
  customBols: z.array(z.string().refine(isValidBol)).readonly().catch([]),
  recentRaagIds: z.array(raagIdSchema).readonly().catch([]),
  recentTaalIds: z.array(taalIdSchema).readonly().catch([]),
  accompaniment: z
    .object({
      theka: z.boolean(),
      metronome: z.boolean(),
      drone: z.boolean(),
      countIn: z.boolean(),
    })
    .catch({ theka: true, metronome: false, drone: false, countIn: false }),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;

const DEFAULT_SETTINGS = settingsSchema.parse({});

export function createSettings(storage: KeyValueStore, writeQueue: WriteQueue) {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  async function load(): Promise<void> {
    const json = await readRow(storage, SETTINGS_KEY);
    store.setState(settingsSchema.catch(DEFAULT_SETTINGS).parse(json));
  }

  function update(changes: Partial<Settings>): void {
    store.setState(changes);
    writeQueue.writeNow(SETTINGS_KEY, () => writeRow(storage, SETTINGS_KEY, store.getState()));
  }

  return { store, load, update };
}
