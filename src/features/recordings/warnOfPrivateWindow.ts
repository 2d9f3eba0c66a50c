import { showNotice } from '@/components/notices';
import { services } from '../runtime/services';
import { useEndedTake } from './take';

const WARNING =
  'This private window forgets your recordings when it closes. Share or download any that you want to keep.';

/** Said once, as the first recording opens. */
export function warnOfPrivateWindow(): void {
  const stopListening = useEndedTake.subscribe(async () => {
    stopListening();
    if (await services().takeFiles.isTemporary()) showNotice(WARNING);
  });
}
