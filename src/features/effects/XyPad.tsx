import { useEffect, useState } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type KeyDownEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring } from 'react-native-reanimated';
import { inPercent } from '@/components/sliderScale';
import { Unguarded } from '@/components/Unguarded';
import { clamp } from '@/config/clamp';
import { colors, radius } from '@/config/theme';
import { AT_REST, NO_BEND, type Bend } from './bends';
import { bendTo } from './liveEffects';
import { bendAt, XyFace } from './XyFace';

const STEP = 0.25;
const SPRING = { duration: 260, dampingRatio: 0.6 };

const STEPS = [
  { name: 'muffle', label: 'Muffle more', arrow: 'ArrowLeft', x: -STEP, y: 0 },
  { name: 'thin', label: 'Thin more', arrow: 'ArrowRight', x: STEP, y: 0 },
  { name: 'echo', label: 'Echo more', arrow: 'ArrowUp', x: 0, y: STEP },
  { name: 'dry', label: 'Echo less', arrow: 'ArrowDown', x: 0, y: -STEP },
];
const ACTIONS = [...STEPS.map(({ name, label }) => ({ name, label })), { name: 'activate', label: 'Let go' }];

function inWords({ x, y }: Bend): string {
  const amounts = Object.entries({ Muffle: -x, Thin: x, Echo: y }).filter(([, amount]) => amount > AT_REST);
  return amounts.map(([name, amount]) => `${name} ${inPercent(amount)}`).join(', ') || 'At rest';
}

const release = () => bendTo(NO_BEND);

/** Bends the sound under one thumb, and springs back. Arrows and a screen reader's actions move it in steps. */
export function XyPad() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [stepped, setStepped] = useState(NO_BEND);
  const [x, y] = [useSharedValue(0), useSharedValue(0)];

  function moveTo(place: Bend) {
    bendTo({ x: place.x, y: Math.max(0, place.y) });
    x.set(place.x);
    y.set(place.y);
  }

  function letGo() {
    release();
    setStepped(NO_BEND);
    x.set(withSpring(0, SPRING));
    y.set(withSpring(0, SPRING));
  }

  function step(by: Bend) {
    const place = { x: clamp(stepped.x + by.x, -1, 1), y: clamp(stepped.y + by.y, 0, 1) };
    setStepped(place);
    moveTo(place);
  }

  function onKeyDown(event: KeyDownEvent) {
    const { key } = event.nativeEvent;
    const by = STEPS.find(({ arrow }) => arrow === key);
    if (!by && key !== 'Enter' && key !== 'Escape') return;
    event.preventDefault();
    event.stopPropagation();
    if (by) step(by);
    else letGo();
  }

  function onAction({ nativeEvent }: AccessibilityActionEvent) {
    const by = STEPS.find(({ name }) => name === nativeEvent.actionName);
    if (by) step(by);
    else letGo();
  }

  const follow = (touch: { x: number; y: number }) => moveTo(bendAt(touch, size));
  const pan = usePanGesture({
    testID: 'XY pad',
    disableReanimated: true,
    minDistance: 0,
    onBegin: follow,
    onUpdate: follow,
    onFinalize: letGo,
  });
  // The other thumb can take the pad off the screen in mid-bend.
  useEffect(() => release, []);

  return (
    <Unguarded style={styles.pad}>
      {size.width > 0 && <XyFace size={size} x={x} y={y} />}
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="slider"
          accessibilityRole="button"
          tabIndex={0}
          aria-label="XY pad"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={50 + 50 * stepped.x}
          aria-valuetext={inWords(stepped)}
          accessibilityHint="Its actions muffle, thin and echo the sound. Activate to let go."
          accessibilityActions={ACTIONS}
          onAccessibilityAction={onAction}
          onKeyDown={onKeyDown}
          onBlur={() => stepped !== NO_BEND && letGo()}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
          style={styles.touch}
        />
      </GestureDetector>
    </Unguarded>
  );
}

const styles = StyleSheet.create({
  pad: {
    flex: 1,
    borderRadius: radius.button,
    backgroundColor: colors.well,
    overflow: 'hidden',
    userSelect: 'none',
  },
  touch: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.button,
    outlineOffset: -2,
    cursor: 'pointer',
  },
});
