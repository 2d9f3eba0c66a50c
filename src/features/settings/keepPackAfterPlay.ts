import type { Pack } from '@/services/core/pack/format';
import { onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';

/** A visitor who only looks costs no data. Once they play, the other loops follow whenever the line is free. */
export function keepPackAfterPlay(pack: Pack): void {
  const {
    audio,
    packSource: { offline },
  } = services();
  if (!offline) return;
  onLaunchEnd(
    audio.subscribe(({ transport, isLoading }, before) => {
      if (isLoading !== before.isLoading) offline.giveWay(isLoading);
      if (transport === 'playing' && before.transport !== 'playing') offline.downloadIfCheap(pack);
    }),
  );
}
