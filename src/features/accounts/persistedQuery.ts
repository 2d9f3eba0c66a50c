import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, type QueryState } from '@tanstack/react-query';
import { z } from 'zod';
import { createRecordStore } from '../runtime/recordStore';
import { queryClient } from './queryClient';

const ID = 'last';

/** Keeps a query's last answer in a record of the same name, so that it shows at once and offline. */
export function persistedQuery(name: string, noun: string, answer: z.ZodType) {
  const queryKey = [name];
  const records = createRecordStore({
    name,
    noun,
    schema: z.object({ state: z.object({ data: answer, dataUpdatedAt: z.number() }) }),
    // Version 1 was the bare answer, with no time.
    migrations: [(data) => ({ state: { data, dataUpdatedAt: 1 } })],
  });
  const read = () => records.get(ID);
  const { persisterFn, restoreQueries } = experimental_createQueryPersister({
    prefix: name,
    maxAge: Infinity,
    storage: {
      getItem: read,
      entries: () => [read()].flatMap((record) => (record ? [[`${name}-${ID}`, record]] : [])),
      setItem: (_, record) => records.put(ID, record),
      removeItem: () => records.remove(ID),
    },
    serialize: ({ state }): NonNullable<ReturnType<typeof read>> => ({ state }),
    deserialize: ({ state }) => ({
      buster: '',
      queryKey,
      queryHash: hashKey(queryKey),
      state: state as QueryState,
    }),
  });

  return {
    options: { queryKey, persister: persisterFn },
    async restore(): Promise<void> {
      await records.load();
      await restoreQueries(queryClient());
    },
  };
}
