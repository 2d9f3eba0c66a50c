import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { addTake, filesSent, online, world } from '@/services/online/testing/onlinePhone';
import { storedOfKind } from '../../../../tests/durability/support/phoneStore';
import { launchApp } from '../../../../tests/jest/launchApp';
import { phone } from '../../../../tests/jest/phone';
import { findButton, findText, press, until } from '../../../../tests/jest/steps';

const { OS } = Platform;

const entryStatus = (status: string) =>
  until(() =>
    expect(
      storedOfKind('entry').map(
        ({ upload }) =>
          upload.receipt?.status ?? (upload.failure?.cause === 'refused' ? 'refused' : upload.status),
      ),
    ).toEqual([status]),
  );
const enterIsDisabled = () =>
  until(() => expect(screen.getByRole('button', { name: 'Enter' })).toBeDisabled());
const alerts = (message: RegExp) => until(() => expect(screen.getByRole('alert')).toHaveTextContent(message));
const acceptRules = () =>
  fireEvent.press(screen.getByRole('checkbox', { name: 'I accept the official rules' }));

/** From a new launch to the key that submits. */
async function prepareEntry(title = 'Night drive'): Promise<void> {
  await launchApp();
  await press('Contest', 'Enter', `Choose ${title}`);
  await acceptRules();
}

test('an entrant signs in, submits, and hears at a later launch that they won', async () => {
  const contest = await world.createContest();
  addTake('Night drive');
  await prepareEntry();
  const notice = screen.getAllByText(/not a sponsor/)[0];
  expect(notice).toHaveTextContent(OS === 'ios' ? /Apple is not/ : /Google is not/);
  expect(notice).not.toHaveTextContent(OS === 'ios' ? /Google/ : /Apple/);
  await press('Sign in and submit', 'Done');
  await enterIsDisabled();
  await entryStatus('submitted');

  const [account] = storedOfKind('account');
  const { accessToken } = JSON.parse(phone.keychain.get(account.tokenRef)!.password);
  expect([...phone.storage.values()].join()).not.toContain(accessToken);

  await world.setClock(contest.closesAt);
  await world.decide(storedOfKind('entry')[0].upload.receipt.remoteId, 'winner');
  await launchApp();
  await findText(`You won ${contest.title}!`);
  await press('Contest');
  await findText('You won');
  await findText(new RegExp(online.email));
  await press('Put this away');
  await findText(`Your prize: ${contest.prize}`);
});

test('a take over 6 minutes is refused before any upload; a refusal and a rejection show their reasons', async () => {
  addTake('Night drive');
  addTake('Damaged', { flac: new Uint8Array(5000) });
  addTake('Long set', { durationMs: 360_001 });
  await launchApp();
  await press('My Remixes', 'Enter contest');
  await findText(/This recording is 6:01 long, and an entry can be 6:00 at most/);
  expect(screen.queryByRole('button', { name: /submit/i })).toBeNull();

  await press('Change recording');
  expect(screen.queryByRole('button', { name: 'Choose Long set' })).toBeNull();
  await press('Choose Damaged');
  await acceptRules();
  await press('Sign in and submit');
  await alerts(/^This file is not a recording/);
  await entryStatus('refused');
  await findText('Contest: Not entered');

  await press('Change recording', 'Choose Night drive', 'Submit', 'Done');
  await entryStatus('submitted');
  await world.decide(
    storedOfKind('entry')[0].upload.receipt.remoteId,
    'rejected',
    'It uses another artist’s sample.',
  );
  await press('Contest');
  await findText('It uses another artist’s sample.');
  await enterIsDisabled();
  expect(await filesSent()).toBe(2);
});

