import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View, type KeyDownEvent } from 'react-native';
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler';
import { movingStyle } from '@/components/movingStyle';
import { colors, radius } from '@/config/theme';
import { isAudible } from '@/services/core/remix/score';
import { activatedBy, preventClick } from '../arrangement/grid/clicks';
import { loopById } from '../catalogue/catalogue';
import { PARTS } from '../catalogue/parts';
import { useRemix } from '../remix/currentRemix';
import { useLiveLanes } from '../transport/liveLanes';
import { pressPad, usePadEditing } from './padActions';
import { PadFace } from './PadFace';
import type { PadSize } from './padSizes';
import { padStatesOf, type PadState } from './padStates';

const ACTIONS = [{ name: 'activate' }];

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

export const LoopPad = memo(function LoopPad({ loopId, lane, size, shortcut }: Props) {
  // Deferred, so that drawing a new face never holds up the flash under the finger.
  const state = useDeferredValue(useLiveLanes(({ lanes }) => padStatesOf(lanes)[loopId] ?? 'idle'));
  const silenced = useRemix((remix) => !isAudible(remix.lanes[lane], remix));
  const [struck, setStruck] = useState(false);

  const loop = loopById(loopId);
  const name = loop ? `${loop.name}, ${PARTS[loop.partType].label}` : `${loopId}, missing from the pack`;
  return (
    <View style={styles.pad}>
      <View style={styles.body}>
        <PadFace {...{ loopId, state, size, silenced, shortcut }} />
        <View
          testID={struck ? 'pad flash' : undefined}
          style={[styles.cover, styles.flash, struck && styles.flashing]}
        />
      </View>
      <Surface
        loopId={loopId}
        name={`${name}, lane ${lane + 1}`}
        state={`${silenced ? 'muted, ' : ''}${SPOKEN[state]}`}
        onStruck={setStruck}
      />
    </View>
  );
});

interface SurfaceProps {
  loopId: string;
  name: string;
  state: string;
  onStruck: (struck: boolean) => void;
}

/** It has a gesture of its own, so it answers on touch-down whatever other fingers do. */
const Surface = memo(function Surface({ loopId, name, state, onStruck }: SurfaceProps) {
  const editing = usePadEditing((pads) => pads.editing);
  const press = () => pressPad(loopId);
  const touch = usePanGesture({
    testID: `Pad ${loopId}`,
    disableReanimated: true,
    minDistance: 0,
    onBegin: ({ pointerType }) => {
      if (pointerType === PointerType.KEY) return;
      press();
      onStruck(true);
    },
    onFinalize: () => onStruck(false),
  });

  function onKeyDown(event: KeyDownEvent) {
    if (event.nativeEvent.key !== 'Enter' && event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    if (!event.nativeEvent.repeat) press();
  }

  return (
    <GestureDetector gesture={touch}>
      <View
        accessible
        role="button"
        tabIndex={0}
        testID="pad"
        aria-label={editing ? `Edit the pad ${name}` : `${name}, ${state}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={press}
        {...activatedBy(press)}
        onTouchEnd={preventClick}
        onKeyDown={onKeyDown}
        style={[styles.cover, editing && styles.editable]}
      />
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  pad: { flex: 1, userSelect: 'none' },
  body: { flex: 1, borderRadius: radius.button, backgroundColor: colors.ground, pointerEvents: 'none' },
  cover: { position: 'absolute', inset: 0, borderRadius: radius.button, cursor: 'pointer' },
  // Always there, and never quite clear: a browser then shows it with no painting and no new layer.
  flash: { ...movingStyle, backgroundColor: colors.text, opacity: 0.002 },
  flashing: { opacity: 0.55 },
  editable: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.text },
});
