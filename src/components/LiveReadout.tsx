import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type TextStyle,
} from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { colors, fonts } from '@/config/theme';

interface Props {
  text: DerivedValue<string>;
  /** Give it a font size, a width and a height: the text changes without a new layout. */
  style: StyleProp<TextStyle>;
}

// A text input is the one native view whose words are a property that Reanimated can set.
const AnimatedInput = Animated.createAnimatedComponent(TextInput);

/** Figures that change without a React render. Screen readers skip it, so its control must speak the value. */
export function LiveReadout({ text, style }: Props) {
  const animatedProps = useAnimatedProps(
    () => ({ text: text.get(), defaultValue: text.get() }) as TextInputProps,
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
