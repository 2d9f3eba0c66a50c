import { expect, it } from 'vitest';
import { clipOf, padOf, scoreWith } from '../../core/testing/scores';
import { createAudioSession } from './createAudioSession';
import { createHandTurnedOutput, loopNamed } from './testing/handTurnedOutput';

const LOOP_LEVEL = 0.25;
const loops = ['a', 'b', 'c'].map(loopNamed);

function setUp(lanes = [[], []]) {
  const { device, create } = createHandTurnedOutput();
  const session = createAudioSession(create);
  session.setScore(
    scoreWith(lanes, { pads: loops.map((loop, index) => padOf(loop, Math.min(index, 1))) }),
    loops,
  );
  const loopsAfter = async (seconds) => (
    await device.settle(),
    (await device.turn(seconds)).at(-1) / LOOP_LEVEL
  );
  return { device, session, loopsAfter };
}

it('starts the music with the pads that were tapped while it was stopped, one a lane', async () => {
  const { session, loopsAfter } = setUp();
  for (const loopId of ['a', 'b', 'c', 'missing']) session.tapPad(loopId);
  expect([session.state.transport, session.readLane(1).queued]).toEqual(['starting', { loopId: 'c' }]);
  expect([await loopsAfter(0.01), session.readLane(1).loopId]).toEqual([2, 'c']);
});

it('remembers a jam from Stop until the next Play, and leaves no pad behind', async () => {
  const { session, loopsAfter } = setUp();
  session.tapPad('a');
  await loopsAfter(3.5);
  session.stop();
  await loopsAfter(0.1);
  expect([session.state.jammed, session.playedBars.map(({ lanes }) => lanes[0].loopId)]).toEqual([
    true,
    ['a', 'a'],
  ]);
  await session.play();
  expect([await loopsAfter(2.5), session.state.jammed, session.playedBars]).toEqual([0, false, []]);
});

it('records a pad that is tapped straight after Record from the first frame, until Stop', async () => {
  const { device, session, loopsAfter } = setUp();
  const bars = [];
  const ended = session.record('takes/one.flac', (bar) => bars.push(bar));
  session.tapPad('b');
  await loopsAfter(5);
  session.stop();
  await loopsAfter(0.1);
  expect([await ended, device.closedTakes[0] / 48_000]).toEqual(['asked', expect.closeTo(5, 1)]);
  expect(bars.map(({ startFrame, lanes }) => [startFrame, lanes[1].loopId])).toEqual(
    [0, 96_000, 192_000].map((frame) => [frame, 'b']),
  );
});

it('records from where Play would start, and times a take begun in mid-bar from its own start', async () => {
  const { session, loopsAfter } = setUp([[clipOf(loops[0], { startBar: 16, bars: 8 })]]);
  session.jumpTo(16);
  expect(session.startBar).toBe(16);
  const first = session.record('takes/one.flac');
  expect(await loopsAfter(0.1)).toBe(1);
  session.stop();
  await Promise.all([first, loopsAfter(0.1)]);

  const bars = [];
  await session.play();
  await loopsAfter(0.512);
  void session.record('takes/two.flac', (bar) => bars.push(bar));
  await loopsAfter(2);
  expect(bars.map(({ startFrame }) => startFrame / 48_000)).toEqual([-0.512]);
  session.seek(40);
  expect(session.startBar).toBe(0);
});

it('keeps the pads playing on a new engine', async () => {
  const { device, session, loopsAfter } = setUp();
  session.tapPad('a');
  session.tapPad('c');
  await loopsAfter(1);
  device.loseEngine();
  expect(await loopsAfter(0.1)).toBe(2);
});
