import { getOAuthProviderApi } from '@better-auth/oauth-provider';
import { betterAuth } from 'better-auth';
import { createAuthEndpoint } from 'better-auth/api';
import type { Logger } from 'pino';
import { z } from 'zod';
import { OAUTH } from '@/services/core/contract/oauth';
import { databaseType } from '../database/openDatabase';
import type { Database } from '../database/tables';
import type { Settings } from '../settings';
import { DAY_MS, HOUR_MS } from '../time';
import type { SendLink } from './mail';
import { createOAuthProvider } from './oauthProvider';
import { ACCOUNT_PATHS } from './paths';

export const PASSWORD_LENGTH = { min: 8, max: 128 } as const;
export const PASSWORD_LINK_MS = HOUR_MS;

interface Options {
  settings: Settings;
  origins: string[];
  db: Database;
  secret: string;
  log: Logger;
  sendLink?: SendLink;
}

/** Signs a user out everywhere: the app, the desk, and any link that would set their password. */
export async function endSignIns(db: Database, userId: string): Promise<void> {
  for (const table of ['oauthAccessToken', 'oauthRefreshToken', 'session'] as const) {
    await db.deleteFrom(table).where('userId', '=', userId).execute();
  }
  await db.deleteFrom('verification').where('value', '=', userId).execute();
}

export function createAuth({ settings, origins, db, secret, log, sendLink }: Options) {
  const provider = createOAuthProvider(origins);
  const link = (path: string, token: string) => `${origins[0]}${path}?${new URLSearchParams({ token })}`;

  // The provider checks a token only from inside an endpoint. This one has no address.
  const checkAccessToken = createAuthEndpoint(
    '/check-access-token',
    { method: 'POST', body: z.object({ token: z.string() }), metadata: { SERVER_ONLY: true } },
    async (context) =>
      getOAuthProviderApi(context, provider.options).requireActiveAccessToken(context.body.token),
  );

  const auth = betterAuth({
    baseURL: origins[0],
    basePath: OAUTH.issuerPath,
    trustedOrigins: origins,
    secret,
    database: { db, type: databaseType(settings) },
    plugins: [provider, { id: 'bearer', endpoints: { checkAccessToken } }],
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
      requireEmailVerification: settings.PUBLIC_URL !== undefined,
      resetPasswordTokenExpiresIn: PASSWORD_LINK_MS / 1000,
      sendResetPassword: async ({ user, token }) =>
        sendLink?.('password', user.email, link(ACCOUNT_PATHS.password, token)),
      onExistingUserSignUp: async ({ user }) =>
        sendLink?.('alreadyRegistered', user.email, origins[0] + ACCOUNT_PATHS.forgot),
      async onPasswordReset({ user }): Promise<void> {
        await endSignIns(db, user.id);
        // Having the link proves the address.
        await (await auth.$context).internalAdapter.updateUser(user.id, { emailVerified: true });
      },
    },
    emailVerification: {
      expiresIn: DAY_MS / 1000,
      sendVerificationEmail: async ({ user, token }) =>
        sendLink?.('verify', user.email, link(ACCOUNT_PATHS.verify, token)),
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
