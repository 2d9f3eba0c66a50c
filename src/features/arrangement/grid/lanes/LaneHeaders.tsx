import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { Text } from '@/components/Text';
import { LANE_COUNT } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { isAudible } from '@/services/core/remix/score';
import { useRemix } from '../../../remix/currentRemix';
import { laneSwitches } from '../../laneSwitches';
import { LANE_INDEXES } from '../../studio';
import { laneName, partOf } from '../../words';
import { SLOP } from '../viewport/finger';
import { LaneStack, windowStyle } from '../viewport/Scrolled';
import { viewport } from '../viewport/viewport';
import { LaneButton } from './LaneButton';

interface Props {
  laneHeight: number;
  wide: boolean;
}

export function LaneHeaders({ laneHeight, wide }: Props) {
  const { scrollBy, fling } = viewport();
  const pan = usePanGesture({
    activeOffsetY: [-SLOP, SLOP],
    onUpdate: ({ changeY }) => scrollBy(0, -changeY),
    onDeactivate: ({ velocityY }) => fling(0, -velocityY),
  });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.column, windowStyle]}>
        <LaneStack height={LANE_COUNT * laneHeight}>
          {LANE_INDEXES.map((laneIndex) => (
            <LaneHeader key={laneIndex} laneIndex={laneIndex} wide={wide} />
          ))}
        </LaneStack>
      </View>
    </GestureDetector>
  );
}

/** On a phone it is one button, which leaves the width to the clips: a tap mutes, and holding it solos. */
const LaneHeader = memo(function LaneHeader({ laneIndex, wide }: { laneIndex: number; wide: boolean }) {
  const lane = useRemix((remix) => remix.lanes[laneIndex]);
  const audible = useRemix((remix) => isAudible(remix.lanes[laneIndex], remix));
  const name = useRemix((remix) => laneName(remix, laneIndex));
  const onFocus = () => scheduleOnUI(viewport().revealLane, laneIndex);
  const { solo, mute } = laneSwitches(lane, laneIndex);
  const part = partOf(lane);
  const nameColor = part && audible ? colors.text : colors.muted;

  if (wide) {
    return (
      <View style={styles.header}>
        <Text variant="legend" numberOfLines={1} color={nameColor} style={styles.nameBeside}>
          {name}
        </Text>
        {[solo, mute].map(({ icon: Glyph, ...button }) => (
          <LaneButton key={button.label} {...button} onFocus={onFocus}>
            <Glyph size={16} color={button.lit ? colors.ink : colors.muted} />
          </LaneButton>
        ))}
      </View>
    );
  }
  // A tap switches off whichever is lit.
  const { icon, ...button } = lane.solo && !lane.muted ? solo : mute;
  const Glyph = button.lit ? icon : part?.icon;
  return (
    <View style={styles.header}>
      <LaneButton {...button} held={solo} onFocus={onFocus}>
        {Glyph && (
          <Glyph size={18} color={button.lit ? colors.ink : part && audible ? part.color : colors.muted} />
        )}
        <Text
          variant="item"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          color={button.lit ? colors.ink : colors.muted}
          style={styles.nameBelow}
        >
          {name}
        </Text>
      </LaneButton>
    </View>
  );
});

const styles = StyleSheet.create({
  column: { flex: 1 },
  header: { flex: 1, flexDirection: 'row' },
  nameBeside: { flex: 1, alignSelf: 'center', paddingLeft: space.sm },
  nameBelow: { maxWidth: '100%', fontSize: 11, lineHeight: 13 },
});
