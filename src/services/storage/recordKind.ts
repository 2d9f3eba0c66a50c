import { z } from 'zod';

type Fields = Record<string, unknown>;

/** One kind of thing that is stored. A record is the JSON of its value, with `version` added. */
export interface RecordKind<Value extends object> {
  /** Begins the key of each record, so it can never change. */
  name: string;
  /** What the user is told could not be read: "remix", "recording". */
  noun: string;
  schema: z.ZodType<Value>;
  /** The first turns version 1 into 2, and so on. A kind with none is at version 1. */
  migrations?: ((older: Fields) => Fields)[];
  /** For a document that has a parser and migrations of its own. Its value carries its `version`. */
  parse?: (stored: Fields) => Reading<Value>;
}

export type Flaw = 'damaged' | 'newer';
export type Reading<Value> = { value: Value; flaw?: undefined } | { value?: undefined; flaw: Flaw };

const versioned = z.looseObject({ version: z.int().positive() });

const versionOf = ({ migrations = [] }: RecordKind<object>) => migrations.length + 1;

/** Throws on a value that could not be read back. */
export const encodeRecord = <Value extends object>(kind: RecordKind<Value>, value: Value): string =>
  JSON.stringify({ version: versionOf(kind), ...kind.schema.parse(value) });

export function decodeRecord<Value extends object>(kind: RecordKind<Value>, text: string): Reading<Value> {
  try {
    const stored = versioned.parse(JSON.parse(text));
    if (kind.parse) return kind.parse(stored);
    if (stored.version > versionOf(kind)) return { flaw: 'newer' };
    const due = kind.migrations?.slice(stored.version - 1) ?? [];
    const current = due.reduce<Fields>((older, migrate) => migrate(older), stored);
    return { value: kind.schema.parse({ ...current, version: versionOf(kind) }) };
  } catch {
    return { flaw: 'damaged' };
  }
}
