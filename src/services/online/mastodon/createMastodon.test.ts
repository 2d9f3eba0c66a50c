import { expect, test, type TestContext } from 'vitest';
import { Cancelled, Offline, RateLimited, SignInFailed, TooLarge } from '../failures';
import { connectMastodon } from '../testing/connect';
import { answering, replyLost, unreachable } from '../testing/faultyLine';
import { sha256 } from '../testing/sha256';
import { CREDIT, never, newUpload } from '../testing/testDevice';

const AUDIO = Uint8Array.from({ length: 5000 }, (_, index) => index);
const STATUSES = /POST \/api\/v1\/statuses/;

async function begin(context: TestContext, settings = {}) {
  const connection = await connectMastodon(context, settings);
  const fileUri = connection.addTake(AUDIO);
  const upload = newUpload();
  const post = (changes = {}) =>
    connection.client.upload(fileUri, 'Night drive', CREDIT, {
      words: '',
      audience: 'public',
      ...upload.next(),
      ...changes,
    });
  /** An hour passes, and the server forgets its idempotency keys. */
  function waitAnHour() {
    connection.standIn.idempotencyKeys.clear();
    upload.checkpoint = JSON.stringify({
      ...JSON.parse(upload.checkpoint!),
      postedAtMs: Date.now() - 3_600_000,
    });
  }
  return { ...connection, post, waitAnHour };
}

test('posts the audio with the words, the title and the credit, once the server has converted it', async (context) => {
  const { post, standIn, line } = await begin(context, { polls: 2 });
  const { remoteUrl } = await post({ words: ' Turn it up ', audience: 'private' });
  expect(standIn.posts).toMatchObject([
    {
      url: remoteUrl,
      text: `Turn it up\n\n“Night drive”\n${CREDIT}`,
      visibility: 'private',
      audio: { hash: sha256(AUDIO), description: `Night drive. ${CREDIT}` },
    },
  ]);
  expect(line.calls.filter((call) => call.startsWith('GET /api/v1/media/'))).toHaveLength(3);
});

test.for(['4.2.9', '3.5.3 (compatible; Other 2.0)'])(
  'signs in to %s with the older scope',
  async (version, context) => {
    const { profile, line } = await begin(context, { version });
    expect(profile.displayName).toBe(`@fan@${new URL(line.url).host}`);
  },
);

test.for([
  ['unlisted', 'unlisted'],
  ['direct', 'private'],
])('takes an account that posts as %s to prefer %s', async ([privacy, audience], context) => {
  expect((await begin(context, { privacy })).profile.audience).toBe(audience);
});

test('refuses a take over the server’s size, and words over its length, before sending anything', async (context) => {
  const { post, standIn } = await begin(context, { maxBytes: AUDIO.length - 1 });
  await expect(post()).rejects.toThrow(TooLarge);
  standIn.settings.maxBytes = AUDIO.length;
  await expect(post({ words: 'a'.repeat(500) })).rejects.toThrow('too long');
  expect(standIn.media.size).toBe(0);
});

test('gives the server’s reason when it cannot convert the audio', async (context) => {
  const { post, standIn } = await begin(context, { conversionFails: true });
  await expect(post()).rejects.toThrow('Error processing');
  expect(standIn.posts).toEqual([]);
});

test('can be cancelled while the server is converting', async (context) => {
  const { post, standIn, line } = await begin(context, { polls: Infinity });
  const attempt = new AbortController();
  line.break((_request, _response, pass) => pass().then(() => attempt.abort()), /GET \/api\/v1\/media/);
  await expect(post({ signal: attempt.signal })).rejects.toThrow(Cancelled);
  expect(standIn.posts).toEqual([]);
});

test('reads the wait from Mastodon’s own header, and then posts without uploading again', async (context) => {
  const { post, standIn, line } = await begin(context);
  const reset = new Date(Date.now() + 29.9 * 60_000).toISOString();
  line.break(answering(429, '{"error":"Too many requests"}', { 'X-RateLimit-Reset': reset }), STATUSES, 1);
  const failure = await post().catch((error) => error);
  expect(failure).toBeInstanceOf(RateLimited);
  expect(failure.message).toMatch(/Retry in (29|30) minutes/);
  await post();
  expect([standIn.media.size, standIn.posts.length]).toEqual([1, 1]);
});

test('an hour after a lost reply, warns instead of posting twice', async (context) => {
  const { post, standIn, line, waitAnHour } = await begin(context);
  line.break(replyLost, STATUSES, 1);
  await expect(post()).rejects.toThrow(Offline);
  waitAnHour();
  await expect(post()).rejects.toThrow('may have been posted');
  expect(standIn.posts).toHaveLength(1);
  await post();
  expect(standIn.posts).toHaveLength(2);
});

test('an hour after a post that never arrived, posts it', async (context) => {
  const { post, standIn, line, waitAnHour } = await begin(context);
  line.break(unreachable, STATUSES, 1);
  await expect(post()).rejects.toThrow(Offline);
  waitAnHour();
  await post();
  expect([standIn.media.size, standIn.posts.length]).toEqual([1, 1]);
});

test.for(['javascript:alert(1)', 'http://mastodon.example/@fan/1', 'not a link'])(
  'never hands the user %s as a link',
  async (url, context) => {
    const { post, line } = await begin(context);
    line.break(answering(200, JSON.stringify({ url })), STATUSES);
    await expect(post()).rejects.toThrow('Something went wrong at');
  },
);

test('a sign-in that fails leaves its registration for the next, and the first account in place', async (context) => {
  const { client, standIn, line, profile } = await begin(context);
  line.break(unreachable, /oauth\/token/, 1);
  await expect(client.signIn(line.url, never())).rejects.toThrow(Offline);
  expect(client.session.userId()).toBe(profile.userId);
  await client.signIn(line.url, never());
  expect(standIn.apps.size).toBe(2);
});

test('says so when the address is not a Mastodon server', async (context) => {
  const { client, line } = await begin(context);
  line.break(answering(200, '<h1>A blog</h1>'));
  await expect(client.signIn(line.url, never())).rejects.toThrow(SignInFailed);
  await expect(client.signIn(line.url, never())).rejects.toThrow('did not answer as a Mastodon server');
});

test('signing out revokes the token and clears it', async (context) => {
  const { client, standIn, keychain } = await begin(context);
  expect(await client.session.signOut()).toBe(true);
  expect([standIn.tokens.size, keychain.size]).toEqual([0, 0]);
});

test('signing out while offline still clears the token, and says that it was not revoked', async (context) => {
  const { client, line, keychain } = await begin(context);
  line.break(unreachable);
  expect(await client.session.signOut()).toBe(false);
  expect(keychain.size).toBe(0);
});
