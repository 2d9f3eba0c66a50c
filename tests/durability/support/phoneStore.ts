// Reads and writes the fake phone's stored data behind the app's back.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { phone } from '../../jest/phone';
import type { Stored } from './samples';

const pathOnPhone = (path: string) => join(phone.disk.documents, path);

export function seedPhone({ records = {}, files = {} }: Stored): void {
  for (const [key, text] of Object.entries(records)) phone.storage.set(key, text);
  mkdirSync(pathOnPhone('takes'), { recursive: true });
  for (const [path, bytes] of Object.entries(files)) writeFileSync(pathOnPhone(path), bytes);
}

export const storedOfKind = (kind: string) =>
  [...phone.storage].filter(([key]) => key.startsWith(`${kind}/`)).map(([, text]) => JSON.parse(text));

export const storedFile = (path: string): Buffer => readFileSync(pathOnPhone(path));
export const storedFileNames = (): string[] => readdirSync(pathOnPhone('takes'));
