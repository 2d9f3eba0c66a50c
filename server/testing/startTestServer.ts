import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readSettings, type Environment } from '../settings';
import { startServer } from '../startServer';
import { startMailbox } from './mailbox';
import { makeTestFolders } from './testFolders';

/** Never contacted: requests go to the replicas on loopback. */
const TEST_PUBLIC_URL = 'https://remix.example';

export const publicSettings = (smtpUrl: string) => ({
  PUBLIC_URL: TEST_PUBLIC_URL,
  TRUSTED_PROXY: 'loopback',
  CONTACT_EMAIL: 'contact@remix.example',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'contest@remix.example',
});

interface TestServerOptions {
  env?: Environment;
  webDir?: string;
  packDir?: string;
  /** Public mode, with a mailbox for its mail. */
  isPublic?: boolean;
  replicaCount?: number;
}

/** The real server in this process, on a free port and a temporary folder, with a clock that can be moved. */
export async function startTestServer({ isPublic, replicaCount = 1, ...options }: TestServerOptions = {}) {
  const folders = await makeTestFolders();
  const { webDir = folders.webDir, packDir = folders.packDir } = options;
  const mailbox = isPublic ? await startMailbox() : undefined;
  const env = {
    PORT: '0',
    DATA_DIR: folders.dataDir,
    LOG_LEVEL: 'info',
    ...(mailbox && publicSettings(mailbox.url)),
    ...options.env,
  };
  const logLines: string[] = [];
  let offsetMs = 0;
  const now = () => new Date(Date.now() + offsetMs);

  const logStream = { write: (line: string) => void logLines.push(line) };
  const start = () =>
    Promise.all(
      Array.from({ length: replicaCount }, () =>
        startServer({ settings: readSettings(env), packDir, webDir, now, logStream }),
      ),
    );
  const cleanUp = async () => {
    await mailbox?.stop();
    await rm(folders.root, { recursive: true });
  };
  let servers = await start().catch((error) => cleanUp().then(() => Promise.reject(error)));
  const stopServers = () => Promise.all(servers.map((server) => server.stop()));

  return {
    get url() {
      return servers[0].url;
    },
    get replicas() {
      return servers.map(({ port }) => `http://127.0.0.1:${port}`);
    },
    env,
    packDir,
    mailbox,
    logLines,
    now,
    /** The contests' clock. It runs on from there. */
    clock: {
      set: (time: Date | string) => void (offsetMs = new Date(time).getTime() - Date.now()),
      advance: (ms: number) => void (offsetMs += ms),
    },
    storedFiles: () => readdir(join(env.DATA_DIR, 'audio')),
    async restart() {
      await stopServers();
      servers = await start();
    },
    async stop() {
      await stopServers();
      await cleanUp();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
