import { z } from 'zod';
import { BUFFER_SIZES_MS, DEFAULT_BUFFER_MS, SENSITIVITY } from '@/config/limits';
import { launchStore } from '../runtime/launchState';
import { createRecordStore } from '../runtime/recordStore';
import { services } from '../runtime/services';

const settingsSchema = z.object({
  bufferMs: z.literal(BUFFER_SIZES_MS).default(DEFAULT_BUFFER_MS),
  /** What new remixes start with. */
  sensitivity: z.number().min(SENSITIVITY.min).max(SENSITIVITY.max).default(SENSITIVITY.default),
  deckFolded: z.boolean().optional(),
  /** The sliders, and not the XY pad. */
  deckShowsEffects: z.boolean().optional(),
});

export type Settings = z.output<typeof settingsSchema>;

const ID = 'device';
const DEFAULTS = settingsSchema.parse({});

const settingsRecords = createRecordStore({
  name: 'settings',
  noun: 'set of settings',
  schema: settingsSchema,
});

export const useSettings = launchStore<Settings>(() => DEFAULTS);

export const changeSettings = (changes: Partial<Settings>): Promise<void> =>
  settingsRecords.get(ID)
    ? settingsRecords.change(ID, changes)
    : settingsRecords.put(ID, { ...DEFAULTS, ...changes });

export async function startSettings(): Promise<void> {
  const { audio } = services();
  settingsRecords.useRecords.subscribe((records) => useSettings.setState(records.get(ID) ?? DEFAULTS));
  await settingsRecords.load();
  audio.setBufferMs(useSettings.getState().bufferMs);
  useSettings.subscribe(({ bufferMs }, before) => {
    if (bufferMs !== before.bufferMs) audio.setBufferMs(bufferMs);
  });
}
