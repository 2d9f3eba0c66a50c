const TONICS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'] as const;
const MODES = ['major', 'minor'] as const;

export type Key = `${(typeof TONICS)[number]} ${(typeof MODES)[number]}`;

/** The twelve major keys from C upward, then the twelve minor ones. */
export const KEYS: readonly Key[] = MODES.flatMap((mode) =>
  TONICS.map((tonic) => `${tonic} ${mode}` as const),
);

const NATURALS: Record<string, number> = { c: 0, d: 2, e: 4, f: 5, g: 7, a: 9, b: 11 };
const wrap = (semitones: number) => ((semitones % 12) + 12) % 12;

/** Null for a spelling that names no key. */
export function parseKey(text: string): Key | null {
  const match = /^([a-g])([#b]?) (major|minor)$/i.exec(text.trim());
  if (!match) return null;
  const [, letter, accidental, mode] = match.map((part) => part.toLowerCase());
  const tonic = wrap(NATURALS[letter] + (accidental === '#' ? 1 : accidental === 'b' ? -1 : 0));
  return KEYS[tonic + (mode === 'minor' ? 12 : 0)];
}

function relativeMajorTonic(key: Key): number {
  const index = KEYS.indexOf(key);
  return index < 12 ? index : wrap(index + 3);
}

/** The shortest shift from one key to another, from -6 to 5. Relative major and minor count as one. */
export const semitonesBetween = (from: Key, to: Key): number =>
  wrap(relativeMajorTonic(to) - relativeMajorTonic(from) + 6) - 6;
