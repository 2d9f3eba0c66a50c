import { Checkbox } from '@/components/Checkbox';
import { useRecordingLink } from '../links/remixLinks';
import type { Recording } from '../recordings/recordings';
import { updateListenPages } from './listenLinks';
import { noteShare, useShare, type Slot } from './shares';

/** Whether the listen page hands out the remix too. Only a recording that has a remix link can. */
export function OfferRemix({ recording, slot }: { recording: Recording; slot: Slot }) {
  const checked = useShare(slot)?.offersRemix ?? false;
  if (!useRecordingLink(recording).data?.url) return null;

  function onChange(offersRemix: boolean): void {
    noteShare(slot, { offersRemix });
    void updateListenPages();
  }
  return <Checkbox label="Let listeners remix it" checked={checked} onChange={onChange} />;
}
