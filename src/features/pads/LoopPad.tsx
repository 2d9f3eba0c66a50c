import { memo } from 'react';
import { Pressable, StyleSheet, View, type KeyDownEvent } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius } from '@/config/theme';
import { activatedBy, preventClick } from '../arrangement/grid/clicks';
import { useRemix } from '../arrangement/studio';
import { catalogue } from '../catalogue/catalogue';
import { PARTS } from '../catalogue/parts';
import { useLivePads } from './followPads';
import { openPadSheet, playPad, usePadEditing } from './padActions';
import { PadFace } from './PadFace';
import type { PadSize } from './padSizes';
import type { PadState } from './padStates';

const ACTIONS = [{ name: 'activate' }];
const AFTERGLOW = { duration: 180 };

const SPOKEN: Record<PadState, string> = {
  idle: 'off',
  queued: 'starts on the next bar',
  playing: 'playing',
  stopping: 'stops on the next bar',
};

interface Props {
  loopId: string;
  lane: number;
  size: PadSize;
  shortcut?: string;
}

/** One loop's pad. It has a gesture of its own, so it answers on touch-down whatever other fingers do. */
export const LoopPad = memo(function LoopPad({ loopId, lane, size, shortcut }: Props) {
  const state = useLivePads((live) => live.states[loopId] ?? 'idle');
  const editing = usePadEditing((pads) => pads.editing);
  const silenced = useRemix(
    ({ lanes }) => lanes[lane].muted || (!lanes[lane].solo && lanes.some(({ solo }) => solo)),
  );
  const still = useReducedMotion();
  const struck = useSharedValue(0);
  const flash = useAnimatedStyle(() => ({ opacity: 0.55 * struck.get() }));
  const sink = useAnimatedStyle(() => ({ transform: [{ scale: still ? 1 : 1 - 0.05 * struck.get() }] }));

  const play = () => playPad(loopId);
  const touch = usePanGesture({
    testID: `Pad ${loopId}`,
    disableReanimated: true,
    minDistance: 0,
    onBegin: ({ pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      play();
      struck.set(1);
    },
    onFinalize: () => struck.set(withTiming(0, AFTERGLOW)),
  });

  function onKeyDown(event: KeyDownEvent) {
    if (event.nativeEvent.key !== 'Enter' && event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) play();
  }

  const loop = catalogue().entries.get(loopId)?.loop;
  const name = loop ? `${loop.name}, ${PARTS[loop.partType].label}` : `${loopId}, missing from the pack`;
  return (
    <View style={styles.pad}>
      <Animated.View style={[styles.body, sink]}>
        <PadFace {...{ loopId, state, size, silenced, editing, shortcut }} />
        <Animated.View testID="pad flash" style={[styles.cover, styles.flash, flash]} />
      </Animated.View>
      {editing ? (
        <Pressable
          role="button"
          aria-label={`Edit the pad ${name}, lane ${lane + 1}`}
          onPress={() => openPadSheet({ name: 'pad', loopId })}
          style={({ pressed }) => [styles.cover, styles.editable, pressed && styles.chosen]}
        />
      ) : (
        <GestureDetector gesture={touch}>
          <View
            accessible
            role="button"
            tabIndex={0}
            testID="pad"
            aria-label={`${name}, lane ${lane + 1}${silenced ? ', muted' : ''}, ${SPOKEN[state]}`}
            accessibilityActions={ACTIONS}
            onAccessibilityAction={play}
            {...activatedBy(play)}
            onTouchEnd={preventClick}
            onKeyDown={onKeyDown}
            style={styles.cover}
          />
        </GestureDetector>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pad: { flex: 1, userSelect: 'none' },
  body: { flex: 1, borderRadius: radius.button, backgroundColor: colors.ground, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, borderRadius: radius.button, cursor: 'pointer' },
  flash: { backgroundColor: colors.text },
  editable: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.text },
  chosen: { backgroundColor: `${colors.text}33` },
});
