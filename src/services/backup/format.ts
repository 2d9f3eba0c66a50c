import { z } from 'zod';
import type { PickedFile } from '../files/PickedFile';

export const MANIFEST_NAME = 'music-remix-backup.json';
export const BACKUP_VERSION = 1;

export class BackupFlaw extends Error {
  constructor(readonly flaw: 'damaged' | 'newer' | 'tooLarge') {
    super(flaw);
  }
}

/** Records are as storage holds them, each with its own version. There is no place here for accounts or tokens. */
const manifestSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  remixes: z.array(z.looseObject({})),
  recordings: z.array(z.looseObject({})),
  /** Sizes by path in the app's folder. */
  files: z.record(z.string().regex(/^takes\/[\w-]+(\.\w+)+$/), z.int().nonnegative()),
});

export type Manifest = z.output<typeof manifestSchema>;

export function parseManifest(input: unknown): Manifest {
  const { data } = manifestSchema.safeParse(input);
  if (data) return data;
  throw new BackupFlaw(
    z.object({ version: z.int().gt(BACKUP_VERSION) }).safeParse(input).success ? 'newer' : 'damaged',
  );
}

/** A tar file begins with the name of its first entry. */
export async function isBackup(file: PickedFile): Promise<boolean> {
  const head = await file.read(0, Math.min(file.sizeBytes, MANIFEST_NAME.length));
  return String.fromCharCode(...head) === MANIFEST_NAME;
}
