import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import type { TabPageProps } from '@/config/routes';
import { colors } from '@/config/theme';
import { Arrangement } from '@/features/arrangement/Arrangement';
import { startNewRemix } from '@/features/remix/newRemix';
import { useOpenRemix } from '@/features/remix/openRemix';

export function StudioPage({ navigation }: TabPageProps<'Studio'>) {
  const { top } = useSafeAreaInsets();
  const hasRemix = useOpenRemix((state) => state.remix !== null);

  if (!hasRemix) {
    return (
      <Page title="Studio">
        <EmptyState
          icon={SlidersVertical}
          title="No remix open"
          message="Start with empty lanes, or pick a track in the Library and have it laid out for you."
        >
          <Button kind="primary" label="New remix" onPress={() => startNewRemix()} />
          <Button label="Pick a track" onPress={() => navigation.navigate('Library')} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <View role="main" style={[styles.page, { paddingTop: top }]}>
      <View style={styles.arrangement}>
        <Arrangement />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.ground },
  arrangement: { flex: 1 },
});
