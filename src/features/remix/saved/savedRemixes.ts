import { z } from 'zod';
import { layoutProblems } from '@/services/core/remix/layout';
import { isNewerRemix, parseRemix, type ParsedRemix } from '@/services/core/remix/parseRemix';
import { remixSchema, type Remix } from '@/services/core/remix/schema';
import type { RecordKind } from '@/services/storage/recordKind';
import { createRecordStore } from '../../runtime/recordStore';

export const remixKind: RecordKind<Remix> = {
  name: 'remix',
  noun: 'remix',
  schema: remixSchema.refine((remix) => layoutProblems(remix).length === 0),
  parse(stored) {
    const { remix, flaw } = parseOnce(asListed(stored) ?? stored);
    return flaw ? { flaw } : { value: remix };
  },
};

// Checking every clip of every remix would slow the launch. The list checks only what it sorts by,
// and a remix is migrated and checked in full when its row is drawn.
const listedSchema = z.looseObject({ id: z.string(), title: z.string(), updatedAt: z.string() });

export type ListedRemix = z.output<typeof listedSchema>;

export const savedRemixes = createRecordStore<ListedRemix>({
  ...remixKind,
  schema: listedSchema,
  parse: (stored) =>
    isNewerRemix(stored.version) ? { flaw: 'newer' } : { value: listedSchema.parse(stored) },
});

/** The list's own record, if it holds the very same. Its row has then done the checking that opening it needs. */
function asListed(stored: Record<string, unknown>): ListedRemix | undefined {
  const { data } = listedSchema.safeParse(stored);
  const listed = data && savedRemixes.get(data.id);
  return JSON.stringify(listed) === JSON.stringify(data) ? listed : undefined;
}

const parsed = new WeakMap<object, ParsedRemix>();

function parseOnce(document: object): ParsedRemix {
  if (!parsed.has(document)) parsed.set(document, parseRemix(document));
  return parsed.get(document)!;
}

/** Undefined when it is damaged. */
export const remixOf = (listed: ListedRemix): Remix | undefined => parseOnce(listed).remix;

export const savedTitles = (): Set<string> =>
  new Set(Array.from(savedRemixes.useRecords.getState().values(), ({ title }) => title));
