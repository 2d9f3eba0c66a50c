import { z } from 'zod';
import { Refused, Stalled } from '../failures';
import { untilCancelled } from '../http/untilCancelled';
import { secureUrlSchema } from '../secureUrl';
import type { SignedCall } from '../signIn/createSession';
import type { Audience, UploadAttempt } from '../Uploader';

interface Post {
  fileUri: string;
  text: string;
  /** For those who cannot hear the audio. */
  description: string;
  audience: Audience;
}

// Mastodon remembers an Idempotency-Key for an hour.
const KEY_MEMORY_MS = 55 * 60_000;
// Often at first, then seldom enough to stay within 300 calls in 5 minutes.
const POLL_MS = { first: 250, longest: 3000 };
const MAX_PROCESSING_MS = 5 * 60_000;

const mediaSchema = z.object({ id: z.string(), url: z.string().nullish() });
const statusSchema = z.object({ url: secureUrlSchema });

/** Audio that the server already has, and when a post was first tried with it. */
const checkpointSchema = z.object({ mediaId: z.string(), postedAtMs: z.number() });

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** Uploads the audio, waits until the server has converted it, and posts it. Gives the post's address. */
export async function postTake(
  call: SignedCall,
  serverName: string,
  post: Post,
  { uploadId, signal, onProgress, checkpoint, saveCheckpoint }: UploadAttempt,
): Promise<string> {
  // While the server is working, the reply is a 206 that may have no body.
  const readMedia = (id: string) =>
    call({ path: `/api/v1/media/${encodeURIComponent(id)}`, reply: mediaSchema.optional(), signal });

  async function uploadAudio(): Promise<string> {
    const media = await call({
      method: 'POST',
      path: '/api/v2/media',
      take: {
        fileUri: post.fileUri,
        multipart: { fileField: 'file', fields: { description: post.description } },
      },
      reply: mediaSchema,
      signal,
      onProgress,
    });
    const giveUpAtMs = Date.now() + MAX_PROCESSING_MS;
    for (let url = media.url, waitMs = POLL_MS.first; !url; waitMs = Math.min(waitMs * 2, POLL_MS.longest)) {
      if (Date.now() > giveUpAtMs) throw new Stalled(serverName);
      await untilCancelled(pause(waitMs), signal);
      url = (await readMedia(media.id))?.url;
    }
    saveCheckpoint(JSON.stringify({ mediaId: media.id, postedAtMs: Date.now() }));
    return media.id;
  }

  async function reuseAudio(saved: string): Promise<string> {
    const { mediaId, postedAtMs } = checkpointSchema.parse(JSON.parse(saved));
    onProgress(1);
    if (Date.now() - postedAtMs < KEY_MEMORY_MS) return mediaId;
    // The key is forgotten by now, but audio can be read only for as long as no post holds it.
    await readMedia(mediaId).catch((failure) => {
      throw failure instanceof Refused
        ? new Refused(
            `The last try may have been posted. Look at your profile on ${serverName}: Retry posts anew.`,
          )
        : failure;
    });
    return mediaId;
  }

  try {
    const mediaId = await (checkpoint ? reuseAudio(checkpoint) : uploadAudio());
    const status = await call({
      method: 'POST',
      path: '/api/v1/statuses',
      headers: { 'Idempotency-Key': uploadId },
      json: { status: post.text, media_ids: [mediaId], visibility: post.audience },
      reply: statusSchema,
      signal,
    });
    return status.url;
  } catch (failure) {
    if (failure instanceof Refused) saveCheckpoint(null);
    throw failure;
  }
}
