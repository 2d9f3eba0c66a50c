import { v4 as uuid } from 'uuid';
import type { Contest } from '@/services/core/contract/contest';
import { accounts, signedInUserId } from '../../accounts/accounts';
import { queryClient } from '../../accounts/queryClient';
import { signInToServer } from '../../accounts/signIn';
import type { Recording } from '../../recordings/recordings';
import { soundToSend, trimmedMs } from '../../recordings/trimmedSound';
import { services } from '../../runtime/services';
import { readStandings } from '../../uploads/standings';
import { sendUpload, settle, type UploadJob } from '../../uploads/uploadJob';
import { NOT_SENT } from '../../uploads/uploadState';
import { contestQuery } from '../contest';
import {
  allEntries,
  entries,
  ENTRIES,
  receiptFor,
  receiptOf,
  type ContestEntry,
  type EntryReceipt,
} from '../entries';

function jobOf({ id, contestId, contest, recordingId, title }: ContestEntry): UploadJob<EntryReceipt> {
  return {
    id,
    service: 'contest',
    recordingId: recordingId ?? '',
    userId: accounts.get('contest')?.userId ?? null,
    read: () => (entries.get(contestId)?.id === id ? entries.get(contestId)?.upload : undefined),
    write: (upload) => void entries.change(contestId, { upload }),
    find: (earlier) =>
      services()
        .online.server.findEntry(earlier)
        .then((entry) => entry && receiptFor(entry)),
    notices: { done: `“${title}” is entered in ${contest.title}.`, failed: `“${title}” was not entered.` },
  };
}

/** The entry that the server holds or is being sent, or else one for this recording. */
function openEntry(contest: Contest, recording: Recording): ContestEntry {
  const { id: recordingId, title } = recording;
  const earlier = entries.get(contest.id);
  if (earlier?.upload.status === 'done' || earlier?.upload.status === 'uploading') return earlier;
  const retried = earlier?.recordingId === recordingId ? earlier : undefined;
  const userId = signedInUserId('contest');
  const entry = {
    id: retried?.id ?? uuid(),
    contestId: contest.id,
    contest,
    recordingId,
    title,
    durationMs: trimmedMs(recording),
    consent: userId ? { userId, termsVersion: contest.termsVersion } : null,
    upload: retried?.upload ?? NOT_SENT,
    winSeen: false,
  };
  void entries.put(contest.id, entry);
  return entry;
}

/** For a user who has just accepted this contest's rules. The outcome goes to the entry, so this never rejects. */
export async function submitEntry(contest: Contest, recording: Recording): Promise<void> {
  await sendUpload({
    service: 'contest',
    signIn: signInToServer,
    openJob: () => jobOf(openEntry(contest, recording)),
    async send(attempt) {
      const sound = { title: recording.title, fileUri: (await soundToSend(recording)).fileUri };
      return receiptFor(
        await services().online.server.submitEntry(contest.id, sound, contest.termsVersion, attempt),
      );
    },
  });
  // A refusal may mean that the contest has changed, or that another device has entered.
  if (receiptOf(entries.get(contest.id))) return;
  await Promise.all([
    queryClient().invalidateQueries({ queryKey: [ENTRIES] }),
    queryClient().invalidateQueries(contestQuery),
  ]);
}

/** Brings every entry up to the truth, as far as the server can be asked. */
export async function settleEntries(): Promise<void> {
  await Promise.all(allEntries().map((entry) => settle(jobOf(entry))));
  const held = allEntries().filter(receiptOf);
  const standings = await readStandings(held.map(({ id }) => id));
  for (const { id, contestId } of held) {
    if (standings[id] === 'gone' && entries.get(contestId)?.id === id) void entries.remove(contestId);
  }
}
