import { fireEvent, screen } from '@testing-library/react-native';
import { addTake, filesSent, online, world } from '@/services/online/testing/onlinePhone';
import { sha256 } from '@/services/online/testing/sha256';
import { SHORT_TAKE } from '../../../server/testing/takes';
import { storedOfKind } from '../../../tests/durability/support/phoneStore';
import { launchApp } from '../../../tests/jest/launchApp';
import { phone } from '../../../tests/jest/phone';
import { findButton, findText, press, until } from '../../../tests/jest/steps';

const CREDIT = /A remix of music by .+, made with Music Remix\./;

const type = async (label: string, text: string) => {
  await until(() => screen.getByLabelText(label));
  await fireEvent.changeText(screen.getByLabelText(label), text);
};

async function acceptTerms(): Promise<void> {
  await until(() => screen.getByRole('checkbox'));
  await fireEvent.press(screen.getByRole('checkbox', { name: 'I accept the hosting terms' }));
}

async function open(key: 'Share' | 'Upload'): Promise<void> {
  await launchApp();
  await press('My Remixes', key);
}

async function chooseMore(way: string): Promise<void> {
  for (const name of ['More', way]) await fireEvent.press(await screen.findByRole('radio', { name }));
}

beforeEach(() => addTake('Night drive'));

test('Share posts to Mastodon, with no server of ours', async () => {
  online.serverUrl = null;
  await open('Share');
  await chooseMore('Mastodon');
  await type('Your server or handle', 'mastodon');
  await press('Sign in');
  await findText(/such as mastodon.social/);

  await type('Your server or handle', `@fan@${new URL(online.mastodonUrl).host}`);
  await press('Sign in');
  await type('Your words', 'Made on the train');
  await findText(CREDIT);
  await press('Post', 'Copy link');
  const [post] = await world.posts();
  expect(post).toMatchObject({ text: expect.stringMatching(CREDIT), audio: { hash: sha256(SHORT_TAKE) } });
  expect(online.clipboard).toBe(post.url);
  await until(() => expect(storedOfKind('share')).toMatchObject([{ upload: { status: 'done' } }]));

  await open('Upload');
  await findText(/has no server to upload to/);
  await findText('Posted on Mastodon');
  await press('Close', 'Settings', 'Disconnect Mastodon');
  await findText('Disconnected from Mastodon.');
  await until(() => expect([phone.keychain.size, storedOfKind('account')]).toEqual([0, []]));
});

test('another app gets the listen link and the credit, until the link is taken down', async () => {
  await open('Share');
  await chooseMore('Listen link');
  expect(await findButton('Sign in and get link')).toBeDisabled();
  await acceptTerms();
  await press('Sign in and get link', 'Send to another app');
  expect(online.sharedText).toMatch(new RegExp(`^“Night drive”\n${CREDIT.source}\nhttp.+/listen/`));

  await press('Take down Night drive', 'Take link down');
  await findButton('Get link');
  expect(await world.storedFiles()).toEqual([]);
});

test('on a phone that has never been online, Upload fails, and works once it is', async () => {
  await world.breakLine('unreachable');
  await open('Upload');
  await findText(/^You're offline/);
  await until(() =>
    expect(storedOfKind('share')).toMatchObject([{ upload: { status: 'failed' }, target: 'audioService' }]),
  );

  await world.mendLine();
  await press('Retry');
  await findText(/^There was no connection at the time/);
  await press('Dismiss');
  await until(() => expect(screen.queryByText('Upload failed')).toBeNull());
  await acceptTerms();
  await press('Sign in and upload');
  await findButton('Copy link');
});

test('offline, Share says so, and has not failed before anything is sent', async () => {
  await launchApp();
  await until(() => expect(storedOfKind('about')).toHaveLength(1));
  await world.breakLine('unreachable');
  await press('My Remixes', 'Share');
  await chooseMore('Listen link');
  await findText(/^You're offline/);
  expect(screen.queryByText('Upload failed')).toBeNull();
});

test('the screen stays awake only while sending, and deleting the recording ends its upload', async () => {
  await world.breakLine('silent', 'PUT');
  await open('Upload');
  await acceptTerms();
  await press('Sign in and upload');
  await until(async () => expect(await filesSent()).toBe(1));
  expect(phone.awakeTags.size).toBe(1);

  await press('Close', 'Delete Night drive', 'Delete recording');
  await until(() => expect([phone.awakeTags.size, storedOfKind('share')]).toEqual([0, []]));
});

test('nothing is sent when a sign-in comes back with another state or issuer, or is closed', async () => {
  await open('Upload');
  await acceptTerms();
  for (const field of ['state=', 'iss=']) {
    online.signIn = async (url) => (await world.signIn(url)).replace(field, `${field}x`);
    await press(/^Sign in and/);
    await findText(/did not finish/);
    online.signIn = async () => null;
    await press('Sign in and retry');
    await findButton('Sign in and upload');
  }
  expect([phone.keychain.size, await filesSent()]).toEqual([0, 0]);
});

test('a phone that cannot encode video says so, and offers the M4A', async () => {
  await open('Share');
  await findText(/^This device cannot make videos/);
  await findButton('Make M4A');
});
