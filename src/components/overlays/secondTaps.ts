// The second half of a double tap must not land on whatever the first has just brought under the finger.
import { createContext, use, useEffect, useLayoutEffect, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { create } from 'zustand';
import type { Area } from './areas';
import { OverlayId, useOverlays } from './overlays';

const SECOND_TAP_MS = 400;
const EVERYWHERE: Area = { left: 0, top: 0, right: 10_000, bottom: 10_000 };

export type ViewRef = RefObject<ComponentRef<typeof View> | null>;

interface Guard {
  area: Area;
  /** Whether what is played in time still takes presses there. */
  hasHoles: boolean;
}

/** Where no presses are taken now, and the holes for what is played in time. */
export const useGuarded = create<{ guards: Guard[]; holes: Area[] }>(() => ({ guards: [], holes: [] }));

/** False for a page that lies under another. Its views keep their places, but make no holes. */
export const InFront = createContext(true);

/** The views that make the holes, each with the overlay that it is in. */
const unguarded = new Map<ViewRef, string | undefined>();

function areaOf({ current }: ViewRef): Area[] {
  if (!current) return [];
  const { left, top, right, bottom } = current.getBoundingClientRect();
  return [{ left, top, right, bottom }];
}

function findHoles(): void {
  const topmost = useOverlays.getState().at(-1)?.id;
  const holes = [...unguarded].flatMap(([view, overlayId]) => (overlayId === topmost ? areaOf(view) : []));
  useGuarded.setState({ holes });
}

function guard(added: Guard): void {
  useGuarded.setState(({ guards }) => ({ guards: [...guards, added] }));
  setTimeout(
    () => useGuarded.setState(({ guards }) => ({ guards: guards.filter((each) => each !== added) })),
    SECOND_TAP_MS,
  );
}

function guardAll(): void {
  // The last holes were in what is now covered or gone.
  useGuarded.setState({ holes: [] });
  guard({ area: EVERYWHERE, hasHoles: true });
  // Once what is opening or closing has been laid out.
  setTimeout(findHoles);
}

/** For a moment, the place where this view is now takes no presses, whatever comes to lie there: even a pad. */
export const guardPlaceOf = (view: ViewRef): void =>
  areaOf(view).forEach((area) => guard({ area, hasHoles: false }));

/** For what covers the screen: it takes no presses as it appears, nor does what it uncovers as it goes. */
export function useSecondTapGuard(): void {
  useLayoutEffect(() => {
    guardAll();
    return guardAll;
  }, []);
}

/** For what is played in time, and so answers even as something opens or closes. */
export function useUnguarded(view: ViewRef, enabled = true): void {
  const overlayId = use(OverlayId);
  // Asked only where it matters, so that a change of page does not render every button.
  const makesHole = enabled && use(InFront);
  useEffect(() => {
    if (!makesHole) return;
    unguarded.set(view, overlayId);
    return () => void unguarded.delete(view);
  }, [view, overlayId, makesHole]);
}
