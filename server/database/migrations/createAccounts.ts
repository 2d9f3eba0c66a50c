import { getMigrations } from 'better-auth/db/migration';
import { sql, type Migration } from 'kysely';
import { OAUTH } from '@/services/core/contract/oauth';
import { createOAuthProvider } from '../../accounts/oauthProvider';

// SQLite's migrations run outside a transaction, so every step here and in the others can be run twice.
export const createAccounts = (type: 'sqlite' | 'postgres'): Migration => ({
  async up(db) {
    const tables = await getMigrations({ database: { db, type }, plugins: [createOAuthProvider([])] });
    await tables.runMigrations();

    await db
      .insertInto('oauthClient')
      .values({
        id: OAUTH.clientId,
        clientId: OAUTH.clientId,
        // They depend on the server's address, so oauthProvider.ts checks them.
        redirectUris: '[]',
        tokenEndpointAuthMethod: 'none',
        applicationType: 'native',
        grantTypes: JSON.stringify(['authorization_code', 'refresh_token']),
        requirePKCE: sql`true`,
        // appSignIn.ts asks for consent where it is needed.
        skipConsent: sql`true`,
      })
      .onConflict((conflict) => conflict.doNothing())
      .execute();

    await db.schema
      .createTable('operators')
      .ifNotExists()
      .addColumn('userId', 'text', (column) => column.primaryKey().references('user.id').onDelete('cascade'))
      .execute();

    await db.schema
      .createTable('rateLimits')
      .ifNotExists()
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('attempts', 'integer', (column) => column.notNull())
      .addColumn('endsAt', 'text', (column) => column.notNull())
      .execute();
  },
});
