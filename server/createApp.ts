import { Hono, type MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';
import { APP_SCHEME, publisher } from '@/config/publisher';
import { oauthRoutes } from './accounts/appSignIn';
import { selfServiceRoutes } from './accounts/selfServiceRoutes';
import { signInRoutes } from './accounts/signInRoutes';
import { apiRoutes } from './api/apiRoutes';
import { soundCloudReturn } from './api/soundCloud';
import type { Backend, NodeEnv } from './Backend';
import { prizePictureRoutes } from './contests/prizePicture';
import { deskRoutes } from './desk/deskRoutes';
import { PICTURE_FORM_PATH } from './desk/paths';
import { healthRoutes } from './health';
import { appUrlOf, listenRoutes } from './hosting/listenRoutes';
import { answerError } from './http/answerError';
import { formSizeLimit, logRequests, noNulInAddress, ownFormsOnly, thisMachineOnly } from './http/guards';
import { warnOfUnseenVisitors } from './http/network';
import { notFound } from './RequestError';
import { servesApp } from './settings';
import { appFiles, SERVER_ROUTES } from './site/appFiles';
import { assetRoutes } from './site/assets';
import { messagePage } from './site/layout';
import { legalRoutes } from './site/legalRoutes';
import { listedFilesOnly } from './site/packFiles';

const pageHeaders = secureHeaders({
  // With no-referrer, browsers would send our own forms with `Origin: null`.
  referrerPolicy: 'same-origin',
  strictTransportSecurity: false,
  xFrameOptions: 'DENY',
  // An app in a frame hears of a sign-in only through its popup's opener.
  crossOriginOpenerPolicy: false,
  contentSecurityPolicy: {
    defaultSrc: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
    // Browsers apply this to the redirect that follows a form.
    formAction: ["'self'", `${APP_SCHEME}:`],
  },
});

const privateByDefault: MiddlewareHandler = async (c, next) => {
  await next();
  if (!c.res.headers.has('Cache-Control')) c.header('Cache-Control', 'no-store');
  c.header('X-Robots-Tag', 'noindex');
};

const httpsOnly: MiddlewareHandler = async (c, next) => {
  await next();
  c.header('Strict-Transport-Security', 'max-age=15552000');
};

export function createApp(backend: Backend, webDir: string) {
  const { settings, origins, packDir, readPack } = backend;
  const modeGuards = settings.PUBLIC_URL
    ? [httpsOnly, warnOfUnseenVisitors(backend)]
    : [thisMachineOnly(origins)];

  const app = new Hono<NodeEnv>()
    .onError(answerError(backend.log))
    .use(logRequests(backend), ...modeGuards, noNulInAddress)
    .on('ALL', SERVER_ROUTES, pageHeaders, privateByDefault)
    // Not the API: its answers are small, and would queue for the threads that write uploads.
    .on('GET', ['/site/*', '/desk/*', '/listen/*'], compress())
    .route('/', apiRoutes(backend))
    .route('/', oauthRoutes(backend))
    .route('/', soundCloudReturn)
    // Every other post is a form on one of our pages.
    .on(
      'POST',
      ['/account/*', '/desk/*', '/listen/*'],
      ownFormsOnly(origins),
      except(PICTURE_FORM_PATH, formSizeLimit),
    )
    .route('/', signInRoutes(backend))
    .route('/', selfServiceRoutes(backend))
    .route('/', deskRoutes(backend))
    .route('/', listenRoutes(backend))
    .route('/', legalRoutes(settings))
    .route('/', prizePictureRoutes(backend))
    .route('/', assetRoutes)
    .route('/', healthRoutes(backend))
    .on('ALL', SERVER_ROUTES, () => {
      throw notFound('page');
    });

  if (servesApp(settings))
    return app.use('/pack/*', listedFilesOnly(readPack)).route('/', appFiles({ webDir, packDir }));
  const getTheApp = { label: 'Open the app', href: appUrlOf(settings) };
  return app.get('/', pageHeaders, async (c) =>
    c.html(
      messagePage(
        publisher.appName,
        `Remix the music of ${(await readPack()).artist} on your phone.`,
        getTheApp,
      ),
    ),
  );
}
