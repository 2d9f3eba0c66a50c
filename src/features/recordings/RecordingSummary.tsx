import { formatMoment } from '@/components/formatMoment';
import { RowSummary } from '@/components/RowSummary';
import { formatDuration } from '@/config/formatDuration';
import { PlayButton } from './PlayButton';
import type { Recording } from './recordings';
import { trimmedMs } from './trimmedSound';

/** A recording's play key, title, date and length. */
export function RecordingSummary({ recording, onPlay }: { recording: Recording; onPlay?: () => void }) {
  return (
    <RowSummary
      lead={<PlayButton recording={recording} onPlay={onPlay} />}
      title={recording.title}
      facts={[formatMoment(recording.createdAt), formatDuration(trimmedMs(recording))]}
    />
  );
}
