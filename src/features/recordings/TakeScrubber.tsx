import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { WaveformTrack } from '@/components/WaveformTrack';
import { formatDuration } from '@/config/formatDuration';
import { colors, radius, space } from '@/config/theme';
import { services } from '../runtime/services';
import { playbackMs, seekPlayback, usePlayback } from './playback';
import type { Recording } from './recordings';

const FLAT = [0];

/** Flat until it is read, and if it cannot be: the take plays without it. */
function usePeaks({ fileUri, durationMs }: Recording): number[] {
  const [peaks, setPeaks] = useState(FLAT);
  useEffect(() => {
    services()
      .takeFiles.peaks(fileUri, durationMs)
      .then(setPeaks, () => setPeaks(FLAT));
  }, [fileUri, durationMs]);
  return peaks;
}

/** A take's waveform, which shows how far it has played and moves that place under the finger. */
export function TakeScrubber({ recording, height }: { recording: Recording; height: number }) {
  const peaks = usePeaks(recording);
  const elapsedS = usePlayback((state) => (state.recordingId === recording.id ? state.elapsedS : null));
  const length = formatDuration(recording.durationMs);
  return (
    <View style={styles.well}>
      <Slider
        label="Position"
        scale={{ min: 0, max: recording.durationMs }}
        value={elapsedS === null ? 0 : playbackMs}
        format={(positionMs) => `${formatDuration(positionMs)} of ${length}`}
        onRelease={(positionMs) => seekPlayback(recording, positionMs)}
        renderTrack={(travel) => <WaveformTrack peaks={peaks} travel={travel} height={height} />}
      />
      <View aria-hidden style={styles.times}>
        <Text variant="readout" color={colors.readout}>
          {formatDuration((elapsedS ?? 0) * 1000)}
        </Text>
        <Text variant="readout" color={colors.muted}>
          {length}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    backgroundColor: colors.well,
    borderRadius: radius.panel,
    paddingVertical: space.sm,
    gap: space.xs,
  },
  times: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: space.md },
});
