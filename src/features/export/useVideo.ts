import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { formatDuration } from '@/config/formatDuration';
import { lengthMs } from '@/services/export/excerpt';
import type { Recording } from '../recordings/recordings';
import { useShape } from '../recordings/shape/useShape';
import { excerptOf } from '../recordings/trimmedSound';
import { videoExcerpt, videoJob } from './jobs';
import { liveliestStart, startsFor } from './liveliest';
import { useExport } from './useExport';

const SHORT_LENGTHS_MS = [15_000, 30_000];
const USUAL_MS = 30_000;
const LONGEST_MS = 180_000;

function lengthsFor(recordingMs: number) {
  const value = Math.min(LONGEST_MS, recordingMs);
  const short = SHORT_LENGTHS_MS.filter((each) => each < value);
  return [
    ...short.map((each) => ({ value: each, label: `${each / 1000} s` })),
    { value, label: value < recordingMs ? `${value / 60_000} min` : `All ${formatDuration(value)}` },
  ];
}

export type Video = ReturnType<typeof useVideo>;

/** A recording's video, which is made at once, and again whenever its length or start is changed. */
export function useVideo(recording: Recording) {
  const shape = useShape(recording);
  const { state, make, cancel } = useExport({ status: 'making', share: 0 });
  const { startMs: fromMs, endMs: toMs } = excerptOf(recording);
  const span = useMemo(() => ({ startMs: fromMs, endMs: toMs }), [fromMs, toMs]);
  const [choice, setChoice] = useState<{ videoMs: number; startMs?: number }>({ videoMs: USUAL_MS });
  const videoMs = Math.min(choice.videoMs, lengthMs(span));
  const [starts, liveliestMs] = useMemo(
    () =>
      shape
        ? [startsFor(shape, span, videoMs), liveliestStart(shape, span, videoMs)]
        : [[span.startMs], span.startMs],
    [shape, span, videoMs],
  );
  const startMs = choice.startMs ?? liveliestMs;
  const excerpt = videoExcerpt(recording, startMs, videoMs);

  const remake = () => void (shape && make(videoJob(recording, shape, excerpt), recording.title));
  const onChanged = useEffectEvent(remake);
  useEffect(() => onChanged(), [shape, startMs, videoMs]);

  return {
    state,
    shape,
    span,
    excerpt,
    videoMs,
    starts,
    lengths: lengthsFor(lengthMs(span)),
    setLength: (next: number) => next !== videoMs && setChoice({ videoMs: next }),
    setStart: (next: number) => setChoice({ videoMs, startMs: next }),
    remake,
    cancel,
  };
}
