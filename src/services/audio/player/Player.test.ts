import { expect, test, vi } from 'vitest';
import { playerFrom } from './Player';

const settled = () => new Promise((resolve) => setImmediate(resolve));

function slowDevice() {
  const streams = [];
  const player = playerFrom(async (fileUri, fromMs, end) => {
    await settled();
    if (fileUri === 'missing') throw new Error('No such file');
    const stream = { fileUri, end, sounding: true };
    streams.push(stream);
    return { positionMs: () => fromMs + 1, close: () => void (stream.sounding = false) };
  });
  return {
    player,
    streams,
    sounding: () => streams.filter((each) => each.sounding).map((each) => each.fileUri),
  };
}

test('quick taps leave only the last take sounding, and only it can end', async () => {
  const { player, streams, sounding } = slowDevice();
  const onEnd = vi.fn();
  player.play('first', 0, onEnd);
  await settled();
  player.play('second', 0, onEnd);
  player.play('third', 500, onEnd);
  expect(player.positionMs).toBe(500);
  await expect.poll(sounding).toEqual(['third']);
  expect(player.positionMs).toBe(501);

  streams[0].end('finished');
  streams.at(-1).end('interrupted');
  expect(onEnd.mock.calls).toEqual([['interrupted']]);
  await expect.poll(sounding).toEqual([]);
});

test('a file that cannot be opened fails, and the next one plays', async () => {
  const { player, sounding } = slowDevice();
  expect(await new Promise((resolve) => player.play('missing', 0, resolve))).toBe('failed');
  player.play('next', 0, () => {});
  await expect.poll(sounding).toEqual(['next']);
});
