import { z } from 'zod';
import { SONG_BARS } from '@/config/limits';
import { mapClips, wholeWithin, type Fields } from '../fields';
import { problemsOf, REPORTING, type Problem } from '../problems';

const lengthSchema = z.object({
  repeats: wholeWithin({ min: 1, max: SONG_BARS }),
  bars: z.custom(() => false, 'needs "version": 2').optional(),
});

/** Version 1 to 2. A clip was a whole number of repeats of its loop, and is now any number of bars. */
export const clipsInBars = (document: Fields, problems: Problem[]): Fields =>
  mapClips(document, (older, path) => {
    const { repeats: _, ...clip } = older;
    const { data, error } = lengthSchema.safeParse(older, REPORTING);
    problems.push(...problemsOf(error, path));
    return { ...clip, bars: (data?.repeats ?? 1) * (Number(clip.loopBars) || 1) };
  });
