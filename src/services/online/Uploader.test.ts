// One contract for all three clients.
import { randomUUID } from 'node:crypto';
import axios from 'axios';
import { afterAll, beforeAll, describe, expect, test, vi, type TestContext } from 'vitest';
import { startTestServer, type TestServer } from '../../../server/testing/startTestServer';
import { noiseTake, SHORT_TAKE } from '../../../server/testing/takes';
import {
  Cancelled,
  Offline,
  RateLimited,
  Refused,
  ServiceFault,
  SignInNeeded,
  Stalled,
  TooLarge,
} from './failures';
import {
  connectMastodon,
  connectOwnServer,
  connectSoundCloud,
  type SoundCloudStandIn,
} from './testing/connect';
import { answering, replyLost, unreachable } from './testing/faultyLine';
import { startSoundCloudStandIn } from './testing/soundCloudStandIn';
import { CREDIT, newUpload } from './testing/testDevice';

// Several times what the system's socket buffers hold, so that a line that reads nothing holds the sender back.
const LONG_TAKE = noiseTake(150);
const HTML_ERROR = '<!doctype html><title>Bad gateway</title><h1>nginx</h1>';

// In Node alone, axios buffers a whole body in case of a redirect, and would report it all as sent at once.
axios.defaults.maxRedirects = 0;

let server: TestServer;
let soundCloud: SoundCloudStandIn;

beforeAll(async () => {
  soundCloud = await startSoundCloudStandIn();
  server = await startTestServer({ env: soundCloud.serverEnv });
});
afterAll(() => Promise.all([server.stop(), soundCloud.stop()]));

const CLIENTS = {
  async Mastodon(context: TestContext) {
    const connection = await connectMastodon(context);
    return {
      ...connection,
      options: { words: '', audience: 'public' },
      sendsFile: /POST \/api\/v2\/media/,
      publishes: /POST \/api\/v1\/statuses/,
      published: async () => connection.standIn.posts.map(({ url }) => url),
    };
  },
  SoundCloud: async (context: TestContext, title: string) => ({
    ...(await connectSoundCloud(context, server, soundCloud)),
    options: { audience: 'public' },
    sendsFile: /POST \/tracks/,
    publishes: /POST \/tracks/,
    published: async () =>
      soundCloud.tracks.filter((track) => track.title === title).map((track) => track.permalink_url),
  }),
  async 'our server'(context: TestContext) {
    const connection = await connectOwnServer(context, server);
    return {
      ...connection,
      options: { termsVersion: connection.hosting.termsVersion },
      sendsFile: /PUT /,
      publishes: /PUT /,
      published: async () => (await connection.client.getMyTakes()).takes.map(({ url }) => url),
    };
  },
};

describe.each(Object.entries(CLIENTS))('%s', (_name, connect) => {
  async function begin(context: TestContext, take: Uint8Array = SHORT_TAKE) {
    const title = `Take ${randomUUID()}`;
    const connection = await connect(context, title);
    const fileUri = connection.addTake(take);
    const upload = newUpload();
    const send = (changes = {}) =>
      connection.client.upload(fileUri, title, CREDIT, { ...connection.options, ...upload.next(changes) });
    return { ...connection, upload, send };
  }

  test('gives up on a service that never answers', async (context) => {
    const { line, sendsFile, send } = await begin(context);
    const arrived = new Promise((resolve) => line.break(resolve, sendsFile));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    context.onTestFinished(() => void vi.useRealTimers());
    const sending = send();
    await arrived;
    vi.runAllTimers();
    await expect(sending).rejects.toThrow(Stalled);
  });

  test('tells its progress while the file is on its way, and in order up to the end', async (context) => {
    const { line, sendsFile, send, upload, published } = await begin(context, LONG_TAKE);
    const arrived = new Promise<() => void>((resolve) =>
      line.break((_request, _response, pass) => resolve(pass), sendsFile),
    );
    const sending = send();
    const pass = await arrived;
    await vi.waitUntil(() => upload.progress.some((fraction) => fraction > 0), 60_000);
    expect(upload.progress).not.toContain(1);

    pass();
    const { remoteUrl } = await sending;
    expect(await published()).toEqual([remoteUrl]);
    expect(upload.progress).toEqual(upload.progress.toSorted((a, b) => a - b));
    expect(upload.progress.at(-1)).toBe(1);
  });

  test('stops when cancelled, and publishes nothing', async (context) => {
    const { line, sendsFile, send, published } = await begin(context, LONG_TAKE);
    const attempt = new AbortController();
    line.break((_request, _response, pass) => {
      void pass();
      attempt.abort();
    }, sendsFile);
    await expect(send({ signal: attempt.signal })).rejects.toThrow(Cancelled);
    expect(await published()).toEqual([]);
  });

  test('says that it is offline, and succeeds on a retry', async (context) => {
    const { line, send, published } = await begin(context);
    line.break(unreachable);
    const failure = await send().catch((error) => error);
    expect(failure).toBeInstanceOf(Offline);
    expect(failure.message).toMatch(/^You're offline/);
    line.mend();
    const { remoteUrl } = await send();
    expect(await published()).toEqual([remoteUrl]);
  });

  test('neither publishes nor sends the file twice when a reply is lost', async (context) => {
    const { line, sendsFile, publishes, send, published } = await begin(context);
    line.break(replyLost, publishes, 1);
    await expect(send()).rejects.toThrow(Offline);
    const { remoteUrl } = await send();
    expect(await published()).toEqual([remoteUrl]);
    expect(line.calls.filter((call) => sendsFile.test(call))).toHaveLength(1);
  });

  test('clears the token and asks for a sign-in on a 401 that a refresh does not cure', async (context) => {
    const { line, sendsFile, send, keychain, client } = await begin(context);
    line.break(answering(401), sendsFile);
    await expect(send()).rejects.toThrow(SignInNeeded);
    expect(keychain.size).toBe(0);
    expect(client.session.userId()).toBeNull();
    expect(line.calls.filter((call) => sendsFile.test(call)).length).toBeLessThanOrEqual(2);
  });

  test.for([
    [502, ServiceFault],
    [200, ServiceFault],
    [403, Refused],
    [413, TooLarge],
    [408, Stalled],
  ] as const)(
    'shows none of an HTML page with status %i, and keeps the token',
    async ([status, kind], context) => {
      const { line, sendsFile, send, keychain } = await begin(context);
      line.break(answering(status, HTML_ERROR, { 'Content-Type': 'text/html' }), sendsFile);
      const failure = await send().catch((error) => error);
      expect(failure).toBeInstanceOf(kind);
      expect(failure.message).not.toMatch(/<|nginx/);
      expect(keychain.size).toBe(1);
    },
  );

  test('says how long to wait after a 429', async (context) => {
    const { line, sendsFile, send } = await begin(context);
    line.break(answering(429, '{"error":"Too many requests"}', { 'Retry-After': '170' }), sendsFile);
    const failure = await send().catch((error) => error);
    expect(failure).toBeInstanceOf(RateLimited);
    expect(failure.message).toContain('Retry in 3 minutes');
  });

  test('sends nothing when the take’s file is gone', async (context) => {
    const { line, sendsFile, send } = await begin(context, new Uint8Array());
    await expect(send()).rejects.toThrow('no longer on this device');
    expect(line.calls.filter((call) => sendsFile.test(call))).toEqual([]);
  });
});
