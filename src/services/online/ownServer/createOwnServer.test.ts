import { afterAll, beforeAll, expect, test, type TestContext } from 'vitest';
import { startTestServer, type TestServer } from '../../../../server/testing/startTestServer';
import { SHORT_TAKE, silentTake } from '../../../../server/testing/takes';
import { api } from '../../core/contract/api';
import { Offline, Refused, SignInNeeded, TooLarge } from '../failures';
import { connectOwnServer } from '../testing/connect';
import { answering, replyLost } from '../testing/faultyLine';
import { CREDIT, newUpload, testDevice } from '../testing/testDevice';
import { createOwnServer } from './createOwnServer';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

async function begin(context: TestContext) {
  const connection = await connectOwnServer(context, server);
  const { client, addTake, hosting, keychain, line } = connection;
  const { contest } = await client.getOpenContest();
  return {
    ...connection,
    enter: (take: Uint8Array, upload = newUpload()) =>
      client.submitEntry(
        contest.id,
        { fileUri: addTake(take), title: 'A & B = 100%? 🎛️' },
        contest.termsVersion,
        upload.next(),
      ),
    host: (upload = newUpload()) =>
      client.upload(addTake(SHORT_TAKE), 'Night drive', CREDIT, {
        termsVersion: hosting.termsVersion,
        ...upload.next(),
      }),
    filesSent: () => line.calls.filter((call) => call.startsWith('PUT')).length,
    accessToken: () => JSON.parse(keychain.get(client.session.tokenRef)!).accessToken,
  };
}

const statusWith = async (token: string) =>
  (await fetch(server.url + api.getAccount.path, { headers: { Authorization: `Bearer ${token}` } })).status;

test('reads the contest with no sign-in, and asks for one for anything else', async () => {
  const { tools, takes } = testDevice();
  const client = createOwnServer(server.url, tools, takes);
  expect((await client.getOpenContest()).contest?.status).toBe('open');
  await expect(client.getMyEntries()).rejects.toThrow(SignInNeeded);
});

test('a build with no server has no accounts', async () => {
  const { tools, takes } = testDevice();
  expect(await createOwnServer(null, tools, takes).getAbout()).toEqual({ accounts: false });
});

test('a refused file brings the server’s reason, and does not use up the entry', async (context) => {
  const { enter, client } = await begin(context);
  await expect(enter(silentTake(361))).rejects.toMatchObject({
    status: 422,
    message: expect.stringContaining('6'),
  });
  await expect(enter(new Uint8Array(1000))).rejects.toThrow(Refused);
  const entry = await enter(SHORT_TAKE);
  expect(entry).toMatchObject({ status: 'submitted', title: 'A & B = 100%? 🎛️' });
  expect(await client.getMyEntries()).toEqual([entry]);
});

test('an entry whose reply was lost is found again without sending the file twice', async (context) => {
  const { enter, line, filesSent } = await begin(context);
  const upload = newUpload();
  line.break(replyLost, /PUT/, 1);
  await expect(enter(SHORT_TAKE, upload)).rejects.toThrow(Offline);
  expect(await enter(SHORT_TAKE, upload)).toMatchObject({
    status: 'submitted',
    uploadId: upload.next().uploadId,
  });
  expect(filesSent()).toBe(1);
});

test('one 401 is cured by a refresh', async (context) => {
  const { client, line, accessToken } = await begin(context);
  const before = accessToken();
  line.break(answering(401), /entries/, 1);
  expect(await client.getMyEntries()).toEqual([]);
  expect(accessToken()).not.toBe(before);
});

test('a take that would pass the quota is refused before it is sent', async (context) => {
  const { host, line, filesSent } = await begin(context);
  line.break(
    answering(200, JSON.stringify({ takes: [], usedBytes: 999_900_000, quotaBytes: 1e9 })),
    /GET .*takes/,
  );
  const failure = await host().catch((error) => error);
  expect(failure).toBeInstanceOf(TooLarge);
  expect(failure.message).toContain('you have 0.1 MB left');
  expect(filesSent()).toBe(0);
});

test('a link that is taken down stops working', async (context) => {
  const { host, client } = await begin(context);
  const upload = newUpload();
  const { remoteUrl } = await host(upload);
  expect(await (await fetch(remoteUrl)).text()).toContain(CREDIT);
  await client.removeTake(upload.next().uploadId);
  expect((await fetch(remoteUrl)).ok).toBe(false);
});

test('signing out ends the token at the server', async (context) => {
  const { client, accessToken } = await begin(context);
  const token = accessToken();
  expect(await statusWith(token)).toBe(200);
  expect(await client.session.signOut()).toBe(true);
  expect(await statusWith(token)).toBe(401);
});

test('deleting the account ends its token and its links', async (context) => {
  const { host, client, accessToken, keychain } = await begin(context);
  const token = accessToken();
  const { remoteUrl } = await host();
  await client.deleteAccount();
  expect([await statusWith(token), (await fetch(remoteUrl)).ok, keychain.size]).toEqual([401, false, 0]);
});
