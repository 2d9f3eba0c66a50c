import { Hono } from 'hono';
import type { z } from 'zod';
import { publisher } from '@/config/publisher';
import {
  phoneRedirectUri,
  SOUNDCLOUD_RETURN_PATH,
  soundCloudState,
  webRedirectUri,
} from '@/services/core/contract/oauth';
import type { soundCloudGrantSchema } from '@/services/core/contract/service';
import { redirectUris } from '../accounts/oauthProvider';
import type { Backend } from '../Backend';
import { countAttempt } from '../rateLimit';
import { RequestError } from '../RequestError';
import type { Settings } from '../settings';
import { messagePage } from '../site/layout';

/** Shorter than the app's patience, so that the app hears why. */
const TIMEOUT_MS = 20_000;

export const describeSoundCloud = (settings: Settings) =>
  settings.SOUNDCLOUD_CLIENT_ID
    ? {
        clientId: settings.SOUNDCLOUD_CLIENT_ID,
        authorizeUrl: new URL('/authorize', settings.SOUNDCLOUD_AUTH_URL).href,
        apiUrl: new URL(settings.SOUNDCLOUD_API_URL).origin,
      }
    : null;

/**
 * SoundCloud wants a client secret that no app can keep. So we add it and pass the call on, to one fixed
 * address, keeping and logging nothing.
 */
export async function brokerToken(
  backend: Backend,
  grant: z.output<typeof soundCloudGrantSchema>,
  network: string,
): Promise<Response> {
  const { SOUNDCLOUD_CLIENT_ID, SOUNDCLOUD_CLIENT_SECRET, SOUNDCLOUD_AUTH_URL } = backend.settings;
  if (!SOUNDCLOUD_CLIENT_ID || !SOUNDCLOUD_CLIENT_SECRET) {
    throw new RequestError('notFound', 'This server is not connected to SoundCloud.');
  }
  const redirects = [
    ...backend.origins.map((origin) => origin + SOUNDCLOUD_RETURN_PATH),
    // Installed copies of 1.0.0 ask SoundCloud to return straight to them.
    ...redirectUris(backend.origins, 'audioService'),
  ];
  if ('redirect_uri' in grant && !redirects.includes(grant.redirect_uri)) {
    throw new RequestError('badRequest', 'That is not one of this app’s redirects.');
  }
  await countAttempt(backend, [['soundCloudByNetwork', network]]);

  try {
    const answer = await fetch(new URL('/oauth/token', SOUNDCLOUD_AUTH_URL), {
      method: 'POST',
      headers: { Accept: 'application/json' },
      body: new URLSearchParams({
        ...grant,
        client_id: SOUNDCLOUD_CLIENT_ID,
        client_secret: SOUNDCLOUD_CLIENT_SECRET,
      }),
      // A redirect would carry the secret elsewhere.
      redirect: 'error',
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    return Response.json(await answer.json(), { status: answer.status });
  } catch {
    throw new RequestError('vendorUnreachable', 'SoundCloud did not answer. Try again in a moment.');
  }
}

const ANSWER_PARAMETERS = ['code', 'state', 'error'];

/** SoundCloud's one redirect. The state chooses between two fixed places, so it can send nobody elsewhere. */
export const soundCloudReturn = new Hono().get(SOUNDCLOUD_RETURN_PATH, (c) => {
  const query = c.req.query();
  const answer = new URLSearchParams(
    Object.entries(query).filter(([name]) => ANSWER_PARAMETERS.includes(name)),
  );
  const returnsTo = (place: 'phone' | 'browser') => query.state?.startsWith(soundCloudState(place, ''));

  if (returnsTo('browser')) return c.redirect(`${webRedirectUri('', 'audioService')}?${answer}`, 303);
  if (!returnsTo('phone')) {
    throw new RequestError('badRequest', 'This sign-in is not valid. Go back to the app and start again.');
  }
  // Any installed app can claim the scheme, so it takes a tap.
  return c.html(
    messagePage(
      'Continue to the app?',
      `Continue only if you came here from ${publisher.appName} just now.`,
      {
        label: 'Continue',
        href: `${phoneRedirectUri('audioService')}?${answer}`,
      },
    ),
  );
});
