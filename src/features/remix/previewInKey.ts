import type { Loop } from '@/services/pack/format';
import { semitonesFor, soundingKey } from '@/services/remix/keyMatching';
import { catalogue } from '../catalogue/catalogue';
import { togglePreview } from '../catalogue/preview';
import { useOpenRemix } from './openRemix';

/** Starts or stops a loop's preview. While the open remix plays, the loop joins in its key. */
export function previewInKey(loop: Loop): void {
  const { remix } = useOpenRemix.getState();
  const key = remix && soundingKey(remix, catalogue());
  togglePreview(loop, semitonesFor(catalogue().entries.get(loop.id)!, key));
}
