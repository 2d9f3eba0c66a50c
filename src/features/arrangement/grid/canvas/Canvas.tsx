import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';
import { LANE_COUNT } from '@/config/limits';
import { findClip } from '@/services/core/remix/clipRules';
import { isAudible } from '@/services/core/remix/score';
import { useAddedClipId } from '../../../remix/addToRemix';
import { currentRemix, useClipsByLane, useRemix } from '../../studio';
import { preventClick } from '../clicks';
import { ClipDrag } from '../clips/ClipDrag';
import { captionFor } from '../clips/ClipFace';
import { ClipView } from '../clips/ClipView';
import { useDrag } from '../clips/drag';
import { LaneWaves } from '../clips/LaneWaves';
import { Selection } from '../clips/Selection';
import { Playhead } from '../Playhead';
import { LaneStack, Timeline, windowStyle } from '../viewport/Scrolled';
import { viewport, type GridScale } from '../viewport/viewport';
import { Backdrop } from './Backdrop';
import { useCanvasGesture } from './useCanvasGesture';

/** A loop may be added from another page, so it waits to be shown until the Studio is. */
function useRevealAddedClip(): void {
  const clipId = useAddedClipId();
  useFocusEffect(
    useCallback(() => {
      const placed = clipId && findClip(currentRemix(), clipId);
      if (placed) viewport().revealClip(placed, 'start');
      useAddedClipId.setState(null);
    }, [clipId]),
  );
}

/** The lanes and their clips. One gesture serves them all, however many there are. */
export function Canvas(scale: GridScale) {
  const gesture = useCanvasGesture();
  // Another remix can be opened under a finger, from another tab.
  useEffect(() => () => useDrag.setState(null, true), []);
  useRevealAddedClip();
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View collapsable={false} onTouchEnd={preventClick} style={[StyleSheet.absoluteFill, windowStyle]}>
        <LaneStack height={LANE_COUNT * scale.laneHeight}>
          <Timeline>
            <Backdrop zoomLevel={scale.zoomLevel} />
            <Clips {...scale} />
            <Selection laneHeight={scale.laneHeight} />
          </Timeline>
        </LaneStack>
        <Playhead />
        <ClipDrag {...scale} />
      </View>
    </GestureDetector>
  );
}

/** One flat list, so that a clip keeps a keyboard's or screen reader's focus when it changes lanes. */
function Clips({ laneHeight, zoomLevel }: GridScale) {
  const lanes = useClipsByLane();
  const audible = useRemix(useShallow((remix) => remix.lanes.map((lane) => isAudible(lane, remix))));
  const laneProps = (laneIndex: number) => ({ laneIndex, audible: audible[laneIndex], laneHeight });
  return (
    <>
      {lanes.flatMap((clips, index) =>
        clips.map((clip) => (
          <ClipView key={clip.id} clip={clip} caption={captionFor(clip, zoomLevel)} {...laneProps(index)} />
        )),
      )}
      {lanes.map((clips, index) => (
        <LaneWaves key={index} clips={clips} zoomLevel={zoomLevel} {...laneProps(index)} />
      ))}
    </>
  );
}
