/** The first number to be formatted loads the locale's data, which holds up a tap. Small ones need none. */
const grouped = (count: number) =>
  Number.isInteger(count) && count < 1000 ? count : count.toLocaleString('en');

/** As in "1 bar", "4 bars" and "1,200 entries". */
export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${grouped(count)} ${count === 1 ? one : many}`;
