import { useEffect, useState } from 'react';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import { Awaiting } from '../../accounts/Awaiting';
import { failureMessage } from '../../accounts/failureMessage';
import { RetryBanner } from '../../accounts/RetryBanner';
import { pausePlayback } from '../../recordings/playback';
import { useRecording, type Recording } from '../../recordings/recordings';
import { TransferProgress } from '../../uploads/TransferProgress';
import { wasRefused } from '../../uploads/uploadState';
import { useContest } from '../contest';
import { useEntriesQuery, useEntry } from '../entries';
import { CurrentEntry } from '../results/CurrentEntry';
import { useContestStatus } from '../useServerClock';
import { enterRefusal } from './enterRefusal';
import { EntryForm } from './EntryForm';
import { RecordingPicker } from './RecordingPicker';
import { settleEntries } from './submitEntry';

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
  // The sheet stays with the contest that it was opened for, even when the next one takes its place.
  const current = query.data?.contest;
  const [opened, setOpened] = useState(current);
  if (current && (!opened || (current.id === opened.id && current !== opened))) setOpened(current);
  const contest = opened;
  const currentStatus = useContestStatus(query.data);
  const status = contest && current?.id !== contest.id ? 'closed' : currentStatus;
  const entry = useEntry(contest?.id);
  const unfinished = entry !== undefined && entry.upload.status !== 'pending' && !wasRefused(entry.upload);
  const [pickedId, setPickedId] = useState(given?.id ?? (unfinished ? entry.recordingId : null));
  const recording = useRecording(pickedId ?? '');

  useEffect(() => {
    // The tab that was sending may have been closed since launch.
    void settleEntries();
    return pausePlayback;
  }, []);

  const refusal =
    contest && status
      ? enterRefusal(contest, status, entry)
      : 'No contest running. The Contest tab will show the next.';
  const picking = !refusal && !recording && entry?.upload.status !== 'uploading';

  function openStudio() {
    onClose();
    onOpenStudio?.();
  }

  function step() {
    if (!query.data) return <Awaiting query={query} />;
    if (entry?.upload.status === 'uploading') return <TransferProgress uploadId={entry.id} />;
    if (!contest || refusal) {
      return (
        <>
          <RetryBanner query={query} />
          {entry && entry.upload.status !== 'pending' && (
            <CurrentEntry entry={entry} open={status === 'open'} />
          )}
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
