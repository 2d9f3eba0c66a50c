import type { Device } from './Device';

export const createDevice = (): Device => ({
  keepAwake() {},
  haptic() {},
  readMemory: async () => null,
  onLowMemory: () => () => {},
  onLeaving: () => () => {},
});
