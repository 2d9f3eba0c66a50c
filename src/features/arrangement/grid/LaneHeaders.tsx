import { memo } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { Text } from '@/components/Text';
import { LANE_COUNT } from '@/config/limits';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import { isAudible } from '@/services/remix/score';
import { laneSwitches, type LaneSwitch } from '../laneSwitches';
import { LANE_INDEXES, useRemix } from '../studio';
import { laneName } from '../words';
import { SLOP } from './finger';
import { LaneMeters } from './LaneMeters';
import { LaneStack, windowStyle } from './Scrolled';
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
          <LaneMeters />
        </LaneStack>
      </View>
    </GestureDetector>
  );
}

/** On a phone the name lies over the two keys, so that each is still as large as a thumb. */
const LaneHeader = memo(function LaneHeader({ laneIndex, wide }: { laneIndex: number; wide: boolean }) {
  const lane = useRemix((remix) => remix.lanes[laneIndex]);
  const audible = useRemix((remix) => isAudible(remix.lanes[laneIndex], remix));
  const name = useRemix((remix) => laneName(remix, laneIndex));
  const onFocus = () => scheduleOnUI(revealLane, laneIndex);
  const { solo, mute } = laneSwitches(lane, laneIndex);
  return (
    <View style={styles.header}>
      <Text
        variant="legend"
        numberOfLines={1}
        color={lane.clips.length > 0 && audible ? colors.text : colors.muted}
        style={wide ? styles.nameBeside : styles.nameAbove}
      >
        {name}
      </Text>
      <SwitchKey {...solo} wide={wide} onFocus={onFocus} />
      <SwitchKey {...mute} wide={wide} onFocus={onFocus} />
    </View>
  );
});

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
  nameBeside: { flex: 1, alignSelf: 'center', paddingLeft: space.sm },
  nameAbove: { position: 'absolute', left: 6, right: 6, top: '50%', marginTop: -19, fontSize: 12 },
  switch: {
    marginBottom: -1,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    outlineOffset: -2,
  },
  cap: { alignItems: 'center', justifyContent: 'center', borderRadius: 4, backgroundColor: colors.key },
  lowCap: { width: 32, height: 20, marginTop: 16 },
  wideCap: { width: 32, height: 32 },
  pressed: { backgroundColor: colors.keyPressed },
  lit: { backgroundColor: colors.accent },
});
