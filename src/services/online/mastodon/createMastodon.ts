import { z } from 'zod';
import { publisher } from '@/config/publisher';
import { checkSize, Offline, Refused, ServiceFault, SignInFailed, SignInNeeded } from '../failures';
import { createSession, type SessionTools } from '../signIn/createSession';
import { revokeGrant, type Issuer } from '../signIn/credentials';
import {
  AUDIENCES,
  type Audience,
  type EarlierTry,
  type MadeFile,
  type TakeReader,
  type Uploader,
} from '../Uploader';
import { mastodonHost, readInstance, scopesFor } from './instance';
import { composePost } from './post';
import { findPost, postTake } from './postTake';

const appSchema = z.object({ client_id: z.string(), client_secret: z.string() });

const accountSchema = z.object({
  id: z.string(),
  username: z.string(),
  // Anything else, such as direct messages, is narrower than followers.
  source: z.object({ privacy: z.enum(AUDIENCES).default('public').catch('private') }).nullish(),
});

export function createMastodon(tools: SessionTools, takes: TakeReader) {
  const { http } = tools;
  const session = createSession('social', 'Mastodon', tools, (grant) => revokeGrant(http, grant));
  // A server allows few registrations, so a sign-in that was given up leaves its own for the next try.
  const unusedApps = new Map<string, Issuer>();

  async function registerApp(serverUrl: string, redirectUri: string, signal: AbortSignal): Promise<Issuer> {
    const host = mastodonHost(serverUrl);
    const { version } = await readInstance(http, serverUrl, signal).catch((failure) => {
      const hint = 'Check the spelling, or type the address at which you open Mastodon.';
      if (failure instanceof Offline)
        throw new SignInFailed(`You're offline, or ${host.name} is out of reach. ${hint}`);
      if ([Refused, ServiceFault, SignInNeeded].some((kind) => failure instanceof kind)) {
        throw new SignInFailed(`${host.name} did not answer as a Mastodon server. ${hint}`);
      }
      throw failure;
    });
    const scopes = scopesFor(version);
    const app = await http(host, {
      method: 'POST',
      path: '/api/v1/apps',
      json: { client_name: publisher.appName, redirect_uris: redirectUri, scopes: scopes.join(' ') },
      reply: appSchema,
      signal,
    });
    return {
      name: host.name,
      apiUrl: serverUrl,
      authorizeUrl: `${serverUrl}/oauth/authorize`,
      tokenUrl: `${serverUrl}/oauth/token`,
      revokeUrl: `${serverUrl}/oauth/revoke`,
      clientId: app.client_id,
      clientSecret: app.client_secret,
      scopes,
      scheme: 'Bearer',
    };
  }

  const signIn = (serverUrl: string, signal: AbortSignal) =>
    session.signIn(
      {
        async findIssuer(redirectUri) {
          const issuer = unusedApps.get(serverUrl) ?? (await registerApp(serverUrl, redirectUri, signal));
          unusedApps.set(serverUrl, issuer);
          return issuer;
        },
        async readProfile(call) {
          unusedApps.delete(serverUrl);
          const { id, username, source } = await call({
            path: '/api/v1/accounts/verify_credentials',
            reply: accountSchema,
          });
          const host = mastodonHost(serverUrl).name;
          return { userId: `${id}@${host}`, displayName: `@${username}@${host}`, audience: source?.privacy };
        },
      },
      signal,
    );

  async function readLimits(signal?: AbortSignal) {
    const issuer = session.issuer();
    if (!issuer) throw new SignInNeeded('Mastodon');
    return { ...(await readInstance(http, issuer.apiUrl, signal)), serverName: issuer.name };
  }

  const upload: Uploader<{ words: string; audience: Audience; video?: MadeFile }>['upload'] = async (
    fileUri,
    title,
    creditText,
    options,
  ) => {
    const [limits, sizeBytes] = await Promise.all([
      readLimits(options.signal),
      options.video?.sizeBytes ?? takes.size(fileUri),
    ]);
    checkSize(sizeBytes, limits.maxBytes, limits.serverName);
    const { text, room } = composePost(options.words, title, creditText, limits.maxCharacters);
    if (room < 0)
      throw new Refused(`The post is too long for ${limits.serverName}. Shorten your words by ${-room}.`);
    const { video } = options;
    const post = {
      fileUri: video?.uri ?? fileUri,
      video,
      text,
      description: `${title}. ${creditText}`,
      audience: options.audience,
    };
    return postTake(session.call, limits.serverName, post, options);
  };

  const findUpload = (earlier: EarlierTry) =>
    findPost(session.call, session.issuer()?.name ?? 'Mastodon', earlier);

  return { session, signIn, readLimits, upload, findUpload };
}
