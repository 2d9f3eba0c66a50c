import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnUI } from 'react-native-worklets';
import { Later } from '@/components/later/Later';
import { LANE_COUNT } from '@/config/limits';
import { findClip } from '@/services/core/remix/clipRules';
import { useAddedClipId } from '../../../remix/addToRemix';
import { currentRemix } from '../../../remix/currentRemix';
import { LANE_INDEXES, useClipsByLane } from '../../studio';
import { gestureSurface } from '../clicks';
import { ClipDrag } from '../clips/ClipDrag';
import { Clips } from '../clips/Clips';
import { useDrag } from '../clips/drag';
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
