// React Native watches the keyboard on the app's own window only, and on Android a sheet is another window.
import type { ComponentRef } from 'react';
import { TextInput, type ScrollView } from 'react-native';

export {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
} from 'react-native-keyboard-controller';

/** Leaves the field's label in view too. */
const ROOM_ABOVE = 32;

/** For a scroller that the keyboard has just made shorter. */
export function revealFocusedField(scroller: ComponentRef<typeof ScrollView> | null): void {
  const content = scroller?.getInnerViewRef();
  if (!content) return;
  TextInput.State.currentlyFocusedInput()?.measureLayout(content, (_x, y) =>
    scroller?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
  );
}
