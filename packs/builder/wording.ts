/** "1 bar", "4 bars". */
export const counted = (count: number, thing: string): string => `${count} ${thing}${count === 1 ? '' : 's'}`;

/** A file's name may hold anything, and a terminal would obey it. */
export const printable = (line: string): string => line.replace(/\p{Cc}/gu, ' ');
