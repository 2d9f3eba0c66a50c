import { createContext, type ReactNode } from 'react';
import { create } from 'zustand';

export interface OpenOverlay {
  id: string;
  content: ReactNode;
  onClose: () => void;
}

/** The open sheets and dialogs, lowest first. */
export const useOverlays = create<OpenOverlay[]>(() => []);

/** The id of the overlay that a view is in. On a page there is none. */
export const OverlayId = createContext<string | undefined>(undefined);

export const showOverlay = (shown: OpenOverlay): void =>
  useOverlays.setState(
    (open) =>
      open.some(({ id }) => id === shown.id)
        ? open.map((each) => (each.id === shown.id ? shown : each))
        : [...open, shown],
    true,
  );

export const removeOverlay = (id: string): void =>
  useOverlays.setState((open) => open.filter((each) => each.id !== id), true);
