import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished } from 'vitest';
import { api } from '@/services/core/contract/api';
import { ACCOUNT_PATHS } from './accounts/paths';
import { DESK_PATH } from './desk/paths';
import { readSettings } from './settings';
import { findLocalAddress, startPhoneTrial } from './startPhoneTrial';
import { makeTestFolders } from './testing/testFolders';

describe('trying the app on a phone', () => {
  it('serves the app alone over HTTPS, with the same certificate each time', async () => {
    const folders = await makeTestFolders();
    onTestFinished(() => rm(folders.root, { recursive: true }));
    const settings = readSettings({ HOST: '127.0.0.1', PORT: '0', DATA_DIR: folders.dataDir });
    await (await startPhoneTrial(settings, folders)).stop();
    const ca = await readFile(join(folders.dataDir, 'phone-certificate.pem'));

    const server = await startPhoneTrial(settings, folders);
    onTestFinished(server.stop);
    const open = async (path: string) => {
      const [response] = await once(get(server.url + path, { ca }), 'response');
      return { status: response.statusCode, headers: response.headers, body: await text(response) };
    };

    expect(await open('/studio')).toMatchObject({
      body: 'the app',
      headers: { 'content-security-policy': expect.stringContaining("default-src 'self'") },
    });
    expect((await open('/pack/pack.json')).status).toBe(200);
    await writeFile(join(folders.packDir, '.env'), 'not for fans');
    expect((await open('/pack/.env')).status).toBe(404);
    expect(JSON.parse((await open(api.getAbout.path)).body)).toEqual({ accounts: false });
    expect(JSON.parse((await open(api.getContest.path)).body).contest).toBeNull();
    for (const path of [ACCOUNT_PATHS.signIn, DESK_PATH, api.getMyEntries.path]) {
      expect((await open(path)).status).toBe(404);
    }
  });

  it('chooses the Wi-Fi’s address, never a bridge’s or a public one', () => {
    const others = {
      lo: [{ address: '127.0.0.1' }],
      docker0: [{ address: '172.17.0.1' }],
      eth0: [{ address: '203.0.113.7' }],
    };
    expect(
      findLocalAddress({ ...others, wlan0: [{ address: 'fe80::1' }, { address: '192.168.1.20' }] }),
    ).toBe('192.168.1.20');
    expect(() => findLocalAddress(others)).toThrow('on no local network');
  });
});
