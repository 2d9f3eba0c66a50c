import Disc3 from 'lucide-react-native/icons/disc-3';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { takeTurnAfterDrawing } from '@/components/later/turns';
import { Page } from '@/components/Page';
import type { StackPageProps } from '@/config/routes';
import { isSideways, space, WIDE_WINDOW } from '@/config/theme';
import { trackById } from '@/features/catalogue/catalogue';
import { LoopsByPart } from '@/features/catalogue/LoopsByPart';
import { TRACK_GRID_WIDTH } from '@/features/catalogue/TrackGrid';
import { TrackHeading } from '@/features/catalogue/TrackHeading';
import { startJam } from '@/features/pads/padActions';
import { remixTrack, starterFor } from '@/features/remix/newRemix';
import { OfferedLoop } from '@/features/remix/OfferedLoop';
import { OpenRemixBar } from '@/features/remix/OpenRemixBar';
import { useWarmSound } from '@/features/runtime/useWarmSound';
import { useRemixSounding } from '@/features/studio/SoundBar';
import { returnToTab } from './returnToTab';

export function TrackDetailPage({ navigation, route }: StackPageProps<'TrackDetail'>) {
  const window = useWindowDimensions();
  // The page's layout then has a bar that names the remix and leads to it.
  const sounding = useRemixSounding();
  useWarmSound();
  const sideways = isSideways(window);
  const wide = window.width >= WIDE_WINDOW || sideways;

  const track = trackById(route.params.trackId);
  useEffect(() => track && takeTurnAfterDrawing(() => starterFor(track)), [track]);
  if (!track) {
    return (
      <Page title="Track" onBack={navigation.goBack}>
        <EmptyState
          icon={Disc3}
          title="This track is not here"
          message="Go back to the Library to pick another."
        />
      </Page>
    );
  }

  const openStudio = () => returnToTab(navigation, 'Studio');
  const remix = () => {
    remixTrack(track);
    openStudio();
  };
  const jam = () => {
    startJam(track);
    openStudio();
  };
  const heading = (
    <TrackHeading
      track={track}
      tall={wide && !sideways}
      action={
        <>
          <Button kind="primary" icon={LayoutGrid} label="Jam" once onPress={jam} style={styles.action} />
          <Button icon={WandSparkles} label="Remix this track" once onPress={remix} style={styles.action} />
        </>
      }
      hint="Jam to play its loops live on pads, or remix it as a whole song. Tap a loop to hear it."
    />
  );

  return (
    <Page title={track.title} onBack={navigation.goBack} maxWidth={TRACK_GRID_WIDTH}>
      <View style={styles.columns}>
        {wide && (
          <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
            {heading}
          </ScrollView>
        )}
        <LoopsByPart
          track={track}
          header={wide ? undefined : heading}
          renderLoop={(loop) => <OfferedLoop loop={loop} />}
        />
      </View>
      <OpenRemixBar
        loopIds={track.loops.map(({ id }) => id)}
        onOpenStudio={sounding ? undefined : openStudio}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: space.sm },
  columns: { flex: 1, flexDirection: 'row' },
  side: { flexGrow: 0, flexShrink: 0, width: 332 },
  sideContent: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
