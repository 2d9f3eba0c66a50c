import { z } from 'zod';
import type { Catalogue } from '../pack/catalogue';
import { LOOP_BARS } from '../pack/format';
import { brokenCap } from './caps';
import { countProblems } from './counts';
import { loopIdsOf } from './extent';
import { mapClips, type Fields } from './fields';
import { layoutProblems } from './layout';
import { clipsInBars } from './migrations/clipsInBars';
import { problemsOf, REPORTING, type Problem } from './problems';
import { REFUSAL_MESSAGES } from './refusal';
import { REMIX_VERSION, remixSchema, type Remix } from './schema';

/** The first turns version 1 into 2, and so on. Each reports what is wrong in the older version's own names. */
const MIGRATIONS = [clipsInBars];

const versionSchema = z.looseObject({
  version: z.literal(Array.from({ length: REMIX_VERSION }, (_, index) => index + 1)),
});

export type ParsedRemix =
  { remix: Remix; flaw?: undefined } | { remix?: undefined; flaw: 'damaged' | 'newer'; problems: Problem[] };

export const isNewerRemix = (version: unknown): boolean =>
  Number.isInteger(version) && Number(version) > REMIX_VERSION;

const damaged = (problems: Problem[]): ParsedRemix => ({ flaw: 'damaged', problems });

/** A written document may leave each loop's length to the pack. */
const withLoopBars = (document: Fields, { entries }: Catalogue): Fields =>
  mapClips(document, (clip) => {
    // A missing loop is taken to be as short as its clip allows.
    const guess = LOOP_BARS.find((bars) => bars > Number(clip.offsetBars ?? 0)) ?? 1;
    return { loopBars: entries.get(clip.loopId as string)?.loop.bars ?? guess, ...clip };
  });

/** Each list that is sound by itself, so that a fault elsewhere does not hide how their items are laid out. */
function soundLists(document: Fields): Remix {
  const lists = (['lanes', 'pads', 'sections', 'moves'] as const)
    .filter((name) => remixSchema.shape[name].safeParse(document[name]).success)
    .map((name) => [name, document[name]]);
  return remixSchema.parse({ version: REMIX_VERSION, ...Object.fromEntries(lists) });
}

/**
 * The remix that a document of any version describes, or all that is wrong with it. With a catalogue, the caps are
 * checked too. A loop that is missing from the pack is no fault here: its clips are kept, and silent.
 */
export function parseRemix(input: unknown, catalogue?: Catalogue): ParsedRemix {
  const versioned = versionSchema.safeParse(input, REPORTING);
  if (!versioned.success) {
    const newer = isNewerRemix(versioned.error.issues[0].input);
    return { flaw: newer ? 'newer' : 'damaged', problems: problemsOf(versioned.error) };
  }
  const problems = countProblems(versioned.data);
  if (problems.length > 0) return damaged(problems);

  const migrated = MIGRATIONS.slice(versioned.data.version - 1).reduce(
    (older, migrate) => migrate(older, problems),
    catalogue ? withLoopBars(versioned.data, catalogue) : versioned.data,
  );
  const { data: remix, error } = remixSchema.safeParse({ ...migrated, version: REMIX_VERSION }, REPORTING);
  const arranged = remix ?? soundLists(migrated);
  const cap = catalogue && brokenCap(loopIdsOf(arranged), catalogue);
  const all = problems.concat(
    problemsOf(error),
    layoutProblems(arranged),
    cap ? { path: [], cause: REFUSAL_MESSAGES[cap] } : [],
  );
  return remix && all.length === 0 ? { remix } : damaged(all);
}
