// Everything beyond the phone, in a process of its own, because Jest cannot load the server.
import '../../../../server/testing/cheapHashes';
import { newEmail } from '../../../../server/testing/fans';
import { contestFields, signInOperator } from '../../../../server/testing/operators';
import { startTestServer } from '../../../../server/testing/startTestServer';
import { answering, faultyLine, silent, unreachable } from './faultyLine';
import { startMastodonStandIn } from './mastodonStandIn';
import { goThroughSignIn } from './signInPages';

const FAULTS = {
  unreachable,
  silent,
  /** The server does the work, and the phone goes on waiting. */
  replyHeld: (_request, _response, pass) => pass({ onReply: () => now.line.calls.push('held') }),
};

async function start() {
  const [server, mastodon] = await Promise.all([startTestServer(), startMastodonStandIn()]);
  const line = await faultyLine(server.url);
  return { server, mastodon, line, operator: await signInOperator(server), email: newEmail() };
}

let now: Awaited<ReturnType<typeof start>>;

const actions = {
  async begin() {
    now = await start();
    return { serverUrl: now.line.url, mastodonUrl: now.mastodon.url, email: now.email };
  },
  end: () => Promise.all([now.line.stop(), now.mastodon.stop()]).then(now.server.stop),
  signIn: (url: string) => goThroughSignIn(url, now.server.url, now.email),
  /** A fault by name, or a status to answer with. */
  breakLine: (fault: keyof typeof FAULTS | number, matching = '.') =>
    now.line.break(typeof fault === 'number' ? answering(fault) : FAULTS[fault], new RegExp(matching)),
  mendLine: () => now.line.mend(),
  calls: () => now.line.calls,
  storedFiles: () => now.server.storedFiles(),
  posts: () => now.mastodon.posts,
  setClock: (time: string) => now.server.clock.set(time),
  createContest: (changes: Record<string, string> = {}) => now.operator.createContest(changes),
  editContest: async (path: string, changes: Record<string, string>) =>
    void (await now.operator.post(`${path}/edit`, contestFields(now.server.now(), changes))),
  decide: async (entryId: string, state: string, reason?: string) =>
    void (await now.operator.decide(entryId, state, reason)),
};

export type World = typeof actions;

process.on('message', ({ id, action, args }) =>
  Promise.resolve()
    .then(() => actions[action](...args))
    .then(
      (result) => process.send({ id, result }),
      (error) => process.send({ id, error: error.stack }),
    ),
);
process.on('disconnect', () => process.exit());
