import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Trophy from 'lucide-react-native/icons/trophy';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/Text';
import type { TabRoutes } from '@/config/routes';
import { colors, space, WIDE_WINDOW } from '@/config/theme';

export const TABS = {
  Library: { title: 'Library', Glyph: Disc3 },
  Studio: { title: 'Studio', Glyph: SlidersVertical },
  MyRemixes: { title: 'My Remixes', Glyph: ListMusic },
  Contest: { title: 'Contest', Glyph: Trophy },
} satisfies Record<keyof TabRoutes, unknown>;

const HEIGHT = 49;
/** VoiceOver does not announce the role of a tab. */
const ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The navigator's own bar renders three times as much at each change of tab. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" style={styles.row}>
        {state.routes.map(({ name }, index) => (
          <Tab
            key={name}
            name={name as keyof TabRoutes}
            selected={index === state.index}
            onOpen={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}

interface TabProps {
  name: keyof TabRoutes;
  selected: boolean;
  onOpen: (name: string) => void;
}

function Tab({ name, selected, onOpen }: TabProps) {
  const wide = useWindowDimensions().width >= WIDE_WINDOW;
  const { title, Glyph } = TABS[name];
  const color = selected ? colors.accent : colors.muted;
  return (
    <Pressable
      role={ROLE}
      aria-label={title}
      aria-selected={selected}
      onPress={() => onOpen(name)}
      style={({ pressed }) => [styles.tab, wide && styles.wide, pressed && styles.pressed]}
    >
      <Glyph size={22} color={color} aria-hidden />
      <Text variant="legend" color={color} allowFontScaling={false} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.well },
  row: { height: HEIGHT - 1, flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    userSelect: 'none',
    outlineOffset: -2,
  },
  wide: { flexDirection: 'row', gap: space.sm },
  pressed: { backgroundColor: colors.panel },
  title: { fontSize: 11, lineHeight: 14 },
});
