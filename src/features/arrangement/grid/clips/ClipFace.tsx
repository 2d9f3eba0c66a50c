import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { clamp } from '@/config/clamp';
import { colors, space } from '@/config/theme';
import type { Block } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { Cover } from '../../../catalogue/Cover';
import { clipColor, clipName, entryOf } from '../../words';
import { NARROWEST_TARGET } from '../GridItem';
import { viewport } from '../viewport/viewport';

export const CLIP_RADIUS = 4;
export const NAME_HEIGHT = 20;

const COVER_SIZE = 14;
const NARROWEST = { cover: NARROWEST_TARGET, name: 44 };
/** A narrower clip is soon scrolled past. */
const STICKY_FROM_WIDTH = 160;

/** A caption is `coming` in the grid's first frame. */
export type Caption = 'coming' | 'none' | 'cover' | 'name' | 'stickyName';

/** What fits on a clip. Clips are given this and not the zoom, so that zooming renders only those that change. */
export function captionFor({ bars }: Block, zoomLevel: number): Caption {
  const leastWidth = bars * zoomLevel;
  if (leastWidth < NARROWEST.name) return leastWidth < NARROWEST.cover ? 'none' : 'cover';
  return leastWidth < STICKY_FROM_WIDTH ? 'name' : 'stickyName';
}

/** A clip is a tint of its part's colour, through which its light shows. */
export const faceOf = (clip: Clip, audible: boolean): StyleProp<ViewStyle> => [
  styles.face,
  entryOf(clip)
    ? { backgroundColor: audible ? `${clipColor(clip)}3C` : `${colors.outline}28` }
    : styles.missing,
];

/** A clip's cover and name. It is no component, so that a clip with no caption mounts nothing for it. */
export function labelOf(clip: Clip, audible: boolean, caption: Caption): ReactNode {
  if (caption === 'none' || caption === 'coming') return null;
  const entry = entryOf(clip);
  const label = (
    <View aria-hidden style={styles.label}>
      {entry ? (
        <Cover track={entry.track} size={COVER_SIZE} />
      ) : (
        <TriangleAlert size={12} color={colors.record} />
      )}
      {caption !== 'cover' && (
        <Text
          variant="item"
          color={entry && audible ? colors.text : colors.muted}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={styles.name}
        >
          {entry ? (entry.loop.label ?? entry.loop.name) : `Missing: ${clipName(clip)}`}
        </Text>
      )}
    </View>
  );
  return caption === 'stickyName' ? <Sticky block={clip}>{label}</Sticky> : label;
}

/** Keeps what it holds at the view's left edge once the block's start has passed it. */
function Sticky({ block: { startBar, bars }, children }: { block: Block; children: ReactNode }) {
  const { scrollX, barWidth } = viewport();
  const kept = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollX.get() - startBar * barWidth.get(), 0, bars * barWidth.get()) }],
  }));
  return (
    <View style={styles.cropped}>
      <Animated.View style={kept}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { borderRadius: CLIP_RADIUS + 1, borderWidth: 1, borderColor: colors.well },
  cropped: { overflow: 'hidden' },
  missing: { borderStyle: 'dashed', borderColor: colors.record, backgroundColor: colors.panel },
  label: {
    height: NAME_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs - 1,
    paddingLeft: space.xs - 1,
  },
  name: { flexShrink: 1, fontSize: 12, lineHeight: 14 },
});
