import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { Button } from '@/components/Button';
import type { Track } from '@/services/core/pack/format';
import { useSound } from '../runtime/useSound';
import { toggleTaste, useTaste } from './taste';

export function TasteButton({ track }: { track: Track }) {
  const playing = useTaste(({ taste }) => taste?.trackId === track.id);
  const loading = useSound((sound) => playing && sound.transport === 'starting');
  return (
    <Button
      iconOnly
      solidIcon
      icon={playing ? Square : Play}
      label={`Hear the drop of ${track.title}`}
      lit={playing}
      busy={loading}
      onPress={() => toggleTaste(track)}
    />
  );
}
