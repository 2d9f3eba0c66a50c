import { addOperator } from '../accounts/operators';
import { ACCOUNT_PATHS } from '../accounts/paths';
import { entryPath, NEW_CONTEST_PATH } from '../desk/paths';
import { readSettings, type Environment } from '../settings';
import { DAY_MS, isoAfter } from '../time';
import { newEmail, PASSWORD, readCurrentContest } from './fans';
import { createVisitor, locationOf, type Site } from './site';

/** The desk's form for a contest that opened a day before `now` and closes a day after. */
export const contestFields = (now: Date, changes: Record<string, string> = {}) => ({
  title: 'Spring remix contest',
  summary: 'Remix any two tracks.',
  rules: 'One entry each.',
  prize: 'The only test pressing of the album.',
  selectionMethod: 'The artist chooses.',
  winnerCount: '1',
  opensAt: isoAfter(now, -DAY_MS).slice(0, 16),
  closesAt: isoAfter(now, DAY_MS).slice(0, 16),
  awardAt: isoAfter(now, 7 * DAY_MS).slice(0, 16),
  ...changes,
});

/** Runs `operator add` with the server's own settings, follows its link, and signs in at the desk. */
export async function signInOperator(
  site: Site & { env: Environment; now?: () => Date },
  email = newEmail(),
) {
  const visitor = createVisitor(site);
  await visitor.post(await addOperator(readSettings(site.env), email), { password: PASSWORD });
  await locationOf(visitor.post(ACCOUNT_PATHS.signIn, { email, password: PASSWORD }));

  return {
    ...visitor,
    email,
    /** Gives the contest that the app now shows, and the new one's `path` at the desk. */
    async createContest(changes: Record<string, string> = {}) {
      const path = await locationOf(
        visitor.post(NEW_CONTEST_PATH, contestFields(site.now?.() ?? new Date(), changes)),
      );
      return { ...(await readCurrentContest(site)), path };
    },
    /** `from` is the state that the operator's page shows. */
    decide: (entryId: string, state: string, reason = '', from = 'submitted') =>
      visitor.post(`${entryPath(entryId)}?from=${from}`, { state, reason }),
  };
}

export type Operator = Awaited<ReturnType<typeof signInOperator>>;
