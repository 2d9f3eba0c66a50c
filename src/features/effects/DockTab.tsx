import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';

interface Props {
  name: string;
  shortName: string;
  /** Lights the tab's lamp. */
  on: boolean;
  selected: boolean;
  onSelect: () => void;
}

export function DockTab({ name, shortName, on, selected, onSelect }: Props) {
  // A press is never seen while another finger is down, as on Hold. It stays for keyboards and screen readers.
  const touch = useTapGesture({ disableReanimated: true, onBegin: onSelect });
  return (
    <GestureDetector gesture={touch}>
      <Pressable
        role="tab"
        aria-label={`${name}, ${on ? 'on' : 'off'}`}
        aria-selected={selected}
        onPress={onSelect}
        style={[styles.tab, selected && styles.selected]}
      >
        <View style={[styles.lamp, selected && styles.recessed, on && styles.lit]} />
        <Text
          variant="legend"
          numberOfLines={1}
          maxFontSizeMultiplier={1.15}
          color={selected ? colors.text : colors.muted}
        >
          {shortName}
        </Text>
      </Pressable>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.button,
    userSelect: 'none',
  },
  selected: { backgroundColor: colors.button },
  lamp: { width: 18, height: 4, borderRadius: 1, backgroundColor: colors.buttonPressed },
  recessed: { backgroundColor: colors.well },
  lit: { backgroundColor: colors.accent },
});
