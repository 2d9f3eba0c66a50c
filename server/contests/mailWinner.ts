import type { Letter } from '../accounts/mail';
import type { Backend } from '../Backend';
import type { ContestRow } from '../database/tables';
import { forgetAttempts, tryAttempt, type Counter } from '../rateLimit';
import { selectEntries } from './judging';

const winnersLetter = (contest: ContestRow, entryTitle: string): Letter => ({
  subject: `You won ${contest.title}`,
  text: [
    `Congratulations! Your remix “${entryTitle}” has won ${contest.title}.`,
    `Your prize: ${contest.prize}`,
    'Reply to this email to arrange it. The app shows your win too, so you can check that this is real.',
  ].join('\n\n'),
});

/** Writes to a winner who has had no letter yet. If the mail server refuses, the desk offers to try again. */
export async function mailWinner(backend: Backend, contest: ContestRow, entryId: string): Promise<void> {
  const { db, mailer, now } = backend;
  // The demo has no prize.
  if (!mailer || contest.demo) return;
  // One operator at a time, and "Mailed" is written only once it is true.
  const turn: Counter = ['winnerLetterByEntry', entryId];
  if (!(await tryAttempt(backend, turn))) return;
  try {
    const winner = await selectEntries(db, contest.id)
      .where('entries.id', '=', entryId)
      .where('state', '=', 'winner')
      .where('winnerMailedAt', 'is', null)
      .executeTakeFirst();
    if (winner && (await mailer.send(winner.email, winnersLetter(contest, winner.title)))) {
      await db
        .updateTable('entries')
        .set({ winnerMailedAt: now().toISOString() })
        .where('id', '=', entryId)
        .execute();
    }
  } finally {
    await forgetAttempts(backend, [turn]);
  }
}
