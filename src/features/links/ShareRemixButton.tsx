import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { RowButton } from '@/components/ButtonRow';
import type { Remix } from '@/services/core/remix/schema';
import { useRemixLink } from './remixLinks';
import { ShareRemixSheet } from './ShareRemixSheet';

export function ShareRemixButton({ remix }: { remix: Remix }) {
  const [open, setOpen] = useState(false);
  // Made as soon as the button shows, so that the sheet opens with it.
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
