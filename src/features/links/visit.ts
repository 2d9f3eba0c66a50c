import { v4 as uuid } from 'uuid';
import { NOT_LOADED } from '@/config/notLoaded';
import { linkTextIn } from '@/services/address/Address';
import type { Remix } from '@/services/core/remix/schema';
import { catalogue } from '../catalogue/catalogue';
import { visitRemix } from '../remix/openRemix';
import { launchStore, onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';
import { adoptRemix } from './receivedRemix';
import { loadCodec } from './remixLinks';

export type Visit = { remix: Remix; text: string; end(): void } | { remix: null; refusal: string };

/** The link that is being looked at. Until "Remix it", nothing of it is stored. */
export const useVisit = launchStore<Visit | null>(() => null);

const REFUSALS = {
  damaged: 'It was cut short or changed on its way. Ask your friend to send it again.',
  newer: 'It was made by a newer version of the app. Update the app, or reload the page, to play it.',
  tooLarge: 'It is far larger than any remix.',
  notLoaded: NOT_LOADED,
};

async function openLink(url: string | null): Promise<void> {
  const text = linkTextIn(url);
  if (!text) return;
  const { remix, flaw } = await loadCodec().then(
    ({ readLinkText }) => readLinkText(text, catalogue()),
    () => ({ remix: undefined, flaw: 'notLoaded' }) as const,
  );
  const before = useVisit.getState();
  if (before?.remix) before.end();
  if (flaw) return useVisit.setState({ remix: null, refusal: REFUSALS[flaw] }, true);
  // It plays through once, like any song that one is sent.
  const end = visitRemix({ ...remix, id: uuid(), looping: false });
  useVisit.setState({ remix, text, end }, true);
}

export function leaveVisit(): void {
  const visit = useVisit.getState();
  if (visit?.remix) visit.end();
  services().address.forgetLink();
  useVisit.setState(null, true);
}

export function remixVisited(): void {
  const remix = useVisit.getState()?.remix;
  if (remix) adoptRemix(remix);
  leaveVisit();
}

export async function startLinks(): Promise<void> {
  const { address } = services();
  onLaunchEnd(address.onOpened(openLink));
  await openLink(await address.initialUrl());
}
