import { useState, type ReactNode } from 'react';
import type { Section } from '@/components/Sections';
import { RecordingRow } from './RecordingRow';
import { useRecordings } from './recordings';

interface Options {
  renderStatus: (recordingId: string) => ReactNode;
  renderKeys: (recordingId: string) => ReactNode;
}

export function useRecordingsSection({ renderStatus, renderKeys }: Options): Section {
  const recordings = useRecordings();
  // The newest lies open, ready to be shared, until the user opens another.
  const newestId = recordings.at(0)?.id;
  const [choice, setChoice] = useState<{ id?: string; whileNewest?: string }>({});
  const unfoldedId = choice.whileNewest === newestId ? choice.id : newestId;
  return {
    title: 'Recordings',
    count: recordings.length,
    emptyMessage: 'No recordings yet. Press Rec in the Studio to make one.',
    data: recordings.map((recording) => ({
      id: recording.id,
      render: () => (
        <RecordingRow
          recording={recording}
          unfolded={recording.id === unfoldedId}
          onToggle={() =>
            setChoice({ id: recording.id === unfoldedId ? undefined : recording.id, whileNewest: newestId })
          }
          status={renderStatus(recording.id)}
        >
          {renderKeys(recording.id)}
        </RecordingRow>
      ),
    })),
  };
}
