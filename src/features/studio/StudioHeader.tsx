import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Redo from 'lucide-react-native/icons/redo-2';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Undo from 'lucide-react-native/icons/undo-2';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import type { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { counted } from '@/config/counted';
import { formatDuration } from '@/config/formatDuration';
import { colors, isRoomy, radius, space, TOUCH_TARGET } from '@/config/theme';
import { loopIdsOf, songBars, songDurationMs } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { ClipActionButton } from '../arrangement/ClipActionButton';
import { openSheet, useRemix, useSelectedClip, useStudio } from '../arrangement/studio';
import { barCount, barsInWords, clipName, entryOf, rangeOf } from '../arrangement/words';
import { PARTS } from '../catalogue/parts';
import { EditPadsButton } from '../pads/EditPadsButton';
import { redo, undo, useOpenRemix } from '../remix/openRemix';
import { ViewSwitch, type StudioView } from './ViewSwitch';

/** On a phone, the selected clip and its keys take the place of the title and the mixer's key, so that the grid loses no height. */
export function StudioHeader({ view, onView }: { view: StudioView; onView: (view: StudioView) => void }) {
  const wide = isRoomy(useWindowDimensions());
  const clip = useSelectedClip()?.clip;
  const canUndo = useOpenRemix((state) => state.past.length > 0);
  const canRedo = useOpenRemix((state) => state.future.length > 0);
  return (
    <View style={styles.header}>
      {(wide || !clip) && <ViewSwitch shown={view} onChange={onView} wide={wide} />}
      {(wide || !clip) && <RemixTitle />}
      {clip && <ClipButtons clip={clip} wide={wide} />}
      {(wide || !clip) && (
        <Button
          kind="flat"
          iconOnly={!wide}
          icon={SlidersHorizontal}
          label="Mixer"
          onPress={() => openSheet('mixer')}
        />
      )}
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
  const loops = useRemix((remix) => loopIdsOf(remix).size);
  // A jam has no length, only loops.
  const detail = bars === 0 && loops > 0 ? counted(loops, 'loop') : `${barCount(bars)} · ${duration}`;
  const narrow = !isRoomy(window);
  return (
    <View role="heading" aria-label={title} style={styles.fill}>
      <Pressable
        role="button"
        aria-label={`Rename ${title}, ${detail}`}
        onPress={() => openSheet('rename')}
        style={({ pressed }) => [styles.caption, narrow && styles.tight, pressed && styles.pressed]}
      >
        <View style={styles.nameRow}>
          <Text
            variant="item"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={[styles.name, narrow && styles.smallName]}
          >
            {title}
          </Text>
          {!narrow && <Pencil size={13} color={colors.muted} style={styles.glyph} aria-hidden />}
        </View>
        <Text variant="readout" color={colors.readout} numberOfLines={1} style={styles.detail}>
          {bars > 0 && window.width < BARS_FIT_WIDTH ? duration : detail}
        </Text>
      </Pressable>
    </View>
  );
}

function ClipButtons({ clip, wide }: { clip: Clip; wide: boolean }) {
  const armed = useStudio((state) => state.armed);
  const partType = entryOf(clip)?.loop.partType;
  return (
    <View style={[styles.clipButtons, !wide && styles.fill]}>
      <View aria-live="polite" style={wide ? styles.clipCaption : styles.fill}>
        <Caption
          name={clipName(clip)}
          color={armed ? colors.record : partType && PARTS[partType].color}
          icon={ChevronDown}
          detail={armed ? 'Lift to delete' : barsInWords(rangeOf(clip), '-')}
          verb="Edit"
          onPress={() => openSheet('clip')}
        />
      </View>
      <ClipActionButton action="duplicate" clip={clip} kind="flat" iconOnly={!wide} />
      <ClipActionButton action="delete" clip={clip} kind="flat" iconOnly={!wide} />
    </View>
  );
}

interface CaptionProps {
  name: string;
  detail: string;
  /** What a press does, for screen readers. */
  verb: string;
  icon: Icon;
  color?: string;
  onPress: () => void;
}

function Caption({ name, detail, verb, icon: Glyph, color, onPress }: CaptionProps) {
  return (
    <Pressable
      role="button"
      aria-label={`${verb} ${name}, ${detail}`}
      onPress={onPress}
      style={({ pressed }) => [styles.caption, pressed && styles.pressed]}
    >
      <View style={styles.nameRow}>
        <Text variant="item" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {name}
        </Text>
        <Glyph size={13} color={colors.muted} style={styles.glyph} aria-hidden />
      </View>
      <Text variant="readout" color={colors.readout} numberOfLines={1} style={styles.detail}>
        {detail}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  fill: { flex: 1 },
  clipButtons: { flexDirection: 'row', alignItems: 'center' },
  clipCaption: { maxWidth: 240 },
  caption: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.buttonPressed },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  glyph: { flexShrink: 0 },
  tight: { minWidth: TOUCH_TARGET, paddingRight: 0 },
  smallName: { fontSize: 15, lineHeight: 19 },
  detail: { fontSize: 12, lineHeight: 16 },
});
