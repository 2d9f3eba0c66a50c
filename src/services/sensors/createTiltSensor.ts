import { DeviceMotion } from 'expo-sensors';
import type { TiltSensor } from './TiltSensor';
import { upward } from './upward';

const UPDATE_INTERVAL_MS = 16;

export const createTiltSensor = (): TiltSensor => ({
  watchAccess(listener) {
    DeviceMotion.isAvailableAsync().then(
      (available) => listener(available ? 'ready' : 'absent'),
      () => listener('absent'),
    );
  },
  // Neither system guards tilt. The library's own request is for step counting, which the app never does.
  askPermission() {},
  listen(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = DeviceMotion.addListener(({ rotation }) => {
      // Whatever its type says, Android leaves `rotation` out until that sensor has spoken.
      const up = upward(rotation?.beta, rotation?.gamma);
      if (up) listener(up);
    });
    return () => subscription.remove();
  },
});
