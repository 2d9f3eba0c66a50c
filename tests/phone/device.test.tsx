import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Status } from '@/services/core/engine/protocol';
import { launchApp } from '../jest/launchApp';
import { phone } from '../jest/phone';
import { addLoops, findButton, findText, press, until } from '../jest/steps';
import { audio, isSilent, play } from './appSteps';

async function expectRest(): Promise<void> {
  await until(() => expect(phone.sound.running.length).toBe(0));
  const rendered = audio().status[Status.frame];
  await phone.listen(0.5);
  expect(audio().status[Status.frame]).toBe(rendered);
  expect(phone.awakeTags.size).toBe(0);
}

const queuedMs = () => Math.round((phone.sound.running[0].queues[0].blocks.length * 256) / 48);

test('the ringer switch cannot mute the app, and only playback keeps the phone busy', async () => {
  await launchApp();
  await addLoops('Dawn', ['Kick']);
  await expectRest();

  await play();
  expect(phone.sound.categoryAtFirstSound).toBe('playback');
  expect(phone.awakeTags.size).toBe(1);
  await press('Stop');
  await expectRest();

  await press('Record');
  await until(() => expect(audio().status[Status.takeFrames]).toBeGreaterThan(10_000));
  await press('Stop');
  await findText('Review your recording');
  await expectRest();
});

test('Play during a call says why it cannot, and works after it', async () => {
  await launchApp();
  await addLoops('Dawn', ['Kick']);
  phone.ring();
  await press('Play');
  await findText(/If you are in a call/);

  phone.hangUp();
  await play();
  phone.ring();
  await findText(/interrupted/);
  await findButton('Play');
});

test('low memory stops playback, saves, frees the loops and suggests removing some', async () => {
  await launchApp();
  await addLoops('Dawn', ['Kick', 'Bass']);
  await play();
  await press(/^Tempo/, 'Faster');

  // iOS warns. Android has to be watched.
  if (Platform.OS === 'ios') phone.events.emit('memoryWarning');
  else phone.memory.usedBytes = phone.memory.totalBytes / 2;

  await findText(/Remove some loops/);
  expect([...phone.storage.values()].join()).toContain('"bpm":129');
  expect(audio().state).toMatchObject({ transport: 'stopped', loadedLoops: 0, loadedBytes: 0 });
  await expectRest();
  await play();
});

test('Settings shows the loops held, and its buffer size is the depth of the queue', async () => {
  await launchApp();
  await addLoops('Noon', ['Kick', 'Bass']);
  await play();
  expect(queuedMs()).toBe(85);

  await press('My Remixes', 'Settings');
  // Five bars at 120 BPM.
  await until(() => expect(screen.getByLabelText('Loop audio: 1.9 of 120 MB')).toBeOnTheScreen());
  expect(screen.getByLabelText('Loaded loops: 2 of 16')).toBeOnTheScreen();
  await until(() => expect(screen.getByLabelText('Whole app: 300 of 4000 MB')).toBeOnTheScreen());

  for (const [index, bufferMs] of [21, 43, 85, 171].entries()) {
    await fireEvent(screen.getByLabelText('Audio buffer size'), 'valueChange', bufferMs, index);
    expect(await isSilent()).toBe(false);
    expect(queuedMs()).toBe(bufferMs);
    expect(Math.round(audio().latencyMs)).toBe(bufferMs);
  }
});

test('with no thread of its own the sound still plays, and Settings says so', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  phone.runtimes.refused.add('remix-pump');
  await launchApp();
  await addLoops('Dawn', ['Kick']);
  await play();

  await press('My Remixes', 'Settings');
  await findText(/could not get a thread of its own/);
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('No more threads'));
  warn.mockRestore();
});
