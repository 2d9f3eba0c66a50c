import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '@/config/theme';
import { laneLevels } from '../../../transport/liveValues';
import { LANE_INDEXES, useRemix } from '../../studio';
import { partOf } from '../../words';
import { movingStyle } from '../viewport/Scrolled';

/** A strip down the edge of the lanes' headers. One layer for all eight costs a browser less than a layer each. */
export function LaneMeters() {
  return (
    <View style={[styles.strip, movingStyle]}>
      {LANE_INDEXES.map((laneIndex) => (
        <Meter key={laneIndex} laneIndex={laneIndex} />
      ))}
    </View>
  );
}

/** The dim bar is as tall as the lane's volume, and the light in it follows the sound. */
function Meter({ laneIndex }: { laneIndex: number }) {
  const lane = useRemix((remix) => remix.lanes[laneIndex]);
  const backgroundColor = partOf(lane)?.color ?? colors.outline;
  const level = laneLevels[laneIndex];
  const lit = useAnimatedStyle(() => ({ transform: [{ scaleY: Math.min(1, Math.sqrt(level.get())) }] }));
  return (
    <View style={styles.slot}>
      <View style={{ height: `${100 * lane.volume}%`, backgroundColor: `${backgroundColor}44` }} />
      <Animated.View style={[styles.level, { backgroundColor }, lit]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { position: 'absolute', top: 0, bottom: 0, right: 1, width: 3, pointerEvents: 'none' },
  slot: { flex: 1, marginTop: 1, marginBottom: 2, justifyContent: 'flex-end' },
  level: { position: 'absolute', inset: 0, transformOrigin: 'bottom' },
});
