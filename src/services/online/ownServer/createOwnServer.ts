import { z } from 'zod';
import { MAX_UPLOAD_BYTES } from '@/config/limits';
import { megabytes } from '@/config/megabytes';
import { publisher } from '@/config/publisher';
import { api, uploadPath } from '@/services/core/contract/api';
import { hostedTakeSchema, hostedTakesSchema, type TakeChanges } from '@/services/core/contract/hosting';
import { OAUTH } from '@/services/core/contract/oauth';
import type { About } from '@/services/core/contract/service';
import { MAX_STANDINGS, type Standings } from '@/services/core/contract/uploads';
import { checkSize, Refused, TooLarge } from '../failures';
import type { Host } from '../http/createHttp';
import { secureUrlSchema } from '../secureUrl';
import { createSession, type SessionTools } from '../signIn/createSession';
import { revokeGrant } from '../signIn/credentials';
import type { EarlierTry, TakeReader, Transfer, Uploader } from '../Uploader';

const NAME = `the ${publisher.appName} server`;

const takeSchema = hostedTakeSchema.extend({ url: secureUrlSchema });
const takesSchema = hostedTakesSchema.extend({ takes: z.array(takeSchema) });

/** The contest, and hosting for listen links. One sign-in serves both. `url` is null in a build with no server. */
export function createOwnServer(url: string | null, tools: SessionTools, takes: TakeReader) {
  const { http } = tools;
  const session = createSession('contest', NAME, tools, (grant) => revokeGrant(http, grant));

  function host(): Host {
    if (!url) throw new Refused('This copy of the app has no server.');
    return { name: NAME, url };
  }

  const getAbout = async (signal?: AbortSignal): Promise<About> =>
    url
      ? http(host(), { path: api.getAbout.path, reply: api.getAbout.response, signal })
      : { accounts: false };

  const signIn = (signal: AbortSignal) =>
    session.signIn(
      {
        async findIssuer() {
          // Asking first also keeps a user who is offline from a sign-in page that cannot load.
          const about = await getAbout(signal);
          return {
            name: NAME,
            id: about.accounts ? about.issuer : undefined,
            apiUrl: host().url,
            authorizeUrl: url + OAUTH.authorizePath,
            tokenUrl: url + OAUTH.tokenPath,
            revokeUrl: url + OAUTH.revokePath,
            clientId: OAUTH.clientId,
            scopes: [...OAUTH.scopes],
            scheme: 'Bearer',
          };
        },
        async readProfile(call) {
          const { id, email } = await call({ path: api.getAccount.path, reply: api.getAccount.response });
          // The address, not the name: it is what the user signs in with, and where a winner is written to.
          return { userId: id, displayName: email };
        },
      },
      signal,
    );

  async function deleteAccount(): Promise<void> {
    await session.call({
      method: api.deleteAccount.method,
      path: api.deleteAccount.path,
      reply: z.undefined(),
    });
    await session.forget();
  }

  const getOpenContest = () => http(host(), { path: api.getContest.path, reply: api.getContest.response });

  const getMyEntries = (signal?: AbortSignal) =>
    session.call({ path: api.getMyEntries.path, reply: api.getMyEntries.response, signal });

  const findEntry = async ({ uploadId, signal }: Pick<EarlierTry, 'uploadId' | 'signal'>) =>
    (await getMyEntries(signal)).find((entry) => entry.uploadId === uploadId) ?? null;

  async function submitEntry(
    contestId: string,
    { fileUri, title }: { fileUri: string; title: string },
    acceptedTermsVersion: string,
    { uploadId, signal, onProgress }: Transfer,
  ) {
    checkSize(await takes.size(fileUri), MAX_UPLOAD_BYTES, 'the contest');
    // An earlier try may have arrived though its reply did not, and then the file need not go again.
    const entered = (await getMyEntries(signal)).find(({ contest }) => contest.id === contestId);
    if (entered && entered.uploadId !== uploadId) {
      throw new Refused(`You have already entered “${entered.title}”, and there is one entry each.`);
    }
    return (
      entered ??
      session.call({
        method: api.submitEntry.method,
        path: uploadPath(api.submitEntry, uploadId),
        query: { contestId, title, termsVersion: acceptedTermsVersion },
        take: { fileUri },
        reply: api.submitEntry.response,
        signal,
        onProgress,
      })
    );
  }

  const getMyTakes = (signal?: AbortSignal) =>
    session.call({ path: api.getMyTakes.path, reply: takesSchema, signal });

  async function findUpload({ uploadId, signal }: EarlierTry) {
    const take = (await getMyTakes(signal)).takes.find((each) => each.uploadId === uploadId);
    return take ? { remoteUrl: take.url } : null;
  }

  const changeTake = (uploadId: string, changes: TakeChanges) =>
    session.call({
      method: api.changeTake.method,
      path: uploadPath(api.changeTake, uploadId),
      form: changes,
      reply: takeSchema,
    });

  async function getStandings(uploadIds: string[]): Promise<Standings> {
    const standings: Standings = {};
    for (let from = 0; from < uploadIds.length; from += MAX_STANDINGS) {
      const query = { ids: uploadIds.slice(from, from + MAX_STANDINGS).join() };
      Object.assign(
        standings,
        await http(host(), { path: api.getStandings.path, query, reply: api.getStandings.response }),
      );
    }
    return standings;
  }

  const removeTake = (uploadId: string) =>
    session.call({
      method: api.removeTake.method,
      path: uploadPath(api.removeTake, uploadId),
      reply: z.undefined(),
    });

  /** The listen page writes the credit itself, so that no caller can change it. */
  const upload: Uploader<{ termsVersion: string; trackId?: string }>['upload'] = async (
    fileUri,
    title,
    _creditText,
    { uploadId, termsVersion, trackId, signal, onProgress },
  ) => {
    const sizeBytes = await takes.size(fileUri);
    checkSize(sizeBytes, MAX_UPLOAD_BYTES, NAME);
    const { takes: hosted, usedBytes, quotaBytes } = await getMyTakes(signal);
    const earlier = hosted.find((take) => take.uploadId === uploadId);
    if (earlier) return { remoteUrl: earlier.url };
    if (usedBytes + sizeBytes > quotaBytes) {
      const free = megabytes(Math.max(0, quotaBytes - usedBytes));
      throw new TooLarge(
        `This recording needs ${megabytes(sizeBytes)}, and you have ${free} left for links. Take a link down in Settings, then retry.`,
      );
    }
    const take = await session.call({
      method: api.hostTake.method,
      path: uploadPath(api.hostTake, uploadId),
      query: { title, termsVersion, trackId },
      take: { fileUri },
      reply: takeSchema,
      signal,
      onProgress,
    });
    return { remoteUrl: take.url };
  };

  return {
    url,
    session,
    signIn,
    deleteAccount,
    getAbout,
    getOpenContest,
    getMyEntries,
    findEntry,
    submitEntry,
    getMyTakes,
    changeTake,
    getStandings,
    removeTake,
    upload,
    findUpload,
  };
}
