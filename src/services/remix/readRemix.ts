import { z } from 'zod';
import { LANE_COUNT } from '@/config/limits';
import type { Catalogue } from '../pack/catalogue';
import { brokenCap } from './caps';
import { loopIdsOf } from './extent';
import { layoutProblems } from './layout';
import { REFUSAL_MESSAGES } from './refusal';
import { laneSchema, REMIX_VERSION, remixSchema, type Remix } from './schema';

type Fields = Record<string, unknown>;

const quoted = (values: readonly unknown[]) => values.map((value) => JSON.stringify(value)).join(' or ');

const isFields = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// Whatever has the wrong shape passes through these untouched, for the schema to name.
const mapFields = (value: unknown, change: (fields: Fields) => Fields) =>
  isFields(value) ? change(value) : value;
const mapItems = (value: unknown, change: (fields: Fields, index: number) => Fields) =>
  Array.isArray(value)
    ? value.map((item, index) => mapFields(item, (fields) => change(fields, index)))
    : value;

/** Brings a document to the stored form: nesting stands for its links, and the pack knows each loop's length. */
function toStoredForm(document: Fields, catalogue: Catalogue, problems: string[]) {
  const laneIndexes: unknown[] = [];

  const toClip = ({ laneId: _, ...clip }: Fields, path: string) => {
    const entry = catalogue.entries.get(clip.loopId as string);
    if (!entry && typeof clip.loopId === 'string') {
      problems.push(`${path}.loopId: the pack has no loop ${quoted([clip.loopId])}`);
    }
    return { loopBars: entry?.loop.bars ?? 1, ...clip };
  };
  const toLane = ({ remixId: _, index, ...lane }: Fields, place: number) => {
    laneIndexes[place] = index ?? place;
    return {
      ...lane,
      clips: mapItems(lane.clips, (clip, at) => toClip(clip, `lanes[${place}].clips[${at}]`)),
    };
  };
  const toEffect = ({ remixId: _, type, ...effect }: Fields, name: string) => {
    if (type !== undefined && type !== name) problems.push(`effects.${name}.type: must be "${name}"`);
    const { params, ...rest } = effect;
    return isFields(params) ? { ...params, ...rest } : effect;
  };
  const toEffects = (effects: Fields) =>
    Object.fromEntries(
      Object.entries(effects).map(([name, effect]) => [
        name,
        mapFields(effect, (fields) => toEffect(fields, name)),
      ]),
    );

  const stored = {
    ...document,
    lanes: mapItems(document.lanes, toLane),
    effects: mapFields(document.effects, toEffects),
  };
  return { stored, laneIndexes };
}

function indexProblems(laneIndexes: unknown[]): string[] {
  const indexSchema = z
    .int()
    .min(0)
    .max(LANE_COUNT - 1);
  return laneIndexes.slice(0, LANE_COUNT).flatMap((index, place) => {
    if (!indexSchema.safeParse(index).success) {
      return `lanes[${place}].index: must be a whole number from 0 to ${LANE_COUNT - 1}`;
    }
    const first = laneIndexes.indexOf(index);
    return first < place ? `lanes[${place}].index: lanes[${first}] is lane ${index} already` : [];
  });
}

const KINDS: Record<string, string> = {
  array: 'a list',
  object: 'an object',
  boolean: 'true or false',
  string: 'text',
};

/** Words for the rules to which the schema gives none of its own. */
const plainRule: z.core.$ZodErrorMap = (issue) => {
  if (issue.code === 'invalid_type') return `must be ${KINDS[issue.expected]}`;
  if (issue.code === 'invalid_value') return `must be ${quoted(issue.values)}`;
  if (issue.code === 'unrecognized_keys') return `has no field ${quoted(issue.keys)}`;
  if (issue.code === 'invalid_format') return 'must be a time such as "2027-01-31T12:00:00Z"';
  return issue.code === 'too_small' ? 'must not be empty' : undefined;
};

function describe({ path, code, input, message }: z.core.$ZodIssue): string {
  const subject = z.core.toDotPath(path) || 'top level';
  if (code === 'custom') return `${subject}: ${message}`;
  if (input === undefined) return `${subject}: is missing`;
  const isWorthQuoting = input === null || (input !== '' && typeof input !== 'object');
  return `${subject}: ${message}${isWorthQuoting ? `, not ${quoted([input])}` : ''}`;
}

/** The remix that a written document describes. Throws one error that lists every problem, a line each. */
export function readRemix(document: unknown, catalogue: Catalogue): Remix {
  if (!isFields(document))
    throw new Error(`it must be an object such as { "version": ${REMIX_VERSION}, "lanes": [] }`);
  const problems: string[] = [];
  const { stored, laneIndexes } = toStoredForm(document, catalogue, problems);
  const parsed = remixSchema.safeParse(stored, { reportInput: true, error: plainRule });
  problems.push(...(parsed.error?.issues.map(describe) ?? []), ...indexProblems(laneIndexes));

  // The lanes are checked on their own, so that a fault elsewhere does not hide theirs.
  const arranged = remixSchema.safeParse({ version: REMIX_VERSION, lanes: stored.lanes }).data;
  if (arranged) {
    const cap = brokenCap(loopIdsOf(arranged), catalogue);
    problems.push(...layoutProblems(arranged), ...(cap ? [REFUSAL_MESSAGES[cap]] : []));
  }
  if (!parsed.success || problems.length > 0) throw new Error(problems.join('\n'));

  const { lanes } = parsed.data;
  return {
    ...parsed.data,
    lanes: lanes.map((_, index) => lanes[laneIndexes.indexOf(index)] ?? laneSchema.parse({})),
  };
}
