import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type KeyDownEvent, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  PointerType,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue, type DerivedValue } from 'react-native-reanimated';
import { colors, radius, TOUCH_TARGET } from '@/config/theme';
import { LiveReadout } from './LiveReadout';
import { stepped, travelOf, valueAt, type SliderScale } from './sliderScale';
import { CAP_WIDTH, SliderTrack } from './SliderTrack';
import { Text } from './Text';
import { useSpokenValue } from './useSpokenValue';

/** `gesture` is one object for the whole of a drag or of a held key. */
type Listener = (value: number, gesture: object) => void;

interface Props {
  /** For screen readers. */
  label: string;
  scale: SliderScale;
  /** A shared value moves the slider without a React render. */
  value: number | DerivedValue<number>;
  /** The value in words. With a `legend`, it must be a worklet. */
  format: (value: number) => string;
  /** Shown above the slot, with the value opposite. */
  legend?: string;
  onChange?: Listener;
  /** The finger has lifted, or a key has made its step. */
  onRelease?: Listener;
  /** Follows a finger from the moment it lands. Only for a slider that is in nothing that scrolls. */
  instant?: boolean;
  color?: string;
  /** Drawn in place of the slot and cap. `travel` runs from 0 to 1. */
  renderTrack?: (travel: DerivedValue<number>, width: DerivedValue<number>) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

const PRESSES: Record<string, number | undefined> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A touch shows within this many points whether it is sliding or scrolling. */
const SLOP = 8;

/** A fader. Each has a gesture of its own, so several can be played at once. */
export function Slider({
  label,
  scale,
  value,
  format,
  legend,
  onChange,
  onRelease,
  instant = false,
  color = colors.accent,
  renderTrack,
  style,
}: Props) {
  const width = useSharedValue(0);
  const underFinger = useSharedValue<number | null>(null);
  const shown = useDerivedValue(() => underFinger.get() ?? (typeof value === 'number' ? value : value.get()));
  const travel = useDerivedValue(() => travelOf(shown.get(), scale));
  const spoken = useSpokenValue(shown, typeof value === 'number' ? value : scale.min);
  const drag = useRef({ gesture: {}, gripX: 0, span: 1, value: 0, moved: false });

  function moveTo(x: number) {
    const { gesture, gripX, span, value: before } = drag.current;
    const next = valueAt((x - gripX) / span, scale);
    if (next === before) return;
    Object.assign(drag.current, { value: next, moved: true });
    underFinger.set(next);
    onChange?.(next, gesture);
  }

  function letGo() {
    const { moved, value: last, gesture } = drag.current;
    if (!moved) return;
    drag.current.moved = false;
    onRelease?.(last, gesture);
    underFinger.set(null);
  }

  // For browsers. Given to the detector, it is lost whenever a gesture is configured again.
  const touchAction = instant ? 'none' : 'pan-y';
  const pan = usePanGesture({
    testID: label,
    // The listeners need React's thread anyway, and so the cap never runs ahead of the sound.
    disableReanimated: true,
    // @ts-expect-error The library reads it here, though its types do not say so.
    touchAction,
    minDistance: instant ? 0 : undefined,
    activeOffsetX: instant ? undefined : [-SLOP / 2, SLOP / 2],
    failOffsetY: instant ? undefined : [-SLOP, SLOP],
    onBegin: ({ x }) => {
      const span = Math.max(1, width.get() - CAP_WIDTH);
      const fromCap = x - travel.get() * span;
      // A finger on the cap takes it as it lies. Anywhere else, the cap comes to the finger.
      const onCap = Math.abs(fromCap - CAP_WIDTH / 2) <= TOUCH_TARGET / 2;
      drag.current = {
        gesture: {},
        gripX: onCap ? fromCap : CAP_WIDTH / 2,
        span,
        value: shown.get(),
        moved: false,
      };
      if (instant && !onCap) moveTo(x);
    },
    onActivate: ({ x }) => moveTo(x),
    onUpdate: ({ x }) => moveTo(x),
    onFinalize: letGo,
  });

  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: SLOP,
    // @ts-expect-error The library reads it here, though its types do not say so.
    touchAction,
    onActivate: ({ x, pointerType }) => {
      if (pointerType !== PointerType.KEY) moveTo(x);
      letGo();
    },
  });
  // Left out of an instant slider, and not disabled: that would let a browser take the drag for a scroll.
  const touches = useCompetingGestures(pan, tap);

  // The other thumb can take this slider off the screen in mid-drag.
  const onUnmount = useEffectEvent(letGo);
  useEffect(() => () => onUnmount(), []);

  function step(presses: number, repeated = false) {
    if (!repeated) drag.current.gesture = {};
    const next = stepped(typeof value === 'number' ? value : value.get(), presses, scale);
    onChange?.(next, drag.current.gesture);
    onRelease?.(next, drag.current.gesture);
  }

  function onKeyDown(event: KeyDownEvent) {
    const presses = PRESSES[event.nativeEvent.key];
    if (presses === undefined) return;
    event.preventDefault();
    event.stopPropagation();
    step(presses, event.nativeEvent.repeat);
  }

  return (
    <View style={[styles.slider, style]}>
      {legend !== undefined && <Caption legend={legend} value={shown} format={format} />}
      {renderTrack?.(travel, width) ?? (
        <SliderTrack travel={travel} width={width} color={color} stops={scale.stops} />
      )}
      <GestureDetector gesture={instant ? pan : touches}>
        <View
          accessible
          role="slider"
          accessibilityRole="adjustable"
          tabIndex={0}
          aria-label={label}
          // Phones take only whole numbers here, so the travel goes as a percentage beside the words.
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * travelOf(spoken, scale))}
          aria-valuetext={format(spoken)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName === 'increment' ? 1 : -1)}
          onKeyDown={onKeyDown}
          onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}
          style={styles.touch}
        />
      </GestureDetector>
    </View>
  );
}

function Caption({
  legend,
  value,
  format,
}: Pick<Props, 'legend' | 'format'> & { value: DerivedValue<number> }) {
  const text = useDerivedValue(() => format(value.get()));
  return (
    <View aria-hidden style={styles.caption}>
      <Text variant="legend" color={colors.muted} numberOfLines={1} style={styles.legend}>
        {legend}
      </Text>
      <LiveReadout text={text} style={styles.readout} />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { minHeight: TOUCH_TARGET, justifyContent: 'center', userSelect: 'none' },
  touch: { position: 'absolute', inset: 0, borderRadius: radius.button, outlineOffset: 2, cursor: 'pointer' },
  caption: { height: 18, justifyContent: 'center' },
  legend: { position: 'absolute', fontSize: 12 },
  readout: { width: '100%', height: 20, fontSize: 14, textAlign: 'right' },
});
