import { makeMutable } from 'react-native-reanimated';
import { shallow } from 'zustand/shallow';
import { clamp } from '@/config/clamp';
import { SONG_BARS } from '@/config/limits';
import { findClip } from '@/services/core/remix/clipRules';
import { isRefusal } from '@/services/core/remix/refusal';
import { editRemix } from '../../../remix/openRemix';
import { launchStore } from '../../../runtime/launchState';
import { services } from '../../../runtime/services';
import { currentRemix, useStudio } from '../../studio';
import { viewport } from '../viewport/viewport';
import { ruleFor, type Aim, type Grip } from './grip';

interface Landing {
  laneIndex: number;
  startBar: number;
  bars: number;
  refused: boolean;
}

/** The clip being dragged. React hears of a drag twice: as it begins and as it ends. */
export const useDrag = launchStore<Grip | null>(() => null);

let landing: Landing = { laneIndex: 0, startBar: 0, bars: 0, refused: false };

/** Where the dragged clip would land if it were let go now. */
export const ghost = makeMutable(landing);

/** Tries the very rule that the drop will apply, so the ghost cannot promise anything else. */
function landingOf(grip: Grip, aim: Aim): Landing {
  const outcome = ruleFor(grip, aim)(currentRemix());
  const placed = isRefusal(outcome) ? null : findClip(outcome, grip.clip.id);
  const bars = (placed?.clip ?? grip.clip).bars;
  return placed
    ? { laneIndex: placed.laneIndex, startBar: placed.clip.startBar, bars, refused: false }
    : { laneIndex: aim.laneIndex, startBar: clamp(aim.startBar, 0, SONG_BARS - bars), bars, refused: true };
}

export function beginDrag(grip: Grip): void {
  const { clip, laneIndex } = grip;
  landing = { laneIndex, startBar: clip.startBar, bars: clip.bars, refused: false };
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
  const { revealClip, isInView } = viewport();
  if (aim) editRemix(ruleFor(grip, aim));
  useDrag.setState(null, true);
  const placed = findClip(currentRemix(), grip.clip.id);
  if (placed && !isInView(placed)) revealClip(placed, 'start');
}