test('429 and 408 can be retried, and a 401 clears the token and asks for a sign-in', async () => {
  addTake('Night drive');
  await prepareEntry();
  await world.breakLine(429, 'PUT');
  await press('Sign in and submit');
  await alerts(/^Too many tries/);
  await entryStatus('failed');

  await world.breakLine(408, 'PUT');
  await press('Retry');
  await alerts(/stalled/);
  await entryStatus('failed');

  await world.breakLine(401, 'PUT');
  await press('Retry');
  await findButton('Sign in and retry');
  expect(phone.keychain.size).toBe(0);

  await world.mendLine();
  // Whoever signs in next may be someone else.
  await acceptRules();
  await press('Sign in and retry');
  await entryStatus('submitted');
});

test('rules that have changed must be accepted anew', async () => {
  const contest = await world.createContest();
  addTake('Night drive');
  await prepareEntry();
  // Only after the press, or the sheet might hear of the change first.
  online.signIn = async (url) => {
    await world.editContest(contest.path, { rules: 'One entry each, and no air horns.' });
    return world.signIn(url);
  };
  await press('Sign in and submit');
  await entryStatus('refused');
  await until(() => expect(screen.getByRole('checkbox')).not.toBeChecked());
  await acceptRules();
  await press('Retry');
  await entryStatus('submitted');
});

test('an open entry form stays with its contest when the next one opens', async () => {
  const contest = await world.createContest();
  addTake('Night drive');
  await prepareEntry();
  online.signIn = async (url) => {
    await world.setClock(new Date(Date.parse(contest.closesAt) + 3_600_000).toISOString());
    await world.createContest({ title: 'Summer remix contest' });
    return world.signIn(url);
  };
  await press('Sign in and submit');
  await findText('This contest no longer takes entries.');
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(await world.storedFiles()).toEqual([]);
});

test('after a crash, an entry that never arrived has failed and one that did is submitted', async () => {
  addTake('Night drive');
  await prepareEntry();
  await world.breakLine('silent', 'PUT');
  await press('Sign in and submit');
  await until(async () => expect(await filesSent()).toBe(1));
  await entryStatus('uploading');
  await launchApp();
  await entryStatus('failed');

  await world.breakLine('replyHeld', 'PUT');
  await press('Contest', 'Retry entry', 'Retry');
  await until(async () => expect(await world.calls()).toContain('held'));
  await launchApp();
  await entryStatus('submitted');
  expect(await world.storedFiles()).toHaveLength(1);
});

test('disconnecting in mid-upload leaves no consent behind for the next person', async () => {
  addTake('Night drive');
  await prepareEntry();
  await world.breakLine('silent', 'PUT');
  await press('Sign in and submit');
  await until(async () => expect(await filesSent()).toBe(1));
  await press('Close', 'My Remixes');
  await findText(/^Contest: Submitting/);
  await press('Settings', 'Disconnect Music Remix');
  await findText('Disconnected from Music Remix.');
  await press('Back', 'Enter contest');
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('the launch waits for no server, and the last contest is shown read-only', async () => {
  await launchApp();
  await press('Contest');
  await until(() => expect(storedOfKind('contest')).toHaveLength(1));

  await world.breakLine('silent');
  await launchApp();
  await press('Contest');
  await findText('Demo contest');

  await world.breakLine('unreachable');
  await launchApp();
  await press('Contest');
  await findText(/^You're offline.*as it was last seen/);
  await enterIsDisabled();
  await world.mendLine();
  await press('Retry');
  await until(() => expect(screen.getByRole('button', { name: 'Enter' })).toBeEnabled());
});

test('a contest that has not opened cannot be entered, and a build with no server has none', async () => {
  const contest = await world.createContest();
  await world.setClock(new Date(Date.parse(contest.opensAt) - 3_600_000).toISOString());
  await launchApp();
  await press('Contest');
  await findText('Opens soon');
  await enterIsDisabled();

  online.serverUrl = null;
  await launchApp();
  await press('Contest');
  await findText('No contests here');
  expect(screen.queryByRole('button', { name: /^(Enter|Sign in)$/ })).toBeNull();
});
