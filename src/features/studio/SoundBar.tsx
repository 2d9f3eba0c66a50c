import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import { Pressable, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Lamp } from '@/components/Lamp';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors, radius, READING_WIDTH, space, TOUCH_TARGET } from '@/config/theme';
import { useTakeSeconds } from '../recordings/RecordButton';
import { useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';
import { useTaste } from '../transport/taste';
import { MasterMeter } from '../transport/TransportDisplay';

/** The open remix plays or records. A taste of a track does not count: its own button shows it. */
export function useRemixSounding(): boolean {
  const tasting = useTaste(({ taste }) => taste !== null);
  return useSound((sound) => sound.transport !== 'stopped') && !tasting;
}

/** Keeps what the Studio is doing in sight on other pages, with Stop and the way back. */
export function SoundBar({ onOpenStudio }: { onOpenStudio: () => void }) {
  const title = useOpenRemix((state) => state.remix?.title);
  const recording = useSound((sound) => sound.take !== 'none');
  const seconds = useTakeSeconds(recording);
  const doing = recording ? 'Recording' : 'Playing';
  return (
    <View role="region" aria-label={doing} style={styles.bar}>
      <View style={styles.row}>
        <Button
          iconOnly
          solidIcon
          kind={recording ? 'danger' : 'plain'}
          icon={Square}
          label="Stop"
          unguarded
          onPress={() => services().audio.stop()}
        />
        <Pressable
          role="button"
          aria-label={`${doing} ${title}. Back to the Studio`}
          onPress={onOpenStudio}
          style={({ pressed }) => [styles.way, pressed && styles.pressed]}
        >
          <View style={styles.words}>
            <Lamp
              color={recording ? colors.record : colors.readout}
              label={recording ? `${doing} ${formatDuration(seconds * 1000)}` : doing}
            />
            <Text variant="item" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {title}
            </Text>
          </View>
          <Text variant="legend" color={colors.muted}>
            To the Studio
          </Text>
          <ChevronRight size={18} color={colors.muted} aria-hidden />
        </Pressable>
      </View>
      <MasterMeter />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.panel,
  },
  row: {
    width: '100%',
    maxWidth: READING_WIDTH,
    flexDirection: 'row',
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  way: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
  pressed: { backgroundColor: colors.buttonPressed },
  words: { flex: 1 },
});
