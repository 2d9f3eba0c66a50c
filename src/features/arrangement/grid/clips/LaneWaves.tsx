import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Waveform } from '@/components/Waveform';
import { clamp } from '@/config/clamp';
import { colors } from '@/config/theme';
import type { BarRange } from '@/services/core/engine/protocol';
import { WAVEFORM_PEAKS_PER_BAR, waveformOf } from '@/services/core/pack/loopDetails';
import { PHRASE_BARS } from '@/services/core/remix/addLoop';
import { byStartBar } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { clipColor, entryOf } from '../../words';
import { overBars } from '../viewport/Scrolled';
import type { GridScale } from '../viewport/viewport';
import { NAME_HEIGHT } from './ClipFace';

/** With fewer, each peak would hold a whole beat, and drums would be drawn as a solid block. */
const FEWEST_PEAKS_PER_BAR = 8;
const TALLEST = 36;
const BOTTOM_MARGIN = 6;

type Stretch = BarRange & { peaks: number[]; color: string };

/**
 * A lane's sound in unbroken stretches of a phrase at most. A drawing for each clip makes a full grid drop frames,
 * and one for the whole lane would outgrow a phone's largest texture.
 */
function stretchesOf(clips: Clip[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const clip of [...clips].sort(byStartBar)) {
    const loop = entryOf(clip)?.loop;
    if (!loop) continue;
    const peaks = waveformOf(loop);
    const color = clipColor(clip);
    for (let barsIn = 0; barsIn < clip.bars; barsIn++) {
      const bar = clip.startBar + barsIn;
      if (stretches.at(-1)?.endBar !== bar || stretches.at(-1)?.color !== color || bar % PHRASE_BARS === 0) {
        stretches.push({ startBar: bar, endBar: bar, peaks: [], color });
      }
      const stretch = stretches[stretches.length - 1];
      const firstPeak = ((clip.offsetBars + barsIn) % loop.bars) * WAVEFORM_PEAKS_PER_BAR;
      stretch.peaks.push(...peaks.slice(firstPeak, firstPeak + WAVEFORM_PEAKS_PER_BAR));
      stretch.endBar++;
    }
  }
  return stretches;
}

interface Props extends GridScale {
  clips: Clip[];
  laneIndex: number;
  audible: boolean;
}

/** The waveforms that lie over one lane's clips. */
export const LaneWaves = memo(function LaneWaves({
  clips,
  laneIndex,
  audible,
  laneHeight,
  zoomLevel,
}: Props) {
  const stretches = useMemo(() => stretchesOf(clips), [clips]);
  const room = laneHeight - NAME_HEIGHT - BOTTOM_MARGIN;
  const height = Math.min(room, TALLEST);
  const peaksPerBar = clamp(FEWEST_PEAKS_PER_BAR, zoomLevel / 2, zoomLevel);
  return (
    <View style={[styles.lane, { top: laneIndex * laneHeight + NAME_HEIGHT + 1 + (room - height) / 2 }]}>
      {stretches.map((stretch) => (
        <View key={stretch.startBar} style={overBars(stretch)}>
          <Waveform
            peaks={stretch.peaks}
            color={audible ? `${stretch.color}A8` : colors.outline}
            height={height}
            bars={Math.min(stretch.peaks.length, (stretch.endBar - stretch.startBar) * peaksPerBar)}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  lane: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
