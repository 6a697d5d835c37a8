import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { isRaagId, isTaalId } from '../music/catalog';
import { LAYAS, taalIdSchema, tempoSchema } from '../music/model';
import { SCRIPTS } from '../music/notation';
import { TONICS } from '../music/sound';
import { isValidBol } from '../music/units';
import type { KeyValueStore } from './appServices';
import { loadRow, writeRow } from './storage/storageRows';
import { uncheckedArraySchema } from './storage/validation';
import type { WriteQueue } from './storage/writeQueue';

const SETTINGS_KEY = 'settings';
const RELOAD_DELAY_MS = 1000;
const MAX_LIST_LENGTH = 120;

/** Drops the invalid items of a list and keeps the rest. */
function createListSchema(isValidItem: (item: string) => boolean) {
  const isKept = (item: unknown): item is string => typeof item === 'string' && isValidItem(item);
  return uncheckedArraySchema
    .transform((items): readonly string[] => items.slice(0, MAX_LIST_LENGTH).filter(isKept))
    .catch([]);
}

// Each field falls back on its own, so one invalid value does not reset the others.
const settingsSchema = z.object({
  script: z.enum(SCRIPTS).catch('latin'),
  defaultTaalId: taalIdSchema.catch('teentaal'),
  defaultLaya: z.enum(LAYAS).catch('madhya'),
  defaultTempoBpm: tempoSchema.catch(120),
  tonic: z.enum(TONICS).catch('C'),
  aiEnabled: z.boolean().catch(true),
  crashReportsEnabled: z.boolean().catch(false),
  customBols: createListSchema(isValidBol),
  recentRaagIds: createListSchema(isRaagId),
  recentTaalIds: createListSchema(isTaalId),
  lastBackupAt: z.iso.datetime().nullable().catch(null),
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

/** The row holds only what the user has chosen, so that a merge can tell a choice from a default. */
const choicesSchema = z.looseObject({}).transform((json): Partial<Settings> => {
  const entries = Object.entries(settingsSchema.parse(json));
  return Object.fromEntries(entries.filter(([key]) => key in json));
});

export function createSettings(storage: KeyValueStore, writeQueue: WriteQueue) {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  let choices: Partial<Settings> = {};
  let isRowRead = false;

  /** Adds `earlierChoices` without replacing any current choice. Custom bols are combined. */
  function mergeChoices(earlierChoices: Partial<Settings>): void {
    const customBols = new Set([choices, earlierChoices].flatMap((each) => each.customBols ?? []));
    choices = choicesSchema.parse({ ...earlierChoices, ...choices, customBols: [...customBols] });
    store.setState({ ...DEFAULT_SETTINGS, ...choices });
  }

  /** Resolves to null while storage fails to read the row. */
  async function readChoices(): Promise<Partial<Settings> | null> {
    if (isRowRead) return choices;
    const row = await loadRow(storage, SETTINGS_KEY, choicesSchema);
    if (row.status === 'unreadable') return null;
    isRowRead = true;
    mergeChoices(row.status === 'found' ? row.value : {});
    return choices;
  }

  async function writeChoices(): Promise<void> {
    if (!(await readChoices())) throw new Error(`Row "${SETTINGS_KEY}" is unreadable`);
    await writeRow(storage, SETTINGS_KEY, choices);
  }

  /** If the row is unreadable, resolves with AI Mode off and keeps trying in the background. */
  async function load(): Promise<void> {
    if (await readChoices()) return;
    store.setState({ aiEnabled: choices.aiEnabled ?? false });
    setTimeout(load, RELOAD_DELAY_MS);
  }

  function update(changes: Partial<Settings>): void {
    choices = { ...choices, ...changes };
    store.setState(changes);
    writeQueue.writeNow(SETTINGS_KEY, writeChoices);
  }

  /**
   * Merges a backup's settings, and resolves to whether they were stored. Consent to crash reports
   * and the date of the last backup belong to one device, so they are not restored.
   */
  async function restoreChoices(json: unknown): Promise<boolean> {
    const restored = choicesSchema.safeParse(json).data;
    if (!restored || !(await readChoices())) return false;
    mergeChoices({ ...restored, crashReportsEnabled: false, lastBackupAt: null });
    writeQueue.enqueue(SETTINGS_KEY, writeChoices);
    return writeQueue.flush();
  }

  return { store, load, update, readChoices, restoreChoices };
}

export type SettingsService = ReturnType<typeof createSettings>;
