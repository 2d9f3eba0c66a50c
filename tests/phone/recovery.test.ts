import { expect, onTestFinished, test, vi } from 'vitest';
import { MOST_LATE_FRAMES } from '@/services/core/engine/lateness';
import { Status } from '@/services/core/engine/protocol';
import { framesToMs } from '@/services/core/time/musicalTime';
import { firstDifference, joined, peakOf, phoneWithSong, startPerformance } from './performance';
import { PULL_FRAMES } from './rig/startPhone';

function muteWarnings() {
  const warn = vi.spyOn(console, 'warn').mockImplementation(() => {});
  onTestFinished(() => warn.mockRestore());
  return warn;
}

/** Checks that `heard` is `expected` with one gap of silence in it, and gives the gap's length. */
function onlyGapMs(heard: Float32Array, expected: Float32Array): number {
  const wholePulls = (frames: number) => frames - (frames % PULL_FRAMES);
  const start = wholePulls(firstDifference(heard, expected));
  const length = wholePulls(heard.subarray(start).findIndex((sample) => sample !== 0));
  expect(length).toBeGreaterThan(0);
  expect(firstDifference(heard.subarray(start + length), expected.subarray(start))).toBe(-1);
  return framesToMs(length);
}

test('after an underrun the song goes on from where it was, with no latency added', async () => {
  const { phone, output, send, renderInNode } = await startPerformance();
  const pump = phone.runtimes.named('remix-pump');
  send({ type: 'play' });
  const before = await phone.listen(1);
  pump.starved = true;
  const during = await phone.listen(0.5);
  pump.starved = false;
  const { left } = joined(before, during, await phone.listen(1));

  const gapMs = onlyGapMs(left, (await renderInNode(left.length)).left);
  const queuedMs = framesToMs(output.status[Status.frame] - left.length) + gapMs;
  expect(queuedMs).toBeCloseTo(output.latencyMs);
});

test('a clock that is set back stalls the pump’s timer for less than a quarter of a second', async () => {
  const { phone, send, renderInNode } = await startPerformance();
  send({ type: 'play' });
  // Just after a ping, which is the worst moment.
  const before = await phone.listen(1.02);
  phone.runtimes.nowMs -= 3_600_000;
  const { left } = joined(before, await phone.listen(2));

  expect(onlyGapMs(left, (await renderInNode(left.length)).left)).toBeLessThan(250);
});

test('a fault that follows the pump to the main runtime stops the sound until the next Play', async () => {
  const { phone, output, events, score } = await startPerformance();
  const warn = muteWarnings();
  const fail = async (times: number) => {
    output.send({ type: 'setScore', score });
    output.send({ type: 'setLiveLayers', layers: null });
    output.send({ type: 'play', run: times });
    await phone.listenUntil(() => warn.mock.calls.length === times);
  };

  await fail(1);
  await fail(2);
  await phone.listenUntil(() => phone.runningContexts() === 0);
  expect(events.filter((event) => !('run' in event))).toEqual([
    { type: 'newEngine' },
    { type: 'interrupted' },
  ]);

  await output.resume();
  expect(events.at(-1)).toEqual({ type: 'newEngine' });
  expect(phone.runningContexts()).toBe(1);
});

/** The song playing through the app's session, which is what tells a new engine everything again. */
async function playingSession() {
  const { phone, loops, score } = await phoneWithSong();
  const warn = muteWarnings();
  const session = phone.app.createAudioSession(phone.app.createOutput);
  session.setScore(score, loops);
  await session.play();
  await phone.listen(3);

  const playsAgain = () =>
    phone.listenUntil(() => session.state.transport === 'playing' && session.status[Status.playing] === 1);
  /** Breaks a function that the worker on that runtime cannot do without. */
  const sabotage = (name: string) =>
    phone.runtimes.named(name).evaluate(`Math.floor = Math.round = () => { throw new Error('Sabotage') }`);
  const failure = async () => {
    await phone.listenUntil(() => warn.mock.calls.length > 0);
    return warn.mock.calls[0][0];
  };
  return { phone, session, playsAgain, sabotage, failure };
}

test('after an interruption, Play begins with nothing left of the sound that was cut off', async () => {
  const { phone, session } = await playingSession();
  await phone.leaveApp();
  expect(session.state.transport).toBe('stopped');

  await session.play();
  expect(peakOf((await phone.listen(0.08)).left)).toBe(0);
  expect(peakOf((await phone.listen(1)).left)).toBeGreaterThan(0.3);
});

test('after a throw in the pump, the song carries on from the main runtime with a deeper queue', async () => {
  const { phone, session, playsAgain, sabotage, failure } = await playingSession();
  const bar = session.status[Status.bar];
  sabotage('remix-pump');
  expect(await failure()).toContain('Sabotage');
  await playsAgain();

  expect(session.status[Status.bar]).toBeGreaterThanOrEqual(bar);
  expect(session.state).toMatchObject({ sharesMainThread: true, loadedLoops: 8 });
  expect(session.latencyMs).toBeGreaterThan(300);
  await phone.listen(1);
  const { left } = await phone.listen(0.3, { mainIsBusy: true });
  expect(peakOf(left.subarray(-1000))).toBeGreaterThan(0.01);
  expect(phone.runningContexts()).toBe(1);
});

test('a pump that stops answering is replaced', async () => {
  const { phone, session, playsAgain, failure } = await playingSession();
  phone.runtimes.named('remix-pump').starved = true;
  expect(await failure()).toContain('stopped answering');
  await playsAgain();

  expect(session.state.sharesMainThread).toBe(true);
  expect(peakOf((await phone.listen(1)).left)).toBeGreaterThan(0.3);
});

test('after a throw in the helper, the pump keeps a runtime of its own and the take is kept', async () => {
  const { phone, session, playsAgain, sabotage, failure } = await playingSession();
  const ended = session.record('take.flac');
  await phone.listen(2);
  sabotage('remix-helper');
  await failure();
  await phone.listenUntil(() => session.state.take === 'none');

  expect(await ended).toBe('interrupted');
  // What the encoder held back for a late finish is lost with it.
  expect(await phone.app.createTakeFiles().seal('take.flac', { artist: '', line: '' })).toBeGreaterThan(
    1800 - framesToMs(MOST_LATE_FRAMES),
  );
  await session.play();
  await playsAgain();
  expect(session.state.sharesMainThread).toBe(false);
  expect(peakOf((await phone.listen(1)).left)).toBeGreaterThan(0.3);
});
