import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';
import { movingStyle } from '@/components/movingStyle';
import { SONG_BARS } from '@/config/limits';
import type { Clip } from '@/services/core/remix/schema';
import { useSound } from '../../../runtime/useSound';
import { useLiveLanes } from '../../../transport/liveLanes';
import { laneLevels, playheadBar } from '../../../transport/liveValues';
import { clipColor, entryOf } from '../../words';
import { inLane } from '../viewport/Scrolled';
import { CLIP_RADIUS } from './ClipFace';

/** Under each clip that sounds, a light that beats with its lane. There is one for a lane, however many clips it has. */
export function Lights({ lanes, audible }: { lanes: Clip[][]; audible: boolean[] }) {
  const playing = useSound((sound) => sound.transport === 'playing');
  const takenOver = useLiveLanes(useShallow(({ lanes }) => lanes.map((lane) => lane.takenOver)));
  if (!playing) return null;
  return lanes.map(
    (clips, index) =>
      audible[index] &&
      !takenOver[index] &&
      clips.length > 0 && <Light key={index} clips={clips} laneIndex={index} />,
  );
}

const Light = memo(function Light({ clips, laneIndex }: { clips: Clip[]; laneIndex: number }) {
  const spans = useMemo(
    () =>
      clips
        .filter(entryOf)
        .map((clip) => ({ startBar: clip.startBar, bars: clip.bars, color: clipColor(clip) })),
    [clips],
  );
  const level = laneLevels[laneIndex];
  const bar = useDerivedValue(() => Math.floor(playheadBar.get()));
  const placed = useAnimatedStyle(() => {
    const span = spans.find(({ startBar, bars }) => bar.get() >= startBar && bar.get() < startBar + bars);
    return {
      display: span ? 'flex' : 'none',
      left: `${(100 * (span?.startBar ?? 0)) / SONG_BARS}%`,
      width: `${(100 * (span?.bars ?? 0)) / SONG_BARS}%`,
      borderColor: span?.color ?? 'transparent',
      backgroundColor: span ? `${span.color}48` : 'transparent',
    };
  });
  const beating = useAnimatedStyle(() => ({ opacity: Math.min(1, 0.55 + Math.sqrt(level.get())) }));
  return (
    <Animated.View testID="light" style={[styles.light, inLane(laneIndex), movingStyle, placed, beating]} />
  );
});

const styles = StyleSheet.create({
  light: { position: 'absolute', borderWidth: 3, borderRadius: CLIP_RADIUS + 1, pointerEvents: 'none' },
});
