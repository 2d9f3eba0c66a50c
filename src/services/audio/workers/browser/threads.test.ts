// The three browser threads' code, joined by real ports that copy and hand over as a browser's do.
import { afterEach, expect, it } from 'vitest';
import '../../../core/engine/bundle';
import { createOfflineHost } from '../../../core/engine/createOfflineHost';
import { Status, type Command } from '../../../core/engine/protocol';
import { decodeFlac } from '../../../core/flac/testing/decodeFlac';
import { clipOf, scoreWith } from '../../../core/testing/scores';
import { loopOf, noise } from '../../../core/testing/sounds';
import { createTakeWriter } from './createTakeWriter';
import { hostEngine } from './hostEngine';
import { hostPlanner } from './hostPlanner';

const ports: MessagePort[] = [];
afterEach(() => ports.splice(0).forEach((port) => port.close()));

function channel() {
  const { port1, port2 } = new MessageChannel();
  ports.push(port1);
  return [port1, port2];
}

function render(engine, blocks: number): Float32Array {
  const left = new Float32Array(blocks * 128);
  for (let at = 0; at < left.length; at += 128)
    engine.render(left.subarray(at, at + 128), new Float32Array(128));
  return left;
}

function startThreads() {
  const [page, toPage] = channel();
  const [toPlanner, toEngine] = channel();
  const heard = { reports: [], plans: 0 };
  page.onmessage = ({ data }) => heard.reports.push(data);
  const engine = hostEngine(toPage, toPlanner);
  toPlanner.addEventListener('message', ({ data }) => data.plan && heard.plans++);
  const tellPlanner = hostPlanner(toEngine);

  async function send(command: Command, handedOver = []) {
    page.postMessage(command, handedOver);
    if (!command.type.endsWith('loadLoop')) tellPlanner(command);
    await new Promise((resolve) => toPage.addEventListener('message', resolve, { once: true }));
  }
  const load = (loop) => send({ type: 'loadLoop', loop }, [loop.pcm.buffer]);
  return { engine, heard, send, load };
}

/** The long one crosses to the planner in several pieces for each side. */
const makeLoops = () => [
  loopOf(noise(5000, 1), { id: 'long', bars: 8, right: noise(5000, 2) }),
  loopOf(noise(5000, 3), { id: 'short' }),
];

it('stretches borrowed loops to the very samples of an engine that shares its memory', async () => {
  const { engine, heard, send, load } = startThreads();
  const alone = createOfflineHost(() => {});
  const loops = makeLoops();
  const score = scoreWith(
    loops.map((loop) => clipOf(loop)),
    { bpm: 112 },
  );
  for (const loop of makeLoops()) alone.send({ type: 'loadLoop', loop });
  for (const loop of loops) await load(loop);
  expect(loops[0].pcm.length).toBe(0);

  alone.send({ type: 'setScore', score });
  await send({ type: 'setScore', score });
  await expect.poll(() => heard.plans).toBe(2);
  render(alone, 1);
  render(engine, 1);
  alone.send({ type: 'play', run: 1 });
  await send({ type: 'play', run: 1 });

  const [sound, expected] = [render(engine, 6000), render(alone, 6000)];
  expect(sound.some((sample) => sample !== 0)).toBe(true);
  expect(sound.findIndex((sample, frame) => sample !== expected[frame])).toBe(-1);
  await expect
    .poll(() => heard.reports.at(-1).status[Status.bar])
    .toBeCloseTo(alone.memory.status[Status.bar], 1);
});

it('hands a freed loop back to the page, also while the planner is borrowing it', async () => {
  const { heard, send, load } = startThreads();
  const [long, short] = makeLoops();
  const bytes = long.pcm.byteLength;
  await send({ type: 'setScore', score: scoreWith([clipOf(long), clipOf(short)], { bpm: 112 }) });
  await load(long);
  await load(short);
  await send({ type: 'unloadLoop', loopId: 'long' });
  await expect
    .poll(() => heard.reports.flatMap(({ freed = [] }) => freed).map((buffer) => buffer.byteLength))
    .toEqual([bytes]);
  await expect.poll(() => heard.plans).toBe(1);
});

it('writes every frame of a take longer than the ring, with no help from the page', async () => {
  const { engine, send, load } = startThreads();
  const loop = loopOf(noise(5000, 1), { id: 'a' });
  await send({ type: 'setScore', score: scoreWith([clipOf(loop, { bars: 16 })]) });
  await load(loop);
  const written: Uint8Array[] = [];
  const writer = createTakeWriter(async (path) => ({
    append: async (pieces) => void (path === 'take' && written.push(...pieces)),
    close() {},
  }));
  await writer.open('take');
  const [toWriter, toEngine] = channel();
  void writer.follow(toEngine);
  await send({ type: 'startTake', run: 1 }, [toWriter]);

  const sound = render(engine, 6000);
  const frames = 5900 * 128;
  await writer.close(frames);
  const [kept] = await decodeFlac(Buffer.concat(written));
  expect(kept.length).toBeGreaterThanOrEqual(frames);
  const heard = sound.subarray(
    sound.findIndex((sample) => sample !== 0),
    frames,
  );
  expect(heard.subarray(0, frames - 2000).findIndex((sample, frame) => sample * 32768 !== kept[frame])).toBe(
    -1,
  );
});
