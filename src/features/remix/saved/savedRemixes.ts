import { useMemo, useSyncExternalStore } from 'react';
import { z } from 'zod';
import { layoutProblems } from '@/services/remix/layout';
import { remixSchema, type Remix } from '@/services/remix/schema';
import type { RecordKind } from '@/services/storage/recordKind';
import { keptRecords } from '../../runtime/keptRecords';

export const remixKind: RecordKind<Remix> = {
  name: 'remix',
  noun: 'remix',
  schema: remixSchema.refine((remix) => layoutProblems(remix).length === 0),
};

// Checking every clip of every remix would slow the launch. The list checks only what it sorts by,
// and a remix is checked in full when its row is drawn.
const listedSchema = z.looseObject({ id: z.string(), title: z.string(), updatedAt: z.string() });

export type ListedRemix = z.output<typeof listedSchema>;

export const savedRemixes = keptRecords({ ...remixKind, schema: listedSchema });

/** Undefined when it is damaged. */
export const remixOf = (listed: ListedRemix): Remix | undefined => remixKind.schema.safeParse(listed).data;

export const savedTitles = (): Set<string> =>
  new Set(Array.from(savedRemixes.useRecords.getState().values(), ({ title }) => title));

const ignoreChanges = () => () => {};

/** The last edited comes first. Unless `live`, autosave does not redraw the list behind the Studio. */
export function useSavedRemixes(live: boolean): ListedRemix[] {
  const { subscribe, getState } = savedRemixes.useRecords;
  const all = useSyncExternalStore(live ? subscribe : ignoreChanges, getState);
  return useMemo(() => [...all.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1)), [all]);
}
