import Square from 'lucide-react-native/icons/square';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Lamp } from '@/components/Lamp';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors, READING_WIDTH, space } from '@/config/theme';
import { useTakeSeconds } from '../recordings/useTakeSeconds';
import { useOpenRemix } from '../remix/openRemix';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';
import { MasterMeter } from '../transport/MasterMeter';
import { useTaste } from '../transport/taste';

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
        <View style={styles.words}>
          <Lamp
            color={recording ? colors.record : colors.readout}
            label={recording ? `${doing} ${formatDuration(seconds * 1000)}` : doing}
          />
          <Text variant="item" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        </View>
        <Button once label="Open Studio" onPress={onOpenStudio} />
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
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1 },
});
