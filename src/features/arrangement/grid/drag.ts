import { makeMutable } from 'react-native-reanimated';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import { findClip } from '@/services/remix/clipRules';
import { clipBars } from '@/services/remix/extent';
import { isRefusal } from '@/services/remix/refusal';
import { editRemix } from '../../remix/openRemix';
import { services } from '../../runtime/services';
import { currentRemix, useStudio } from '../studio';
import { ruleFor, type Aim, type Grip } from './grip';
import { isInView, revealClip } from './viewport';

interface Landing {
  laneIndex: number;
  startBar: number;
  bars: number;
  refused: boolean;
}

/** The clip being dragged. React hears of a drag twice: as it begins and as it ends. */
export const useDrag = create<Grip | null>(() => null);

let landing: Landing = { laneIndex: 0, startBar: 0, bars: 0, refused: false };

/** Where the dragged clip would land if it were let go now. */
export const ghost = makeMutable(landing);

/** Tries the very rule that the drop will apply, so the ghost cannot promise anything else. */
function landingOf(grip: Grip, aim: Aim): Landing {
  const outcome = ruleFor(grip, aim)(currentRemix());
  const placed = isRefusal(outcome) ? null : findClip(outcome, grip.clip.id);
  const bars = clipBars(placed?.clip ?? grip.clip);
  return placed
    ? { laneIndex: placed.laneIndex, startBar: placed.clip.startBar, bars, refused: false }
    : { laneIndex: aim.laneIndex, startBar: clamp(aim.startBar, 0, SONG_BARS - bars), bars, refused: true };
}

export function beginDrag(grip: Grip): void {
  const { clip, laneIndex } = grip;
  landing = { laneIndex, startBar: clip.startBar, bars: clipBars(clip), refused: false };
  ghost.set(landing);
  useStudio.setState({ selectedId: clip.id, armed: false });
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
  if (aim) editRemix(ruleFor(grip, aim));
  useDrag.setState(null, true);
  const placed = findClip(currentRemix(), grip.clip.id);
  if (placed && !isInView(placed)) revealClip(placed, 'start');
}
