// A performance is stored as lines of JSON: its version, and then a bar a line, so that it can grow as it is played.
import { performedBarSchema, type Performance, type PerformedBar } from './performance';

export const FIRST_LINE = JSON.stringify({ version: 1 });

/** The line break comes first, so that a write which was cut off cannot spoil the next. */
export const lineOf = (bar: PerformedBar): string => `\n${JSON.stringify(bar)}`;

export const encodePerformance = ({ bars }: Performance): string => FIRST_LINE + bars.map(lineOf).join('');

function barsIn(line: string): PerformedBar[] {
  try {
    return [performedBarSchema.parse(JSON.parse(line))];
  } catch {
    return [];
  }
}

/** Every bar that can be read. Null when there is none, or the file is of a later version. */
export function decodePerformance(text: string): Performance | null {
  const [first, ...lines] = text.split('\n');
  const bars = first === FIRST_LINE ? lines.flatMap(barsIn) : [];
  return bars.length > 0 ? { bars } : null;
}
