import { z } from 'zod';
import { Refused } from '../failures';
import type { Host, Http } from '../http/createHttp';

interface MastodonLimits {
  maxCharacters: number;
  maxBytes: number;
}

/** Mastodon's own, for a server that states none. */
export const DEFAULT_LIMITS: MastodonLimits = { maxCharacters: 500, maxBytes: 103_809_024 };

const limit = z.number().positive().optional().catch(undefined);

const instanceSchema = z
  .object({
    version: z.string(),
    configuration: z
      .object({
        statuses: z.object({ max_characters: limit }).nullish(),
        media_attachments: z.object({ video_size_limit: limit }).nullish(),
      })
      .nullish(),
  })
  .transform(({ version, configuration }) => ({
    version,
    maxCharacters: configuration?.statuses?.max_characters ?? DEFAULT_LIMITS.maxCharacters,
    // Audio counts as video.
    maxBytes: configuration?.media_attachments?.video_size_limit ?? DEFAULT_LIMITS.maxBytes,
  }));

export const mastodonHost = (url: string): Host => ({ name: new URL(url).host, url });

export function readInstance(http: Http, serverUrl: string, signal?: AbortSignal) {
  const read = (path: string) => http(mastodonHost(serverUrl), { path, reply: instanceSchema, signal });
  return read('/api/v2/instance').catch((failure) => {
    if (failure instanceof Refused && failure.status === 404) return read('/api/v1/instance');
    throw failure;
  });
}

/** The least that lets the app name the user and post. The narrow `profile` scope came with 4.3. */
export function scopesFor(version: string): string[] {
  const [major, minor] = version.split('.').map((part) => parseInt(part, 10));
  const hasProfileScope = major > 4 || (major === 4 && minor >= 3);
  return [hasProfileScope ? 'profile' : 'read:accounts', 'write:media', 'write:statuses'];
}
