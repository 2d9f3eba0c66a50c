import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { useNotice } from '@/components/notices';
import { replyLost, unreachable } from '@/services/online/testing/faultyLine';
import { startSoundCloudStandIn } from '@/services/online/testing/soundCloudStandIn';
import { newUpload } from '@/services/online/testing/testDevice';
import { reportPath } from '../../../server/desk/paths';
import { signInOperator } from '../../../server/testing/operators';
import { startTestServer, type TestServer } from '../../../server/testing/startTestServer';
import { aboutQuery } from '../accounts/about';
import { disconnect } from '../accounts/disconnect';
import { queryClient } from '../accounts/queryClient';
import { signInToMastodon, signInToServer, signInToSoundCloud } from '../accounts/signIn';
import { settleEntries, submitEntry } from '../contest/entering/submitEntry';
import { allEntries, receiptOf } from '../contest/entries';
import { recordings } from '../recordings/recordings';
import { sendShare, settleShares } from '../sharing/sendShare';
import { allShares, changeShare, shareOf } from '../sharing/shares';
import { launchOnline } from './testing/onlineApp';
import { cancelTransfers } from './transfers';

let server: TestServer;
let soundCloud: Awaited<ReturnType<typeof startSoundCloudStandIn>>;

beforeAll(async () => {
  soundCloud = await startSoundCloudStandIn();
  server = await startTestServer({ env: soundCloud.serverEnv });
});
afterAll(() => Promise.all([server.stop(), soundCloud.stop()]));

async function launch() {
  const app = await launchOnline(server);
  const { online, recording, about } = app;
  const slotOf = (destination) => ({ recordingId: recording.id, target: 'social', destination });
  const share = (destination, client, options, signIn) =>
    sendShare(recording, slotOf(destination), {
      signIn,
      send: (fileUri, attempt) =>
        client.upload(fileUri, recording.title, 'Credit', { ...attempt, ...options }),
    });
  return {
    ...app,
    upload: (destination) => shareOf(slotOf(destination))?.upload,
    getLink: () =>
      share('listenLink', online.server, { termsVersion: about.hosting.termsVersion }, signInToServer),
    post: (words, audience) =>
      share('mastodon', online.mastodon, { words, audience }, () => signInToMastodon(app.mastodonLine.url)),
    toSoundCloud: () =>
      share('soundCloud', online.soundCloud, { audience: 'public' }, () =>
        signInToSoundCloud(about.soundCloud),
      ),
    enter: async () => submitEntry((await online.server.getOpenContest()).contest!, recording),
  };
}

describe('a listen link', () => {
  it('belongs to the account that made it, and the next account makes its own', async () => {
    const { getLink, upload } = await launch();
    await getLink();
    const first = upload('listenLink').receipt.remoteUrl;
    await disconnect('contest', 'Music Remix');
    await signInToServer();
    expect(upload('listenLink')).toBeUndefined();
    await getLink();
    expect(upload('listenLink').receipt.remoteUrl).not.toBe(first);
  });

  it('is forgotten with its entry once the account is deleted elsewhere, and can be made again', async () => {
    const { getLink, enter, upload, online } = await launch();
    await getLink();
    await enter();
    await online.server.deleteAccount();
    await Promise.all([settleShares(), settleEntries()]);
    expect([upload('listenLink'), allEntries()]).toEqual([undefined, []]);
    await getLink();
    expect(upload('listenLink').status).toBe('done');
  });

  it('is kept when it is another server’s, though that one was the last to be heard from', async () => {
    const { getLink, upload, about } = await launch();
    await getLink();
    const [share] = allShares();
    const elsewhere = { status: 'done', receipt: { remoteUrl: 'https://earlier.example/listen/abc' } };
    changeShare(share.id, { id: randomUUID(), upload: elsewhere });
    queryClient().setQueryData(aboutQuery.queryKey, { ...about, issuer: 'https://earlier.example/auth' });
    await settleShares();
    expect(upload('listenLink')).toEqual(elsewhere);
  });

  it('that an operator removed says so, and cannot be sent again', async () => {
    const { getLink, upload, line } = await launch();
    await getLink();
    const takeId = upload('listenLink').receipt.remoteUrl.split('/').at(-1);
    await (await signInOperator(server)).post(`${reportPath(takeId)}/remove`);
    await settleShares();
    await getLink();
    expect([upload('listenLink'), line.calls.filter((call) => call.startsWith('PUT')).length]).toEqual([
      { status: 'removed' },
      1,
    ]);
  });

  it('gets a rename that was made offline', async () => {
    const { getLink, upload, line, recording } = await launch();
    await getLink();
    line.break(unreachable);
    await recordings.change(recording.id, { title: 'Dawn drive' });
    await settleShares();
    line.mend();
    await settleShares();
    expect(await (await fetch(upload('listenLink').receipt.remoteUrl)).text()).toContain('Dawn drive');
  });

  it('that was cancelled as it finished shows as live', async () => {
    const { getLink, upload, line } = await launch();
    line.break((_request, _response, pass) => pass({ onReply: () => cancelTransfers(() => true) }), /PUT/);
    await getLink();
    expect(upload('listenLink').status).toBe('done');
  });
});

