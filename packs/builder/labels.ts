import { MAX_LABEL_LENGTH } from '@/services/core/pack/format';

const SHORTER: [RegExp, string][] = [
  [/\bbacking vocals?\b/i, 'Backing'],
  [/\b(vocals? lead|lead vocals?)\b/i, 'Vocals'],
  [/\bhi-?hats?\b/i, 'Hats'],
  [/\bpercussion\b/i, 'Perc'],
  [/\beffects?\b/i, 'FX'],
];
const NUMBERING = /(\s+\d{1,2}|\s*\(\d{1,2}\)){1,2}$/;
const LOOSE_END = /^(&|and|the|of|a|for)$/i;

const lettersOf = (text: string) => Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment);
const fits = (text: string) => lettersOf(text).length <= MAX_LABEL_LENGTH;

/** A name's first words, or else its last, and at worst its first letters. */
function shortened(name: string, suffix: string): string {
  const plain = SHORTER.reduce(
    (text, [long, short]) => text.replace(long, short),
    name.replace(NUMBERING, ''),
  );
  const words = plain.split(' ');
  const runs = [
    ...words.map((_, cut) => words.slice(0, words.length - cut)),
    ...words.map((_, cut) => words.slice(cut)),
  ];
  const whole = runs
    .filter((run) => !LOOSE_END.test(run[0]) && !LOOSE_END.test(run[run.length - 1]))
    .map((run) => run.join(' ') + suffix)
    .find(fits);
  const start = lettersOf(plain)
    .slice(0, MAX_LABEL_LENGTH - suffix.length - 1)
    .join('')
    .trim();
  return whole ?? `${start}…${suffix}`;
}

/** Gives a label, unlike any other of the track, to each loop that has none and a name too long for a pad. */
export function withLabels<Loop extends { name: string; label?: string }>(loops: readonly Loop[]): Loop[] {
  const shown = new Set(loops.map(({ name, label }) => label ?? name));
  return loops.map((loop) => {
    if (loop.label || fits(loop.name)) return loop;
    // "Backing Vocals 3 (2)" is "Backing 3.2".
    const ownNumber = NUMBERING.exec(loop.name)?.[0].match(/\d+/g)?.join('.');
    for (let count = 1; ; count++) {
      const number = count > 1 ? count : ownNumber;
      const label = shortened(loop.name, number ? ` ${number}` : '');
      if (shown.has(label)) continue;
      shown.add(label);
      return { ...loop, label };
    }
  });
}
