import { create } from 'zustand';

export interface Notice {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Says something briefly over whatever page is open. A later notice replaces it. */
export const showNotice = (message: string, action?: Notice['action']): void =>
  useNotice.setState({ notice: { message, action } });

export const dismissNotice = (): void => useNotice.setState({ notice: null });
