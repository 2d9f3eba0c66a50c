import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';
import { LANE_COUNT } from '@/config/limits';
import { findClip } from '@/services/remix/clipRules';
import { isAudible } from '@/services/remix/score';
import { useAddedClipId } from '../../remix/addToRemix';
import { currentRemix, useClipsByLane, useRemix } from '../studio';
import { Backdrop } from './Backdrop';
import { preventClick } from './clicks';
import { ClipDrag } from './ClipDrag';
import { captionFor } from './ClipFace';
import { ClipView } from './ClipView';
import { useDrag } from './drag';
import { LaneWaves } from './LaneWaves';
import { Playhead } from './Playhead';
import { LaneStack, Timeline, windowStyle } from './Scrolled';
import { Selection } from './Selection';
import { useCanvasGesture } from './useCanvasGesture';
import { revealClip, type GridScale } from './viewport';

/** A loop may be added from another page, so it waits to be shown until the Studio is. */
function useRevealAddedClip(): void {
  const clipId = useAddedClipId();
  useFocusEffect(
    useCallback(() => {
      const placed = clipId && findClip(currentRemix(), clipId);
      if (placed) revealClip(placed, 'start');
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
