import { lengthMs, type Excerpt } from '@/services/export/excerpt';
import type { Watch } from '@/services/export/Exporter';
import { services } from '../runtime/services';
import { everyRecording, type Recording } from './recordings';
import { takeCredit } from './takeCredit';

const FADE_MS = 4000;
/** A fade takes no more than this share of a short recording. */
const LONGEST_FADE = 1 / 3;

/** The part of a recording that is played, shared and entered. */
export function excerptOf({ fileUri, durationMs, trim, fadeOut }: Recording): Excerpt {
  const span = trim && trim.endMs <= durationMs ? trim : { startMs: 0, endMs: durationMs };
  const fadeMs = fadeOut ? Math.round(Math.min(FADE_MS, lengthMs(span) * LONGEST_FADE)) : 0;
  return { fileUri, ...span, fadeMs };
}

/** The length that users see. `durationMs` is that of the whole file. */
export const trimmedMs = (recording: Recording): number => lengthMs(excerptOf(recording));

/**
 * The FLAC file to send for a recording: its own, or a trimmed and faded copy. The first call for a copy takes a
 * moment, and rejects if there is no room for it. The copy lasts until a launch finds the trim changed.
 */
export async function soundToSend(
  recording: Recording,
  watch?: Watch,
): Promise<{ fileUri: string; durationMs: number }> {
  const excerpt = excerptOf(recording);
  const durationMs = lengthMs(excerpt);
  if (durationMs === recording.durationMs && excerpt.fadeMs === 0)
    return { fileUri: recording.fileUri, durationMs };
  return { fileUri: await services().exporter.cut(excerpt, takeCredit(), watch), durationMs };
}

/** Copies can be made again, so failing to remove one is no loss. */
export const removeStaleCopies = (): Promise<void> =>
  services()
    .exporter.keepCuts(everyRecording().map(excerptOf))
    .catch(() => {});
