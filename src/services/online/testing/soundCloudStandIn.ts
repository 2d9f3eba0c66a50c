import { randomUUID } from 'node:crypto';
import { authorization, hashOf, newApp, serve } from './standIn';

const CLIENT = { id: 'stand-in-client', secret: 'stand-in-secret' };

interface Track {
  title: string;
  description: string;
  sharing: string;
  downloadable: boolean;
  tag_list: string;
  permalink_url: string;
  hash: string;
}

export async function startSoundCloudStandIn() {
  const settings = { tokenLifeS: 3599, emailConfirmed: true };
  const accessTokens = new Set<string>();
  const refreshTokens = new Set<string>();
  const grants: string[] = [];
  const tracks: Track[] = [];
  const consent = authorization(({ client_id, scope }) => client_id === CLIENT.id && !scope);

  const app = newApp();
  app.get('/authorize', consent.page);
  app.post('/oauth/token', async (c) => {
    const form = await c.req.parseBody<Record<string, string>>();
    grants.push(form.grant_type);
    if (form.client_id !== CLIENT.id || form.client_secret !== CLIENT.secret)
      return c.json({ error: 'invalid_client' }, 401);
    // A refresh token works once.
    const valid =
      form.grant_type === 'refresh_token' ? refreshTokens.delete(form.refresh_token) : consent.redeem(form);
    if (!valid) return c.json({ error: 'invalid_grant' }, 400);
    const [access_token, refresh_token] = [randomUUID(), randomUUID()];
    accessTokens.add(access_token);
    refreshTokens.add(refresh_token);
    return c.json({
      access_token,
      refresh_token,
      expires_in: settings.tokenLifeS,
      scope: '',
      token_type: 'bearer',
    });
  });
  app.post('/sign-out', async (c) => {
    if (!accessTokens.has((await c.req.json()).access_token)) return c.json({ error: 'unauthorized' }, 401);
    accessTokens.clear();
    refreshTokens.clear();
    return c.body(null);
  });

  app.use(async (c, next) => {
    const [scheme, token] = c.req.header('Authorization')?.split(' ') ?? [];
    if (scheme !== 'OAuth' || !accessTokens.has(token))
      return c.json({ code: 401, message: '', link: '' }, 401);
    await next();
  });
  app.get('/me', (c) =>
    c.json({
      urn: 'soundcloud:users:1',
      username: 'fan',
      full_name: null,
      primary_email_confirmed: settings.emailConfirmed,
    }),
  );
  app.get('/me/tracks', (c) =>
    c.json(c.req.query('linked_partitioning') ? { collection: tracks, next_href: null } : tracks),
  );
  app.post('/tracks', async (c) => {
    const form = await c.req.parseBody();
    if (!settings.emailConfirmed) return c.json({ code: 401, message: '', link: '' }, 401);
    const field = (name: string) => form[`track[${name}]`] as string;
    const file = form['track[asset_data]'];
    if (!field('title') || typeof file !== 'object') {
      return c.json({ code: 422, message: 'title and asset_data are required', link: '' }, 422);
    }
    const track = {
      title: field('title'),
      description: field('description'),
      sharing: field('sharing') ?? 'public',
      downloadable: field('downloadable') !== 'false',
      tag_list: field('tag_list'),
      permalink_url: `${server.url}/fan/${tracks.length + 1}`,
      hash: await hashOf(file),
    };
    tracks.push(track);
    return c.json(track, 201);
  });

  const server = await serve(app);
  return {
    ...server,
    settings,
    accessTokens,
    refreshTokens,
    grants,
    tracks,
    /** Points our server at this stand-in. */
    serverEnv: {
      SOUNDCLOUD_CLIENT_ID: CLIENT.id,
      SOUNDCLOUD_CLIENT_SECRET: CLIENT.secret,
      SOUNDCLOUD_AUTH_URL: server.url,
      SOUNDCLOUD_API_URL: server.url,
    },
  };
}
