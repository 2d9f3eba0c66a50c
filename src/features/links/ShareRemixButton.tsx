import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { RowButton } from '@/components/ButtonRow';
import type { Remix } from '@/services/core/remix/schema';
import { useRemixLink } from './remixLinks';
import { ShareRemixSheet } from './ShareRemixSheet';

export function ShareRemixButton({ remix }: { remix: Remix }) {
  const [open, setOpen] = useState(false);
  // Made ahead, for the one row that is unfolded. The codec loads on demand, so a sheet that asked for the link
  // would open on a spinner, and then grow under the finger.
  const link = useRemixLink(remix);
  return (
    <>
      <RowButton
        icon={Share2}
        label="Link"
        aria-label={`Send ${remix.title} as a link`}
        onPress={() => setOpen(true)}
      />
      {open && <ShareRemixSheet remix={remix} link={link} onClose={() => setOpen(false)} />}
    </>
  );
}
