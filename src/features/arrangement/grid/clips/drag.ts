import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import { findClip } from '@/services/core/remix/clipRules';
import { findMove } from '@/services/core/remix/moveRules';
import { isRefusal } from '@/services/core/remix/refusal';
import { currentRemix } from '../../../remix/currentRemix';
import { editRemix } from '../../../remix/openRemix';
import { launchStore } from '../../../runtime/launchState';
import { services } from '../../../runtime/services';
import { takeHold } from '../../selection';
import { useStudio } from '../../studio';
import { viewport } from '../viewport/viewport';
import { MOVES_ROW, ruleFor, type Aim, type Grip } from './grip';

interface Landing {
  laneIndex: number;
  startBar: number;
  bars: number;
  refused: boolean;
}

/** The clip or move being dragged. React hears of a drag twice: as it begins and as it ends. */
export const useDrag = launchStore<Grip | null>(() => null);

let landing: Landing = { laneIndex: 0, startBar: 0, bars: 0, refused: false };

/** Where it would land if it were let go now. */
export const ghost = makeMutable(landing);

/** Tries the very rule that the drop will apply, so the ghost cannot promise anything else. */
function landingOf(grip: Grip, aim: Aim): Landing {
  const outcome = ruleFor(grip, aim)(currentRemix());
  const { block } = grip;
  const { laneIndex } = aim;
  if (isRefusal(outcome)) {
    const wantedBar = block.startBar + (grip.by === 'body' ? aim.movedBars : 0);
    return {
      laneIndex,
      startBar: clamp(wantedBar, 0, SONG_BARS - block.bars),
      bars: block.bars,
      refused: true,
    };
  }
  const { startBar, bars } =
    (laneIndex === MOVES_ROW ? findMove(outcome, block.id) : findClip(outcome, block.id)?.clip) ?? block;
  return { laneIndex, startBar, bars, refused: false };
}

export const pickUp = ({ block, laneIndex, bar }: Grip): void =>
  takeHold({ kind: laneIndex === MOVES_ROW ? 'move' : 'clip', id: block.id, bar: Math.floor(bar) });

export function beginDrag(grip: Grip): void {
  const { block, laneIndex } = grip;
  landing = { laneIndex, startBar: block.startBar, bars: block.bars, refused: false };
  ghost.set(landing);
  pickUp(grip);
  useStudio.setState({ armed: false });
  useDrag.setState(grip, true);
}

export function aimDrag(grip: Grip, aim: Aim): void {
  const next = landingOf(grip, aim);
  if (shallow(next, landing)) return;
  landing = next;
  ghost.set(next);
  if (!next.refused) services().device.haptic('snap');
}

/** With no aim, the drag was cancelled and nothing changes. */
export function endDrag(grip: Grip, aim: Aim | null): void {
  const { revealClip, isInView } = viewport();
  if (aim) editRemix(ruleFor(grip, aim));
  useDrag.setState(null, true);
  const placed = findClip(currentRemix(), grip.block.id);
  if (placed && !isInView(placed)) revealClip(placed);
}
