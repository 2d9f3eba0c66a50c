import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo from 'lucide-react-native/icons/redo-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo from 'lucide-react-native/icons/undo-2';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { captionStyles } from '@/components/captionStyles';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors, isRoomy, space, TOUCH_TARGET } from '@/config/theme';
import { songBars, songDurationMs } from '@/services/core/remix/extent';
import { openSheet, toggleMixer, useStudio } from '../arrangement/studio';
import { barCount } from '../arrangement/words';
import { EditPadsButton } from '../pads/EditPadsButton';
import { MakeRecordingButton } from '../recordings/making/MakeRecordingButton';
import { jamSize } from '../remix/jamSize';
import { useRemix } from '../remix/currentRemix';
import { redo, undo, useOpenRemix } from '../remix/openRemix';
import { ViewSwitch, type StudioView } from './ViewSwitch';

export function StudioHeader({ view, onView }: { view: StudioView; onView: (view: StudioView) => void }) {
  const wide = isRoomy(useWindowDimensions());
  const mixing = useStudio((state) => state.sheet === 'mixer');
  const canUndo = useOpenRemix((state) => state.past.length > 0);
  const canRedo = useOpenRemix((state) => state.future.length > 0);
  return (
    <View style={styles.header}>
      <ViewSwitch shown={view} onChange={onView} wide={wide} />
      <RemixTitle />
      {wide && view === 'arrange' && <MakeRecordingButton />}
      <Button
        kind={mixing ? 'plain' : 'flat'}
        iconOnly={!wide}
        icon={SlidersHorizontal}
        label="Mixer"
        aria-expanded={mixing}
        onPress={toggleMixer}
      />
      <Button kind="flat" iconOnly icon={Undo} label="Undo" disabled={!canUndo} onPress={undo} />
      <Button kind="flat" iconOnly icon={Redo} label="Redo" disabled={!canRedo} onPress={redo} />
      {view === 'pads' ? (
        <EditPadsButton />
      ) : (
        <Button
          kind="flat"
          iconOnly={!wide}
          icon={Plus}
          label="Add loops"
          onPress={() => openSheet('addLoops')}
        />
      )}
    </View>
  );
}

/** Under this width the title has room for the song's length alone. */
const BARS_FIT_WIDTH = 380;

function RemixTitle() {
  const window = useWindowDimensions();
  const title = useRemix((remix) => remix.title);
  const bars = useRemix(songBars);
  const duration = formatDuration(useRemix(songDurationMs));
  const detail = useRemix(jamSize) ?? `${barCount(bars)} · ${duration}`;
  const narrow = !isRoomy(window);
  return (
    <View role="heading" aria-label={title} style={styles.fill}>
      <Pressable
        role="button"
        aria-label={`Rename ${title}, ${detail}`}
        onPress={() => openSheet('rename')}
        style={({ pressed }) => [
          captionStyles.caption,
          styles.caption,
          narrow && styles.tight,
          pressed && captionStyles.pressed,
        ]}
      >
        <View style={captionStyles.nameRow}>
          <Text
            variant="item"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[captionStyles.name, narrow && styles.smallName]}
          >
            {title}
          </Text>
          {!narrow && <Pencil size={13} color={colors.muted} style={captionStyles.glyph} aria-hidden />}
        </View>
        <Text variant="readout" color={colors.readout} numberOfLines={1} style={styles.detail}>
          {bars > 0 && window.width < BARS_FIT_WIDTH ? duration : detail}
        </Text>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  fill: { flex: 1 },
  caption: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: space.sm },
  tight: { minWidth: TOUCH_TARGET, paddingRight: 0 },
  smallName: { fontSize: 15, lineHeight: 19 },
  detail: { fontSize: 12, lineHeight: 16 },
});
