import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLater } from '@/components/later/Later';
import { SONG_BARS } from '@/config/limits';
import { colors } from '@/config/theme';
import { PHRASE_BARS } from '@/services/core/remix/addLoop';
import { LANE_INDEXES } from '../../studio';
import { overBars } from '../viewport/Scrolled';

const CLOSEST_LINES = 16;

/** Every `step`th bar, from 0. */
export const barsEvery = (step: number): number[] =>
  Array.from({ length: SONG_BARS / step }, (_, index) => index * step);

/** The lines behind the clips. Every other phrase is shaded, as music changes phrase by phrase. */
export const Backdrop = memo(function Backdrop({ zoomLevel }: { zoomLevel: number }) {
  const step = !useLater() ? PHRASE_BARS : zoomLevel >= CLOSEST_LINES ? 1 : 4;
  return (
    <View testID="all bars" style={styles.backdrop}>
      {barsEvery(step).map((startBar) => (
        <View
          key={startBar}
          style={[
            overBars({ startBar, endBar: startBar + step }),
            styles.column,
            (startBar + step) % 4 === 0 && styles.strongLine,
            Math.floor(startBar / PHRASE_BARS) % 2 === 1 && styles.shaded,
          ]}
        />
      ))}
      {LANE_INDEXES.map((laneIndex) => (
        <View key={laneIndex} style={styles.lane} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0 },
  column: { top: 0, bottom: 0, borderRightWidth: 1, borderRightColor: colors.panel },
  strongLine: { borderRightColor: colors.button },
  shaded: { backgroundColor: colors.ground },
  lane: { flex: 1, borderBottomWidth: 1, borderBottomColor: colors.panel },
});
