import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAP_WIDTH } from '@/components/SliderTrack';
import { Waveform } from '@/components/Waveform';
import { colors, partColors } from '@/config/theme';
import { PART_TYPES } from '@/services/core/pack/format';
import { fadeAt, lengthMs, type Excerpt, type Span } from '@/services/export/excerpt';
import { catalogue } from '../../catalogue/catalogue';
import { contourOf, partSharesOf, type Shape } from './shape';

const BAR_PITCH = 5;

interface Props {
  shape: Shape | null;
  /** What is drawn, from edge to edge. */
  span: Span;
  /** What is heard. The rest is dimmed. */
  kept: Excerpt;
  height: number;
  /** Drawn over it, once its width is known. */
  children?: (width: number) => ReactNode;
}

/** A recording's waveform, as a slider's track. Each bar has the colours of its parts, with the beat innermost. */
export function PartsWaveform({ shape, span: { startMs, endMs }, kept, height, children }: Props) {
  const [width, setWidth] = useState(0);
  const bars = Math.round(width / BAR_PITCH);
  const [contour, shares] = useMemo(() => {
    const span = { startMs, endMs };
    return [
      contourOf(shape?.peaks ?? [], span, bars),
      partSharesOf(shape?.performance ?? null, catalogue(), span, bars),
    ] as const;
  }, [shape, startMs, endMs, bars]);

  const spanMs = lengthMs({ startMs, endMs });
  const heights = contour.map((level, bar) => {
    const atMs = startMs + ((bar + 0.5) / bars) * spanMs;
    return atMs < kept.startMs || atMs >= kept.endMs ? 0 : level * Math.sqrt(fadeAt(kept, atMs));
  });
  const upTo = (index: number) =>
    heights.map(
      (level, bar) =>
        level * PART_TYPES.slice(0, index + 1).reduce((sum, part) => sum + (shares[bar]?.[part] ?? 0), 0),
    );
  const layers = [
    { color: colors.line, peaks: contour },
    ...(shares.some(Boolean)
      ? PART_TYPES.map((part, index) => ({ color: partColors[part], peaks: upTo(index) })).reverse()
      : [{ color: colors.readout, peaks: heights }]),
  ];

  return (
    <View
      style={[styles.track, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 &&
        layers.map((layer) => (
          <View key={layer.color} style={StyleSheet.absoluteFill}>
            <Waveform
              {...layer}
              height={height}
              bars={bars}
              thinnest={layer.peaks === contour ? undefined : 0}
            />
          </View>
        ))}
      {width > 0 && children?.(width)}
    </View>
  );
}

const styles = StyleSheet.create({ track: { marginHorizontal: CAP_WIDTH / 2 } });
