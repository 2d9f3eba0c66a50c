import { readdirSync, readFileSync } from 'node:fs';
import type { Stored } from './samples';

const FOLDER = 'tests/durability/releases';

const mapValues = (object: object, map: (value) => unknown) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

/** What each release so far has stored. All hold the same remixes and takes, each in its own formats. */
export const releases = readdirSync(FOLDER).map((file) => {
  const { records, files } = JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8'));
  const stored = {
    records: mapValues(records, (record) => JSON.stringify(record)),
    files: mapValues(files, (base64) => Buffer.from(base64, 'base64')),
  } as Required<Stored>;
  return { name: file.replace('.json', ''), stored };
});
