import { useQuery } from '@tanstack/react-query';
import { remixFromPerformance } from '@/services/core/performance/remixFromPerformance';
import { songBars } from '@/services/core/remix/extent';
import { createRemix, type Remix } from '@/services/core/remix/schema';
import { queryClient } from '../accounts/queryClient';
import { catalogue } from '../catalogue/catalogue';
import { readPerformance } from '../recordings/performances';
import type { Recording } from '../recordings/recordings';
import { services } from '../runtime/services';

/** A longer link makes a code too fine for a camera to read from a phone's screen. */
const LONGEST_QR_LINK = 1200;

export type RemixLink =
  { url: string; text: string; qrCode: boolean[][] | null } | { url: null; why: string };

export const loadCodec = () => import('@/services/remixLink/codec');

async function linkOf(remix: Remix | null): Promise<RemixLink> {
  if (!remix)
    return { url: null, why: 'This recording does not know how it was played, so it has no remix link.' };
  if (songBars(remix) === 0)
    return { url: null, why: 'It has no clips, so there is nothing for a link to play.' };
  const { linkTextOf, qrCodeOf } = await loadCodec();
  const text = linkTextOf(remix);
  if (!text) return { url: null, why: 'This remix has too many moves for a link. Save it as a file.' };
  const url = `${services().address.appUrl()}#${text}`;
  return {
    url,
    text,
    qrCode: url.length < LONGEST_QR_LINK ? qrCodeOf(url, { ecc: 'L', border: 3 }).data : null,
  };
}

/** A recording's link is made from its performance. */
async function linkOfRecording(recording: Recording): Promise<RemixLink> {
  const performance = await readPerformance(recording);
  const fields = performance && remixFromPerformance(performance, catalogue(), recording.trim)?.fields;
  return linkOf(performance && createRemix({ ...fields, title: recording.title }));
}

export async function linkTextOfRecording(recording: Recording): Promise<string | null> {
  const link = await linkOfRecording(recording);
  return link.url === null ? null : link.text;
}

const useLink = (source: unknown, queryFn: () => Promise<RemixLink>) =>
  useQuery({ queryKey: ['remixLink', source], queryFn, gcTime: 0 }, queryClient());

export const useRemixLink = (remix: Remix) =>
  useLink([remix.id, remix.title, remix.updatedAt], () => linkOf(remix));
export const useRecordingLink = (recording: Recording) =>
  useLink(recording, () => linkOfRecording(recording));
