import { z } from 'zod';
import { api } from '@/services/core/contract/api';
import { SOUNDCLOUD_RETURN_PATH } from '@/services/core/contract/oauth';
import type { About } from '@/services/core/contract/service';
import { Refused } from '../failures';
import { secureUrlSchema } from '../secureUrl';
import { createSession, type SessionTools } from '../signIn/createSession';
import { isExpiring, renewGrant, type Grant } from '../signIn/credentials';
import type { Audience, EarlierTry, Uploader } from '../Uploader';

const NAME = 'SoundCloud';

export type SoundCloudApp = NonNullable<Extract<About, { accounts: true }>['soundCloud']>;

const meSchema = z.object({
  urn: z.string(),
  username: z.string().nullish(),
  primary_email_confirmed: z.boolean().nullish(),
});
const trackSchema = z.object({ permalink_url: secureUrlSchema });
const myTracksSchema = z.object({
  collection: z.array(z.object({ tag_list: z.string().nullish(), permalink_url: z.string().nullish() })),
});

const UNCONFIRMED_MESSAGE =
  'SoundCloud takes uploads only once your email address is confirmed. Open its email, then retry.';

/** SoundCloud has no idempotency key. A machine tag, which its pages hide, lets a retry find the first try. */
const tagOf = (uploadId: string) => `musicremix:upload=${uploadId}`;

/** SoundCloud wants a secret with each token call, so those go through our server, which keeps it. */
export function createSoundCloud(serverUrl: string | null, tools: SessionTools) {
  async function revoke(grant: Grant): Promise<void> {
    const { issuer, accessToken } = isExpiring(grant) ? await renewGrant(tools.http, grant) : grant;
    await tools.http(
      { name: NAME, url: issuer.revokeUrl },
      { method: 'POST', path: '', json: { access_token: accessToken }, reply: z.unknown() },
    );
  }
  const session = createSession('audioService', NAME, tools, revoke);

  const signIn = (app: SoundCloudApp, signal: AbortSignal) =>
    session.signIn(
      {
        relayUri: serverUrl + SOUNDCLOUD_RETURN_PATH,
        findIssuer: async () => ({
          ...app,
          name: NAME,
          tokenUrl: serverUrl + api.getSoundCloudToken.path,
          revokeUrl: new URL('sign-out', app.authorizeUrl).href,
          scopes: [],
          scheme: 'OAuth',
        }),
        async readProfile(call) {
          const { urn, username } = await call({ path: '/me', reply: meSchema });
          return { userId: urn, displayName: username ?? NAME };
        },
      },
      signal,
    );

  async function findUpload({ uploadId, checkpoint, signal }: EarlierTry) {
    if (!checkpoint) return null;
    const { collection } = await session.call({
      path: '/me/tracks',
      query: { limit: '200', linked_partitioning: 'true' },
      reply: myTracksSchema,
      signal,
    });
    const track = trackSchema.safeParse(
      collection.find(({ tag_list }) => tag_list?.includes(tagOf(uploadId))),
    ).data;
    return track ? { remoteUrl: track.permalink_url } : null;
  }

  const upload: Uploader<{ audience: Audience }>['upload'] = async (fileUri, title, creditText, options) => {
    const { signal, onProgress, audience, checkpoint } = options;
    const earlier = await findUpload(options);
    if (earlier) return { ...earlier, asFirstSent: checkpoint !== audience };
    // An upload is answered with 401 until the address is confirmed, which would pass for being signed out.
    const me = await session.call({ path: '/me', reply: meSchema, signal });
    if (me.primary_email_confirmed === false) throw new Refused(UNCONFIRMED_MESSAGE);

    options.saveCheckpoint(audience);
    const fields = {
      'track[title]': title,
      'track[description]': creditText,
      'track[sharing]': audience === 'public' ? 'public' : 'private',
      // Left out, it is true, and anyone could download the artist's sound.
      'track[downloadable]': 'false',
      'track[tag_list]': tagOf(options.uploadId),
    };
    const track = await session.call({
      method: 'POST',
      path: '/tracks',
      take: { fileUri, multipart: { fileField: 'track[asset_data]', fields } },
      reply: trackSchema,
      signal,
      onProgress,
    });
    return { remoteUrl: track.permalink_url };
  };

  return { session, signIn, upload, findUpload };
}
