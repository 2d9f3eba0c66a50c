import { afterAll, beforeAll, beforeEach, expect, test, vi, type TestContext } from 'vitest';
import { startTestServer, type TestServer } from '../../../../server/testing/startTestServer';
import { Cancelled, Offline, SignInFailed, SignInNeeded } from '../failures';
import { connectSoundCloud, type SoundCloudStandIn } from '../testing/connect';
import { unreachable } from '../testing/faultyLine';
import { startSoundCloudStandIn } from '../testing/soundCloudStandIn';
import { sha256 } from '../testing/sha256';
import { CREDIT, never, newUpload } from '../testing/testDevice';
import { createSoundCloud } from './createSoundCloud';

const AUDIO = Uint8Array.from({ length: 5000 }, (_, index) => index);

let server: TestServer;
let standIn: SoundCloudStandIn;

beforeAll(async () => {
  standIn = await startSoundCloudStandIn();
  server = await startTestServer({ env: standIn.serverEnv });
});
beforeEach(() => {
  standIn.settings.tokenLifeS = 3599;
  standIn.tracks.length = standIn.grants.length = 0;
});
afterAll(() => Promise.all([server.stop(), standIn.stop()]));

async function begin(context: TestContext) {
  const connection = await connectSoundCloud(context, server, standIn);
  const fileUri = connection.addTake(AUDIO);
  const upload = (changes = {}, client = connection.client) =>
    client.upload(fileUri, 'Night "drive"', CREDIT, {
      audience: 'public',
      ...newUpload().next(),
      ...changes,
    });
  /** Holds the next token call until it is let go. */
  const holdRefresh = () =>
    new Promise<() => void>((resolve) =>
      connection.brokerLine.break((_request, _response, pass) => resolve(pass), /./, 1),
    );
  return { ...connection, upload, holdRefresh };
}

const refreshes = () => standIn.grants.filter((grant) => grant === 'refresh_token').length;

test.for(['public', 'private'])(
  'uploads a %s track with its credit and downloads off',
  async (audience, context) => {
    const { upload, brokerLine } = await begin(context);
    const { remoteUrl } = await upload({ audience });
    expect(standIn.tracks).toMatchObject([
      {
        title: 'Night "drive"',
        description: CREDIT,
        sharing: audience,
        downloadable: false,
        permalink_url: remoteUrl,
        hash: sha256(AUDIO),
      },
    ]);
    expect(brokerLine.calls).toEqual(['POST /api/v1/soundcloud/token']);
  },
);

test('calls that meet a 401 together share one refresh, whose token survives a restart', async (context) => {
  const { upload, tools, brokerLine, profile } = await begin(context);
  standIn.accessTokens.clear();
  await Promise.all([upload(), upload(), upload()]);
  expect([refreshes(), standIn.tracks.length]).toEqual([1, 3]);

  const restarted = createSoundCloud(brokerLine.url, tools);
  await restarted.session.restore(profile.userId);
  standIn.accessTokens.clear();
  await upload({}, restarted);
  expect(refreshes()).toBe(2);
});

test('a token about to expire is renewed before the file is sent', async (context) => {
  standIn.settings.tokenLifeS = 30;
  const { upload, line } = await begin(context);
  standIn.accessTokens.clear();
  await upload();
  expect(line.calls.filter((call) => call === 'POST /tracks')).toHaveLength(1);
});

test('a refresh that cannot get through keeps the sign-in, and one that is refused ends it', async (context) => {
  const { upload, brokerLine, keychain } = await begin(context);
  standIn.accessTokens.clear();
  brokerLine.break(unreachable, /./, 1);
  await expect(upload()).rejects.toThrow(Offline);
  await upload();

  standIn.accessTokens.clear();
  standIn.refreshTokens.clear();
  await expect(upload()).rejects.toThrow(SignInNeeded);
  expect(keychain.size).toBe(0);
});

test('cancelling during a refresh does not lose the new token', async (context) => {
  const { upload, holdRefresh, keychain } = await begin(context);
  const [before] = keychain.values();
  standIn.accessTokens.clear();
  const attempt = new AbortController();
  const cancelled = upload({ signal: attempt.signal });
  const letGo = await holdRefresh();
  attempt.abort();
  await expect(cancelled).rejects.toThrow(Cancelled);
  letGo();
  await vi.waitFor(() => expect([...keychain.values()]).not.toEqual([before]), 60_000);
  await upload();
  expect(refreshes()).toBe(1);
});

test('a refresh that ends after the user has gone does not sign them in again', async (context) => {
  const { upload, holdRefresh, keychain, client } = await begin(context);
  standIn.accessTokens.clear();
  const uploading = upload();
  const letGo = await holdRefresh();
  await client.session.forget();
  letGo();
  await expect(uploading).rejects.toThrow(SignInNeeded);
  expect([keychain.size, standIn.tracks.length]).toEqual([0, 0]);
});

test('signing out ends the session at SoundCloud, even after its token has expired', async (context) => {
  standIn.settings.tokenLifeS = 30;
  const { client, keychain } = await begin(context);
  standIn.accessTokens.clear();
  expect(await client.session.signOut()).toBe(true);
  expect([standIn.refreshTokens.size, keychain.size]).toEqual([0, 0]);
});

test('a token left in the keychain by an earlier install, or a damaged one, is not used', async (context) => {
  const { client, keychain, profile } = await begin(context);
  await client.session.restore(undefined);
  expect([client.session.userId(), keychain.size]).toEqual([null, 0]);
  keychain.set(client.session.tokenRef, '{"accessToken":');
  await client.session.restore(profile.userId);
  expect(client.session.userId()).toBeNull();
});

test('will not sign in where the token would travel unencrypted', async (context) => {
  const { client } = await begin(context);
  const app = { clientId: 'any', authorizeUrl: `${standIn.url}/authorize`, apiUrl: 'http://api.example' };
  await expect(client.signIn(app, never())).rejects.toThrow(SignInFailed);
  expect(standIn.grants).toEqual(['authorization_code']);
});
