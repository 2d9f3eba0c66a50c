import { memo } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { Text } from '@/components/Text';
import { LANE_COUNT } from '@/config/limits';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import { isAudible } from '@/services/remix/score';
import { laneLevels } from '../../transport/liveValues';
import { laneSwitches, type LaneSwitch } from '../laneSwitches';
import { LANE_INDEXES, openSheet, useRemix } from '../studio';
import { laneName, partOf } from '../words';
import { SLOP } from './finger';
import { LaneStack, movingStyle, windowStyle } from './Scrolled';
import { fling, revealLane, scrollBy } from './viewport';

interface Props {
  laneHeight: number;
  wide: boolean;
  style: ViewStyle;
}

export function LaneHeaders({ laneHeight, wide, style }: Props) {
  const pan = usePanGesture({
    activeOffsetY: [-SLOP, SLOP],
    onUpdate: ({ changeY }) => scrollBy(0, -changeY),
    onDeactivate: ({ velocityY }) => fling(0, -velocityY),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.column, windowStyle, style]}>
        <LaneStack height={LANE_COUNT * laneHeight}>
          {LANE_INDEXES.map((laneIndex) => (
            <LaneHeader key={laneIndex} laneIndex={laneIndex} wide={wide} />
          ))}
        </LaneStack>
      </View>
    </GestureDetector>
  );
}

/** The name opens the mixer. A phone has room for one switch: mute, or solo while that is on. */
const LaneHeader = memo(function LaneHeader({ laneIndex, wide }: { laneIndex: number; wide: boolean }) {
  const lane = useRemix((remix) => remix.lanes[laneIndex]);
  const audible = useRemix((remix) => isAudible(remix.lanes[laneIndex], remix));
  const part = partOf(lane);
  const onFocus = () => scheduleOnUI(revealLane, laneIndex);
  const { solo, mute } = laneSwitches(lane, laneIndex);
  const name = useRemix((remix) => laneName(remix, laneIndex));
  return (
    <View style={styles.header}>
      <Pressable
        role="button"
        aria-label={`Mixer, lane ${laneIndex + 1}, ${name}`}
        onPress={() => openSheet('mixer')}
        onFocus={onFocus}
        style={({ pressed }) => [styles.mixerKey, pressed && styles.pressed]}
      >
        <Meter laneIndex={laneIndex} volume={lane.volume} color={part?.color ?? colors.muted} />
      </Pressable>
      {wide && <SwitchKey {...solo} wide onFocus={onFocus} />}
      <SwitchKey {...(lane.solo && !wide ? solo : mute)} wide={wide} onFocus={onFocus} />
      <View aria-hidden style={[styles.name, { right: wide ? 2 * TOUCH_TARGET : space.xs }]}>
        <Text
          variant="legend"
          numberOfLines={1}
          color={part && audible ? colors.text : colors.muted}
          style={!wide && styles.smallName}
        >
          {name}
        </Text>
      </View>
    </View>
  );
});

/** The slot is as long as the lane's volume, and the light in it follows the sound. */
function Meter({ laneIndex, volume, color }: { laneIndex: number; volume: number; color: string }) {
  const level = laneLevels[laneIndex];
  const lit = useAnimatedStyle(() => ({ transform: [{ scaleX: Math.min(1, Math.sqrt(level.get())) }] }));
  return (
    <View style={styles.slot}>
      <View style={[styles.volume, { width: `${100 * volume}%`, backgroundColor: color }]} />
      <Animated.View style={[styles.level, { backgroundColor: color }, movingStyle, lit]} />
    </View>
  );
}

function SwitchKey({
  label,
  icon: Glyph,
  lit,
  wide,
  ...handlers
}: LaneSwitch & { wide: boolean; onFocus: () => void }) {
  return (
    <Pressable role="switch" aria-label={label} aria-checked={lit} style={styles.switch} {...handlers}>
      {({ pressed }) => (
        <View
          style={[
            styles.cap,
            wide ? styles.wideCap : styles.lowCap,
            pressed && styles.pressed,
            lit && styles.lit,
          ]}
        >
          <Glyph size={wide ? 16 : 14} color={lit ? colors.ink : colors.muted} aria-hidden />
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  column: { backgroundColor: colors.panel },
  header: { flex: 1, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.ground },
  mixerKey: {
    flex: 1,
    marginBottom: -1,
    justifyContent: 'center',
    paddingLeft: space.sm,
    paddingTop: 18,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.keyPressed },
  name: { position: 'absolute', left: space.sm, top: '50%', marginTop: -19, pointerEvents: 'none' },
  smallName: { fontSize: 12 },
  slot: { height: 4, marginRight: space.xs, backgroundColor: colors.well },
  volume: { height: 4, opacity: 0.3 },
  level: { position: 'absolute', inset: 0, transformOrigin: 'left' },
  switch: {
    marginBottom: -1,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  cap: { alignItems: 'center', justifyContent: 'center', borderRadius: 4, backgroundColor: colors.key },
  lowCap: { width: 34, height: 20, marginTop: 18 },
  wideCap: { width: 36, height: 32 },
  lit: { backgroundColor: colors.accent },
});
