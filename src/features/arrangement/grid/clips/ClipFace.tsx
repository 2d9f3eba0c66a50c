import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { clamp } from '@/config/clamp';
import { colors, space } from '@/config/theme';
import { repeatsOf } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { PARTS } from '../../../catalogue/parts';
import { clipName, entryOf } from '../../words';
import { viewport } from '../viewport/viewport';

export const CLIP_RADIUS = 4;
export const NAME_HEIGHT = 17;

const NARROWEST = { named: 24, withIcon: 96 };
const STICKY_FROM_BARS = 8;

export type Caption = 'none' | 'name' | 'iconAndName';

/** What fits on a clip. Clips are given this and not the zoom, so that zooming renders only those that change. */
export function captionFor(clip: Clip, zoomLevel: number): Caption {
  const leastWidth = clip.bars * zoomLevel;
  if (leastWidth < NARROWEST.named) return 'none';
  return leastWidth < NARROWEST.withIcon ? 'name' : 'iconAndName';
}

interface Props {
  clip: Clip;
  audible: boolean;
  caption: Caption;
}

/** A clip's colour and name, with a notch where each repeat begins. It fills its parent. */
export function ClipFace({ clip, audible, caption }: Props) {
  const loop = entryOf(clip)?.loop;
  const part = loop && PARTS[loop.partType];
  const ink = part && audible ? colors.ink : colors.muted;
  const Glyph = part?.icon ?? TriangleAlert;
  const sticky = clip.bars >= STICKY_FROM_BARS;
  const label = caption !== 'none' && (
    <View style={styles.label}>
      {(!part || caption === 'iconAndName') && <Glyph size={12} color={part ? ink : colors.record} />}
      <Text variant="item" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
        {part ? clipName(clip) : `Missing: ${clipName(clip)}`}
      </Text>
    </View>
  );
  return (
    <View
      aria-hidden
      style={[
        styles.face,
        part ? { backgroundColor: audible ? part.color : colors.button } : styles.missing,
        sticky && styles.cropped,
      ]}
    >
      {sticky ? <Sticky clip={clip}>{label}</Sticky> : label}
      {Array.from({ length: repeatsOf(clip) - 1 }, (_, index) => (
        <View
          key={index}
          style={[
            styles.notch,
            { left: `${(100 * ((index + 1) * clip.loopBars - clip.offsetBars)) / clip.bars}%` },
          ]}
        />
      ))}
    </View>
  );
}

/** Keeps what it holds at the view's left edge once the clip's start has passed it. */
export function Sticky({ clip, children }: { clip: Clip; children: ReactNode }) {
  const { scrollX, barWidth } = viewport();
  const { startBar, bars } = clip;
  const kept = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollX.get() - startBar * barWidth.get(), 0, bars * barWidth.get()) }],
  }));
  return <Animated.View style={kept}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  face: { position: 'absolute', top: 1, bottom: 2, left: 0, right: 1, borderRadius: CLIP_RADIUS },
  cropped: { overflow: 'hidden' },
  missing: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.record,
    backgroundColor: colors.panel,
  },
  label: {
    height: NAME_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
  },
  name: { flexShrink: 1, fontSize: 12, lineHeight: 14 },
  notch: { position: 'absolute', bottom: 0, width: 1, height: 3, backgroundColor: colors.well },
});
