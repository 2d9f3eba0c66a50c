import { stringify } from 'csv-stringify/sync';
import type { JudgedEntry } from '../contests/judging';
import { entryPath } from './paths';

const COLUMNS: Record<string, (entry: JudgedEntry, origin: string) => string | number | null> = {
  Title: ({ title }) => title,
  Name: ({ name }) => name,
  Email: ({ email }) => email,
  Status: ({ state }) => state,
  Reason: ({ reason }) => reason,
  Seconds: ({ durationMs }) => durationMs / 1000,
  'Submitted and terms accepted (UTC)': ({ createdAt }) => createdAt,
  'Terms version': ({ termsVersion }) => termsVersion,
  Audio: ({ id }, origin) => `${origin}${entryPath(id)}/audio`,
};

export const entriesCsv = (entries: JudgedEntry[], origin: string): string =>
  stringify(
    entries.map((entry) => Object.values(COLUMNS).map((cell) => cell(entry, origin))),
    {
      header: true,
      columns: Object.keys(COLUMNS),
      // A title such as =HYPERLINK(…) stays text, also where a spreadsheet splits at semicolons.
      escape_formulas: true,
      quoted_string: true,
      // Excel reads UTF-8 only after a byte order mark.
      bom: true,
      record_delimiter: 'windows',
    },
  );
