import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { StyleProp, ViewStyle } from 'react-native';
import { Button } from '@/components/Button';
import { togglePlayback, usePlayback } from './playback';
import type { Recording } from './recordings';

interface Props {
  recording: Recording;
  /** False where it is the page's only recording. */
  named?: boolean;
  onPlay?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function PlayButton({ recording, named = true, onPlay, style }: Props) {
  const playing = usePlayback((state) => state.playing && state.recordingId === recording.id);
  const verb = playing ? 'Pause' : 'Play';
  return (
    <Button
      iconOnly
      solidIcon
      kind={playing ? 'primary' : 'plain'}
      icon={playing ? Pause : Play}
      label={named ? `${verb} ${recording.title}` : verb}
      onPress={() => {
        if (!playing) onPlay?.();
        togglePlayback(recording);
      }}
      style={style}
    />
  );
}
