import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { Refused, Stalled } from '../failures';
import { untilCancelled } from '../http/untilCancelled';
import { secureUrlSchema } from '../secureUrl';
import type { SignedCall } from '../signIn/createSession';
import type { Audience, EarlierTry, MadeFile, SentLink, UploadAttempt } from '../Uploader';

interface Post {
  fileUri: string;
  video: MadeFile | undefined;
  text: string;
  /** For those who cannot hear or see it. */
  description: string;
  audience: Audience;
}

// Mastodon remembers an Idempotency-Key for an hour.
const KEY_MEMORY_MS = 55 * 60_000;
// Often at first, then seldom enough to stay within 300 calls in 5 minutes.
const POLL_MS = { first: 250, longest: 3000 };
const MAX_PROCESSING_MS = 5 * 60_000;
/** Nothing is public until the post itself is sent, so up to then it can be cancelled. */
const MEDIA_SHARE = 0.99;

const mediaSchema = z.object({ id: z.string(), url: z.string().nullish() });
const statusSchema = z.object({ url: secureUrlSchema });

/** A post that was tried, with media that the server already has. One that 1.0.0 noted has only the first two. */
const triedSchema = z.object({
  mediaId: z.string(),
  postedAtMs: z.number(),
  key: z.string().optional(),
  fileUri: z.string().optional(),
  text: z.string().optional(),
  audience: z.string().optional(),
  /** Some other servers of this API never show media by its id, and so cannot say whether it was posted. */
  showsMedia: z.boolean().default(true),
});
type Tried = z.output<typeof triedSchema>;

const readTried = (checkpoint: string | null) => triedSchema.safeParse(JSON.parse(checkpoint ?? 'null')).data;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

// While the server is working, the reply is a 206 that may have no body.
const readMedia = (call: SignedCall, id: string, signal?: AbortSignal) =>
  call({ path: `/api/v1/media/${encodeURIComponent(id)}`, reply: mediaSchema.optional(), signal });

async function sendPost(call: SignedCall, tried: Tried, { uploadId, signal }: EarlierTry): Promise<string> {
  const status = await call({
    method: 'POST',
    path: '/api/v1/statuses',
    headers: { 'Idempotency-Key': tried.key ?? uploadId },
    json: { status: tried.text, media_ids: [tried.mediaId], visibility: tried.audience },
    reply: statusSchema,
    signal,
  });
  return status.url;
}

/** Media can be read only for as long as no post holds it. Once one does, sending the post again only names it. */
export async function findPost(
  call: SignedCall,
  serverName: string,
  earlier: EarlierTry,
): Promise<SentLink | null> {
  const tried = readTried(earlier.checkpoint);
  if (!tried) return null;
  try {
    await readMedia(call, tried.mediaId, earlier.signal);
    return null;
  } catch (failure) {
    if (!(failure instanceof Refused)) throw failure;
  }
  if (!tried.showsMedia || Date.now() - tried.postedAtMs > KEY_MEMORY_MS) {
    throw new Refused(
      `The last try may have been posted. Look at your profile on ${serverName}: Retry posts anew.`,
    );
  }
  return { remoteUrl: await sendPost(call, tried, earlier) };
}

async function uploadMedia(
  call: SignedCall,
  serverName: string,
  post: Post,
  { signal, onProgress }: UploadAttempt,
) {
  const media = await call({
    method: 'POST',
    path: '/api/v2/media',
    take: {
      fileUri: post.fileUri,
      made: post.video,
      multipart: { fileField: 'file', fields: { description: post.description } },
    },
    reply: mediaSchema,
    signal,
    onProgress: (fraction) => onProgress(fraction * MEDIA_SHARE),
  });
  const giveUpAtMs = Date.now() + MAX_PROCESSING_MS;
  for (let url = media.url, waitMs = POLL_MS.first; !url; waitMs = Math.min(waitMs * 2, POLL_MS.longest)) {
    if (Date.now() > giveUpAtMs) throw new Stalled(serverName);
    await untilCancelled(pause(waitMs), signal);
    url = (await readMedia(call, media.id, signal))?.url;
  }
  return { mediaId: media.id, showsMedia: !media.url };
}

/** Uploads the file, waits until the server has converted it, and posts it, unless an earlier try has. */
export async function postTake(
  call: SignedCall,
  serverName: string,
  post: Post,
  attempt: UploadAttempt,
): Promise<SentLink> {
  const { fileUri, text, audience } = post;
  const last = readTried(attempt.checkpoint);
  const isSamePost = last?.fileUri === fileUri && last.text === text && last.audience === audience;
  try {
    const earlier = await findPost(call, serverName, attempt);
    if (earlier) return isSamePost ? earlier : { ...earlier, asFirstSent: true };

    const media = last?.fileUri === fileUri ? last : await uploadMedia(call, serverName, post, attempt);
    // Under the old key, a try that is still on its way would be given back as if it had the new words.
    const tried = {
      ...media,
      fileUri,
      text,
      audience,
      key: isSamePost ? last.key : uuid(),
      postedAtMs: Date.now(),
    };
    attempt.saveCheckpoint(JSON.stringify(tried));
    attempt.onProgress(1);
    return { remoteUrl: await sendPost(call, tried, attempt) };
  } catch (failure) {
    if (failure instanceof Refused) attempt.saveCheckpoint(null);
    throw failure;
  }
}
