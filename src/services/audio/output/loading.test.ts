import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { clipOf, scoreWith } from '../../core/testing/scores';
import { createAudioSession } from './createAudioSession';
import { createHandTurnedOutput, loopNamed } from './testing/handTurnedOutput';

const LOOP_LEVEL = 0.25;

beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

/** A song whose loops enter at these bars, on a line where each download ends when the test says so. */
function setUp(entries: Record<string, number>, fields = {}, extraLoopIds = []) {
  const { device, create } = createHandTurnedOutput();
  const downloads = new Map();
  device.download = (loopId, { signal, onBytes }) =>
    new Promise((finish, fail) => {
      downloads.set(loopId, { finish, fail, onBytes, signal });
      signal.addEventListener('abort', () => fail(signal.reason));
      onBytes(0);
    });
  const session = createAudioSession(create);
  const problems = [];
  session.on('problem', (message) => problems.push(message));
  const clips = Object.entries(entries).map(([id, startBar]) => clipOf({ id, bars: 4 }, { startBar }));
  session.setScore(scoreWith(clips, fields), [...Object.keys(entries), ...extraLoopIds].map(loopNamed));

  async function end(how: 'finish' | 'fail', loopIds: string[]) {
    for (const loopId of loopIds) {
      await device.settle();
      downloads.get(loopId)[how](new Error('The server cannot be reached.'));
      await device.settle();
    }
  }
  return {
    device,
    session,
    problems,
    downloads,
    arrive: (...loopIds) => end('finish', loopIds),
    lose: (...loopIds) => end('fail', loopIds),
    levelAfter: async (seconds) => (await device.turn(seconds)).at(-1),
  };
}

it('loads one loop at a time in the order of playing, and starts when the first bars are ready', async () => {
  const { session, downloads, arrive, levelAfter } = setUp({ last: 16, late: 8, second: 1, first: 0 });
  void session.play();
  await arrive('first');
  expect(session.state.transport).toBe('starting');
  await arrive('second');
  expect([...downloads.keys()]).toEqual(['first', 'second', 'late']);
  expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
});

it('downloads the next loop while the last is decoded, but decodes no more than two', async () => {
  const { device, session, downloads, arrive } = setUp({ a: 0, b: 4, c: 8, d: 12 });
  let finishDecoding;
  device.decoding = new Promise((resolve) => (finishDecoding = resolve));
  await arrive('a', 'b');
  expect([...downloads.keys()]).toEqual(['a', 'b']);
  expect(session.state.loading).toMatchObject({ doneLoops: 0, stalled: false });
  finishDecoding();
  await device.settle();
  expect([...downloads.keys()]).toEqual(['a', 'b', 'c']);
});

it('loads from where Play begins, and a tapped pad before all else', async () => {
  const pads = [{ loopId: 'pad', lane: 5, loopBars: 1, semitones: 0, once: false }];
  const { session, downloads, arrive } = setUp({ intro: 0, verse: 8, drop: 16 }, { pads }, ['pad']);
  session.seek(16);
  void session.play();
  await arrive('intro');
  session.tapPad('pad');
  await arrive('drop', 'pad');
  expect([...downloads.keys()]).toEqual(['intro', 'drop', 'pad', 'verse']);
  expect(session.state.transport).toBe('playing');
});

it('tells how far it has come, to the end', async () => {
  const { session, downloads, arrive } = setUp({ a: 0, b: 4 });
  await arrive('a');
  downloads.get('b').onBytes(0.3 * loopNamed('b').sizeBytes);
  expect(session.state.loading).toEqual({ doneLoops: 1, totalLoops: 2, fraction: 0.75, stalled: false });
  await arrive('b');
  expect(session.state).toMatchObject({ loading: null, isLoading: false });
});

it('begins with part of the first bar on a slow line, and lets the rest join', async () => {
  const { session, arrive, levelAfter } = setUp({ a: 0, b: 0 });
  void session.play();
  await arrive('a');
  await vi.advanceTimersByTimeAsync(4000);
  expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
  await arrive('b');
  expect(await levelAfter(0.1)).toBe(2 * LOOP_LEVEL);
});

it.each(['stopped', 'playing'])('records only once every loop has loaded, while %s', async (transport) => {
  const { device, session, arrive } = setUp({ a: 0, b: 8 });
  await arrive('a');
  if (transport === 'playing') await session.play();
  const take = session.record('takes/one.flac');
  await vi.advanceTimersByTimeAsync(5000);
  await device.turn(1);
  await arrive('b');
  await device.turn(0.5);
  session.stop();
  await device.turn(0.1);
  await take;
  expect(device.closedTakes[0] / 48_000).toBeCloseTo(0.5, 1);
});

it('lets Stop end a recording that is still waiting for loops', async () => {
  const { device, session } = setUp({ a: 0 });
  const take = session.record('takes/one.flac');
  await device.settle();
  session.stop();
  await take;
  expect([device.closedTakes, session.state.take, device.running]).toEqual([[0], 'none', false]);
});

it('lets no stalled loop hold up a preview, or the loops after it', async () => {
  const { session, arrive, lose, problems, levelAfter } = setUp({ stuck: 0, b: 0 });
  void session.startPreview(loopNamed('p'), 0);
  await arrive('p');
  expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);

  void session.play();
  await vi.advanceTimersByTimeAsync(4000);
  expect(session.state.loading.stalled).toBe(true);
  await arrive('b');
  expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
  await lose('stuck');
  expect(problems).toEqual(['“stuck” could not be loaded, so it is silent. The server cannot be reached.']);
});

it('gives up the download of a preview that is no longer wanted, without a word', async () => {
  const { device, session, downloads, problems } = setUp({});
  const preview = session.startPreview(loopNamed('p'), 0);
  await device.settle();
  session.stopPreview();
  await preview;
  expect([downloads.get('p').signal.aborted, problems, device.running]).toEqual([true, [], false]);
});

it.each(['play', 'record'])('does not %s silence when no loop loads, and says so once', async (press) => {
  const { device, session, problems, lose } = setUp({ a: 0, b: 0, c: 8 });
  const pressed = session[press]('takes/one.flac');
  await lose('a', 'b', 'c');
  await pressed;
  expect(problems).toEqual(['None of the loops could be loaded. The server cannot be reached.']);
  expect([session.state.transport, device.running]).toEqual(['stopped', false]);
  expect(device.closedTakes).toEqual(press === 'record' ? [0] : []);
});

it('counts the loops that failed, and plays the others', async () => {
  const { session, problems, arrive, lose, levelAfter } = setUp({ a: 0, b: 0, c: 0 });
  void session.play();
  await lose('a', 'b');
  await arrive('c');
  expect(problems).toEqual([
    '2 loops could not be loaded, so they are silent. The server cannot be reached.',
  ]);
  expect(await levelAfter(0.1)).toBe(LOOP_LEVEL);
});
