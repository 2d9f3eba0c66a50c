import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useGrowingCount, useLater } from '@/components/later/Later';
import { movingStyle } from '@/components/movingStyle';
import { LANE_COUNT, SONG_BARS } from '@/config/limits';
import { TOUCH_TARGET } from '@/config/theme';
import { songBars } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { isAudible } from '@/services/core/remix/score';
import { useRemix } from '../../../remix/currentRemix';
import { useClipsByLane } from '../../studio';
import { openingBarWidth, type GridScale } from '../viewport/viewport';
import { captionFor } from './ClipFace';
import { ClipView } from './ClipView';
import { LaneWaves } from './LaneWaves';
import { Lights } from './Lights';

/** Of each lane, in the first frame and at each turn after it. */
const CLIPS_AT_A_TIME = { first: 4, next: 10 };
/** An edit that changes more clips than this, as when a section makes room, is drawn in the background. */
const MANY_CLIPS = 48;

const useAudibleLanes = () =>
  useRemix(useShallow((remix) => remix.lanes.map((lane) => isAudible(lane, remix))));

function countChanged(lanes: Clip[][], before: Clip[][]): number {
  const kept = new Set(before.flat());
  return lanes.flat().filter((clip) => !kept.has(clip)).length;
}

/** One flat list, so that a clip keeps a keyboard's or screen reader's focus when it changes lanes. With no zoom, they have no captions yet. */
const clipViews = (lanes: Clip[][], clipsALane: number, audible: boolean[], zoomLevel: number | null) =>
  lanes.flatMap((clips, laneIndex) =>
    clips
      .slice(0, clipsALane)
      .map((clip) => (
        <ClipView
          key={clip.id}
          clip={clip}
          laneIndex={laneIndex}
          audible={audible[laneIndex]}
          caption={zoomLevel === null ? 'coming' : captionFor(clip, zoomLevel)}
        />
      )),
  );

/** Names, waveforms and most clips of a crowded grid follow once the first frame has been shown. */
export function Clips({ lanes, laneHeight, zoomLevel }: GridScale & { lanes: Clip[][] }) {
  const audible = useAudibleLanes();
  const settled = useDeferredValue(lanes);
  const drawn = countChanged(lanes, settled) > MANY_CLIPS ? settled : lanes;
  const longest = Math.max(...lanes.map((clips) => clips.length));
  const clipsALane = useGrowingCount(longest, CLIPS_AT_A_TIME.first, CLIPS_AT_A_TIME.next);
  const allDrawn = clipsALane === Infinity;
  const captioned = useLater(allDrawn);
  const waved = useLater(allDrawn);
  return (
    <>
      <Lights lanes={lanes} audible={audible} />
      <View style={styles.still}>
        {clipViews(drawn, clipsALane, audible, captioned ? zoomLevel : null)}
        {waved &&
          settled.map((clips, laneIndex) => (
            <LaneWaves
              key={laneIndex}
              clips={clips}
              laneIndex={laneIndex}
              audible={audible[laneIndex]}
              laneHeight={laneHeight}
              zoomLevel={zoomLevel}
            />
          ))}
      </View>
    </>
  );
}

/** The grid's first frame: each lane's first clips in their places, with nothing yet that scrolls or takes a finger. */
export function FirstClips({ viewWidth }: { viewWidth: number }) {
  const barWidth = openingBarWidth(viewWidth, useRemix(songBars));
  const lanes = useClipsByLane();
  const audible = useAudibleLanes();
  return (
    <View style={[styles.first, { width: SONG_BARS * barWidth }]}>
      {clipViews(lanes, CLIPS_AT_A_TIME.first, audible, null)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Apart from what moves and what is selected, so that a browser neither lays them out nor paints them again for those.
  still: { ...movingStyle, position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  first: { position: 'absolute', height: '100%', minHeight: LANE_COUNT * TOUCH_TARGET },
});
