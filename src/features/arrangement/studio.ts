import { useShallow } from 'zustand/react/shallow';
import { LANE_COUNT } from '@/config/limits';
import { findClip, type PlacedClip } from '@/services/core/remix/clipRules';
import { createRemix, type Clip, type Remix } from '@/services/core/remix/schema';
import { useOpenRemix } from '../remix/openRemix';
import { launchStore } from '../runtime/launchState';

export const LANE_INDEXES = Array.from({ length: LANE_COUNT }, (_, laneIndex) => laneIndex);

export type SheetName = 'addLoops' | 'clip' | 'mixer' | 'rename';

interface StudioState {
  selectedId: string | null;
  /** The selected clip has been held for so long that letting go deletes it. */
  armed: boolean;
  sheet: SheetName | null;
}

/** What the user is working on. None of it is saved or undone. */
export const useStudio = launchStore<StudioState>(() => ({ selectedId: null, armed: false, sheet: null }));

export const select = (selectedId: string | null): void => useStudio.setState({ selectedId });
export const openSheet = (sheet: SheetName): void => useStudio.setState({ sheet });
export const closeSheet = (): void => useStudio.setState({ sheet: null });

// A remix closes a moment before the Studio's parts are unmounted.
const CLOSED = createRemix();

export const currentRemix = (): Remix => useOpenRemix.getState().remix ?? CLOSED;

export const useRemix = <Fact>(select: (remix: Remix) => Fact): Fact =>
  useOpenRemix((state) => select(state.remix ?? CLOSED));

export const useClipsByLane = (): Clip[][] =>
  useRemix(useShallow(({ lanes }) => lanes.map(({ clips }) => clips)));

export function selectedClip(): PlacedClip | null {
  const { selectedId } = useStudio.getState();
  return selectedId === null ? null : findClip(currentRemix(), selectedId);
}

/** Null also when the selected clip has been deleted or undone. */
export function useSelectedClip(): PlacedClip | null {
  const selectedId = useStudio((state) => state.selectedId);
  return useRemix(useShallow((remix) => (selectedId === null ? null : findClip(remix, selectedId))));
}
