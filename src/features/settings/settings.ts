import { z } from 'zod';
import { create } from 'zustand';
import { BUFFER_SIZES_MS, DEFAULT_BUFFER_MS, SENSITIVITY } from '@/config/limits';
import { keptRecords } from '../runtime/keptRecords';

const settingsSchema = z.object({
  bufferMs: z.literal(BUFFER_SIZES_MS).default(DEFAULT_BUFFER_MS),
  /** What new remixes start with. */
  sensitivity: z.number().min(SENSITIVITY.min).max(SENSITIVITY.max).default(SENSITIVITY.default),
});

export type Settings = z.output<typeof settingsSchema>;

const ID = 'device';
const DEFAULTS = settingsSchema.parse({});

export const keptSettings = keptRecords({
  name: 'settings',
  noun: 'set of settings',
  schema: settingsSchema,
});

export const useSettings = create<Settings>(() => DEFAULTS);
keptSettings.useRecords.subscribe((records) => useSettings.setState(records.get(ID) ?? DEFAULTS));

export const changeSettings = (changes: Partial<Settings>): Promise<void> =>
  keptSettings.get(ID) ? keptSettings.change(ID, changes) : keptSettings.put(ID, { ...DEFAULTS, ...changes });
