import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MAX_ENTRY_MS } from '@/config/limits';
import { crc16 } from '@/services/core/flac/crc';
import { HEADER_BYTES } from '@/services/core/flac/header';
import { claiming, noiseTake, SHORT_TAKE, silentTake } from '../testing/takes';
import { FlacInspector } from './FlacInspector';

async function inspect(file: Buffer, chunkBytes = 65_536) {
  const inspector = new FlacInspector(MAX_ENTRY_MS);
  for (let at = 0; at < file.length; at += chunkBytes)
    await inspector.push(file.subarray(at, at + chunkBytes));
  return inspector.end();
}

const refusalOf = (file: Buffer) =>
  inspect(file).then(
    () => 'accepted',
    (error) => error.code ?? error,
  );
const SEEDED = { seed: 7, numRuns: 60 };

describe('inspecting an upload', () => {
  it('finds the same however the bytes arrive', async () => {
    const take = noiseTake(0.2, (share) => (share < 0.5 ? 0.1 : 0));
    const whole = await inspect(take);
    expect(whole.durationMs).toBe(200);
    for (const chunkBytes of [3, 17, 41, 4096]) expect(await inspect(take, chunkBytes)).toEqual(whole);
  });

  it('draws the loudness of a take too long to decode whole', async () => {
    const { waveform, durationMs } = await inspect(
      noiseTake(75, (share) => [0, 0.2, 0.8][Math.floor(share * 3)]),
    );
    const bars = Buffer.from(waveform, 'base64');
    expect(durationMs).toBe(75_000);
    expect([bars[16], bars[48], bars[80]].map((level) => Math.round(level / 64))).toEqual([0, 1, 4]);
  });

  it('takes six minutes exactly, and not a frame more', async () => {
    expect(await refusalOf(silentTake(360))).toBe('accepted');
    expect(await refusalOf(silentTake(360 + 1 / 48_000))).toBe('tooLong');
  });

  it.each([0, 0.1, 9000])('measures the sound under a header that claims %s s', async (seconds) => {
    expect((await inspect(claiming(SHORT_TAKE, seconds))).durationMs).toBe(1000);
  });

  it('refuses a header that hides length behind a higher sample rate', async () => {
    const take = silentTake(400);
    take.writeUInt16BE(96_000 >> 4, 18);
    expect(await refusalOf(take)).toBe('notAudio');
  });

  it.each([
    ['an empty file', Buffer.alloc(0)],
    ['a web page', Buffer.from('<script>alert(1)</script>'.repeat(9))],
    ['a header with no sound', SHORT_TAKE.subarray(0, HEADER_BYTES)],
    [
      'a header followed by text',
      Buffer.concat([SHORT_TAKE.subarray(0, HEADER_BYTES), Buffer.alloc(99_999, 'a')]),
    ],
    ['sound followed by text', Buffer.concat([SHORT_TAKE, Buffer.alloc(99, 'a')])],
    ['two takes joined', Buffer.concat([SHORT_TAKE, SHORT_TAKE.subarray(HEADER_BYTES)])],
    ['a take cut inside a block', SHORT_TAKE.subarray(0, -100)],
  ])('refuses %s', async (_, file) => {
    expect(await refusalOf(file)).toBe('notAudio');
  });

  it('refuses a block that has its checksum but is not sound, and takes the next file', async () => {
    const take = noiseTake(4096 / 48_000);
    const reservedSubframeType = 0b100;
    take[HEADER_BYTES + 6] = reservedSubframeType;
    take.writeUInt16BE(crc16(take, HEADER_BYTES, take.length - 2), take.length - 2);
    const decoderLog = vi.spyOn(console, 'error').mockImplementation(() => {});
    onTestFinished(() => decoderLog.mockRestore());
    expect(await refusalOf(take)).toBe('notAudio');
    expect(decoderLog).toHaveBeenCalledWith(expect.stringContaining('LOST_SYNC'));
    expect(await refusalOf(SHORT_TAKE)).toBe('accepted');
  });

  it('notices any one bit changed in the sound', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: HEADER_BYTES, max: SHORT_TAKE.length - 1 }),
        fc.nat(7),
        async (at, bit) => {
          const take = Buffer.from(SHORT_TAKE);
          take[at] ^= 1 << bit;
          expect(await refusalOf(take)).toBe('notAudio');
        },
      ),
      SEEDED,
    ));

  it('answers any damage to the header with a refusal or the true length', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(60), fc.nat(255), async (at, byte) => {
        const take = Buffer.from(SHORT_TAKE);
        take[at] = byte;
        const outcome = await inspect(take).then(
          ({ durationMs }) => durationMs,
          ({ code }) => code,
        );
        expect([1000, 'notAudio']).toContain(outcome);
      }),
      SEEDED,
    ));

  it('measures the IETF’s sample files as their own headers do', async ({ skip }) => {
    if (!process.env.REAL_AUDIO) return skip('REAL_AUDIO is not set');
    const folder = join(process.env.REAL_AUDIO, 'formats');
    const names = readdirSync(folder).filter((name) => /^ietf-(14|22|23|60)-/.test(name));
    expect(names).toHaveLength(4);
    for (const name of names) {
      const file = readFileSync(join(folder, name));
      expect((await inspect(file)).totalBytes, name).toEqual(file.subarray(21, 26));
    }
  });
});
