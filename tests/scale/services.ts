import { execFileSync, spawn, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import {
  CreateBucketCommand,
  DeleteObjectCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import pg from 'pg';
import { freePorts } from '../../server/testing/freePorts';
import { eventually } from '../../server/testing/uploads';

/** Debian keeps PostgreSQL's server programs off the PATH. */
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

function findProgram(name: string, setting: string): string {
  const debian = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
  const folders = [
    process.env[setting],
    ...process.env.PATH!.split(delimiter),
    ...debian.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
  ];
  const folder = folders.find((each) => each && existsSync(join(each, name)));
  if (!folder) throw new Error(`${name} was not found. Install it, or set ${setting} to its folder.`);
  return join(folder, name);
}

/** Runs a server in a folder of its own until `isUp` holds, and gives a way to end it and remove the folder. */
async function run(program: string, args: string[], options: SpawnOptions, isUp: () => Promise<unknown>) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');
  let printed = '';
  child.stderr!.on('data', (text) => (printed = (printed + text).slice(-2000)));
  const stop = async () => {
    child.kill(options.killSignal);
    await exited;
    rmSync(options.cwd!, { recursive: true, force: true });
  };
  await Promise.race([eventually(isUp), exited.then(() => Promise.reject(new Error('It ended.')))]).catch(
    async (cause) => {
      await stop();
      throw new Error(`${program} did not start:\n${printed}`, { cause });
    },
  );
  return stop;
}

export async function startPostgres() {
  const [initdb, postgres] = ['initdb', 'postgres'].map((name) => findProgram(name, 'POSTGRES_BIN'));
  const cwd = mkdtempSync(join(tmpdir(), 'music-remix-postgres-'));
  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (user) chownSync(cwd, user.uid, user.gid);
  execFileSync(initdb, ['-D', cwd, '-U', 'remix', '-A', 'trust', '-E', 'UTF8', '--no-sync'], {
    cwd,
    ...user,
  });

  const [port] = await freePorts(1);
  const urlOf = (database: string) => `postgres://remix@127.0.0.1:${port}/${database}`;
  const query = async (text: string, database = 'postgres') => {
    const client = new pg.Client(urlOf(database));
    await client.connect();
    await client.query(text).finally(() => client.end());
  };
  const args = ['-D', cwd, '-h', '127.0.0.1', '-p', String(port), '-k', ''];
  const stop = await run(postgres, args, { cwd, killSignal: 'SIGINT', ...user }, () => query('select 1'));

  return {
    stop,
    dropConnections: () =>
      query(`select pg_terminate_backend(pid, 60000) from pg_stat_activity where datname like 'remix%'`),
    async newDatabase(dump = '') {
      const name = `remix_${randomBytes(4).toString('hex')}`;
      await query(`create database ${name}`);
      await query(dump, name);
      return { DATABASE_URL: urlOf(name), AUTH_SECRET: randomBytes(32).toString('hex') };
    },
  };
}

/** The test's own view of a database. `end` resolves before its sockets close, and the server may stop meanwhile. */
export const poolOf = (connectionString: string) => new pg.Pool({ connectionString }).on('error', () => {});

export async function startSeaweed() {
  const weed = findProgram('weed', 'SEAWEEDFS_BIN');
  const cwd = mkdtempSync(join(tmpdir(), 'music-remix-seaweed-'));
  const listeners = ['master', 'volume', 'filer', 's3'].flatMap((part) => [
    `${part}.port`,
    `${part}.port.grpc`,
  ]);
  const ports = await freePorts(listeners.length);
  const endpoint = `http://127.0.0.1:${ports[listeners.indexOf('s3.port')]}`;
  const [accessKeyId, secretAccessKey] = ['remix', randomBytes(16).toString('hex')];
  const client = new S3Client({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId, secretAccessKey },
  });

  const Bucket = 'audio';
  const args = [
    // Unless told, it listens beyond loopback and reports to its makers.
    ...['server', '-s3', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
    ...[`-dir=${cwd}`, '-master.volumeSizeLimitMB=256', '-volume.max=64'],
    ...listeners.map((flag, index) => `-${flag}=${ports[index]}`),
    ...['-s3.port.iceberg=0', '-volume.minFreeSpace=100MiB'],
    ...['filer', 's3'].map((part) => `-${part}.localSocket=${join(cwd, part)}.sock`),
  ];
  const env = { ...process.env, AWS_ACCESS_KEY_ID: accessKeyId, AWS_SECRET_ACCESS_KEY: secretAccessKey };
  const stop = await run(weed, args, { cwd, env, killSignal: 'SIGKILL' }, async () => {
    await client.send(new CreateBucketCommand({ Bucket })).catch(() => {});
    await client.send(new PutObjectCommand({ Bucket, Key: 'ready', Body: 'It takes writes.' }));
    await client.send(new DeleteObjectCommand({ Bucket, Key: 'ready' }));
  });

  return {
    stop,
    env: {
      S3_BUCKET: Bucket,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: accessKeyId,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
    },
    put: (Key: string, Body: Buffer) => client.send(new PutObjectCommand({ Bucket, Key, Body })),
    async storedFiles() {
      const names: string[] = [];
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket })) {
        names.push(...Contents.map(({ Key }) => Key!));
      }
      return names;
    },
  };
}
