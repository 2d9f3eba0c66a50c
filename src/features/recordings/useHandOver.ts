import { useState } from 'react';
import { showNotice } from '@/components/notices';
import { services } from '../runtime/services';
import type { Recording } from './recordings';
import { takeCredit } from './takeCredit';
import { soundToSend } from './trimmedSound';

/** Props for a button that gives the user a FLAC copy of the recording, and is busy while that is made. */
export function useHandOver(recording: Recording) {
  const { title } = recording;
  const [copying, setCopying] = useState(false);

  async function onPress(): Promise<void> {
    setCopying(true);
    await soundToSend(recording)
      .then(({ fileUri }) => services().takeFiles.handOver(fileUri, title, takeCredit()))
      .catch(() =>
        showNotice(`A copy of “${title}” could not be made. Free some storage space and try again.`),
      );
    setCopying(false);
  }

  return { busy: copying, disabled: copying, onPress };
}
