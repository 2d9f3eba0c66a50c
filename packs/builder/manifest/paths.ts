import { existsSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

/** Where a path in a manifest leads. The same manifest works on Windows, and with the Mac's way of storing accents. */
export function resolveFrom(manifestFile: string, typed: string): string {
  const forward = typed.replaceAll('\\', '/');
  const places = [typed, forward.normalize('NFC'), forward.normalize('NFD')].map((spelling) =>
    resolve(dirname(manifestFile), spelling),
  );
  return places.find((place) => existsSync(place)) ?? places[0];
}
