/** A file's name may hold anything, and a terminal would obey it. */
export const printable = (line: string): string => line.replace(/\p{Cc}/gu, ' ');

/** As people sort names: 2 before 10. */
export const byName = new Intl.Collator('en', { numeric: true }).compare;
