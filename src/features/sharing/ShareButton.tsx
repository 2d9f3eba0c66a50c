import type { ComponentProps } from 'react';
import { SendButton } from '../uploads/SendButton';
import { checkpointOf } from '../uploads/uploadState';
import { changeShare, DESTINATION_FACTS, useShare, type Slot } from './shares';

type Props = Omit<ComponentProps<typeof SendButton>, 'service' | 'upload' | 'onDismiss'> & { slot: Slot };

/** Sends a slot's form, and shows how its last try went. */
export function ShareButton({ slot, ...button }: Props) {
  const share = useShare(slot);
  const dismiss = () =>
    share && changeShare(share.id, { upload: { status: 'pending', checkpoint: checkpointOf(share.upload) } });
  return (
    <SendButton
      {...button}
      service={DESTINATION_FACTS[slot.destination].service}
      upload={share?.upload}
      onDismiss={dismiss}
    />
  );
}
