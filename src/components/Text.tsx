import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeScale } from '@/config/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
}

// Legends and readouts sit on controls of a fixed size, and page headings are large already.
const GROWS_LESS = new Set(['legend', 'readout', 'display']);

export function Text({ variant = 'body', color = colors.text, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={GROWS_LESS.has(variant) ? 1.3 : 2}
      style={[typeScale[variant], { color }, style]}
      {...props}
    />
  );
}
