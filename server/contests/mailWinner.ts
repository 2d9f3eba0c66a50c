import type { Letter } from '../accounts/mail';
import type { Backend } from '../Backend';
import type { ContestRow } from '../database/tables';
import { selectEntries } from './judging';

const winnersLetter = (contest: ContestRow, entryTitle: string): Letter => ({
  subject: `You won ${contest.title}`,
  text: [
    `Congratulations! Your remix “${entryTitle}” has won ${contest.title}.`,
    `Your prize: ${contest.prize}`,
    'Reply to this letter to arrange it. The app shows your win too, so you can check that this is real.',
  ].join('\n\n'),
});

/** Writes to a winner who has had no letter yet. If the mail server refuses, the desk offers to try again. */
export async function mailWinner({ db, mailer, now }: Backend, contest: ContestRow, entryId: string) {
  // The demo has no prize.
  if (!mailer || contest.demo) return;
  const entry = db.updateTable('entries').where('id', '=', entryId).where('state', '=', 'winner');
  // Marked first, so that two operators send one letter between them.
  const marked = await entry
    .set({ winnerMailedAt: now().toISOString() })
    .where('winnerMailedAt', 'is', null)
    .executeTakeFirst();
  if (marked.numUpdatedRows === 0n) return;

  const winner = await selectEntries(db, contest.id).where('entries.id', '=', entryId).executeTakeFirst();
  const sent = winner && (await mailer.send(winner.email, winnersLetter(contest, winner.title)));
  if (!sent) await entry.set({ winnerMailedAt: null }).execute();
}
