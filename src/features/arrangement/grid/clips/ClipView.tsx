import { memo } from 'react';
import type { PlacedClip } from '@/services/core/remix/clipRules';
import { CLIP_ACTIONS } from '../../actions/clipActions';
import { describeClip, rangeOf } from '../../words';
import { GridItem, spoken } from '../GridItem';
import { inLane } from '../viewport/Scrolled';
import { viewport } from '../viewport/viewport';
import { faceOf, labelOf, type Caption } from './ClipFace';

const ACTIONS = spoken(CLIP_ACTIONS);

interface Props extends PlacedClip {
  caption: Caption;
  audible: boolean;
}

export const ClipView = memo(function ClipView({ clip, laneIndex, audible, caption }: Props) {
  const placed = { clip, laneIndex };
  return (
    <GridItem
      kind="clip"
      item={clip}
      actions={ACTIONS}
      label={describeClip(placed)}
      bars={rangeOf(clip)}
      reveal={() => viewport().isInView(placed) || viewport().revealClip(placed)}
      targetRow={caption === 'none' ? inLane(laneIndex) : undefined}
      style={[inLane(laneIndex), faceOf(clip, audible)]}
    >
      {labelOf(clip, audible, caption)}
    </GridItem>
  );
});
