import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Text } from '@/components/Text';
import { Waveform } from '@/components/Waveform';
import { colors, space } from '@/config/theme';
import type { Loop } from '@/services/pack/format';
import { waveformOf } from '@/services/pack/loopDetails';
import { clamp } from '@/services/remix/clamp';
import { clipBars } from '@/services/remix/extent';
import type { Clip } from '@/services/remix/schema';
import { PARTS } from '../../catalogue/parts';
import { clipName, entryOf } from '../words';
import { barWidth, scrollX, type GridScale } from './viewport';

export const CLIP_RADIUS = 4;
/** Between a clip and the edges of its lane. */
export const CLIP_GAP = 2;

const NAME_HEIGHT = 17;
const NARROWEST_NAMED = 24;
const PEAK_SPACING = 2;
const STICKY_FROM_BARS = 8;

interface Props extends GridScale {
  clip: Clip;
  audible: boolean;
}

/** A clip's name, colour and sound. It fills its parent. */
export function ClipFace({ clip, audible, laneHeight, zoomLevel }: Props) {
  const loop = entryOf(clip)?.loop;
  const part = loop && PARTS[loop.partType];
  const lit = part !== undefined && audible;
  const ink = lit ? colors.ink : colors.muted;
  const Glyph = part?.icon ?? TriangleAlert;
  const leastWidth = clipBars(clip) * zoomLevel;
  const label = (
    <View style={styles.label}>
      {(!loop || leastWidth >= 4 * NARROWEST_NAMED) && <Glyph size={12} color={loop ? ink : colors.record} />}
      {leastWidth >= NARROWEST_NAMED && (
        <Text variant="item" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {loop ? loop.name : `Missing: ${clipName(clip)}`}
        </Text>
      )}
    </View>
  );
  return (
    <View
      aria-hidden
      style={[styles.face, loop ? { backgroundColor: lit ? part.color : colors.key } : styles.missing]}
    >
      {loop && (
        <Repeats
          loop={loop}
          repeats={clip.repeats}
          color={lit ? WAVE_INK : colors.outline}
          height={laneHeight - NAME_HEIGHT - 3 * CLIP_GAP}
          maxBars={(clip.loopBars * zoomLevel) / PEAK_SPACING}
        />
      )}
      {clipBars(clip) >= STICKY_FROM_BARS ? <Sticky clip={clip}>{label}</Sticky> : label}
    </View>
  );
}

const WAVE_INK = `${colors.ink}A0`;

interface RepeatsProps {
  loop: Loop;
  repeats: number;
  color: string;
  height: number;
  maxBars: number;
}

/** One drawing for each repeat: a single one for a long clip would outgrow a phone's largest texture. */
function Repeats({ loop, repeats, ...drawing }: RepeatsProps) {
  const peaks = useMemo(() => waveformOf(loop), [loop]);
  return (
    <View style={styles.repeats}>
      {Array.from({ length: repeats }, (_, index) => (
        <View key={index} style={styles.repeat}>
          <Waveform peaks={peaks} {...drawing} />
          {index > 0 && <View style={styles.notch} />}
        </View>
      ))}
    </View>
  );
}

/** Keeps what it holds at the view's left edge once the clip's start has passed it. */
export function Sticky({ clip, children }: { clip: Clip; children: ReactNode }) {
  const { startBar } = clip;
  const bars = clipBars(clip);
  const kept = useAnimatedStyle(() => ({
    transform: [{ translateX: clamp(scrollX.get() - startBar * barWidth.get(), 0, bars * barWidth.get()) }],
  }));
  return <Animated.View style={kept}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    top: CLIP_GAP - 1,
    bottom: CLIP_GAP,
    left: 0,
    right: 1,
    borderRadius: CLIP_RADIUS,
    overflow: 'hidden',
  },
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
  repeats: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row' },
  repeat: { flex: 1, paddingBottom: CLIP_GAP },
  notch: { position: 'absolute', left: -1, bottom: 0, width: 1, height: 4, backgroundColor: colors.well },
});
