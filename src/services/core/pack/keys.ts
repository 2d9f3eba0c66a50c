const TONICS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'] as const;
const MODES = ['major', 'minor'] as const;

type Mode = (typeof MODES)[number];
export type Key = `${(typeof TONICS)[number]} ${Mode}`;

/** The twelve major keys from C upward, then the twelve minor ones. */
export const KEYS: readonly Key[] = MODES.flatMap((mode) =>
  TONICS.map((tonic) => `${tonic} ${mode}` as const),
);

/** From 0 for C to 11 for B, in whichever octave. */
export const noteAt = (semitones: number): number => ((semitones % 12) + 12) % 12;
const keyOf = (tonic: number, mode: Mode): Key => `${TONICS[noteAt(tonic)]} ${mode}`;

const NATURALS: Record<string, number> = { c: 0, d: 2, e: 4, f: 5, g: 7, a: 9, b: 11 };
const NOTE_NAME = /^([a-g])(?:(#|♯|sharp)|(b|♭|flat))?(m|mi|min|minor|aeolian|ma|maj|major|ionian)?$/i;

function parseNoteName(text: string): Key | null {
  const match = NOTE_NAME.exec(text);
  if (!match) return null;
  const [, letter, sharp, flat, mode = ''] = match;
  // A bare "a" is A minor to classical musicians and A major to others. "AM" is major on a chord chart
  // and minor in a file name written in capitals. A wrong guess would put every remix out of tune.
  if (mode === 'M' || (mode === '' && letter === letter.toLowerCase())) return null;
  const tonic = NATURALS[letter.toLowerCase()] + (sharp ? 1 : flat ? -1 : 0);
  return keyOf(tonic, /^(mi|m$|aeolian)/i.test(mode) ? 'minor' : 'major');
}

/** DJs number the circle of fifths. C major is 8B on the Camelot wheel and 1d in Open Key; A minor is 8A and 1m. */
function parseWheelCode(text: string): Key | null {
  const match = /^(0?[1-9]|1[0-2])([abdm])$/.exec(text.toLowerCase());
  if (!match) return null;
  const [, hour, letter] = match;
  const majorTonic = 7 * (Number(hour) - ('ab'.includes(letter) ? 8 : 1));
  return 'am'.includes(letter) ? keyOf(majorTonic - 3, 'minor') : keyOf(majorTonic, 'major');
}

/** Reads "A minor", "Am", "F♯m", "B-flat maj", "G aeolian", "8A", "1m" and the like. Null unless the text names one key beyond doubt. */
export function parseKey(text: string): Key | null {
  const compact = text.replace(/\s|[-_.](?=\s*[a-z])|\.$|\uFE0E|\uFE0F/gi, '');
  return parseNoteName(compact) ?? parseWheelCode(compact.replace(/^(camelot|openkey)/i, ''));
}

function relativeMajorTonic(key: Key): number {
  const index = KEYS.indexOf(key);
  return index < 12 ? index : noteAt(index + 3);
}

/** The shortest shift from one key to another, from -6 to 5. Relative major and minor count as one. */
export const semitonesBetween = (from: Key, to: Key): number =>
  noteAt(relativeMajorTonic(to) - relativeMajorTonic(from) + 6) - 6;
