import { z } from 'zod';
import { CURVE_TARGETS } from '@/services/core/engine/curves';
import { NO_WORDS, type Problem } from '@/services/core/remix/problems';

const MOST_QUOTED = 8;

export const quoted = (values: readonly unknown[]): string =>
  values
    .slice(0, MOST_QUOTED)
    .map((value) => JSON.stringify(value))
    .join(' or ');

const KINDS: Record<string, string> = {
  array: 'a list',
  object: 'an object',
  boolean: 'true or false',
  string: 'text',
};

/** Words for the rules to which the schema gives none of its own. */
function plainRule(issue: z.core.$ZodIssue): string {
  if (issue.code === 'invalid_type') return `must be ${KINDS[issue.expected]}`;
  if (issue.code === 'invalid_value') return `must be ${quoted(issue.values)}`;
  if (issue.code === 'invalid_format') return 'must be a time such as "2027-01-31T12:00:00Z"';
  if (issue.code !== 'unrecognized_keys') return 'must not be empty';
  return issue.path.at(-1) === 'curves'
    ? `has no curve ${quoted(issue.keys)}; the curves are ${CURVE_TARGETS.join(', ')}`
    : `has no field ${quoted(issue.keys)}`;
}

function describeIssue(issue: z.core.$ZodIssue): string {
  const { code, input, message } = issue;
  if (code === 'custom') return message;
  if (input === undefined) return 'is missing';
  const isWorthQuoting = input === null || (input !== '' && typeof input !== 'object');
  const isOwnRule = message !== NO_WORDS;
  return `${isOwnRule ? message : plainRule(issue)}${isWorthQuoting ? `, not ${quoted([input])}` : ''}`;
}

export function describeProblem({ path, cause }: Problem): string {
  const subject = z.core.toDotPath(path);
  if (typeof cause === 'string') return subject ? `${subject}: ${cause}` : cause;
  return `${subject || 'top level'}: ${describeIssue(cause)}`;
}
