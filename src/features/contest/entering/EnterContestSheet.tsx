import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import { Awaiting } from '../../accounts/Awaiting';
import { failureMessage } from '../../accounts/failureMessage';
import { RetryBanner } from '../../accounts/RetryBanner';
import { TransferProgress } from '../../accounts/TransferProgress';
import { pausePlayback } from '../../recordings/playback';
import { useRecording, type Recording } from '../../recordings/recordings';
import { useContest } from '../contest';
import { useEntriesQuery, useEntry } from '../entries';
import { CurrentEntry } from '../results/CurrentEntry';
import { useContestStatus } from '../useServerClock';
import { enterRefusal } from './enterRefusal';
import { EntryForm } from './EntryForm';
import { RecordingPicker } from './RecordingPicker';
import { failCutOffEntries } from './submitEntry';

interface Props {
  /** Without one, the user picks. */
  recording?: Recording;
  onOpenStudio?: () => void;
  onClose: () => void;
}

/** Pick, accept the rules, send, and see how the entry stands. */
export function EnterContestSheet({ recording: given, onOpenStudio, onClose }: Props) {
  const query = useContest();
  useEntriesQuery();
  const contest = query.data?.contest;
  const status = useContestStatus(query.data);
  const entry = useEntry(contest?.id);
  const unfinished = entry?.status === 'failed' || entry?.status === 'submitting';
  const [pickedId, setPickedId] = useState(given?.id ?? (unfinished ? entry.recordingId : null));
  const recording = useRecording(pickedId ?? '');

  useEffect(() => {
    // The tab that was sending may have been closed since launch.
    void failCutOffEntries();
    return pausePlayback;
  }, []);

  const refusal =
    contest && status
      ? enterRefusal(contest, status, entry)
      : 'No contest running. The Contest tab will show the next.';
  const picking = !refusal && !recording && entry?.status !== 'submitting';

  function openStudio() {
    onClose();
    onOpenStudio?.();
  }

  function step() {
    if (!query.data) return <Awaiting query={query} />;
    if (entry?.status === 'submitting') return <TransferProgress uploadId={entry.id} />;
    if (!contest || refusal) {
      return (
        <>
          <RetryBanner query={query} />
          {entry && entry.status !== 'draft' && <CurrentEntry entry={entry} open={status === 'open'} />}
          <Text color={colors.muted}>{refusal}</Text>
          <Button kind="primary" label="Done" onPress={onClose} />
        </>
      );
    }
    if (!recording) return <RecordingPicker onPick={setPickedId} onOpenStudio={onOpenStudio && openStudio} />;
    return (
      <EntryForm
        contest={contest}
        recording={recording}
        entry={entry}
        unreachable={query.error && failureMessage(query.error)}
        onChangeRecording={() => setPickedId(null)}
      />
    );
  }

  return (
    <Sheet title={contest?.title ?? 'Enter contest'} scrolls={!picking} tall={false} onClose={onClose}>
      {step()}
    </Sheet>
  );
}
