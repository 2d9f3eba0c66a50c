import { useState, type ComponentProps } from 'react';
import { Platform, Pressable, type PressableStateCallbackType } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

/** A player may rest on the button and lift on the beat. */
export const LONGEST_PRESS_MS = 60_000;
const TAP_REACH = 24;

type Props = Omit<ComponentProps<typeof Pressable>, 'onPress'> & { onPress?: () => void };

/** React Native gives a press to one finger at a time, and to none while a gesture runs. A gesture sees them all. */
function TappedPressable({ onPress, style, ...props }: Props) {
  const [pressed, setPressed] = useState(false);
  const tap = useTapGesture({
    testID: props['aria-label'],
    disableReanimated: true,
    enabled: !props.disabled,
    maxDistance: TAP_REACH,
    maxDuration: LONGEST_PRESS_MS,
    onBegin: () => setPressed(true),
    onActivate: () => onPress?.(),
    onFinalize: () => setPressed(false),
  });
  return (
    <GestureDetector gesture={tap}>
      <Pressable
        {...props}
        style={typeof style === 'function' ? style({ pressed } as PressableStateCallbackType) : style}
        // Touches are the gesture's. What is left is a keyboard or a screen reader.
        onPress={(event) => !event?.nativeEvent.changedTouches?.length && onPress?.()}
      />
    </GestureDetector>
  );
}

/** Answers while another finger is down. In a browser every button does: see `pressWithSecondFinger`. */
export const AnyFingerPressable = Platform.OS === 'web' ? Pressable : TappedPressable;
