import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { publisher } from '@/config/publisher';
import { api, uploadPath } from '@/services/core/contract/api';
import { MAX_REMIX_LINK_LENGTH } from '@/services/core/contract/hosting';
import { creditLine } from '@/services/core/pack/credit';
import { selectUploadsInHand } from '../../audio/uploadsInHand';
import { reportPath, REPORTS_PATH } from '../../desk/paths';
import { REPORT_REASONS } from '../../hosting/reports';
import { RATE_LIMITS } from '../../rateLimit';
import { signUpFan, type Fan } from '../fans';
import { createVisitor, locationOf, request } from '../site';
import { noiseTake, padded, SHORT_TAKE, silentTake } from '../takes';
import { eventually, expectRefusal, heldBody } from '../uploads';
import { QUOTA_MB, type Stage } from './stage';

export function hostingCases(stage: Stage) {
  const host = async (changes = {}) => {
    const fan = await signUpFan(stage.server);
    const take = await (await fan.host(changes)).json();
    return { fan, ...take, id: take.url.split('/').at(-1) };
  };
  const takeDown = (fan: Fan, uploadId: string) =>
    fan.call({ method: 'DELETE', path: uploadPath(api.removeTake, uploadId) });
  const report = (url: string, details = '') =>
    createVisitor(stage.server).post(`${url}/report`, { reason: REPORT_REASONS[0], details });

  it('gives a private link to a page with the title, credit, cover and link previews', async () => {
    const { url, fan } = await host({ trackId: 'second' });
    expect(url).toMatch(new RegExp(`^${stage.server.url}/listen/[\\w-]{22}$`));

    const response = await request(stage.server, url);
    const page = await response.text();
    const previews = [...page.matchAll(/property="og:(\w+)" content="([^"]*)"/g)].map((match) =>
      match.slice(1),
    );
    expect(Object.fromEntries(previews)).toMatchObject({
      title: 'Night drive, by Test fan',
      description: creditLine('Test Artist', publisher.appName),
      image: `${url}/cover`,
      url,
    });
    expect(page).not.toContain(fan.email);
    expect(response.headers.get('X-Robots-Tag')).toBe('noindex');
    expect(await (await request(stage.server, `${url}/cover`)).text()).toBe('second cover');
  });

  it('tells how each upload stands, also once its account is deleted', async () => {
    const [held, removed, gone] = [await host(), await host(), await host()];
    await report(removed.url);
    await stage.operator.post(`${reportPath(removed.id)}/remove`);
    await gone.fan.call(api.deleteAccount);
    const ids = [held, removed, gone].map(({ uploadId }) => uploadId);
    const standings = await (await request(stage.server, `${api.getStandings.path}?ids=${ids}`)).json();
    expect(ids.map((id) => standings[id])).toEqual(['held', 'removed', 'gone']);
  });

  it('keeps a page’s cover when the pack is rebuilt under the server', async () => {
    const { url } = await host({ trackId: 'second' });
    const cover = async () => (await request(stage.server, `${url}/cover`)).text();
    const inPack = (path: string) => join(stage.server.packDir, path);
    const index = await readFile(inPack('pack.json'), 'utf8');
    await writeFile(inPack('pack.json'), index.slice(0, 50));
    expect(await cover()).toBe('second cover');

    await rename(inPack('covers/second.png'), inPack('covers/rebuilt.png'));
    await writeFile(inPack('pack.json'), index.replace('second.png', 'rebuilt.png'));
    expect(new Set(await Promise.all(stage.server.replicas.map(cover)))).toEqual(new Set(['second cover']));
  });

  it('serves the sound as FLAC only, whole or by range', async () => {
    const { url } = await host();
    const fetchRange = (range: string) => request(stage.server, `${url}/audio`, { headers: { range } });
    const whole = await request(stage.server, `${url}/audio`);
    expect(Object.fromEntries(whole.headers)).toMatchObject({
      'content-type': 'audio/flac',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
    expect(SHORT_TAKE.equals(Buffer.from(await whole.arrayBuffer()))).toBe(true);

    const size = SHORT_TAKE.length;
    for (const [range, start, end] of [
      ['5000-5009', 5000, 5009],
      ['-10', size - 10, size - 1],
    ] as const) {
      const part = await fetchRange(`bytes=${range}`);
      expect([part.status, part.headers.get('Content-Range')]).toEqual([
        206,
        `bytes ${start}-${end}/${size}`,
      ]);
      expect(Buffer.from(await part.arrayBuffer())).toEqual(SHORT_TAKE.subarray(start, end + 1));
    }
    expect((await fetchRange(`bytes=${size}-`)).status).toBe(416);
  });

  it('wants its terms accepted and real audio of a take’s length, and never hosts a retry twice', async () => {
    const { fan, uploadId, url } = await host({ audio: silentTake(600) });
    await expectRefusal(fan.host({ termsVersion: 'older' }), 409, 'termsChanged');
    await expectRefusal(fan.host({ audio: '<html>'.repeat(20) }), 422, 'notAudio');
    await expectRefusal(fan.host({ audio: silentTake(610) }), 422, 'tooLong');
    expect((await (await fan.host({ uploadId })).json()).url).toBe(url);
    expect(await stage.newFiles()).toHaveLength(1);
  });

  it('holds each account to its quota, also against uploads that run together', async () => {
    const fan = await signUpFan(stage.server);
    const take = noiseTake(3);
    const bodies = [heldBody(take), heldBody(take), heldBody(take)];
    const pending = bodies.map(({ audio }) => fan.host({ audio }));
    for (const body of bodies) body.finish();
    expect((await Promise.all(pending)).map(({ status }) => status).sort()).toEqual([200, 409, 409]);
    await expectRefusal(fan.host({ audio: take }), 409, 'quotaExceeded');

    const { takes, removedUploadIds, ...usage } = await fan.takes();
    expect(usage).toEqual({ usedBytes: take.length, quotaBytes: QUOTA_MB * 1e6 });
    await takeDown(fan, takes[0].uploadId);
    expect((await fan.host({ audio: take })).status).toBe(200);
  });

  it('counts uploads that are still arriving, and frees the room of one that is cut off', async () => {
    const fan = await signUpFan(stage.server);
    const stalled = heldBody(noiseTake(8));
    const answer = fan.host({ audio: stalled.audio });
    await eventually(async () => {
      const [hold] = await selectUploadsInHand(stage.db, 'hosting').execute();
      expect(hold.sizeBytes).toBeGreaterThan(700_000);
    });
    await expectRefusal(fan.host({ audio: noiseTake(2) }), 409, 'quotaExceeded');
    expect((await (await signUpFan(stage.server)).host({ audio: noiseTake(2) })).status).toBe(200);

    stalled.cutOff();
    await expect(answer).rejects.toThrow();
    await stage.audioFileCount(1);
    expect((await fan.host({ audio: noiseTake(2) })).status).toBe(200);
  });

  it('renames a link and offers its remix, at its owner’s word alone', async () => {
    const { fan, uploadId, url } = await host();
    const read = async () => (await request(stage.server, url)).text();
    const remixLink = 'a-_9'.repeat(MAX_REMIX_LINK_LENGTH / 4);
    expect(await (await fan.change(uploadId, { remixLink })).json()).toMatchObject({
      title: 'Night drive',
      hasRemixLink: true,
    });
    await fan.change(uploadId, { title: 'Dawn\0 drive' });
    expect(await read()).toContain('<h1>Dawn  drive</h1>');
    expect(await read()).toContain(`/#${remixLink}"`);

    await expectRefusal((await signUpFan(stage.server)).change(uploadId, { title: 'Mine' }), 404, 'notFound');
    for (const bad of [{ remixLink: `${remixLink}a` }, { remixLink: '"><script>' }, { title: '' }]) {
      await expectRefusal(fan.change(uploadId, bad), 400, 'badRequest');
    }
    expect((await fan.change(uploadId, {})).status).toBe(200);
    await fan.change(uploadId, { remixLink: '' });
    expect(await read()).not.toContain('Remix it');
  });

  it('answers at once that a stored file is cut short, and can still remove it', async () => {
    const { url, id } = await host();
    await stage.db
      .updateTable('takes')
      .set({ sizeBytes: SHORT_TAKE.length + 1 })
      .where('id', '=', id)
      .execute();
    expect((await request(stage.server, `${url}/audio`)).status).toBe(500);
    await stage.operator.post(`${reportPath(id)}/remove`);
    expect(await stage.newFiles()).toEqual([]);
    expect(stage.takeComplaints()).toContain('restore it from a backup');
  });

  it('lets the owner, and nobody else, take it down', async () => {
    const { fan, uploadId, url } = await host();
    await takeDown(await signUpFan(stage.server), uploadId);
    expect((await request(stage.server, url)).status).toBe(200);

    expect((await takeDown(fan, uploadId)).status).toBe(204);
    expect((await takeDown(fan, uploadId)).status).toBe(204);
    for (const part of ['', '/audio', '/cover'])
      expect((await request(stage.server, url + part)).status).toBe(404);
    expect(await stage.newFiles()).toEqual([]);
  });

  it('brings reports to the desk, where a take is kept or removed for good', async () => {
    const { fan, uploadId, url, id } = await host();
    await report(url, 'That is my melody.');
    expect(await stage.operator.read(REPORTS_PATH)).toContain('That is my melody.');
    await stage.operator.post(`${reportPath(id)}/dismiss`);
    expect(await stage.operator.read(REPORTS_PATH)).not.toContain(id);
    expect((await request(stage.server, url)).status).toBe(200);

    await report(url);
    const remove = () => locationOf(stage.operator.post(`${reportPath(id)}/remove`));
    expect([await remove(), await remove()]).toEqual([REPORTS_PATH, REPORTS_PATH]);
    expect((await request(stage.server, `${url}/audio`)).status).toBe(410);
    expect(await stage.newFiles()).toEqual([]);
    expect(await (await request(stage.server, url)).text()).toContain('This remix was removed');
    await takeDown(fan, uploadId);
    expect(await fan.takes()).toMatchObject({ takes: [], removedUploadIds: [uploadId], usedBytes: 0 });
    await expectRefusal(fan.change(uploadId, { title: 'Back' }), 410, 'takenDown');
    await expectRefusal(fan.host({ uploadId, audio: noiseTake(2) }), 410, 'takenDown');
  });

  it('refuses a removed sound under any id or tags, from its owner alone, also in a new account', async () => {
    const { fan, id } = await host();
    await stage.operator.post(`${reportPath(id)}/remove`);
    await expectRefusal(fan.host({ audio: padded(SHORT_TAKE, 100) }), 410, 'takenDown');
    await fan.call(api.deleteAccount);
    const again = await signUpFan(stage.server, { email: fan.email });
    await expectRefusal(again.host(), 410, 'takenDown');
    expect(await stage.newFiles()).toEqual([]);
    expect((await again.host({ audio: noiseTake(2) })).status).toBe(200);
    expect((await (await signUpFan(stage.server)).host()).status).toBe(200);
  });

  it('keeps a report that came after the page on which the others were dismissed', async () => {
    const { url, id } = await host();
    await report(url, 'The first.');
    const [keepIt] = (await stage.operator.read(REPORTS_PATH)).match(
      new RegExp(`${reportPath(id)}/dismiss[^"]+`),
    )!;
    stage.server.clock.advance(1000);
    await report(url, 'The second.');
    await stage.operator.post(keepIt);
    const page = await stage.operator.read(REPORTS_PATH);
    expect([page.includes('The first.'), page.includes('The second.')]).toEqual([false, true]);
  });

  it('limits reports from one place', async () => {
    const { url } = await host();
    const { max, windowMs } = RATE_LIMITS.reportByTakeAndNetwork;
    await stage.db.deleteFrom('rateLimits').execute();
    for (let sent = 0; sent < max; sent++) expect((await report(url)).status).toBe(200);
    expect((await report(url)).status).toBe(429);
    expect((await report((await host()).url)).status).toBe(200);
    stage.server.clock.advance(windowMs);
    expect((await report(url)).status).toBe(200);
  });
}
