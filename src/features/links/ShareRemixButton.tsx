import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { RowButton } from '@/components/ButtonRow';
import type { Remix } from '@/services/core/remix/schema';
import { ShareRemixSheet } from './ShareRemixSheet';

export function ShareRemixButton({ remix }: { remix: Remix }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <RowButton
        icon={Share2}
        label="Link"
        aria-label={`Send ${remix.title} as a link`}
        onPress={() => setOpen(true)}
      />
      {open && <ShareRemixSheet remix={remix} onClose={() => setOpen(false)} />}
    </>
  );
}
