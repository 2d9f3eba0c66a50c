import { fireEvent, screen } from '@testing-library/react-native';
import { seedPhone } from '../durability/support/phoneStore';
import { storedRecording } from '../durability/support/samples';
import { launchApp } from '../jest/launchApp';
import { phone } from '../jest/phone';
import { recordUntil } from '../jest/recordUntil';
import { addLoops, findButton, findText, press, until } from '../jest/steps';
import { audio, hearsSound, isSilent, play } from './appSteps';

test('a call at 12 s keeps the take, which plays after a relaunch', async () => {
  await launchApp();
  await addLoops('Dawn', ['Kick', 'Bass']);
  await play();
  await recordUntil(12);

  phone.ring();
  await findText('Review your recording');
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Before the call');
  await press('Save');
  await findButton('Play Before the call');
  expect(await isSilent()).toBe(true);

  phone.hangUp();
  await press('Studio');
  await play();

  phone.disk.moveDocuments();
  await launchApp();
  await press('My Remixes', 'Play Before the call');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  expect(phone.sound.playingFile.duration).toBeCloseTo(12, 1);
  await phone.listen(12);
  await findButton('Play Before the call');
});

test('a recording does not play during a call, and plays after one that cut it off', async () => {
  seedPhone(storedRecording('Take', 60));
  await launchApp();
  await press('My Remixes', 'Play Take');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  phone.ring();
  await press('Play Take');
  await findText(/could not be played/);

  phone.hangUp();
  await press('Play Take');
  await until(() => expect(phone.sound.playingFile).toBeDefined());
  const { currentTime } = phone.sound.playingFile;
  await phone.listen(1);
  expect(phone.sound.playingFile.currentTime).toBeGreaterThan(currentTime);
});

test.each([
  ['leaving the app', () => phone.setAppState('background')],
  ['pulling the headphones out', () => phone.setHeadphones(false)],
  ['Bluetooth that takes the sound and never plays it', () => (phone.sound.running[0].dead = true)],
])('%s stops the transport, keeps the take, and Play works afterwards', async (_name, happen) => {
  phone.headphonesIn = true;
  await launchApp();
  await addLoops('Dawn', ['Kick']);
  await recordUntil(2);

  happen();
  await findText('Review your recording');
  expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: /of 0:02/ });
  await until(() => expect(phone.sound.running.length).toBe(0));

  phone.setAppState('active');
  await press('Back');
  await play();
});

test('sound and take go on through Bluetooth connecting and through Control Centre', async () => {
  await launchApp();
  await addLoops('Dawn', ['Kick']);
  await recordUntil(1);

  phone.setHeadphones(true);
  phone.setAppState('inactive');

  await hearsSound();
  expect(audio().state).toMatchObject({ transport: 'playing', take: 'recording' });
});
