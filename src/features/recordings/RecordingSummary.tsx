import { formatDuration } from '@/components/formatDuration';
import { formatMoment } from '@/components/formatMoment';
import { RowSummary } from '@/components/RowSummary';
import { PlayKey } from './PlayKey';
import type { Recording } from './recordings';

/** A recording's play key, title, date and length. */
export function RecordingSummary({ recording, onPlay }: { recording: Recording; onPlay?: () => void }) {
  return (
    <RowSummary
      lead={<PlayKey recording={recording} onPlay={onPlay} />}
      title={recording.title}
      facts={[formatMoment(recording.createdAt), formatDuration(recording.durationMs)]}
    />
  );
}
