import { useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, typeScale } from '@/config/theme';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string | null;
  hint?: string;
}

export function TextField({ label, error, hint, ...props }: Props) {
  const [focused, setFocused] = useState(false);
  const borderColor = error ? colors.record : focused ? colors.accent : colors.outline;
  const note = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="legend" color={colors.muted} aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { borderColor }]}
        {...props}
      />
      {note ? (
        <Text variant="small" role={error ? 'alert' : undefined} color={error ? colors.record : colors.muted}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    ...typeScale.body,
    minHeight: TOUCH_TARGET + 4,
    padding: space.md,
    color: colors.text,
    backgroundColor: colors.well,
    borderWidth: 1,
    borderRadius: radius.button,
    outlineWidth: 0,
  },
});
