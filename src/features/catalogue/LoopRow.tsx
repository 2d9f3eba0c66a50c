import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { movingStyle } from '@/components/movingStyle';
import { Text } from '@/components/Text';
import { Waveform } from '@/components/Waveform';
import { counted } from '@/config/counted';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import type { Loop } from '@/services/core/pack/format';
import { waveformOf } from '@/services/core/pack/loopDetails';
import { useSound } from '../runtime/useSound';
import { PARTS } from './parts';
import { previewProgress } from './preview';

const WAVEFORM_BARS = 64;

interface Props {
  loop: Loop;
  onPreview: () => void;
  /** A button at the row's end. */
  action: ReactNode;
}

function PreviewShade() {
  const style = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - previewProgress.get() }] }));
  return <Animated.View style={[styles.shade, movingStyle, style]} />;
}

/** A loop with its waveform. A tap anywhere but on its action previews it. */
export function LoopRow({ loop, onPreview, action }: Props) {
  const previewing = useSound((sound) => sound.previewLoopId === loop.id);
  const peaks = useMemo(() => waveformOf(loop), [loop]);
  const { color } = PARTS[loop.partType];
  const length = counted(loop.bars, 'bar');
  const Glyph = previewing ? Square : Play;
  const ink = previewing ? colors.ink : color;
  return (
    <View style={styles.row}>
      <Pressable
        role="switch"
        aria-checked={previewing}
        aria-label={`Preview ${loop.name}, ${length}`}
        onPress={onPreview}
        style={({ pressed }) => [styles.preview, pressed && styles.pressed]}
      >
        <View style={[styles.pad, previewing && { backgroundColor: color }]}>
          <Glyph size={16} color={ink} fill={ink} aria-hidden />
        </View>
        <View style={styles.body}>
          <View style={styles.caption}>
            <Text variant="item" numberOfLines={2} style={styles.name}>
              {loop.name}
            </Text>
            <Text variant="legend" color={colors.muted}>
              {length}
            </Text>
          </View>
          <View>
            <Waveform peaks={peaks} color={color} height={22} bars={WAVEFORM_BARS} />
            {previewing && <PreviewShade />}
          </View>
        </View>
      </Pressable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  pressed: { opacity: 0.6 },
  pad: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  body: { flex: 1, gap: 2 },
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  name: { flex: 1 },
  shade: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.ground,
    opacity: 0.65,
    transformOrigin: 'right',
  },
});
