import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { movingStyle } from '@/components/movingStyle';
import { SONG_BARS } from '@/config/limits';
import { colors } from '@/config/theme';
import { findClip } from '@/services/core/remix/clipRules';
import type { Clip } from '@/services/core/remix/schema';
import { currentRemix } from '../../../remix/currentRemix';
import { clipColor, rangeOf } from '../../words';
import { fingerTracker, useEdgeScroll } from '../viewport/finger';
import { overBars } from '../viewport/Scrolled';
import { viewport, type GridScale } from '../viewport/viewport';
import { captionFor, CLIP_RADIUS, faceOf, labelOf } from './ClipFace';
import { aimDrag, ghost, useDrag } from './drag';
import { aimOf, MOVES_ROW, type Grip } from './grip';
import { LaneWaves } from './LaneWaves';

type Props = GridScale & { grip: Grip };

/** Drawn over the grid during a drag: the clip under the finger, and its ghost where it will land. */
export function ClipDrag({ ofMoves = false, ...scale }: GridScale & { ofMoves?: boolean }) {
  const grip = useDrag();
  if (!grip || ofMoves !== (grip.laneIndex === MOVES_ROW)) return null;
  const clip = ofMoves ? undefined : findClip(currentRemix(), grip.block.id)?.clip;
  return (
    <View aria-hidden style={styles.overlay}>
      {clip && grip.by === 'body' && <Carried grip={grip} clip={clip} {...scale} />}
      <Ghost grip={grip} color={clip ? clipColor(clip) : colors.muted} {...scale} />
    </View>
  );
}

/** A lane that holds this clip alone, moved so that the bar which was taken hold of stays under the finger. */
function Carried({ grip: { bar }, clip, laneHeight, zoomLevel }: Props & { clip: Clip }) {
  const { finger } = fingerTracker();
  const { barWidth } = viewport();
  const sized = useAnimatedStyle(() => ({
    width: SONG_BARS * barWidth.get(),
    opacity: ghost.get().refused ? 0.45 : 0.9,
  }));
  const carried = useAnimatedStyle(() => ({
    transform: [
      { translateX: finger.get().x - bar * barWidth.get() },
      { translateY: finger.get().y - laneHeight / 2 },
    ],
  }));
  return (
    <Animated.View style={[styles.carried, { height: laneHeight }, movingStyle, sized, carried]}>
      <View style={[overBars(rangeOf(clip)), faceOf(clip, true), { height: laneHeight }]}>
        {labelOf(clip, true, captionFor(clip, zoomLevel))}
      </View>
      <LaneWaves clips={[clip]} laneIndex={0} audible laneHeight={laneHeight} zoomLevel={zoomLevel} />
    </Animated.View>
  );
}

function Ghost({ grip, color, laneHeight }: Props & { color: string }) {
  const { finger } = fingerTracker();
  const { scrollX, scrollY, barWidth, barAt, laneAt } = viewport();
  const inLanes = grip.laneIndex !== MOVES_ROW;
  const byEnd = grip.by === 'end';
  const tint = `${color}${grip.by === 'body' ? '22' : '66'}`;

  useEdgeScroll(inLanes && grip.by === 'body');
  useAnimatedReaction(
    () => {
      const { x, y } = finger.get();
      return aimOf(grip, laneAt(y, scrollY.get()), barAt(x, scrollX.get()));
    },
    (aim, last) => {
      const same = last?.laneIndex === aim.laneIndex && last.movedBars === aim.movedBars;
      if (!same) scheduleOnRN(aimDrag, grip, aim);
    },
  );

  const shaped = useAnimatedStyle(() => ({
    width: ghost.get().bars * barWidth.get(),
    borderColor: ghost.get().refused ? colors.record : colors.text,
  }));
  const placed = useAnimatedStyle(() => ({
    transform: [
      { translateX: ghost.get().startBar * barWidth.get() - scrollX.get() },
      { translateY: inLanes ? ghost.get().laneIndex * laneHeight - scrollY.get() : 0 },
    ],
  }));
  const guided = useAnimatedStyle(() => {
    const { startBar, bars } = ghost.get();
    return { transform: [{ translateX: (startBar + (byEnd ? bars : 0)) * barWidth.get() - scrollX.get() }] };
  });
  return (
    <>
      <Animated.View style={[styles.guide, movingStyle, guided]} />
      <Animated.View
        testID="ghost"
        style={[styles.ghost, { height: laneHeight - 1, backgroundColor: tint }, movingStyle, shaped, placed]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  carried: { position: 'absolute' },
  ghost: { position: 'absolute', borderWidth: 3, borderRadius: CLIP_RADIUS },
  guide: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.outline, opacity: 0.6 },
});
