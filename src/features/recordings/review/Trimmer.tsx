import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Slider } from '@/components/Slider';
import { CAP_WIDTH } from '@/components/SliderTrack';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors, radius, TOUCH_TARGET } from '@/config/theme';
import type { Span } from '@/services/export/excerpt';
import { rewindPlayback, seekPlayback, usePlayback } from '../playback';
import { recordings, type Recording } from '../recordings';
import { RecordingScrubber } from '../shape/RecordingScrubber';
import { cutPlacesOf, nearestIndex, type Shape } from '../shape/shape';
import { excerptOf } from '../trimmedSound';

const FLAG = { width: 88, height: 30 };
/** When the end is moved while it plays, it goes on from this long before. */
const LEAD_IN_MS = 3000;

const EDGES = {
  startMs: { label: 'Trim start', word: 'Start', flagAt: { bottom: 0 }, poleAt: { top: TOUCH_TARGET } },
  endMs: { label: 'Trim end', word: 'End', flagAt: { top: 0 }, poleAt: { bottom: TOUCH_TARGET } },
} as const;

type Edge = keyof typeof EDGES;

/** A flag whose pole crosses the waveform. It hangs inward from its pole as far as it must to stay in sight. */
function Handle({ edge, atMs, share, reach }: { edge: Edge; atMs: number; share: number; reach: number }) {
  const { word, flagAt, poleAt } = EDGES[edge];
  const left = `${share * 100}%` as const;
  const shift = -(CAP_WIDTH / 2 - 2) - share * (FLAG.width - CAP_WIDTH + 4);
  return (
    <View aria-hidden style={styles.strip}>
      <View style={[styles.pole, poleAt, { left, height: reach }]} />
      <View style={[styles.flag, flagAt, { left, marginLeft: shift }]}>
        <Text variant="legend" color={colors.ink} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {word} {formatDuration(atMs)}
        </Text>
      </View>
    </View>
  );
}

/** The whole recording, with a handle above it for the start and one below for the end, so the two never meet. */
export function Trimmer({
  recording,
  shape,
  height,
}: {
  recording: Recording;
  shape: Shape | null;
  height: number;
}) {
  const { id, durationMs } = recording;
  const whole = useMemo(() => ({ startMs: 0, endMs: durationMs }), [durationMs]);
  const places = useMemo(() => cutPlacesOf(shape?.performance ?? null, whole), [shape, whole]);
  const [dragged, setDragged] = useState<Span>();
  const kept = excerptOf({ ...recording, trim: dragged ?? recording.trim });

  function moved(edge: Edge, index: number): Span {
    const { startMs, endMs } = kept;
    return edge === 'startMs'
      ? { startMs: places[Math.max(0, Math.min(index, nearestIndex(places, endMs) - 1))], endMs }
      : {
          startMs,
          endMs: places[Math.min(places.length - 1, Math.max(index, nearestIndex(places, startMs) + 1))],
        };
  }

  function store(edge: Edge, index: number): void {
    const span = moved(edge, index);
    const trim = span.startMs === 0 && span.endMs === durationMs ? undefined : span;
    setDragged(undefined);
    void recordings.change(id, { trim });
    if (!usePlayback.getState().playing) return rewindPlayback();
    seekPlayback({ ...recording, trim }, edge === 'startMs' ? span.startMs : span.endMs - LEAD_IN_MS);
  }

  const handle = (edge: Edge) => (
    <Slider
      label={EDGES[edge].label}
      scale={{ min: 0, max: places.length - 1, step: 1 }}
      value={nearestIndex(places, kept[edge])}
      format={(index) => formatDuration(places[index] ?? 0)}
      onChange={(index) => setDragged(moved(edge, index))}
      onRelease={(index) => store(edge, index)}
      renderTrack={() => (
        <Handle edge={edge} atMs={kept[edge]} share={kept[edge] / durationMs} reach={height} />
      )}
    />
  );

  return (
    <View style={styles.well}>
      {handle('startMs')}
      <RecordingScrubber recording={recording} shape={shape} span={whole} kept={kept} height={height} />
      {handle('endMs')}
    </View>
  );
}

const styles = StyleSheet.create({
  well: { backgroundColor: colors.well, borderRadius: radius.panel },
  strip: { height: TOUCH_TARGET, marginHorizontal: CAP_WIDTH / 2, pointerEvents: 'none' },
  pole: { position: 'absolute', width: 2, marginLeft: -1, backgroundColor: colors.muted },
  flag: {
    ...FLAG,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
});
