import { v4 as uuid } from 'uuid';
import type { Loop } from '@/services/core/pack/format';
import { barsFrom, placeLoop } from '@/services/core/remix/addLoop';
import { catalogue } from '../../catalogue/catalogue';
import { useRemix } from '../../remix/currentRemix';
import { editRemix } from '../../remix/openRemix';
import { show } from '../actions/action';
import { useSelected } from '../selection';
import { closeSheet } from '../studio';
import { laneName, partTypeOf } from '../words';
import { LoopPicker } from './LoopPicker';

/** Picks the loop for the selected gap. */
export function PlaceSheet() {
  const spot = useSelected();
  const remix = useRemix((open) => open);
  if (spot?.kind !== 'gap') return null;

  const place = (loop: Loop) => {
    const clipId = uuid();
    if (!editRemix(placeLoop(loop, spot, catalogue(), clipId))) return;
    closeSheet();
    show('clip', clipId);
  };

  return (
    <LoopPicker
      title={`${laneName(remix, spot.laneIndex)}, bar ${spot.bar + 1}`}
      partType={partTypeOf(remix.lanes[spot.laneIndex])}
      bars={barsFrom(remix, spot)}
      onPick={place}
      onClose={closeSheet}
    />
  );
}
