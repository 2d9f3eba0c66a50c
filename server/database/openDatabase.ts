import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../settings';
import { addJudgingAndLinks } from './migrations/addJudgingAndLinks';
import { createAccounts } from './migrations/createAccounts';
import { createContests } from './migrations/createContests';
import type { Database, Tables } from './tables';

export const databaseType = ({ DATABASE_URL }: Settings) => (DATABASE_URL ? 'postgres' : 'sqlite');

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, 'music-remix.sqlite'));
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

/** Opens the database and brings it up to date. Replicas that start together take turns. */
export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  const db = new Kysely<Tables>({
    dialect: settings.DATABASE_URL ? postgres(settings.DATABASE_URL, log) : sqlite(settings.DATA_DIR),
  });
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
