import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Button } from '@/components/Button';
import { showNotice } from '@/components/notices';
import type { Loop } from '@/services/core/pack/format';
import { loopIdsOf } from '@/services/core/remix/extent';
import { semitonesFor, soundingKey } from '@/services/core/remix/keyMatching';
import { catalogue } from '../catalogue/catalogue';
import { LoopRow } from '../catalogue/LoopRow';
import { togglePreview } from '../catalogue/preview';
import { addToRemix, useAddRefusal } from './addToRemix';
import { useOpenRemix } from './openRemix';

/** Starts or stops a loop's preview. While the open remix plays, the loop joins in its key. */
export function previewInKey(loop: Loop): void {
  const { remix } = useOpenRemix.getState();
  const key = remix && soundingKey(remix, catalogue());
  togglePreview(loop, semitonesFor(catalogue().entries.get(loop.id)!, key));
}

/** A loop to hear and to add. Memoised, since a list renders all its rows again each time it grows. */
export const OfferedLoop = memo(function OfferedLoop({ loop }: { loop: Loop }) {
  return <LoopRow loop={loop} onPreview={() => previewInKey(loop)} action={<AddButton loop={loop} />} />;
});

/** Turns into a tick once the loop is in the remix. The tick asks before it adds another copy. */
function AddButton({ loop: { id, name } }: { loop: Loop }) {
  const refused = useAddRefusal([id]) !== null;
  const used = useOpenRemix(({ remix }) => remix !== null && loopIdsOf(remix).has(id));
  const add = () => addToRemix(id);
  const offerCopy = () =>
    showNotice(`${name} is in the remix already.`, { label: 'Add again', onPress: add });
  return (
    <Button
      iconOnly
      kind={used ? 'flat' : 'plain'}
      icon={used ? Check : Plus}
      label={`${used ? 'In the remix' : 'Add to remix'}: ${name}`}
      disabled={refused}
      onPress={used ? offerCopy : add}
    />
  );
}
