import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { useShallow } from 'zustand/react/shallow';
import { Later } from '@/components/Later';
import { useDrawnOnce } from '@/components/useDrawnOnce';
import { LANE_COUNT } from '@/config/limits';
import { findClip } from '@/services/core/remix/clipRules';
import type { Clip } from '@/services/core/remix/schema';
import { isAudible } from '@/services/core/remix/score';
import { useAddedClipId } from '../../../remix/addToRemix';
import { currentRemix, useRemix } from '../../../remix/currentRemix';
import { LANE_INDEXES, useClipsByLane } from '../../studio';
import { gestureSurface } from '../clicks';
import { ClipDrag } from '../clips/ClipDrag';
import { captionFor } from '../clips/ClipFace';
import { ClipView } from '../clips/ClipView';
import { useDrag } from '../clips/drag';
import { LaneWaves } from '../clips/LaneWaves';
import { Lights } from '../clips/Lights';
import { DeleteWarning, Selection } from '../clips/Selection';
import { GapButton } from '../GridItem';
import { Playhead } from '../Playhead';
import { inLane, LaneStack, Timeline, windowStyle } from '../viewport/Scrolled';
import { viewport, type GridScale } from '../viewport/viewport';
import { Backdrop } from './Backdrop';
import { addAtPlayhead } from './taps';
import { useBlockGesture } from './useBlockGesture';

/** A loop may be added from another page, so it waits to be shown until the Studio is. */
function useRevealAddedClip(): void {
  const clipId = useAddedClipId();
  useFocusEffect(
    useCallback(() => {
      const placed = clipId && findClip(currentRemix(), clipId);
      if (placed) viewport().revealClip(placed);
      useAddedClipId.setState(null);
    }, [clipId]),
  );
}

/** The lanes and their clips. One gesture serves them all, however many there are. */
export function Canvas(scale: GridScale) {
  const lanes = useClipsByLane();
  const gesture = useBlockGesture('grid', lanes);
  // Another remix can be opened under a finger, from another tab.
  useEffect(() => () => useDrag.setState(null, true), []);
  useRevealAddedClip();
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View collapsable={false} {...gestureSurface} style={[StyleSheet.absoluteFill, windowStyle]}>
        <LaneStack height={LANE_COUNT * scale.laneHeight}>
          <Later>
            <GapButtons />
          </Later>
          <Timeline>
            <Backdrop zoomLevel={scale.zoomLevel} />
            <Clips lanes={lanes} {...scale} />
            <Selection />
          </Timeline>
        </LaneStack>
        <Later>
          <Playhead />
        </Later>
        <ClipDrag {...scale} />
        <DeleteWarning />
      </View>
    </GestureDetector>
  );
}

const GapButtons = memo(function GapButtons() {
  return LANE_INDEXES.map((laneIndex) => (
    <GapButton
      key={laneIndex}
      label={`Place a loop in lane ${laneIndex + 1}`}
      onPress={() => addAtPlayhead(laneIndex)}
      onFocus={() => scheduleOnUI(viewport().revealLane, laneIndex)}
      style={inLane(laneIndex)}
    />
  ));
});

/** Of each lane. That is all of most songs. */
const FIRST_CLIPS = 8;

/**
 * One flat list, so that a clip keeps a keyboard's or screen reader's focus when it changes lanes. The waveforms,
 * and most clips of a crowded grid, follow once the first frame has been shown.
 */
function Clips({ lanes, laneHeight, zoomLevel }: GridScale & { lanes: Clip[][] }) {
  const audible = useRemix(useShallow((remix) => remix.lanes.map((lane) => isAudible(lane, remix))));
  const waved = useDeferredValue(lanes);
  const waveZoom = useDeferredValue(zoomLevel);
  const opening = !useDrawnOnce();
  const laneProps = (laneIndex: number) => ({ laneIndex, audible: audible[laneIndex] });
  return (
    <>
      <Lights lanes={lanes} audible={audible} />
      {lanes.flatMap((clips, index) =>
        (opening ? clips.slice(0, FIRST_CLIPS) : clips).map((clip) => (
          <ClipView key={clip.id} clip={clip} caption={captionFor(clip, zoomLevel)} {...laneProps(index)} />
        )),
      )}
      {!opening &&
        waved.map((clips, index) => (
          <LaneWaves
            key={index}
            clips={clips}
            laneHeight={laneHeight}
            zoomLevel={waveZoom}
            {...laneProps(index)}
          />
        ))}
    </>
  );
}
