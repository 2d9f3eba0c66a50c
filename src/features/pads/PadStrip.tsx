import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { loopIdsOf, sectionSpans, songBars } from '@/services/core/remix/extent';
import { keepJam } from '../recordings/openAsRemix';
import { useRemix } from '../remix/currentRemix';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';
import { useLiveLanes } from '../transport/liveLanes';
import { Blink } from './Blink';
import { usePadEditing } from './padActions';

/** The row over the pads: the song's sections or a word of help, and the one thing that can be done next. */
export function PadStrip() {
  const remix = useRemix((open) => open);
  const sections = useMemo(
    () => sectionSpans(remix).filter(({ startBar, endBar }) => endBar > startBar),
    [remix],
  );
  const editing = usePadEditing((pads) => pads.editing);
  const stopped = useSound((sound) => sound.transport === 'stopped');
  const keepable = useSound((sound) => sound.jammed && sound.take === 'none') && stopped;
  const returnable = useLiveLanes(({ lanes }) => lanes.some((lane) => lane.takenOver)) && songBars(remix) > 0;

  function hint(): string {
    if (editing) return 'Choose a pad to swap, move or remove.';
    if (loopIdsOf(remix).size === 0) return 'Tap an empty pad to add a loop.';
    if (keepable) return 'Liked it?';
    if (returnable) return 'You are playing live.';
    return stopped ? 'Tap a pad to start the music.' : 'Tap a pad. It joins on the next bar.';
  }

  return (
    <View style={styles.strip}>
      {sections.length > 0 && !editing ? (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
          {sections.map(({ id, name, startBar, endBar }) => (
            <SectionChip key={id} name={name || `Bar ${startBar + 1}`} startBar={startBar} endBar={endBar} />
          ))}
        </ScrollView>
      ) : (
        <Text
          variant="small"
          color={colors.muted}
          numberOfLines={2}
          maxFontSizeMultiplier={1.15}
          style={styles.hint}
        >
          {hint()}
        </Text>
      )}
      {keepable && !editing && (
        <Button once icon={BookmarkPlus} label="Keep that jam" onPress={keepJam} style={styles.button} />
      )}
      {returnable && <BackToSong />}
    </View>
  );
}

function BackToSong() {
  const returning = useLiveLanes(({ lanes }) => lanes.some(({ queued }) => queued === 'song'));
  return (
    <View>
      <Button
        icon={CornerUpLeft}
        label="Back to song"
        anyFinger
        onPress={() => services().audio.backToSong()}
        style={styles.button}
      />
      {returning && <Blink style={styles.waiting} />}
    </View>
  );
}

function SectionChip({ name, startBar, endBar }: { name: string; startBar: number; endBar: number }) {
  const current = useLiveLanes(({ bar }) => startBar <= bar && bar < endBar);
  const queued = useLiveLanes(({ jumpBar }) => jumpBar === startBar);
  return (
    <View>
      <Button
        kind="flat"
        anyFinger
        label={name}
        aria-label={`Jump to ${name}${queued ? ', on the next bar' : current ? ', current section' : ''}`}
        onPress={() => services().audio.jumpTo(startBar)}
        style={[styles.button, styles.chip, current && styles.current]}
      />
      {queued && <Blink style={styles.waiting} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flex: 1,
    paddingTop: space.xs,
    paddingHorizontal: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  chips: { gap: space.xs },
  hint: { flex: 1, paddingLeft: space.xs },
  button: { paddingHorizontal: space.md, gap: space.xs + 2 },
  chip: {
    maxWidth: 160,
    height: TOUCH_TARGET,
    borderBottomWidth: 3,
    borderBottomColor: colors.lip,
    backgroundColor: colors.panel,
  },
  current: { borderBottomColor: colors.readout, backgroundColor: colors.buttonPressed },
  waiting: { borderRadius: radius.button, borderWidth: 2, borderColor: colors.readout },
});
