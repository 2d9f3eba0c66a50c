// Keeps listen pages and their records true to each other.
import { aboutQuery } from '../accounts/about';
import { signedInUserId } from '../accounts/accounts';
import { queryClient } from '../accounts/queryClient';
import { linkTextOfRecording } from '../links/remixLinks';
import { recordings } from '../recordings/recordings';
import { services } from '../runtime/services';
import { readStandings } from '../uploads/standings';
import { allShares, changeShare, forgetShares, shareById } from './shares';

const liveLinks = () =>
  allShares().flatMap((share) =>
    share.destination === 'listenLink' && share.upload.status === 'done'
      ? { ...share, receipt: share.upload.receipt }
      : [],
  );

/** A link that went with its account, or was taken down elsewhere, can be made again. One that an operator removed cannot. */
export async function checkListenLinks(): Promise<void> {
  if (liveLinks().length === 0) return;
  // A server knows nothing of another's links. It is asked afresh who it is, as the last answer may be another's.
  const about = await queryClient()
    .fetchQuery(aboutQuery)
    .catch(() => null);
  const origin = about?.accounts ? new URL(about.issuer).origin : null;
  const links = liveLinks().filter(({ receipt }) => new URL(receipt.remoteUrl).origin === origin);
  const standings = await readStandings(links.map(({ id }) => id));
  forgetShares(({ id }) => standings[id] === 'gone');
  for (const { id } of links)
    if (standings[id] === 'removed') changeShare(id, { upload: { status: 'removed' } });
}

/** Tells each page its recording's title, and its remix if that is offered. What fails is tried at the next call. */
export async function updateListenPages(): Promise<void> {
  for (const { id, recordingId, userId, offersRemix, receipt } of liveLinks()) {
    const recording = recordings.get(recordingId);
    if (!recording || userId !== signedInUserId('contest')) continue;
    const { title } = recording;
    if (receipt.page?.title === title && receipt.page.offersRemix === offersRemix) continue;
    try {
      const remixLink = (offersRemix && (await linkTextOfRecording(recording))) || '';
      await services().online.server.changeTake(id, { title, remixLink });
    } catch {
      continue;
    }
    if (shareById(id)?.upload.status !== 'done') continue;
    changeShare(id, { upload: { status: 'done', receipt: { ...receipt, page: { title, offersRemix } } } });
  }
}
