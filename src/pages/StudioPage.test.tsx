import { fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { launchApp } from '../../tests/jest/launchApp';
import { phone } from '../../tests/jest/phone';
import { addLoops, findButton, findText, press, until } from '../../tests/jest/steps';
import { play } from '../../tests/phone/appSteps';

const CUTOFF = 'Low filter cutoff';
const SLIDER_WIDTH = 300;
const MUFFLED = 0.01;

const toggle = (name: string) => screen.getByRole('switch', { name });
const slider = (name: string) => screen.getByRole('slider', { name });
const reads = (name: string, text: string) =>
  until(() => expect(slider(name)).toHaveAccessibilityValue({ text }));
const act = (name: string, actionName: string) =>
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', { nativeEvent: { actionName } });

async function fingerOnSlider(name: string, x: number) {
  await fireEvent(slider(name), 'layout', { nativeEvent: { layout: { width: SLIDER_WIDTH } } });
  const finger = createGestureController(name);
  finger.begin({ x });
  finger.activate({ x });
  return finger;
}

const tilt = ({ forward = 0, right = 0 }) =>
  phone.move({ rotation: { beta: (-forward * Math.PI) / 180, gamma: (right * Math.PI) / 180 } });

const peak = async () => (await phone.listen(0.5)).reduce((most, sample) => Math.max(most, sample), 0);
const isMuffled = () => until(async () => expect(await peak()).toBeLessThan(MUFFLED));
const isOpen = () => until(async () => expect(await peak()).toBeGreaterThan(0.15));

/** From the loudest tenth to the quietest. Looping half a beat repeats only half of the hats' fall. */
async function fallInLevel(): Promise<number> {
  const heard = await phone.listen(1);
  const levels = Array.from({ length: 1500 }, (_, part) =>
    Math.max(...heard.subarray(32 * part, 32 * (part + 1))),
  );
  levels.sort((a, b) => a - b);
  return levels[1350] - levels[150];
}
const loops = () => until(async () => expect(await fallInLevel()).toBeLessThan(0.12));
const runsFree = () => until(async () => expect(await fallInLevel()).toBeGreaterThan(0.16));

/** The hats are a 6 kHz tone that dies away over each beat. */
async function playHats(): Promise<void> {
  await launchApp();
  await addLoops('Dawn', ['Hats']);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Effects' }));
  await play();
}

async function switchMotionOn(): Promise<void> {
  await press(/^Motion,/);
  await fireEvent.press(toggle('Motion'));
  tilt({});
}

const savedEffects = () => JSON.parse([...phone.storage].find(([key]) => key.includes('remix/'))![1]).effects;

test('an empty Studio offers a new remix, whose tempo, key and looping can be set', async () => {
  await launchApp();
  await press('Studio');
  await findText('No remix open');
  await press('New remix', 'Play');
  await findText('Add a loop first, then play.');
  await press('Tempo, 128 BPM', 'Faster');
  await reads('Tempo', '129 BPM');
  const finger = await fingerOnSlider('Tempo', 0);
  finger.end();
  await reads('Tempo', '70 BPM');
  await press('Close', 'Key, auto');
  await fireEvent.press(await screen.findByRole('radio', { name: 'F# minor' }));
  await press('Close');
  await fireEvent.press(toggle('Looping'));

  await findButton('Tempo, 70 BPM');
  await findButton('Key, F# minor');
  await until(() => expect(toggle('Looping')).not.toBeChecked());
});

test('a sheet of the transport makes way for Review when a take ends by itself', async () => {
  await playHats();
  await press('Record');
  await findButton('Finish recording');
  await phone.listen(1);
  await press(/^Tempo,/);
  await findButton('Faster');
  phone.setAppState('background');
  phone.setAppState('active');
  await findButton('Discard');
  await until(() => expect(screen.queryByLabelText('Faster', { includeHiddenElements: true })).toBeNull());
});

test('a recording that the song’s end stops says so', async () => {
  await playHats();
  await press('Stop');
  await fireEvent.press(toggle('Looping'));
  await press('Record');
  await findButton('Finish recording');
  await until(async () => {
    await phone.listen(2);
    screen.getByText('The song ended, so recording stopped.');
  });
  await press('Save');
  await findButton('New remix');
});

test('acceptance check 5: tilting forward closes the Low filter, and Lock holds it', async () => {
  await playHats();
  await switchMotionOn();
  await press(/^Low filter,/);
  await isOpen();
  tilt({ forward: 22.5 });
  await reads(CUTOFF, '1.7 kHz');
  tilt({ forward: 50 });
  await reads(CUTOFF, '150 Hz');
  await isMuffled();

  await press(/^Motion,/);
  await fireEvent.press(toggle('Lock'));
  tilt({});
  // Time for the filter to open, were it free. A slow machine only makes that longer.
  await new Promise((resolve) => setTimeout(resolve, 500));
  expect(await peak()).toBeLessThan(MUFFLED);
  await fireEvent.press(await screen.findByRole('switch', { name: 'Lock', checked: true }));
  await isOpen();

  tilt({ forward: 50 });
  await isMuffled();
  await until(() => expect(savedEffects().lowFilter).toMatchObject({ motionAxis: 'y', cutoffHz: 20_000 }));
  await fireEvent.press(toggle('Motion'));
  await isOpen();
});

test('acceptance check 11: with no sensor, motion is hidden and the sliders work', async () => {
  phone.hasMotionSensor = false;
  await playHats();
  expect(screen.queryByText('Motion')).toBeNull();
  const finger = await fingerOnSlider(CUTOFF, SLIDER_WIDTH);
  finger.update({ x: 50 });
  await isMuffled();
  finger.end();
  await until(() => expect(toggle('Low filter')).toBeChecked());
  await press('Undo');
  await isOpen();
});

test('readings with parts missing neither calibrate nor move anything', async () => {
  const sendBadReadings = () => {
    for (const rotation of [undefined, null, {}, { beta: null, gamma: 1 }, { beta: NaN, gamma: NaN }]) {
      phone.move({ rotation });
    }
  };
  await playHats();
  await press(/^Motion,/);
  await fireEvent.press(toggle('Motion'));
  await press(/^Delay,/);
  sendBadReadings();
  tilt({ right: 10 });
  tilt({ right: 28 });
  sendBadReadings();
  await reads('Delay wet', '40%');
  await isOpen();
});

test('the sensor rests while tilt can be neither seen nor heard', async () => {
  const listening = (expected: boolean) =>
    until(() => expect(phone.events.count('motion') > 0).toBe(expected));
  await playHats();
  await listening(false);
  await switchMotionOn();
  await press('Library');
  await listening(true);
  await press('Studio', 'Stop', 'Library');
  await listening(false);
  await press('Studio');
  await listening(true);
});

test('the Looper is held while a slider moves, is never saved held, and lets go on leaving the app', async () => {
  await playHats();
  const thumb = createGestureController('Hold to loop');
  thumb.begin();
  await loops();
  (await fingerOnSlider(CUTOFF, SLIDER_WIDTH * 0.85)).end();
  await until(() => expect(savedEffects().lowFilter.cutoffHz).toBeLessThan(10_000));
  await loops();
  expect(savedEffects().looper).toMatchObject({ enabled: false, engaged: false });

  phone.setAppState('background');
  phone.setAppState('active');
  await play();
  await runsFree();
});

test('the XY pad muffles under a thumb and by a screen reader’s actions, and like Hold is no edit', async () => {
  await playHats();
  await fireEvent.press(toggle('Effects'));
  await press(/^Tempo,/, 'Faster', 'Close', 'Undo');
  const pad = await screen.findByLabelText('XY pad');
  await fireEvent(pad, 'layout', { nativeEvent: { layout: { width: 240, height: 140 } } });
  const thumb = createGestureController('XY pad');
  thumb.begin({ x: 0, y: 120 });
  await isMuffled();
  thumb.end();
  await isOpen();

  for (let step = 0; step < 4; step++) await act('XY pad', 'muffle');
  expect(pad).toHaveAccessibilityValue({ text: 'Muffle 100%' });
  await isMuffled();
  await act('XY pad', 'activate');
  await isOpen();

  await act('Hold to loop', 'activate');
  await loops();
  expect(await findButton('Redo')).toBeEnabled();
});

test('a screen reader can loop, and step a slider', async () => {
  await playHats();
  await act('Hold to loop', 'activate');
  await loops();
  await act('Hold to loop', 'activate');
  await runsFree();
  await press(/^Looper,/);
  await reads('Looper length', '1/2 beat');
  await act('Looper length', 'decrement');
  await reads('Looper length', '1/4 beat');
});
