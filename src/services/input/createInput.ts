import type { Input } from './Input';

/** Phones send an app no window-wide keys and have no wheel. Touch and accessibility actions do the same jobs. */
export const createInput = (): Input => ({
  onKey: () => () => {},
  onWheel: () => () => {},
});
