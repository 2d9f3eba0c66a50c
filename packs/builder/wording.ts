/** A file's name may hold anything, and a terminal would obey it. */
export const printable = (line: string): string => line.replace(/\p{Cc}/gu, ' ');
