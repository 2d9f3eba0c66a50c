import { useEffect, useEffectEvent, useState } from 'react';
import { services } from '../../runtime/services';
import { readPerformance } from '../performances';
import type { Recording } from '../recordings';
import type { Shape } from './shape';

/** What cannot be read is left empty: the recording plays without it. */
export const readPeaks = ({ fileUri, durationMs }: Recording): Promise<number[]> =>
  services()
    .takeFiles.peaks(fileUri, durationMs)
    .catch(() => []);

async function readShape(recording: Recording): Promise<Shape> {
  const [peaks, performance] = await Promise.all([readPeaks(recording), readPerformance(recording)]);
  return { peaks, performance };
}

/** Null until it has been read. It is read again only for another file. */
export function useFromFile<Value>(
  recording: Recording,
  read: (recording: Recording) => Promise<Value>,
): Value | null {
  const file = `${recording.fileUri} ${recording.durationMs}`;
  const [known, setKnown] = useState<{ file: string; value: Value }>();
  const readNow = useEffectEvent(() => read(recording));
  useEffect(() => void readNow().then((value) => setKnown({ file, value })), [file]);
  return known?.file === file ? known.value : null;
}

export const useShape = (recording: Recording): Shape | null => useFromFile(recording, readShape);
