import { appendFileSync, chmodSync, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { addJudgingAndLinks } from './migrations/addJudgingAndLinks';
import { createAccounts } from './migrations/createAccounts';
import { createContests } from './migrations/createContests';
import type { Database, Tables } from './tables';

export const databaseType = ({ DATABASE_URL }: Settings) => (DATABASE_URL ? 'postgres' : 'sqlite');

const sqliteFile = (dataDir: string) => join(dataDir, 'music-remix.sqlite');

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  // SQLite gives its other two files the mode of this one. 1.0.0 left all three readable by everyone.
  if (!existsSync(file)) appendFileSync(file, '', { mode: 0o600 });
  for (const each of [file, `${file}-wal`, `${file}-shm`].filter(existsSync)) chmodSync(each, 0o600);
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // An acknowledged entry must outlive a power cut, and a deleted account must leave no trace in free pages.
  database.pragma('synchronous = FULL');
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database });
}

function postgres(connectionString: string, log: Logger): Dialect {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 20_000 });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (err) => log.warn({ err }, 'database connection lost')));
  return new PostgresDialect({ pool });
}

const neverServed = (place: string, setting: string) =>
  new Error(
    `No server has run with ${place}. Set ${setting} as it is for the server, or start the server first.`,
  );

/** Opens the database and brings it up to date. Replicas that start together take turns. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
  { mustExist = false } = {},
): Promise<Database> {
  if (mustExist && !settings.DATABASE_URL && !existsSync(sqliteFile(settings.DATA_DIR))) {
    throw neverServed(settings.DATA_DIR, 'DATA_DIR');
  }
  const db = new Kysely<Tables>({
    dialect: settings.DATABASE_URL ? postgres(settings.DATABASE_URL, log) : sqlite(settings.DATA_DIR),
  });
  const isEmpty = async () => !(await db.introspection.getTables()).some(({ name }) => name === 'operators');
  if (mustExist && (await isEmpty().catch(() => false))) {
    await db.destroy();
    throw neverServed('this database', settings.DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR');
  }

  const migrations = {
    '001-accounts': createAccounts(databaseType(settings)),
    '002-contests': createContests,
    '003-judging-and-links': addJudgingAndLinks,
  };
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return db;

  await db.destroy();
  const { message, code } = error as NodeJS.ErrnoException;
  throw new Error(`The database could not be opened: ${message || code}`, { cause: error });
}

/** SQLite's log still holds deleted rows, until it is emptied. While a backup reads it, housekeeping does so later. */
export async function eraseDeleted({ db, settings }: { db: Database; settings: Settings }): Promise<void> {
  if (databaseType(settings) === 'sqlite') await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
