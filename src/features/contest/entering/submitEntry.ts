import { v4 as uuid } from 'uuid';
import type { Contest } from '@/services/core/contract/contest';
import { Cancelled, Refused } from '@/services/online/failures';
import { signedInUserId } from '../../accounts/accounts';
import { failureMessage } from '../../accounts/failureMessage';
import { queryClient } from '../../accounts/queryClient';
import { signInToServer } from '../../accounts/signIn';
import { CUT_OFF_MESSAGE, noticeUnlessWatched, runTransfer, unlessSending } from '../../accounts/transfers';
import type { Recording } from '../../recordings/recordings';
import { services } from '../../runtime/services';
import { contestQuery } from '../contest';
import { adoptEntry, allEntries, entries, ENTRIES, type ContestEntry } from '../entries';

type Outcome = Pick<ContestEntry, 'status' | 'reason'>;

function outcomeOf(failure: unknown): Outcome {
  if (failure instanceof Cancelled) return { status: 'draft', reason: null };
  return { status: failure instanceof Refused ? 'rejected' : 'failed', reason: failureMessage(failure) };
}

function draftOf(contest: Contest, { id: recordingId, title, durationMs }: Recording): ContestEntry {
  const earlier = entries.get(contest.id);
  return {
    id: earlier?.recordingId === recordingId ? earlier.id : uuid(),
    contestId: contest.id,
    contest,
    recordingId,
    title,
    durationMs,
    remoteId: null,
    acceptedTerms: true,
    termsVersion: contest.termsVersion,
    status: 'draft',
    reason: null,
    submittedAt: null,
    winSeen: false,
  };
}

/** For a user who has accepted this contest's terms. The outcome goes to the entry, so this never rejects. */
export async function submitEntry(contest: Contest, recording: Recording): Promise<void> {
  const draft = draftOf(contest, recording);
  // What the server has said it holds outranks anything that happens to this try.
  const note = (outcome: Outcome) => {
    if (!entries.get(contest.id)?.remoteId) void entries.put(contest.id, { ...draft, ...outcome });
  };
  try {
    if (!signedInUserId('contest')) await signInToServer();
  } catch (failure) {
    return note(outcomeOf(failure));
  }

  await runTransfer(
    { uploadId: draft.id, service: 'contest', recordingId: recording.id },
    async (transfer) => {
      note({ status: 'submitting', reason: null });
      try {
        const entry = await services().online.server.submitEntry(
          contest.id,
          recording,
          contest.termsVersion,
          transfer,
        );
        noticeUnlessWatched(draft.id, `“${entry.title}” is entered in ${contest.title}.`);
        adoptEntry(entry);
      } catch (failure) {
        const outcome = outcomeOf(failure);
        if (outcome.reason)
          noticeUnlessWatched(draft.id, `“${draft.title}” was not entered. ${outcome.reason}`);
        // Disconnecting has removed it, and the consent that it holds is not the next person's.
        if (entries.get(contest.id)) note(outcome);
        // The entry may have arrived all the same, and a refusal may mean that the contest has changed.
        void queryClient().invalidateQueries({ queryKey: [ENTRIES] });
        if (failure instanceof Refused) void queryClient().invalidateQueries(contestQuery);
      }
    },
  );
}

/** Marks as failed each entry that nothing is sending any more. The server may yet say that it arrived. */
export async function failCutOffEntries(): Promise<void> {
  const submitting = allEntries().filter(({ status }) => status === 'submitting');
  await Promise.all(
    submitting.map(({ id, contestId }) =>
      unlessSending(
        id,
        async () => void entries.change(contestId, { status: 'failed', reason: CUT_OFF_MESSAGE }),
      ),
    ),
  );
}
