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
import { services } from '../../../runtime/services';
import { CLIP_ACTIONS } from '../../actions/clipActions';
import { MOVE_ACTIONS } from '../../actions/moveActions';
import { letGo, selected } from '../../selection';
import { useStudio } from '../../studio';
import { beginDrag, endDrag, pickUp } from '../clips/drag';
import { aimOf, blockAt, gripAt, MOVES_ROW, type Grip, type Held } from '../clips/grip';
import { fingerTracker, SLOP } from '../viewport/finger';
import { viewport, type Viewport } from '../viewport/viewport';
import { tapAt } from './taps';

/** A finger that rests on a clip for this long has picked it up. One that leaves sooner scrolls. */
const PICK_UP_MS = 180;
const DELETE_MS = 600;
/** A finger that strays further than this is nudging, and deletes nothing. */
const STILL = SLOP / 2;

/** What the touch has turned out to be. It is `resting` until it moves. */
type Phase = 'resting' | 'armed' | 'dragging' | 'scrolling';

function arm(grip: Grip): void {
  pickUp(grip);
  useStudio.setState({ armed: true });
  services().device.haptic('snap');
}

const disarm = () => useStudio.setState({ armed: false });

function removeSelected(): void {
  const it = selected();
  if (it?.kind === 'clip') CLIP_ACTIONS.delete.run(it.clip);
  if (it?.kind === 'move') MOVE_ACTIONS.delete.run(it.move);
}

/** Then there is nothing to scroll to in time, so a sideways swipe on a block can only mean to drag it. */
function showsEveryBlock(view: Viewport, rows: Held[][]): boolean {
  'worklet';
  const { width } = view.viewSize.get();
  return rows
    .flat()
    .every((block) => block.startBar >= view.barAt(0) && clipEndBar(block) <= view.barAt(width));
}

/** A copy of React's state for the UI thread, which decides what a touch has hit. */
function useMirror<Value>(value: Value) {
  const mirror = useSharedValue(value);
  useEffect(() => mirror.set(value), [mirror, value]);
  return mirror;
}

/** Tap selects, a swipe scrolls, a drag moves or resizes, a long hold deletes, and a pinch zooms. */
export function useBlockGesture(name: 'grid' | 'moves', blocks: Held[][]) {
  const { finger, putFinger, moveFinger, liftFinger } = fingerTracker();
  const { barWidth, barAt, laneAt, scrollBy, fling, zoomBy } = viewport();
  const view = viewport();
  const rows = useMirror(blocks);
  const selectedId = useMirror(
    useStudio(({ selection }) => (selection && 'id' in selection ? selection.id : null)),
  );
  const grip = useSharedValue<Grip | null>(null);
  const pickedUp = useSharedValue(false);
  const phase = useSharedValue<Phase>('resting');

  function rowAt(y: number): number {
    'worklet';
    return name === 'moves' ? MOVES_ROW : laneAt(y);
  }

  function stopHolding(next: Phase) {
    'worklet';
    const held = grip.get();
    if (phase.get() === 'armed') scheduleOnRN(disarm);
    if (phase.get() === 'dragging' && held) scheduleOnRN(endDrag, held, null);
    phase.set(next);
  }

  const pan = usePanGesture({
    testID: `${name} pan`,
    minDistance: SLOP,
    averageTouches: true,
    onBegin: ({ x, y, pointerType }) => {
      putFinger(x, y);
      phase.set('resting');
      const pointer = pointerType === PointerType.MOUSE ? 'mouse' : 'finger';
      const touch = {
        laneIndex: rowAt(y),
        bar: barAt(x),
        barWidth: barWidth.get(),
        selectedId: selectedId.get(),
      };
      // In browsers, Enter and Space arrive as a touch too.
      const held =
        pointerType === PointerType.KEY
          ? null
          : gripAt(rows.get()[Math.max(0, touch.laneIndex)], { ...touch, pointer });
      grip.set(held);
      pickedUp.set(pointer === 'mouse');
    },
    onActivate: ({ x, y, numberOfPointers }) => {
      const held = grip.get();
      const { fromX, fromY } = finger.get();
      // A quick swipe up or down always scrolls.
      const sideways = Math.abs(x - fromX) >= Math.abs(y - fromY);
      const atOnce = sideways && (held?.block.id === selectedId.get() || showsEveryBlock(view, rows.get()));
      const drags = held && numberOfPointers === 1 && (pickedUp.get() || atOnce);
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
    onFinalize: () => {
      liftFinger();
      scheduleOnRN(letGo);
    },
  });

  const tap = useTapGesture({
    testID: `${name} tap`,
    maxDistance: SLOP,
    maxDuration: DELETE_MS,
    onActivate: ({ x, y, pointerType }) => {
      if (pointerType !== PointerType.KEY && phase.get() === 'resting')
        scheduleOnRN(tapAt, rowAt(y), barAt(x));
    },
  });

  const rest = useLongPressGesture({
    testID: `${name} pick up`,
    minDuration: PICK_UP_MS,
    maxDistance: SLOP,
    onActivate: () => {
      const held = grip.get();
      if (!held || phase.get() !== 'resting') return;
      pickedUp.set(true);
      scheduleOnRN(pickUp, held);
    },
  });

  const hold = useLongPressGesture({
    testID: `${name} hold`,
    minDuration: DELETE_MS,
    maxDistance: STILL,
    onActivate: () => {
      const held = grip.get();
      if (held?.by !== 'body' || phase.get() !== 'resting' || !blockAt([held.block], held.bar)) return;
      phase.set('armed');
      scheduleOnRN(arm, held);
    },
    onDeactivate: ({ canceled }) => {
      const held = grip.get();
      if (phase.get() !== 'armed' || !held) return;
      stopHolding('scrolling');
      if (!canceled) scheduleOnRN(removeSelected);
    },
  });

  const pinch = usePinchGesture({
    testID: `${name} pinch`,
    onActivate: () => stopHolding('scrolling'),
    onUpdate: ({ scaleChange, focalX }) => zoomBy(scaleChange, focalX),
  });

  return useSimultaneousGestures(pan, tap, rest, hold, pinch);
}
