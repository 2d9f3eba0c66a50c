import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** For screen readers, where the label is a symbol. */
  spoken?: string;
}

interface Props<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A row of buttons of which one is down. */
export function Choices<Value>({ label, choices, value, onChange, style }: Props<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.row, style]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-label={choice.spoken ?? choice.label}
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.choice, pressed && styles.pressed, chosen && styles.chosen]}
          >
            <Text variant="legend" numberOfLines={1} color={chosen ? colors.ink : colors.muted}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.well, borderRadius: radius.button },
  choice: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.button },
  chosen: { backgroundColor: colors.text },
});
