import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as sendRequest } from 'node:http';
import { expect, it } from 'vitest';
import { MAX_UPLOAD_BYTES } from '@/config/limits';
import { api, uploadPath } from '@/services/core/contract/api';
import { UPLOAD_GRACE_MS } from '../../contests/entries';
import { entryPath } from '../../desk/paths';
import { RATE_LIMITS } from '../../rateLimit';
import { isoAfter, MINUTE_MS } from '../../time';
import { readCurrentContest, signUpFan } from '../fans';
import { addressOf, proxyHeaders } from '../site';
import { claiming, padded, SHORT_TAKE, silentTake } from '../takes';
import { expectRefusal, heldBody } from '../uploads';
import type { Stage } from './stage';

export function entryCases(stage: Stage) {
  const audioOf = async (id: string) =>
    Buffer.from(await (await stage.operator.open(`${entryPath(id)}/audio`)).arrayBuffer());

  it('keeps an entry with its sound, and with the terms accepted and when', async () => {
    const title = `Café ${'🎛'.repeat(55)}`;
    const fan = await signUpFan(stage.server);
    const entry = await (await fan.enter(stage.contest, { title: `  \u0007${title}\r\n` })).json();
    expect(entry).toMatchObject({ title, status: 'submitted', durationMs: 1000 });
    expect(await fan.entries()).toEqual([entry]);
    expect((await audioOf(entry.id)).equals(SHORT_TAKE)).toBe(true);
    expect(await stage.operator.read(`${stage.contest.path}/entries.csv`)).toContain(
      `"${entry.submittedAt}","${stage.contest.termsVersion}"`,
    );
  });

  it('writes the true length into a header that lacks it', async () => {
    const fan = await signUpFan(stage.server);
    const { id } = await (await fan.enter(stage.contest, { audio: claiming(SHORT_TAKE, 0) })).json();
    expect((await audioOf(id)).equals(SHORT_TAKE)).toBe(true);
  });

  it('answers a retry with the same entry, also after the deadline, and refuses a second', async () => {
    const fan = await signUpFan(stage.server);
    const entry = await (await fan.enter(stage.contest)).json();
    await expectRefusal(fan.enter(stage.contest), 409, 'alreadyEntered');
    stage.server.clock.set(stage.contest.closesAt);
    const retried = await (await fan.enter(stage.contest, { uploadId: entry.uploadId })).json();
    expect(retried.id).toBe(entry.id);
    expect(await stage.newFiles()).toHaveLength(1);
  });

  it.each([
    ['different uploads', () => randomUUID(), 1],
    ['one upload retried', () => '7c9e6679-7425-40de-944b-e07fc1f90ae7', 50],
  ])('makes one entry of fifty racing submissions: %s', async (_, uploadId, accepted) => {
    const fan = await signUpFan(stage.server);
    const bodies = Array.from({ length: 50 }, () => heldBody());
    const pending = bodies.map(({ audio }) => fan.enter(stage.contest, { audio, uploadId: uploadId() }));
    await stage.audioFileCount(50);
    for (const body of bodies) body.finish();

    const answers = await Promise.all(pending.map(async (answer) => (await answer).json()));
    const entries = await fan.entries();
    expect(entries).toHaveLength(1);
    expect(answers.filter(({ id }) => id === entries[0].id)).toHaveLength(accepted);
    expect(answers.filter(({ code }) => code === 'alreadyEntered')).toHaveLength(50 - accepted);
    expect(await stage.newFiles()).toHaveLength(1);
  });

  it('refuses bad entries with a reason, and none uses up the one entry', async () => {
    const fan = await signUpFan(stage.server);
    const refusals = [
      [{ audio: claiming(silentTake(361), 60) }, 422, 'tooLong'],
      [{ audio: Buffer.alloc(5_000_000, 'not audio') }, 422, 'notAudio'],
      [{ audio: '' }, 422, 'notAudio'],
      [{ audio: silentTake(1 / 48_000) }, 422, 'notAudio'],
      [{ audio: padded(silentTake(1 / 48_000), 16_000_000) }, 422, 'notAudio'],
      [{ audio: padded(SHORT_TAKE, 16_000_000) }, 422, 'notAudio'],
      [{ title: '\u200b\u3164' }, 400, 'badRequest'],
      [{ termsVersion: '' }, 400, 'badRequest'],
      [{ termsVersion: 'older' }, 409, 'termsChanged'],
      [{ title: ' ' }, 400, 'badRequest'],
      [{ title: 'x'.repeat(61) }, 400, 'badRequest'],
      [{ contestId: 'a\0b' }, 400, 'badRequest'],
      [{ contestId: 'unknown' }, 404, 'notFound'],
    ] as const;
    for (const [changes, status, code] of refusals)
      await expectRefusal(fan.enter(stage.contest, changes), status, code);
    expect(await stage.newFiles()).toEqual([]);
    expect(await fan.entries()).toEqual([]);
    expect((await fan.enter(stage.contest, { audio: silentTake(360) })).status).toBe(200);
  });

  it('refuses a file over the size limit before any of it is sent', async () => {
    const fan = await signUpFan(stage.server);
    const { id, termsVersion } = stage.contest;
    const path = `${uploadPath(api.submitEntry, randomUUID())}?title=Big&contestId=${id}&termsVersion=${termsVersion}`;
    const headers = { ...fan.headers, ...proxyHeaders(stage.server), 'Content-Length': MAX_UPLOAD_BYTES + 1 };
    const upload = sendRequest(addressOf(stage.server, path), { method: 'PUT', headers });
    upload.flushHeaders();
    const [answer] = await once(upload, 'response');
    expect(answer.statusCode).toBe(413);
    upload.destroy();
  });

  it('turns from upcoming to open to judging by the clock, and takes entries only while open', async () => {
    const fan = await signUpFan(stage.server);
    for (const [time, status] of [
      [isoAfter(stage.contest.opensAt, -10 * MINUTE_MS), 'upcoming'],
      [stage.contest.closesAt, 'judging'],
    ]) {
      stage.server.clock.set(time);
      expect((await readCurrentContest(stage.server)).status).toBe(status);
      await expectRefusal(fan.enter(stage.contest), 409, 'contestNotOpen');
    }
    stage.server.clock.set(stage.contest.opensAt);
    expect((await fan.enter(stage.contest)).status).toBe(200);
  });

  it.each([
    ['takes', -5 * MINUTE_MS, 200],
    ['refuses', 1, 409],
  ])('%s an upload begun in time, by when it ends', async (_, pastGraceMs, status) => {
    const fan = await signUpFan(stage.server);
    const { audio, finish } = heldBody();
    const answer = fan.enter(stage.contest, { audio });
    await stage.audioFileCount(1);
    stage.server.clock.set(isoAfter(stage.contest.closesAt, UPLOAD_GRACE_MS + pastGraceMs));
    finish();
    expect((await answer).status).toBe(status);
  });

  it('keeps nothing of an upload that is cut off, and takes its retry', async () => {
    const fan = await signUpFan(stage.server);
    const { audio, cutOff } = heldBody();
    const uploadId = randomUUID();
    const answer = fan.enter(stage.contest, { audio, uploadId });
    await stage.audioFileCount(1);
    cutOff();
    await expect(answer).rejects.toThrow();
    await stage.audioFileCount(0);
    expect(await stage.newFiles()).toEqual([]);
    expect((await fan.enter(stage.contest, { uploadId })).status).toBe(200);
  });

  it('limits how often one user may upload', async () => {
    const [fan, other] = [await signUpFan(stage.server), await signUpFan(stage.server)];
    const tries = Array.from({ length: RATE_LIMITS.uploadByUser.max }, () =>
      fan.enter(stage.contest, { audio: '' }),
    );
    for (const answer of tries) await expectRefusal(answer, 422, 'notAudio');
    const refused = await expectRefusal(fan.enter(stage.contest), 429, 'rateLimited');
    expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
    expect((await other.enter(stage.contest)).status).toBe(200);
  });
}
