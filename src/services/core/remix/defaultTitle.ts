import { MAX_TITLE_LENGTH } from '@/config/limits';

const MOODS = 'Amber Velvet Midnight Neon Golden Silver Electric Lunar Hazy Wild Secret Endless'.split(' ');
const THINGS = 'Echo Circuit Signal Groove Orbit Pulse Drift Tide Static Bloom Voltage Parade'.split(' ');
const FRIENDLY_TITLES = MOODS.flatMap((mood) => THINGS.map((thing) => `${mood} ${thing}`));

/** `name` and `ending` as a title that is not taken, cut to fit and numbered if need be. */
export function distinctTitle(name: string, ending: string, taken: ReadonlySet<string>): string {
  for (let count = 1; ; count++) {
    const tail = count === 1 ? ending : `${ending} ${count}`;
    const title = [...name].slice(0, MAX_TITLE_LENGTH - tail.length).join('') + tail;
    if (!taken.has(title)) return title;
  }
}

/** Such as "Velvet Orbit": easier to tell apart in a list than numbers are. */
export function friendlyTitle(taken: ReadonlySet<string>): string {
  const free = FRIENDLY_TITLES.filter((title) => !taken.has(title));
  const titles = free.length > 0 ? free : FRIENDLY_TITLES;
  return distinctTitle(titles[Math.floor(Math.random() * titles.length)], '', taken);
}