describe('a post whose reply is lost', () => {
  it('is found at once if the server can be asked', async () => {
    const { post, upload, mastodon, mastodonLine } = await launch();
    mastodonLine.break(replyLost, /POST .*statuses/, 1);
    await post('Hello', 'public');
    expect([upload('mastodon'), mastodon.posts.length]).toEqual([
      { status: 'done', receipt: { remoteUrl: mastodon.posts[0].url } },
      1,
    ]);
  });

  it('is not confirmed until then, and a retry with other words says that the first ones stand', async () => {
    const { post, upload, mastodon, mastodonLine } = await launch();
    mastodonLine.break((...call) => (mastodonLine.break(unreachable), replyLost(...call)), /POST .*statuses/);
    await post('Hello', 'public');
    expect(upload('mastodon').status).toBe('unknown');
    mastodonLine.mend();
    await post('Only for friends', 'private');
    expect(upload('mastodon').receipt.asFirstSent).toBe(true);
    expect(mastodon.posts).toMatchObject([{ visibility: 'public' }]);
  });

  it('has failed if it never arrived, and then goes with the new words', async () => {
    const { post, upload, mastodon, mastodonLine } = await launch();
    mastodonLine.break(unreachable, /POST .*statuses/, 1);
    await post('Hello', 'public');
    expect([upload('mastodon').status, mastodon.posts]).toEqual(['failed', []]);
    await post('Only for friends', 'private');
    expect(upload('mastodon').receipt.asFirstSent).toBeUndefined();
    expect(mastodon.posts).toMatchObject([
      { visibility: 'private', text: expect.stringContaining('friends') },
    ]);
  });
});

describe('an entry', () => {
  it('is sent once for a double tap', async () => {
    const { enter, line } = await launch();
    await signInToServer();
    await Promise.all([enter(), enter()]);
    expect([
      receiptOf(allEntries()[0])?.status,
      line.calls.filter((call) => call.startsWith('PUT')).length,
    ]).toEqual(['submitted', 1]);
  });

  it('is refused when another device has entered', async () => {
    const { enter, online, recording } = await launch();
    await signInToServer();
    const { contest } = await online.server.getOpenContest();
    await online.server.submitEntry(
      contest.id,
      { ...recording, title: 'Earlier' },
      contest.termsVersion,
      newUpload().next(),
    );
    await enter();
    expect(allEntries()[0].upload).toMatchObject({ status: 'failed', failure: { cause: 'refused' } });
    expect(useNotice.getState().notice?.message).toContain('You have already entered “Earlier”');
  });
});

it('SoundCloud names an unconfirmed email, and stays signed in', async () => {
  const { toSoundCloud, upload, online } = await launch();
  soundCloud.settings.emailConfirmed = false;
  await toSoundCloud();
  expect(upload('soundCloud').failure.reason).toContain('email address is confirmed');
  expect(online.soundCloud.session.userId()).not.toBeNull();
  soundCloud.settings.emailConfirmed = true;
  await toSoundCloud();
  expect(upload('soundCloud').status).toBe('done');
});
