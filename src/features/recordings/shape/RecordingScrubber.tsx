import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { Slider } from '@/components/Slider';
import { formatDuration } from '@/config/formatDuration';
import { colors } from '@/config/theme';
import { lengthMs, type Excerpt, type Span } from '@/services/export/excerpt';
import { playbackMs, seekPlayback, usePlayback } from '../playback';
import type { Recording } from '../recordings';
import { PartsWaveform } from './PartsWaveform';
import type { Shape } from './shape';

interface Props {
  recording: Recording;
  shape: Shape | null;
  /** What is drawn, from edge to edge. */
  span: Span;
  kept: Excerpt;
  height: number;
}

function Playhead({ travel, width }: { travel: DerivedValue<number>; width: number }) {
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: travel.get() * width }] }));
  return <Animated.View style={[styles.head, moved]} />;
}

/** A recording's waveform, which shows how far it has played and moves that place under the finger. */
export function RecordingScrubber({ recording, ...waveform }: Props) {
  const { span, kept } = waveform;
  const isCued = usePlayback(({ recordingId }) => recordingId === recording.id);
  const length = formatDuration(lengthMs(kept));
  return (
    <Slider
      label="Position"
      scale={{ min: span.startMs, max: span.endMs }}
      value={isCued ? playbackMs : kept.startMs}
      format={(positionMs) => `${formatDuration(Math.max(0, positionMs - kept.startMs))} of ${length}`}
      onRelease={(positionMs) => seekPlayback(recording, positionMs)}
      renderTrack={(travel) => (
        <PartsWaveform {...waveform}>{(width) => <Playhead travel={travel} width={width} />}</PartsWaveform>
      )}
    />
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, backgroundColor: colors.readout },
});
