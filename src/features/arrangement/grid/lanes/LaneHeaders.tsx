import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { Text } from '@/components/Text';
import { LANE_COUNT } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { isAudible } from '@/services/core/remix/score';
import { laneSwitches } from '../../laneSwitches';
import { LANE_INDEXES, useRemix } from '../../studio';
import { laneName } from '../../words';
import { SLOP } from '../viewport/finger';
import { LaneStack, windowStyle } from '../viewport/Scrolled';
import { viewport } from '../viewport/viewport';
import { LaneButton } from './LaneButton';
import { LaneMeters } from './LaneMeters';

interface Props {
  laneHeight: number;
  wide: boolean;
  style: ViewStyle;
}

export function LaneHeaders({ laneHeight, wide, style }: Props) {
  const { scrollBy, fling } = viewport();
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
  const onFocus = () => scheduleOnUI(viewport().revealLane, laneIndex);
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
      <LaneButton {...solo} low={!wide} onFocus={onFocus} />
      <LaneButton {...mute} low={!wide} onFocus={onFocus} />
    </View>
  );
});

const styles = StyleSheet.create({
  column: { backgroundColor: colors.panel },
  header: { flex: 1, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.ground },
  nameBeside: { flex: 1, alignSelf: 'center', paddingLeft: space.sm },
  nameAbove: { position: 'absolute', left: 6, right: 6, top: '50%', marginTop: -19, fontSize: 12 },
});
