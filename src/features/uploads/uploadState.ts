import { z } from 'zod';

const failureSchema = z.object({
  /** A refusal would come again. The others are worth a retry. */
  cause: z.enum(['offline', 'refused', 'other']),
  reason: z.string(),
  atMs: z.number(),
});

/** What the service's client noted during a try, so that it can find that try again. */
const checkpoint = z.string().nullable();

/** Where one upload stands. `receipt` is what the service gave for it. */
export const uploadStateSchema = <Receipt>(receipt: z.ZodType<Receipt>) =>
  z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending'), checkpoint }),
    z.object({ status: z.literal('uploading'), checkpoint }),
    /** It may have arrived. Once the service says that it did not, it has failed for this reason. */
    z.object({ status: z.literal('unknown'), checkpoint, failure: failureSchema }),
    z.object({ status: z.literal('failed'), checkpoint, failure: failureSchema }),
    z.object({ status: z.literal('done'), receipt }),
    /** The service's operator took it down, and it may not be sent again. */
    z.object({ status: z.literal('removed') }),
  ]);

export type UploadState<Receipt = unknown> = z.output<ReturnType<typeof uploadStateSchema<Receipt>>>;
export type UploadFailure = z.output<typeof failureSchema>;

export const NOT_SENT = { status: 'pending', checkpoint: null } as const;

export const checkpointOf = (state: UploadState): string | null =>
  'checkpoint' in state ? state.checkpoint : null;

export const wasRefused = (state: UploadState | undefined): boolean =>
  state?.status === 'failed' && state.failure.cause === 'refused';

/** Whether another try could go through as it is. */
export const canRetry = (state: UploadState | undefined): boolean =>
  state !== undefined && 'failure' in state && !wasRefused(state);

/** A failure as version 1 of the records kept it: the words alone. */
export const failureFromWords = (reason: unknown, refused = false): UploadFailure => ({
  cause: refused ? 'refused' : /^You.re offline/.test(String(reason)) ? 'offline' : 'other',
  reason: String(reason ?? ''),
  atMs: 0,
});
