export type Sureness = 'sure' | 'fairly sure' | 'unsure';

/** Something that the tool worked out from the sound. */
export interface Finding<Value> {
  value: Value;
  sureness: Sureness;
}

/** From how far the best answer leads the next, and the leads that count as fair and as sure. */
export const surenessOf = (lead: number, fair: number, sure: number): Sureness =>
  lead >= sure ? 'sure' : lead >= fair ? 'fairly sure' : 'unsure';
