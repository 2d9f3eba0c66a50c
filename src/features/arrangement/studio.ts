import { useShallow } from 'zustand/react/shallow';
import { LANE_COUNT } from '@/config/limits';
import type { Clip } from '@/services/core/remix/schema';
import { useRemix } from '../remix/currentRemix';
import { launchStore } from '../runtime/launchState';

export const LANE_INDEXES = Array.from({ length: LANE_COUNT }, (_, laneIndex) => laneIndex);

export type SheetName = 'addLoops' | 'place' | 'edit' | 'mixer' | 'rename';

/** `bar` is where it was tapped. The gaps are free bars of a lane, of the row of moves and of the ruler. */
export type Selection =
  | { kind: 'clip' | 'move' | 'section'; id: string; bar?: number }
  | { kind: 'gap'; laneIndex: number; bar: number }
  | { kind: 'moveGap' | 'sectionGap'; bar: number };

interface StudioState {
  selection: Selection | null;
  /** The panel would take room from the grid, so it does not open under a finger that is still down. */
  panelWaits: boolean;
  /** The selected clip or move has been held for so long that letting go deletes it. */
  armed: boolean;
  sheet: SheetName | null;
}

/** What the user is working on. None of it is saved or undone. */
export const useStudio = launchStore<StudioState>(() => ({
  selection: null,
  panelWaits: false,
  armed: false,
  sheet: null,
}));

export const openSheet = (sheet: SheetName): void => useStudio.setState({ sheet });
export const closeSheet = (): void => useStudio.setState({ sheet: null });
export const toggleMixer = (): void =>
  useStudio.setState(({ sheet }) => ({ sheet: sheet === 'mixer' ? null : 'mixer' }));

export const useClipsByLane = (): Clip[][] =>
  useRemix(useShallow(({ lanes }) => lanes.map(({ clips }) => clips)));
