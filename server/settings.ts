import { resolve } from 'node:path';
import envPaths from 'env-paths';
import proxyAddress from 'proxy-addr';
import { z } from 'zod';
import { publisher } from '@/config/publisher';

export type Environment = Record<string, string | undefined>;

export const isLoopback = (host: string): boolean =>
  ['localhost', '::1', '[::1]'].includes(host) || /^127(\.\d+){3}$/.test(host);

const secureUrl = z.string().refine((text) => {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && isLoopback(url.hostname));
}, 'must begin with https://, unless it is on this machine');

const publicUrl = z
  .string()
  .refine((text) => {
    const url = URL.parse(text);
    return url?.protocol === 'https:' && url.href === `${url.origin}/`;
  }, 'must be an HTTPS address with no path, such as https://remix.example.com. Put a proxy that serves HTTPS in front, or unset it to run on this machine alone')
  .transform((text) => new URL(text).origin);

// A bare / ? or # in the password would end the address early, and make a host's name of part of it.
const smtpUrl = z
  .string()
  .refine(
    (text) => URL.canParse(text) && /^smtps?:\/\/[^/?#]+[^@]*$/i.test(text),
    'must look like smtps://user:password@host, with any / ? # or % in the password written as %2F %3F %23 or %25',
  );

const proxies = z.string().transform((list, context) => {
  try {
    return proxyAddress.compile(list.split(',').map((address) => address.trim()));
  } catch {
    context.addIssue('must list addresses or ranges, such as loopback or 10.0.0.0/8');
    return z.NEVER;
  }
});

const wholeNumber = (max: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};

const environmentSchema = z.object({
  PORT: wholeNumber(65_535).optional(),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default(envPaths('music-remix', { suffix: '' }).data),
  LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent'], 'must be info, warn, error or silent').optional(),
  PUBLIC_URL: publicUrl.optional(),
  TRUSTED_PROXY: proxies.optional(),
  SERVE_APP: z.stringbool('must be true or false').default(false),
  APP_URL: secureUrl.optional(),
  CONTACT_EMAIL: z.email('must be an email address').optional(),
  SMTP_URL: smtpUrl.optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must begin with postgres://')
    .optional(),
  AUTH_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS address' }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  HOSTING_QUOTA_MB: wholeNumber(1_000_000).default(500),
  SOUNDCLOUD_CLIENT_ID: z.string().optional(),
  SOUNDCLOUD_CLIENT_SECRET: z.string().optional(),
  SOUNDCLOUD_AUTH_URL: secureUrl.default('https://secure.soundcloud.com'),
  SOUNDCLOUD_API_URL: secureUrl.default('https://api.soundcloud.com'),
});

export type Settings = z.output<typeof environmentSchema>;

export const DEFAULT_PORT = 8787;

/** A public server gives the app, and so the artist's loops, to the whole web only if it is asked to. */
export const servesApp = ({ PUBLIC_URL, SERVE_APP }: Settings): boolean => !PUBLIC_URL || SERVE_APP;

/** A setting, one that it cannot do without, and why. */
const NEEDS: [keyof Settings, keyof Settings, string][] = [
  ['PUBLIC_URL', 'SMTP_URL', 'so that addresses are verified and a winner can be reached'],
  ['PUBLIC_URL', 'TRUSTED_PROXY', 'the address of the proxy that serves HTTPS, such as loopback'],
  ['PUBLIC_URL', 'CONTACT_EMAIL', 'where people can write about their data or a hosted recording'],
  ['SMTP_URL', 'MAIL_FROM', 'the address that mail is sent from'],
  ['DATABASE_URL', 'AUTH_SECRET', 'the same on every replica: make one with `openssl rand -base64 32`'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'the bucket that holds the audio'],
  ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'a key that can read, write and delete in the bucket'],
  ['S3_BUCKET', 'S3_SECRET_ACCESS_KEY', 'the secret of that key'],
  ['SOUNDCLOUD_CLIENT_ID', 'SOUNDCLOUD_CLIENT_SECRET', 'from the same SoundCloud app'],
  ['SOUNDCLOUD_CLIENT_SECRET', 'SOUNDCLOUD_CLIENT_ID', 'from the same SoundCloud app'],
];

const refuse = (problems: string[]) => new Error(problems.join('\n'));

/** Throws with every problem and its remedy, and never with a value, as some are secrets. */
export function readSettings(environment: Environment): Settings {
  // Compose files and service managers pass an unset variable as an empty one.
  const given = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = environmentSchema.safeParse({
    CONTACT_EMAIL: publisher.contactEmail ?? undefined,
    ...Object.fromEntries(given),
  });
  if (!parsed.success) {
    throw refuse(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`));
  }

  const settings = parsed.data;
  const missing = NEEDS.filter(([name, needed]) => settings[name] && !settings[needed]);
  if (missing.length > 0)
    throw refuse(missing.map(([name, needed, why]) => `${name} needs ${needed}, ${why}.`));
  return { ...settings, DATA_DIR: resolve(settings.DATA_DIR) };
}
