import { useEffect, useState } from 'react';
import icon from '../../../assets/icon.png';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';

/** Where a phone's encoder runs, unseen. In a browser, it fetches the encoder for offline use after the first Play. */
export function ExporterHost() {
  const { Host, keepOffline } = services().exporter;
  const playing = useSound(({ transport }) => transport === 'playing');
  const [hasPlayed, setHasPlayed] = useState(false);
  if (playing && !hasPlayed) setHasPlayed(true);
  useEffect(() => {
    if (hasPlayed) keepOffline?.(icon);
  }, [hasPlayed, keepOffline]);
  return <Host />;
}
