import { OAUTH } from '@/services/core/contract/oauth';
import { deleteAccount, getAccount } from '../accounts/users';
import type { Backend } from '../Backend';
import { findCurrentContest } from '../contests/contests';
import { listEntries, submitEntry } from '../contests/entries';
import { changeTake, hostTake, listTakes, removeOwnTake } from '../hosting/takes';
import { hostingTerms, quotaBytes } from '../hosting/terms';
import { clientNetwork } from '../http/network';
import { implement } from './implement';
import { OPENAPI_PATH, openApiDocument } from './openApi';
import { brokerToken, describeSoundCloud } from './soundCloud';
import { readStandings } from './standings';

export function apiRoutes(backend: Backend) {
  const { db, settings, origins, now } = backend;

  return implement(backend, {
    getAbout: async () => ({
      accounts: true,
      issuer: origins[0] + OAUTH.issuerPath,
      contactEmail: settings.CONTACT_EMAIL ?? null,
      hosting: { ...hostingTerms(settings), quotaBytes: quotaBytes(settings) },
      soundCloud: describeSoundCloud(settings),
    }),
    getContest: async () => ({ contest: await findCurrentContest(backend), now: now().toISOString() }),
    getAccount: ({ userId }) => getAccount(backend, userId),
    deleteAccount: ({ userId }) => deleteAccount(backend, userId),
    getMyEntries: ({ userId }) => listEntries(db, now(), userId),
    submitEntry: ({ contestId, ...upload }, c) =>
      submitEntry(backend, { ...upload, body: c.env.incoming }, contestId),
    getMyTakes: ({ userId }) => listTakes(backend, userId),
    hostTake: ({ trackId, ...upload }, c) => hostTake(backend, { ...upload, body: c.env.incoming }, trackId),
    changeTake: ({ userId, uploadId, ...changes }) => changeTake(backend, userId, uploadId, changes),
    removeTake: ({ userId, uploadId }) => removeOwnTake(backend, userId, uploadId),
    getStandings: ({ ids }) => readStandings(db, ids),
    getSoundCloudToken: (grant, c) => brokerToken(backend, grant, clientNetwork(backend, c)),
  }).get(OPENAPI_PATH, (c) => c.json(openApiDocument(origins[0])));
}
