import type { Catalogue } from '@/services/core/pack/catalogue';
import { countProblems } from '@/services/core/remix/counts';
import { isFields, mapClips, mapItems, type Fields } from '@/services/core/remix/fields';
import { parseRemix } from '@/services/core/remix/parseRemix';
import type { Problem } from '@/services/core/remix/problems';
import { laneSchema, REMIX_VERSION, type Remix } from '@/services/core/remix/schema';
import { describeProblem, quoted } from './describeProblem';
import { fromTables } from './tables';

const MOST_LISTED = 50;

function missingLoops(document: Fields, catalogue: Catalogue): Problem[] {
  const problems: Problem[] = [];
  function check(user: Fields, path: PropertyKey[]): Fields {
    if (typeof user.loopId === 'string' && !catalogue.entries.has(user.loopId)) {
      problems.push({ path: [...path, 'loopId'], cause: `the pack has no loop ${quoted([user.loopId])}` });
    }
    return user;
  }
  mapClips(document, check);
  mapItems(document.pads, (pad, index) => check(pad, ['pads', index]));
  return problems;
}

function errorListing(problems: Problem[]): Error {
  const lines = problems.slice(0, MOST_LISTED).map(describeProblem);
  if (problems.length > MOST_LISTED) lines.push(`and ${problems.length - MOST_LISTED} more`);
  return new Error(lines.join('\n'));
}

/** The remix that a written document describes. Throws one error that lists its problems, a line each. */
export function readRemix(document: unknown, catalogue: Catalogue): Remix {
  if (!isFields(document))
    throw new Error(`it must be an object such as { "version": ${REMIX_VERSION}, "lanes": [] }`);
  const tooMany = countProblems(document);
  if (tooMany.length > 0) throw errorListing(tooMany);

  const { nested, laneIndexes, problems: tableProblems } = fromTables(document);
  const parsed = parseRemix(nested, catalogue);
  const problems = missingLoops(nested, catalogue).concat(parsed.flaw ? parsed.problems : [], tableProblems);
  if (parsed.flaw || problems.length > 0) throw errorListing(problems);

  const { lanes } = parsed.remix;
  return {
    ...parsed.remix,
    lanes: lanes.map((_, index) => lanes[laneIndexes.indexOf(index)] ?? laneSchema.parse({})),
  };
}
