import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { loopIdsOf } from '@/services/remix/extent';
import { addToRemix } from './addToRemix';
import { useOpenRemix } from './openRemix';
import { useAddRefusal } from './useAddRefusal';

/** Turns into a tick once the loop is in the remix, and can still add it again. */
export function AddLoopButton({ loopId, name }: { loopId: string; name: string }) {
  const refused = useAddRefusal(loopId) !== null;
  const used = useOpenRemix(({ remix }) => remix !== null && loopIdsOf(remix).has(loopId));
  return (
    <Button
      label="Add"
      aria-label={`Add to remix: ${name}`}
      icon={used ? Check : Plus}
      iconOnly={used}
      disabled={refused}
      onPress={() => addToRemix(loopId)}
      style={{ minWidth: 72, paddingHorizontal: 10 }}
    />
  );
}
