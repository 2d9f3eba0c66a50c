import { useEffect } from 'react';
import {
  PointerType,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clipEndBar } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { services } from '../../../runtime/services';
import { CLIP_ACTIONS } from '../../clipActions';
import { currentRemix, openSheet, select, selectedClip, useClipsByLane, useStudio } from '../../studio';
import { beginDrag, endDrag } from '../clips/drag';
import { aimOf, clipAt, gripAt, type Grip } from '../clips/grip';
import { fingerTracker, SLOP } from '../viewport/finger';
import { viewport, type Viewport } from '../viewport/viewport';

/** A finger that rests on a clip for this long has picked it up. One that leaves sooner scrolls. */
const PICK_UP_MS = 180;
const DELETE_MS = 600;

/** What the touch has turned out to be. It is `resting` until it moves. */
type Phase = 'resting' | 'armed' | 'dragging' | 'scrolling';

function tapAt(laneIndex: number, bar: number): void {
  const { clips } = currentRemix().lanes[laneIndex];
  if (clips.length === 0 && !selectedClip()) openSheet('addLoops');
  select(clipAt(clips, bar)?.id ?? null);
}

function arm(clipId: string): void {
  useStudio.setState({ selectedId: clipId, armed: true });
  services().device.haptic('snap');
}

const disarm = () => useStudio.setState({ armed: false });
const remove = (clip: Clip) => CLIP_ACTIONS.delete.run(clip);

/** Then there is nothing to scroll to along that axis, so a swipe on a clip can only mean to drag it. */
function showsEveryClip(view: Viewport, lanes: Clip[][], axis: 'lanes' | 'bars'): boolean {
  'worklet';
  const { width, height } = view.viewSize.get();
  return axis === 'lanes'
    ? lanes.every(
        (clips, index) => clips.length === 0 || (index >= view.laneAt(0) && index <= view.laneAt(height - 1)),
      )
    : lanes.flat().every((clip) => clip.startBar >= view.barAt(0) && clipEndBar(clip) <= view.barAt(width));
}

/** A copy of React's state for the UI thread, which decides what a touch has hit. */
function useMirror<Value>(value: Value) {
  const mirror = useSharedValue(value);
  useEffect(() => mirror.set(value), [mirror, value]);
  return mirror;
}

/** Tap selects, a swipe scrolls, a drag moves or resizes, a long hold deletes, and a pinch zooms. */
export function useCanvasGesture() {
  const { finger, putFinger, moveFinger, liftFinger } = fingerTracker();
  const { barWidth, barAt, laneAt, scrollBy, fling, zoomBy } = viewport();
  const view = viewport();
  const lanes = useMirror(useClipsByLane());
  const selectedId = useMirror(useStudio((state) => state.selectedId));
  const grip = useSharedValue<Grip | null>(null);
  const pickedUp = useSharedValue(false);
  const phase = useSharedValue<Phase>('resting');

  function stopHolding(next: Phase) {
    'worklet';
    const held = grip.get();
    if (phase.get() === 'armed') scheduleOnRN(disarm);
    if (phase.get() === 'dragging' && held) scheduleOnRN(endDrag, held, null);
    phase.set(next);
  }

  const pan = usePanGesture({
    testID: 'grid pan',
    minDistance: SLOP,
    averageTouches: true,
    onBegin: ({ x, y, pointerType }) => {
      putFinger(x, y);
      phase.set('resting');
      const pointer = pointerType === PointerType.MOUSE ? 'mouse' : 'finger';
      const touch = {
        laneIndex: laneAt(y),
        bar: barAt(x),
        barWidth: barWidth.get(),
        selectedId: selectedId.get(),
      };
      // In browsers, Enter and Space arrive as a touch too.
      const held =
        pointerType === PointerType.KEY ? null : gripAt(lanes.get()[touch.laneIndex], { ...touch, pointer });
      grip.set(held);
      pickedUp.set(pointer === 'mouse' || held?.clip.id === touch.selectedId);
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      const held = grip.get();
      const { fromX, fromY } = finger.get();
      const axis = Math.abs(y - fromY) > Math.abs(x - fromX) ? 'lanes' : 'bars';
      const drags =
        held && numberOfPointers === 1 && (pickedUp.get() || showsEveryClip(view, lanes.get(), axis));
      stopHolding(drags ? 'dragging' : 'scrolling');
      moveFinger(x, y);
      if (drags) scheduleOnRN(beginDrag, held);
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) stopHolding('scrolling');
      if (phase.get() === 'dragging') moveFinger(x, y);
      else scrollBy(-changeX, -changeY);
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      const held = grip.get();
      if (phase.get() !== 'dragging' || !held) return fling(-velocityX, -velocityY);
      const { x, y } = finger.get();
      scheduleOnRN(endDrag, held, canceled ? null : aimOf(held, laneAt(y), barAt(x)));
      phase.set('scrolling');
    },
    onFinalize: () => liftFinger(),
  });

  const tap = useTapGesture({
    testID: 'grid tap',
    maxDistance: SLOP,
    maxDuration: DELETE_MS,
    onActivate: ({ x, y, pointerType }) => {
      if (pointerType !== PointerType.KEY && phase.get() === 'resting')
        scheduleOnRN(tapAt, laneAt(y), barAt(x));
    },
  });

  const pickUp = useLongPressGesture({
    testID: 'grid pick up',
    minDuration: PICK_UP_MS,
    maxDistance: SLOP,
    onActivate: () => {
      const held = grip.get();
      if (!held || phase.get() !== 'resting') return;
      pickedUp.set(true);
      scheduleOnRN(select, held.clip.id);
    },
  });

  const hold = useLongPressGesture({
    testID: 'grid hold',
    minDuration: DELETE_MS,
    maxDistance: SLOP,
    onActivate: () => {
      const held = grip.get();
      // The selected clip's handle lies outside it, maybe over a neighbour. Holding there deletes neither.
      if (!held || phase.get() !== 'resting' || !clipAt([held.clip], held.bar)) return;
      phase.set('armed');
      scheduleOnRN(arm, held.clip.id);
    },
    onDeactivate: ({ canceled }) => {
      const held = grip.get();
      if (phase.get() !== 'armed' || !held) return;
      stopHolding('scrolling');
      if (!canceled) scheduleOnRN(remove, held.clip);
    },
  });

  const pinch = usePinchGesture({
    testID: 'grid pinch',
    onActivate: () => stopHolding('scrolling'),
    onUpdate: ({ scaleChange, focalX }) => zoomBy(scaleChange, focalX),
  });

  return useSimultaneousGestures(pan, tap, pickUp, hold, pinch);
}
