import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { colors, fonts } from '@/config/theme';

interface Props {
  text: DerivedValue<string>;
  /** Give it a font size, a width and a height: the text changes without a new layout. */
  style: StyleProp<TextStyle>;
}

// A text input is the one native view whose words are a property that Reanimated can set.
const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Nobody reads figures faster than this, and each change has the text shaped and painted anew. */
const PAUSE_MS = 80;

/** Follows `text` at once when it was at rest, and otherwise after each pause. */
function usePaced(text: DerivedValue<string>): DerivedValue<string> {
  const paced = useSharedValue(() => text.get());
  const pausing = useSharedValue(false);
  useAnimatedReaction(
    () => (pausing.get() ? null : text.get()),
    (next) => {
      if (next === null || next === paced.get()) return;
      paced.set(next);
      pausing.set(true);
      setTimeout(() => pausing.set(false), PAUSE_MS);
    },
  );
  return paced;
}

/** Figures that change without a React render. Screen readers skip it, so its control must speak the value. */
export function LiveReadout({ text, style }: Props) {
  const shown = usePaced(text);
  const animatedProps = useAnimatedProps(
    () => ({ text: shown.get(), defaultValue: shown.get() }) as TextInputProps,
  );
  return (
    <View aria-hidden style={styles.untouchable}>
      <AnimatedInput
        readOnly
        tabIndex={-1}
        maxFontSizeMultiplier={1.2}
        animatedProps={animatedProps}
        style={[styles.text, style]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  // No line height: iOS would push an input's text down by it.
  text: { fontFamily: fonts.readout, color: colors.readout, padding: 0, includeFontPadding: false },
});
