import { X509Certificate } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { isIPv4 } from 'node:net';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { Hono } from 'hono';
import { generate } from 'selfsigned';
import { api } from '@/services/core/contract/api';
import type { NodeEnv } from './Backend';
import { listen } from './http/listen';
import { DEFAULT_PORT, type Settings } from './settings';
import { appFiles, SERVER_ROUTES, type AppFolders } from './site/appFiles';
import { followPack, listedFilesOnly } from './site/packFiles';
import type { RunningServer } from './startServer';

const PRIVATE_ADDRESS = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
/** Bridges and tunnels, which a phone on the same Wi-Fi cannot reach. */
const VIRTUAL_INTERFACE = /^(docker|br-|bridge|veth|virbr|vbox|vmnet|u?tun|wg)|virtual|vmware/i;

export function findLocalAddress(interfaces = networkInterfaces()): string {
  const found = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL_INTERFACE.test(name))
    .flatMap(([, addresses = []]) => addresses)
    .find(({ address }) => PRIVATE_ADDRESS.test(address));
  if (found) return found.address;
  throw new Error(
    'This machine is on no local network. Join the phone’s Wi-Fi, or set HOST to the address to use.',
  );
}

/** Kept from run to run, so that the phone's warning has to be accepted only once. */
async function certificateFor(host: string, dataDir: string): Promise<string> {
  const file = join(dataDir, 'phone-certificate.pem');
  try {
    const kept = await readFile(file, 'utf8');
    const certificate = new X509Certificate(kept);
    if (certificate.checkIP(host) && new Date(certificate.validTo) > new Date()) return kept;
  } catch {
    // There is none yet, or it is damaged: make another.
  }

  const made = await generate([{ name: 'commonName', value: host }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: 7, ip: host }] },
      { name: 'extKeyUsage', serverAuth: true },
    ],
  });
  const pem = `${made.cert}\n${made.private}`;
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeFile(file, pem, { mode: 0o600 });
  return pem;
}

/**
 * The app alone, on the local network. Browsers give sensors and audio worklets only over HTTPS. There are no
 * accounts, as nobody should type a password behind a certificate warning.
 */
export async function startPhoneTrial(settings: Settings, folders: AppFolders): Promise<RunningServer> {
  const host = settings.HOST ?? findLocalAddress();
  if (!isIPv4(host) || host === '0.0.0.0') {
    throw new Error('With --phone, HOST must be the IPv4 address at which the phone reaches this machine.');
  }

  const app = new Hono<NodeEnv>()
    .get(api.getAbout.path, (c) => c.json({ accounts: false }))
    .get(api.getContest.path, (c) => c.json({ contest: null, now: new Date().toISOString() }))
    .on('ALL', SERVER_ROUTES, (c) =>
      c.json({ code: 'notFound', message: 'This server shows the app alone, with no accounts.' }, 404),
    )
    .use('/pack/*', listedFilesOnly(await followPack(folders.packDir)))
    .route('/', appFiles(folders));

  const pem = await certificateFor(host, settings.DATA_DIR);
  const listener = await listen({ host, port: settings.PORT ?? DEFAULT_PORT, tls: { key: pem, cert: pem } });
  listener.serve(app);
  return { url: `https://${host}:${listener.port}`, port: listener.port, stop: listener.close };
}
