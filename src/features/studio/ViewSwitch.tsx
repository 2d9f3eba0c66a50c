import ChartGantt from 'lucide-react-native/icons/chart-no-axes-gantt';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';

const VIEWS = [
  { view: 'pads', label: 'Pads', Glyph: LayoutGrid },
  { view: 'arrange', label: 'Arrange', Glyph: ChartGantt },
] as const;

export type StudioView = (typeof VIEWS)[number]['view'];

interface Props {
  shown: StudioView;
  onChange: (view: StudioView) => void;
  wide: boolean;
}

export function ViewSwitch({ shown, onChange, wide }: Props) {
  return (
    <View role="radiogroup" aria-label="View" style={styles.row}>
      <View style={styles.slot} />
      {VIEWS.map(({ view, label, Glyph }) => {
        const chosen = view === shown;
        const ink = chosen ? colors.ink : colors.muted;
        return (
          <Pressable
            key={view}
            role="radio"
            aria-label={label}
            aria-checked={chosen}
            onPress={() => onChange(view)}
            style={styles.target}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.cap,
                  wide && styles.wideCap,
                  pressed && styles.pressed,
                  chosen && styles.chosen,
                ]}
              >
                <Glyph size={16} color={ink} aria-hidden />
                <Text variant="legend" color={ink} maxFontSizeMultiplier={1.1} style={!wide && styles.small}>
                  {label}
                </Text>
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  slot: {
    position: 'absolute',
    inset: 0,
    marginVertical: INSET,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  target: {
    minWidth: TOUCH_TARGET,
    height: TOUCH_TARGET,
    paddingVertical: INSET,
    userSelect: 'none',
    outlineOffset: -2,
  },
  cap: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
  },
  wideCap: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg },
  pressed: { backgroundColor: colors.button },
  chosen: { backgroundColor: colors.text },
  small: { fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
});
