import { useRef, type ComponentRef } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';
import { guardPlaceOf } from './overlays/secondTaps';

/** For a press that puts something else under the finger: a double tap is one press, as with `Button`'s `once`. */
export function OncePressable({
  onPress,
  ...props
}: Omit<PressableProps, 'onPress'> & { onPress: () => void }) {
  const view = useRef<ComponentRef<typeof View>>(null);
  function press() {
    guardPlaceOf(view);
    onPress();
  }
  return <Pressable ref={view} onPress={press} {...props} />;
}
