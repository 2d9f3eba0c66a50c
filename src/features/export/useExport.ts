import { useEffect, useRef, useState } from 'react';
import type { ExportedFile } from '@/services/export/Exporter';
import { NO_VIDEO, type Job } from '@/services/export/job';
import { fileNameFor } from '@/services/files/fileName';
import { services } from '../runtime/services';

export type ExportState =
  | { status: 'idle' }
  | { status: 'making'; share: number }
  | { status: 'ready'; file: ExportedFile }
  | { status: 'failed'; message: string }
  | { status: 'unsupported' };

const TYPES = { mp4: 'video/mp4', m4a: 'audio/x-m4a', flac: 'audio/flac' };

/** One file at a time. Making another, or leaving the screen, ends the one before. */
export function useExport(initial: ExportState = { status: 'idle' }) {
  const [state, setState] = useState(initial);
  const end = useRef(() => {});
  useEffect(() => () => end.current(), []);

  async function make(job: Job, title: string): Promise<void> {
    end.current();
    const { exporter } = services();
    const controller = new AbortController();
    const { signal } = controller;
    const draft = exporter.draft(`${fileNameFor(title)}.${job.format}`, TYPES[job.format]);
    const show = (next: ExportState) => signal.aborted || setState(next);
    end.current = () => {
      controller.abort();
      draft.discard();
    };
    show({ status: 'making', share: 0 });
    try {
      const onProgress = (share: number) => show({ status: 'making', share });
      show({ status: 'ready', file: await exporter.make(job, draft, { signal, onProgress }) });
    } catch (error) {
      const { message } = error as Error;
      draft.discard();
      show(message === NO_VIDEO ? { status: 'unsupported' } : { status: 'failed', message });
    }
  }

  function cancel(): void {
    end.current();
    setState({ status: 'idle' });
  }

  return { state, make, cancel };
}
