// What differs from one publisher's app to the next. The values stand in publisher.json.
import { z } from 'zod';
import publisherJson from '../../publisher.json' with { type: 'json' };

/** The scheme of the app's links. Sign-in servers know it, so it is the same for every publisher. */
export const APP_SCHEME = 'musicremix';

const SECURE_OR_LOOPBACK = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$))/;
const address = z.url().regex(SECURE_OR_LOOPBACK, 'must begin with https://, unless it is localhost');

const publisherSchema = z.strictObject({
  appName: z.string().trim().min(1).max(30),
  /** Only what both stores accept: no hyphens or underscores. */
  bundleId: z.string().regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'must look like com.label.remix'),
  /** The pack inside the phone app, as a path from the project's folder. With none, the demo. */
  packDir: z.string().min(1).nullable(),
  /** The phone app's contest server. Browsers use the server that gave them the page. */
  serverUrl: address.transform((url) => url.replace(/\/+$/, '')).nullable(),
  /** Where the browser app is published, which remix links open. */
  appUrl: address
    .transform((url) => url.replace(/\/+$/, ''))
    .nullable()
    .default(null),
  contactEmail: z.email().nullable(),
  privacyPolicyUrl: address.nullable(),
});

export type Publisher = z.output<typeof publisherSchema>;

export function parsePublisher(input: unknown): Publisher {
  const parsed = publisherSchema.safeParse(input);
  if (!parsed.success) throw new Error(`publisher.json is not valid:\n${z.prettifyError(parsed.error)}`);
  return parsed.data;
}

/** The defaults suit a development build, but a store would refuse them, or bind the app to them for good. */
export function checkReadyForStores(settings: Publisher): void {
  const unset = [
    settings.bundleId.startsWith('example.') && 'bundleId',
    !settings.contactEmail && 'contactEmail',
    !settings.privacyPolicyUrl?.startsWith('https:') && 'privacyPolicyUrl',
    settings.serverUrl?.startsWith('http:') && 'serverUrl',
  ].filter(Boolean);
  if (unset.length > 0)
    throw new Error(`A store build needs your own ${unset.join(', ')} in publisher.json.`);
}

export const publisher = parsePublisher(publisherJson);

/** The example's id is one that no store has. */
export const hasPhoneApp = !publisher.bundleId.startsWith('example.');
