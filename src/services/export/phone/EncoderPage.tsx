'use dom';

import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
import { runJob } from '../encoder/runJob';
import type { Job } from '../job';
import { portOver, type Bridge } from './bridge';

interface Props extends Bridge {
  job: Job;
  onEnd(failure: string | null): Promise<void>;
  dom?: DOMProps;
}

/** Runs one job in the system's web view, which has the codecs, the canvas and the WebAssembly that Hermes lacks. */
export default function EncoderPage({ job, onEnd, ...bridge }: Props) {
  // The props are sent again whenever the app renders, and must not start the job again.
  const run = useEffectEvent(() =>
    runJob(job, portOver(bridge)).then(
      () => onEnd(null),
      (error: Error) => onEnd(error.message),
    ),
  );
  useEffect(() => void run(), []);
  return null;
}
