// Puts the fake phone online. Each test gets a real server and a Mastodon stand-in, reached over real HTTP.
import { fork } from 'node:child_process';
import { createHash, randomFillSync } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, afterEach, beforeEach, jest } from '@jest/globals';
import { SHORT_TAKE } from '../../../../server/testing/takes';
import { seedPhone } from '../../../../tests/durability/support/phoneStore';
import { recordingRecord } from '../../../../tests/durability/support/samples';
import { fileSystemOn } from '../../../../tests/fakes/Disk';
import { killApp } from '../../../../tests/jest/launchApp';
import { phone } from '../../../../tests/jest/phone';
import { nativeUpload, UploadType } from './nativeUpload';
import type { World } from './world';

const child = fork(join(__dirname, 'world.ts'), { execArgv: ['--import', 'tsx'] });
const waiting: ((answer: { result?: unknown; error?: string }) => void)[] = [];
child.on('message', ({ id, ...answer }) => waiting[id](answer));

export const world = new Proxy({} as World, {
  get:
    (_target, action) =>
    (...args: unknown[]) =>
      new Promise((resolve, reject) => {
        const id =
          waiting.push(({ result, error }) => (error ? reject(new Error(error)) : resolve(result))) - 1;
        child.send({ id, action, args });
      }),
});

export const online = {
  /** What publisher.json says at the next launch. */
  serverUrl: null as string | null,
  mastodonUrl: '',
  email: '',
  /** What the user does in the system's sign-in browser. */
  signIn: world.signIn as (url: string) => Promise<string | null>,
  clipboard: '',
  sharedText: '',
};

/** A process that has been killed hears no answer. */
function whileRunning<Result>(call: Promise<Result>): Promise<Result> {
  const { events } = phone;
  return call.finally(() => (phone.events === events ? undefined : new Promise(() => {})));
}

jest.doMock('../../device/serverUrl', () => ({ serverUrl: () => online.serverUrl }));
const axios = jest.requireActual('axios/dist/node/axios.cjs').create({ adapter: 'http' });
jest.doMock('axios', () => ({ request: (config) => whileRunning(axios.request(config)) }));
jest.doMock('expo-file-system', () => {
  const fileSystem = fileSystemOn(phone.disk);
  fileSystem.File.prototype.upload = function (url, options) {
    const { events } = phone;
    const onProgress = (progress) => phone.events === events && options.onProgress(progress);
    return whileRunning(nativeUpload(this.path, url, { ...options, onProgress }));
  };
  return { ...fileSystem, UploadType };
});
jest.doMock('expo-crypto', () => ({
  getRandomValues: randomFillSync,
  digestStringAsync: async (_algorithm, text: string) => createHash('sha256').update(text).digest('base64'),
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
}));
jest.doMock('expo-web-browser', () => ({
  async openAuthSessionAsync(page: string, redirectUri: string) {
    const url = await online.signIn(page);
    return url?.startsWith(redirectUri) ? { type: 'success', url } : { type: 'cancel' };
  },
}));
jest.doMock('expo-clipboard', () => ({
  setStringAsync: async (text: string) => Boolean((online.clipboard = text)),
}));
jest.doMock('react-native/Libraries/Share/Share', () => ({
  __esModule: true,
  default: { share: async ({ message }) => void (online.sharedText = message) },
}));

/** Before the launch. The one added last is the newest, and so lies open in My Remixes. */
export function addTake(title: string, { flac = SHORT_TAKE as Uint8Array, durationMs = 1000 } = {}): void {
  const id = `take${phone.storage.size}`;
  const createdAt = new Date(phone.storage.size).toISOString();
  seedPhone({
    ...recordingRecord(id, { title, durationMs, createdAt }),
    files: { [`takes/${id}.flac`]: flac },
  });
}

export const filesSent = async () => (await world.calls()).filter((call) => call.startsWith('PUT')).length;

beforeEach(async () => void Object.assign(online, await world.begin(), { signIn: world.signIn }));
afterEach(async () => {
  await killApp();
  await world.end();
});
afterAll(() => child.disconnect());
