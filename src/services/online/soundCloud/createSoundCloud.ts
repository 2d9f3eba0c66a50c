import { z } from 'zod';
import { api } from '@/services/core/contract/api';
import type { About } from '@/services/core/contract/service';
import { secureUrlSchema } from '../secureUrl';
import { createSession, type SessionTools } from '../signIn/createSession';
import { isExpiring, renewGrant, type Grant } from '../signIn/credentials';
import type { Audience, Uploader } from '../Uploader';

const NAME = 'SoundCloud';

export type SoundCloudApp = NonNullable<Extract<About, { accounts: true }>['soundCloud']>;

const meSchema = z.object({ urn: z.string(), username: z.string().nullish() });
const trackSchema = z.object({ permalink_url: secureUrlSchema });
const myTracksSchema = z.object({
  collection: z.array(z.object({ tag_list: z.string().nullish(), permalink_url: z.string().nullish() })),
});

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

  async function findTrack(tag: string, signal: AbortSignal) {
    const { collection } = await session.call({
      path: '/me/tracks',
      query: { limit: '200', linked_partitioning: 'true' },
      reply: myTracksSchema,
      signal,
    });
    return trackSchema.safeParse(collection.find((track) => track.tag_list?.includes(tag))).data;
  }

  const upload: Uploader<{ audience: Audience }>['upload'] = async (fileUri, title, creditText, options) => {
    const { signal, onProgress } = options;
    // SoundCloud has no idempotency key. A machine tag, which its pages hide, lets a retry find the first try.
    const tag = `musicremix:upload=${options.uploadId}`;
    const earlier = options.checkpoint ? await findTrack(tag, signal) : undefined;
    if (earlier) return { remoteUrl: earlier.permalink_url };

    options.saveCheckpoint(tag);
    const fields = {
      'track[title]': title,
      'track[description]': creditText,
      'track[sharing]': options.audience === 'public' ? 'public' : 'private',
      // Left out, it is true, and anyone could download the artist's sound.
      'track[downloadable]': 'false',
      'track[tag_list]': tag,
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

  return { session, signIn, upload };
}
