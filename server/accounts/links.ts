import { randomBytes } from 'node:crypto';
import type { Backend } from '../Backend';
import { DAY_MS, HOUR_MS } from '../time';
import { ACCOUNT_PATHS } from './paths';

/** The links that prove an address. better-auth finds a password's by its prefix. */
export const LINKS = {
  confirm: { path: ACCOUNT_PATHS.verify, prefix: 'confirm-address', lifeMs: DAY_MS },
  password: { path: ACCOUNT_PATHS.password, prefix: 'reset-password', lifeMs: HOUR_MS },
} as const;

type Kind = keyof typeof LINKS;
type Issuer = Pick<Backend, 'auth' | 'origins'>;

export async function issueLink({ auth, origins }: Issuer, kind: Kind, userId: string): Promise<string> {
  const { path, prefix, lifeMs } = LINKS[kind];
  const token = randomBytes(24).toString('base64url');
  const { internalAdapter } = await auth.$context;
  await internalAdapter.createVerificationValue({
    identifier: `${prefix}:${token}`,
    value: userId,
    expiresAt: new Date(Date.now() + lifeMs),
  });
  return `${origins[0]}${path}?token=${token}`;
}

/** Null if the link has expired, was used, or was never ours. */
export async function findLinkOwner({ auth }: Issuer, kind: Kind, token = '') {
  const { internalAdapter } = await auth.$context;
  const link = await internalAdapter.findVerificationValue(`${LINKS[kind].prefix}:${token}`);
  return link && link.expiresAt > new Date() ? internalAdapter.findUserById(link.value) : null;
}
