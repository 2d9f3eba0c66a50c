import { randomUUID } from 'node:crypto';
import { authorization, hashOf, newApp, serve } from './standIn';

interface Media {
  hash: string;
  description: string;
  pollsLeft: number;
  posted: boolean;
}

export async function startMastodonStandIn(overrides = {}) {
  const settings = {
    version: '4.3.2',
    maxCharacters: 500,
    maxBytes: 103_809_024,
    /** How many polls are answered with 206. */
    polls: 1,
    conversionFails: false,
    privacy: 'public',
    postsMovedTo: '',
    ...overrides,
  };
  const apps = new Map<string, { secret: string; redirectUri: string; scopes: string }>();
  const tokens = new Set<string>();
  const media = new Map<string, Media>();
  const posts: { url: string; text: string; visibility: string; audio: Media }[] = [];
  const idempotencyKeys = new Map<string, string>();
  const consent = authorization(({ client_id, redirect_uri, scope }) => {
    const registered = apps.get(client_id);
    return registered?.redirectUri === redirect_uri && registered.scopes === scope;
  });
  const isClient = (form) => form.client_secret && apps.get(form.client_id)?.secret === form.client_secret;

  const app = newApp();
  app.get('/api/:api{v[12]}/instance', (c) => {
    if (c.req.param('api') === 'v2' && settings.version < '4') return c.json({ error: 'Not found' }, 404);
    return c.json({
      version: settings.version,
      configuration: {
        statuses: { max_characters: settings.maxCharacters },
        media_attachments: { video_size_limit: settings.maxBytes },
      },
    });
  });
  app.post('/api/v1/apps', async (c) => {
    const { client_name, redirect_uris, scopes } = await c.req.json();
    const needed = `${settings.version < '4.3' ? 'read:accounts' : 'profile'} write:media write:statuses`;
    if (!client_name || typeof redirect_uris !== 'string' || scopes !== needed) {
      return c.json({ error: 'Validation failed' }, 422);
    }
    const [id, secret] = [randomUUID(), randomUUID()];
    apps.set(id, { secret, redirectUri: redirect_uris, scopes });
    return c.json({ client_id: id, client_secret: secret });
  });
  app.get('/oauth/authorize', consent.page);
  app.post('/oauth/token', async (c) => {
    const form = await c.req.parseBody<Record<string, string>>();
    if (!isClient(form)) return c.json({ error: 'invalid_client' }, 401);
    if (form.grant_type !== 'authorization_code' || !consent.redeem(form))
      return c.json({ error: 'invalid_grant' }, 400);
    const token = randomUUID();
    tokens.add(token);
    return c.json({ access_token: token, token_type: 'Bearer' });
  });
  app.post('/oauth/revoke', async (c) => {
    const form = await c.req.parseBody<Record<string, string>>();
    if (!isClient(form)) return c.json({ error: 'unauthorized_client' }, 403);
    tokens.delete(form.token);
    return c.json({});
  });

  app.use('/api/*', async (c, next) => {
    const [scheme, token] = c.req.header('Authorization')?.split(' ') ?? [];
    if (scheme !== 'Bearer' || !tokens.has(token))
      return c.json({ error: 'The access token is invalid' }, 401);
    await next();
  });
  app.get('/api/v1/accounts/verify_credentials', (c) =>
    c.json({ id: '14715', username: 'fan', source: { privacy: settings.privacy } }),
  );
  app.post('/api/v2/media', async (c) => {
    const { file, description } = await c.req.parseBody();
    if (
      typeof file !== 'object' ||
      !['audio/flac', 'video/mp4'].includes(file.type) ||
      file.size > settings.maxBytes
    ) {
      return c.json({ error: 'Validation failed: File content type is invalid, File is invalid' }, 422);
    }
    const id = String(media.size + 1);
    media.set(id, {
      hash: await hashOf(file),
      description: String(description),
      pollsLeft: settings.polls,
      posted: false,
    });
    return c.json({ id, url: null }, 202);
  });
  app.get('/api/v1/media/:id', (c) => {
    const id = c.req.param('id');
    const audio = media.get(id);
    if (!audio || audio.posted) return c.json({ error: 'Record not found' }, 404);
    if (audio.pollsLeft-- > 0) return c.body(null, 206);
    if (settings.conversionFails)
      return c.json({ error: 'Error processing thumbnail for uploaded media' }, 422);
    return c.json({ id, url: `${server.url}/media/${id}` });
  });
  app.post('/api/v1/statuses', async (c) => {
    if (settings.postsMovedTo) return c.redirect(settings.postsMovedTo, 307);
    const key = c.req.header('Idempotency-Key') ?? randomUUID();
    if (idempotencyKeys.has(key)) return c.json({ url: idempotencyKeys.get(key) });
    const { status: text, media_ids, visibility } = await c.req.json();
    const audio = media.get(media_ids[0]);
    if (!audio || audio.posted)
      return c.json({ error: 'Media not found or already attached to another post' }, 422);
    if (audio.pollsLeft >= 0)
      return c.json({ error: 'Cannot attach files that have not finished processing.' }, 422);
    if ([...text.replace(/https:\S+/g, 'x'.repeat(23))].length > settings.maxCharacters) {
      return c.json({ error: 'Validation failed: Text character limit exceeded' }, 422);
    }
    audio.posted = true;
    const url = `${server.url}/@fan/${posts.length + 1}`;
    posts.push({ url, text, visibility, audio });
    idempotencyKeys.set(key, url);
    return c.json({ url });
  });

  const server = await serve(app);
  return { ...server, settings, apps, tokens, media, posts, idempotencyKeys };
}
