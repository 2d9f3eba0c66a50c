import { MAX_LOADED_BYTES, MAX_LOOPS_PER_REMIX, SONG_BARS } from '@/config/limits';
import type { Remix } from './schema';

export const REFUSAL_MESSAGES = {
  tooManyLoops: `A remix holds ${MAX_LOOPS_PER_REMIX} different loops at most. Remove one in the Studio to add another.`,
  tooMuchAudio: `A remix holds ${MAX_LOADED_BYTES / 1e6} MB of loops at most. Remove a long loop in the Studio to add this one.`,
  noRoom: `There is no room for that before bar ${SONG_BARS} ends. Shorten or delete a clip first.`,
  taken: 'That spot is taken. Drop the clip on free bars, or in another lane.',
  blocked: 'There is no free spot that way.',
  cannotGrow: 'There is no room to make it longer. Move or shorten what is next to it.',
  cannotShrink: 'It is as short as this can make it.',
  nothingToSplit: 'A clip splits between two of its bars. Pick a later one.',
  nothingToShuffle: 'There are no other loops to try here.',
  songFull: `The grid ends at bar ${SONG_BARS}. Delete a section, or have one play more times.`,
  sectionThere: 'A section begins at that bar already.',
  noNeighbour: 'There is no section on that side to change places with.',
  moveTaken: 'Another move is there. Moves take turns, so pick free bars.',
  tooManyPoints: 'The moves hold all the detail that a remix can. Delete a recorded one first.',
} as const;

export type Refusal = keyof typeof REFUSAL_MESSAGES;

/** Every edit is a rule: it gives the new remix, or the name of its refusal. */
export type Rule = (remix: Remix) => Remix | Refusal;

export const isRefusal = (outcome: Remix | Refusal): outcome is Refusal => typeof outcome === 'string';
