import Play from 'lucide-react-native/icons/play';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { APP_SCHEME, hasPhoneApp } from '@/config/publisher';
import { colors, radius, space } from '@/config/theme';
import { songBars, songDurationMs } from '@/services/core/remix/extent';
import type { Remix } from '@/services/core/remix/schema';
import { noticeFailure } from '../accounts/failureMessage';
import { tracksInRemix } from '../catalogue/catalogue';
import { Cover } from '../catalogue/Cover';
import { takeCredit } from '../recordings/takeCredit';
import { RemixPicture } from '../remix/saved/RemixThumbnail';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';
import { playheadBar } from '../transport/liveValues';
import { togglePlay } from '../transport/togglePlay';
import { describeMissing } from './receivedRemix';

const MOST_COVERS = 4;
const LARGEST_COVER = 280;
const COVER_SHARE_OF_HEIGHT = 0.3;

function Covers({ remix }: { remix: Remix }) {
  const { width, height } = useWindowDimensions();
  const tracks = tracksInRemix(remix).slice(0, MOST_COVERS);
  const size = Math.min(LARGEST_COVER, height * COVER_SHARE_OF_HEIGHT);
  // They overlap like sleeves in a crate when there is no room side by side.
  const step = Math.min(
    size + space.sm,
    (Math.min(width, 2 * LARGEST_COVER) - 2 * space.lg - size) / (tracks.length - 1),
  );
  return (
    <View role="img" aria-label={`From ${tracks.map(({ title }) => title).join(', ')}`} style={styles.covers}>
      {tracks.map((track, index) => (
        <View key={track.id} style={index > 0 && { marginLeft: step - size, zIndex: -index }}>
          <Cover track={track} size={size} />
        </View>
      ))}
    </View>
  );
}

function Song({ remix }: { remix: Remix }) {
  const bars = Math.max(1, songBars(remix));
  const played = useAnimatedStyle(() => ({ left: `${Math.min(100, (100 * playheadBar.get()) / bars)}%` }));
  return (
    <View style={styles.well}>
      <View style={styles.song}>
        <RemixPicture remix={remix} />
        <Animated.View style={[styles.playhead, played]} />
      </View>
    </View>
  );
}

/** What a friend sees of a remix that they were sent. */
export function VisitedRemix({ remix, text, onRemix }: { remix: Remix; text: string; onRemix: () => void }) {
  const transport = useSound((sound) => sound.transport);
  const stopped = transport === 'stopped';
  const missing = describeMissing(remix);
  const openInPhoneApp = () => services().online.links.open(`${APP_SCHEME}://#${text}`).catch(noticeFailure);
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <Covers remix={remix} />
        <View style={styles.words}>
          <Text role="heading" aria-level={2} variant="display" style={styles.centred}>
            {remix.title}
          </Text>
          <Text variant="readout" color={colors.readout} style={styles.centred}>
            {`${formatDuration(songDurationMs(remix))} · ${remix.bpm} BPM`}
          </Text>
          <Text variant="small" color={colors.muted} style={styles.centred}>
            {takeCredit().line}
          </Text>
        </View>
        <Song remix={remix} />
        {missing && <Banner message={missing} />}
        {Platform.OS === 'web' && hasPhoneApp && (
          <Button kind="flat" icon={Smartphone} label="Open in the app" onPress={openInPhoneApp} />
        )}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          unguarded
          solidIcon
          kind={stopped ? 'primary' : 'plain'}
          icon={stopped ? Play : Square}
          label={stopped ? 'Play' : 'Stop'}
          busy={transport === 'starting'}
          onPress={togglePlay}
          style={styles.button}
        />
        <Button
          once
          kind={stopped ? 'plain' : 'primary'}
          icon={SlidersVertical}
          label="Remix it"
          onPress={onRemix}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: space.lg, gap: space.lg },
  covers: { flexDirection: 'row', justifyContent: 'center' },
  words: { gap: space.xs },
  centred: { textAlign: 'center' },
  well: { padding: space.sm, borderRadius: radius.panel, backgroundColor: colors.well },
  song: { height: 96 },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
  buttons: { flexDirection: 'row', gap: space.sm, padding: space.lg, paddingTop: space.sm },
  button: { flex: 1, minHeight: 56 },
});
