import { z } from 'zod';
import { currentContestSchema, entryQuerySchema, entrySchema } from './contest';
import { hostedTakeQuerySchema, hostedTakeSchema, hostedTakesSchema, takeChangesSchema } from './hosting';
import { aboutSchema, accountSchema, soundCloudGrantSchema } from './service';
import { standingsQuerySchema, standingsSchema, uploadParamsSchema } from './uploads';

export interface Endpoint {
  summary: string;
  method: 'GET' | 'PUT' | 'PATCH' | 'POST' | 'DELETE';
  path: string;
  /** Needs `Authorization: Bearer`. */
  signedIn: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** `audio` is the FLAC file itself; a schema is a URL-encoded form. */
  body?: 'audio' | z.ZodType;
  /** The body of a 200. Without one, the answer is 204. */
  response?: z.ZodType;
}

/** Every call of the API. The server's routes, its OpenAPI document and the app's client all follow it. */
export const api = {
  getAbout: {
    summary: 'What this server offers',
    method: 'GET',
    path: '/api/v1/about',
    signedIn: false,
    response: aboutSchema,
  },
  getContest: {
    summary: 'The current contest',
    method: 'GET',
    path: '/api/v1/contest',
    signedIn: false,
    response: currentContestSchema,
  },
  getAccount: {
    summary: 'Who is signed in',
    method: 'GET',
    path: '/api/v1/me',
    signedIn: true,
    response: accountSchema,
  },
  deleteAccount: {
    summary: 'Delete the account with its entries, hosted recordings and tokens',
    method: 'DELETE',
    path: '/api/v1/me',
    signedIn: true,
  },
  getMyEntries: {
    summary: 'The user’s entries, newest first',
    method: 'GET',
    path: '/api/v1/entries',
    signedIn: true,
    response: z.array(entrySchema),
  },
  submitEntry: {
    summary: 'Enter a recording in a contest; a second under another id is refused as alreadyEntered',
    method: 'PUT',
    path: '/api/v1/entries/:uploadId',
    signedIn: true,
    params: uploadParamsSchema,
    query: entryQuerySchema,
    body: 'audio',
    response: entrySchema,
  },
  getMyTakes: {
    summary: 'The user’s hosted recordings, newest first, and their quota',
    method: 'GET',
    path: '/api/v1/takes',
    signedIn: true,
    response: hostedTakesSchema,
  },
  hostTake: {
    summary: 'Upload a recording and get its listen link',
    method: 'PUT',
    path: '/api/v1/takes/:uploadId',
    signedIn: true,
    params: uploadParamsSchema,
    query: hostedTakeQuerySchema,
    body: 'audio',
    response: hostedTakeSchema,
  },
  changeTake: {
    summary: 'Rename a hosted recording, or attach or take away its remix link',
    method: 'PATCH',
    path: '/api/v1/takes/:uploadId',
    signedIn: true,
    params: uploadParamsSchema,
    body: takeChangesSchema,
    response: hostedTakeSchema,
  },
  removeTake: {
    summary: 'Take a hosted recording down; it is no error if it is already gone',
    method: 'DELETE',
    path: '/api/v1/takes/:uploadId',
    signedIn: true,
    params: uploadParamsSchema,
  },
  getStandings: {
    summary: 'Whether uploads are still held; it needs no sign-in, so it answers for a deleted account too',
    method: 'GET',
    path: '/api/v1/uploads',
    signedIn: false,
    query: standingsQuerySchema,
    response: standingsSchema,
  },
  getSoundCloudToken: {
    summary: 'Pass a token call on to SoundCloud, and give back its status and JSON',
    method: 'POST',
    path: '/api/v1/soundcloud/token',
    signedIn: false,
    body: soundCloudGrantSchema,
    response: z.looseObject({ access_token: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;

export const uploadPath = (endpoint: { path: `${string}/:uploadId` }, uploadId: string): string =>
  endpoint.path.replace(':uploadId', uploadId);
