import { useIsFocused } from '@react-navigation/native';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { TabPageProps } from '@/config/routes';
import { colors, space } from '@/config/theme';
import { Arrangement } from '@/features/arrangement/Arrangement';
import { EffectsDock } from '@/features/effects/EffectsDock';
import { useDockMotion } from '@/features/motion/useDockMotion';
import { RecordButton } from '@/features/recordings/RecordButton';
import { startNewRemix } from '@/features/remix/newRemix';
import { useOpenRemix } from '@/features/remix/openRemix';
import { TransportBar } from '@/features/transport/TransportBar';

/** From this height the deck can breathe without costing the grid a lane. */
const TALL_WINDOW = 760;

export function StudioPage({ navigation }: TabPageProps<'Studio'>) {
  const { top } = useSafeAreaInsets();
  const hasRemix = useOpenRemix((state) => state.remix !== null);

  if (!hasRemix) {
    return (
      <Page title="Studio">
        <EmptyState
          icon={SlidersVertical}
          title="No remix open"
          message="Pick a track in the Library and have it laid out for you, or start with empty lanes."
        >
          <Button kind="primary" label="Pick a track" onPress={() => navigation.navigate('Library')} />
          <Button label="New remix" onPress={() => startNewRemix()} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <View role="main" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.arrangement}>
        <Arrangement />
      </View>
      <Deck />
    </View>
  );
}

/** What stays under the thumbs. */
function Deck() {
  const tall = useWindowDimensions().height >= TALL_WINDOW;
  const motion = useDockMotion(useIsFocused());
  return (
    <View style={[styles.deck, tall && styles.roomy]}>
      <TransportBar recordButton={<RecordButton />} />
      <EffectsDock motion={motion} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Two thumbs at play must not be taken by a browser for a pinch.
  page: { flex: 1, backgroundColor: colors.ground, touchAction: 'pan-x pan-y' },
  arrangement: { flex: 1 },
  deck: {
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.panel,
  },
  roomy: { gap: space.sm, paddingVertical: space.md },
});
