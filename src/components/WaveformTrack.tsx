import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors } from '@/config/theme';
import { CAP_WIDTH } from './SliderTrack';
import { Waveform } from './Waveform';
import { peaksByBar } from './waveformPath';

const BAR_PITCH = 4;

interface Props {
  peaks: readonly number[];
  /** From 0 to 1. */
  travel: DerivedValue<number>;
  height: number;
}

/** Each bar is the mean of its peaks, scaled to the tallest. The loudest of each would draw a full mix as a block. */
function contourOf(peaks: readonly number[], bars: number): number[] {
  const means = peaksByBar(peaks, bars).map((covered) =>
    covered.reduce((sum, peak) => sum + peak / covered.length, 0),
  );
  const tallest = Math.max(...means) || 1;
  return means.map((mean) => mean / tallest);
}

/** A waveform as a slider's track, lit up to the slider's place. Only transforms change as that moves. */
export function WaveformTrack({ peaks, travel, height }: Props) {
  const [width, setWidth] = useState(0);
  // A window slides in from the left while the lit waveform inside it slides the other way, and so stands still.
  const windowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (travel.get() - 1) * width }] }));
  const litStyle = useAnimatedStyle(() => ({ transform: [{ translateX: (1 - travel.get()) * width }] }));
  const headStyle = useAnimatedStyle(() => ({ transform: [{ translateX: travel.get() * width }] }));
  const contour = useMemo(() => contourOf(peaks, Math.round(width / BAR_PITCH)), [peaks, width]);
  const shape = { peaks: contour, height, bars: contour.length };
  return (
    <View
      style={[styles.track, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <View style={styles.clipped}>
          <Waveform {...shape} color={colors.outline} />
          <Animated.View style={[styles.clipped, windowStyle]}>
            <Animated.View style={litStyle}>
              <Waveform {...shape} color={colors.readout} />
            </Animated.View>
          </Animated.View>
        </View>
      )}
      <Animated.View style={[styles.head, headStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: CAP_WIDTH / 2 },
  clipped: { position: 'absolute', inset: 0, overflow: 'hidden' },
  head: { position: 'absolute', top: 0, bottom: 0, left: -1, width: 2, backgroundColor: colors.text },
});
