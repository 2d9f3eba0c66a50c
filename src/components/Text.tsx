import { Text as NativeText, type TextProps } from 'react-native';
import { colors, typeScale } from '@/config/theme';

interface Props extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
}

// Legends and readouts sit on controls of a fixed size, so they grow less than prose does.
const CONTROL_FONT_SCALE = 1.3;

export function Text({ variant = 'body', color = colors.text, style, ...props }: Props) {
  const onControl = variant === 'legend' || variant === 'readout';
  return (
    <NativeText
      maxFontSizeMultiplier={onControl ? CONTROL_FONT_SCALE : 2}
      style={[typeScale[variant], { color }, style]}
      {...props}
    />
  );
}
