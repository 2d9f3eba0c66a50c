import { useEffect, useEffectEvent } from 'react';
import { portOver } from '@/services/export/phone/bridge';

/** A web view that is too old to encode video. It cuts FLAC with the real code, through the real bridge. */
export function EncoderPage({ job, onEnd, ...bridge }) {
  const run = useEffectEvent(async () => {
    if (job.format !== 'flac') return onEnd('This device cannot make videos.');
    const { writeFlac } = jest.requireActual('@/services/export/encoder/writeFlac');
    await writeFlac(job.excerpt, job.tags, portOver(bridge as never)).then(
      () => onEnd(null),
      (error: Error) => onEnd(error.message),
    );
  });
  useEffect(() => void run(), []);
  return null;
}
