import { getOAuthProviderApi } from '@better-auth/oauth-provider';
import { betterAuth } from 'better-auth';
import { createAuthEndpoint } from 'better-auth/api';
import { setSessionCookie } from 'better-auth/cookies';
import type { Logger } from 'pino';
import { z } from 'zod';
import { OAUTH } from '@/services/core/contract/oauth';
import { databaseType } from '../database/openDatabase';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';
import { HOUR_MS } from '../time';
import { createOAuthProvider } from './oauthProvider';
import { ACCOUNT_PATHS } from './paths';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;

interface Options {
  settings: Settings;
  origins: string[];
  db: Database;
  secret: string;
  log: Logger;
}

/** Signs a user out everywhere: the app, the desk, and any link that would set their password. */
export async function endSignIns(db: Database, userId: string): Promise<void> {
  for (const table of ['oauthAccessToken', 'oauthRefreshToken', 'session'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db.deleteFrom('verification').where('value', '=', userId).execute();
}

export function createAuth({ settings, origins, db, secret, log }: Options) {
  const provider = createOAuthProvider(origins);

  // The provider checks a token only from inside an endpoint. This one has no address.
  const checkAccessToken = createAuthEndpoint(
    '/check-access-token',
    { method: 'POST', body: z.object({ token: z.string() }), metadata: { SERVER_ONLY: true } },
    async (context) =>
      getOAuthProviderApi(context, provider.options).requireActiveAccessToken(context.body.token),
  );

  // For a user whose password credentials.ts has checked. Nor has this one an address.
  const startSession = createAuthEndpoint(
    '/start-session',
    { method: 'POST', body: z.object({ userId: z.string() }), metadata: { SERVER_ONLY: true } },
    async (context) => {
      const { internalAdapter } = context.context;
      const user = await internalAdapter.findUserById(context.body.userId);
      if (!user) throw context.error('UNAUTHORIZED');
      await setSessionCookie(context, { user, session: await internalAdapter.createSession(user.id) });
    },
  );

  const auth = betterAuth({
    baseURL: origins[0],
    basePath: OAUTH.issuerPath,
    trustedOrigins: origins,
    secret,
    database: { db, type: databaseType(settings) },
    plugins: [provider, { id: 'music-remix', endpoints: { checkAccessToken, startSession } }],
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      async onPasswordReset({ user }): Promise<void> {
        await endSignIns(db, user.id);
        // Having the link proves the address.
        await (await auth.$context).internalAdapter.updateUser(user.id, { emailVerified: true });
      },
    },
    // Only the desk keeps its cookie. The app has tokens.
    session: { expiresIn: (12 * HOUR_MS) / 1000, disableSessionRefresh: true },
    advanced: { cookiePrefix: 'music-remix', ipAddress: { disableIpTracking: true } },
    onAPIError: { errorURL: ACCOUNT_PATHS.problem },
    // Ours, in rateLimit.ts, also covers the pages and uploads.
    rateLimit: { enabled: false },
    telemetry: { enabled: false },
    // Its warnings are users' mistakes, such as a wrong password.
    logger: { level: 'error', log: (_level, message, err) => log.error({ err }, message) },
  });
  return auth;
}

export type Auth = ReturnType<typeof createAuth>;
