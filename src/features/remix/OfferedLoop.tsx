import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { Loop } from '@/services/core/pack/format';
import { loopIdsOf } from '@/services/core/remix/extent';
import { semitonesFor, soundingKey } from '@/services/core/remix/keyMatching';
import { catalogue } from '../catalogue/catalogue';
import { LoopRow } from '../catalogue/LoopRow';
import { togglePreview } from '../catalogue/preview';
import { addToRemix, useAddRefusal } from './addToRemix';
import { useOpenRemix } from './openRemix';

/** Starts or stops a loop's preview. While the open remix plays, the loop joins in its key. */
function previewInKey(loop: Loop): void {
  const { remix } = useOpenRemix.getState();
  const key = remix && soundingKey(remix, catalogue());
  togglePreview(loop, semitonesFor(catalogue().entries.get(loop.id)!, key));
}

/** A loop to hear and to add. Memoised, since a list renders all its rows again each time it grows. */
export const OfferedLoop = memo(function OfferedLoop({ loop }: { loop: Loop }) {
  return <LoopRow loop={loop} onPreview={() => previewInKey(loop)} action={<AddButton loop={loop} />} />;
});

/** Turns into a tick once the loop is in the remix, and can still add it again. */
function AddButton({ loop: { id, name } }: { loop: Loop }) {
  const refused = useAddRefusal([id]) !== null;
  const used = useOpenRemix(({ remix }) => remix !== null && loopIdsOf(remix).has(id));
  return (
    <Button
      // On two lines, which leaves the row to the waveform.
      label={'Add to\nremix'}
      aria-label={`Add to remix: ${name}`}
      icon={used ? Check : undefined}
      iconOnly={used}
      disabled={refused}
      onPress={() => addToRemix(id)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { minWidth: 76, paddingHorizontal: 10 } });
