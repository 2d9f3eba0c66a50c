import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import type { Loop } from '@/services/pack/format';
import { loopIdsOf } from '@/services/remix/extent';
import { LoopRow } from '../catalogue/LoopRow';
import { addToRemix } from './addToRemix';
import { useOpenRemix } from './openRemix';
import { previewInKey } from './previewInKey';
import { useAddRefusal } from './useAddRefusal';

/** A loop to hear and to add. Memoised, since a list renders all its rows again each time it grows. */
export const OfferedLoop = memo(function OfferedLoop({ loop }: { loop: Loop }) {
  return <LoopRow loop={loop} onPreview={() => previewInKey(loop)} action={<AddKey loop={loop} />} />;
});

/** Turns into a tick once the loop is in the remix, and can still add it again. */
function AddKey({ loop: { id, name } }: { loop: Loop }) {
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
      style={styles.key}
    />
  );
}

const styles = StyleSheet.create({ key: { minWidth: 76, paddingHorizontal: 10 } });
