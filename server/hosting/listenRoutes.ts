import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { z } from 'zod';
import { APP_SCHEME, publisher } from '@/config/publisher';
import { sendAudio } from '../audio/sendAudio';
import type { Backend, NodeEnv } from '../Backend';
import { clientNetwork } from '../http/network';
import { countAttempt } from '../rateLimit';
import { servesApp, type Settings } from '../settings';
import { BLANK_FORM, handleForm, paragraphs } from '../site/forms';
import { messagePage } from '../site/layout';
import { listenPage, reportPage } from './listenPages';
import { addReport, REPORT_REASONS } from './reports';
import { getLiveTake, listenPath, type LiveTake } from './takes';

const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  details: paragraphs(1000),
});

/** The browser app if there is one, and otherwise the installed app. It ends in a slash. */
function appBaseOf(settings: Settings): string {
  if (servesApp(settings)) return '/';
  return publisher.appUrl?.replace(/\/?$/, '/') ?? `${APP_SCHEME}://`;
}

/** Where to get or open the app. */
export const appUrlOf = (settings: Settings): string => settings.APP_URL ?? appBaseOf(settings);

/** What a friend with the link sees. It needs no app and no account. */
export function listenRoutes(backend: Backend) {
  const { db, store, readPack, packDir, origins, settings } = backend;

  return new Hono<NodeEnv & { Variables: { take: LiveTake } }>()
    .basePath('/listen/:id')
    .use(async (c, next) => {
      c.set('take', await getLiveTake(db, c.req.param('id') ?? ''));
      await next();
    })
    .get('/', (c) => {
      const { take } = c.var;
      const remixUrl = take.remixLink && `${appBaseOf(settings)}#${take.remixLink}`;
      return c.html(listenPage(take, { origin: origins[0], appUrl: appUrlOf(settings), remixUrl }));
    })
    .get('/audio', (c) => sendAudio(c, store, c.var.take))
    .get('/cover', async (c, next) => {
      const { tracks } = await readPack();
      const { coverAsset } = tracks.find(({ id }) => id === c.var.take.trackId) ?? tracks[0];
      return serveStatic({ root: packDir, path: coverAsset })(c, next);
    })
    .get('/report', (c) => c.html(reportPage(c.var.take, BLANK_FORM)))
    .post('/report', (c) => {
      const { take } = c.var;
      return handleForm(
        c,
        reportSchema,
        (form) => reportPage(take, form),
        async (report) => {
          const network = clientNetwork(backend, c);
          await countAttempt(backend, [
            ['reportByTakeAndNetwork', `${take.id} ${network}`],
            ['reportByNetwork', network],
          ]);
          await addReport(backend, { ...report, takeId: take.id });
          const back = { label: 'Back to the remix', href: listenPath(take.id) };
          return c.html(messagePage('Report sent', 'Thank you. An operator will listen to it.', back));
        },
      );
    });
}
