import type { TiltAccess, TiltSensor } from './TiltSensor';
import { RADIANS_PER_DEGREE, upward, type Vector } from './upward';

/** A browser that needs no permission has sent its first event by then, with nulls if it has no sensor. */
const FIRST_EVENT_MS = 500;

type GuardedEvent = { requestPermission?: () => Promise<PermissionState> };
const guard = () => globalThis.DeviceOrientationEvent as GuardedEvent | undefined;

const radians = (degrees: number | null) => (degrees === null ? null : degrees * RADIANS_PER_DEGREE);

function onOrientation(listener: (up: Vector | null) => void): () => void {
  const onEvent = ({ beta, gamma }: DeviceOrientationEvent) =>
    listener(upward(radians(beta), radians(gamma), screen.orientation.angle * RADIANS_PER_DEGREE));
  addEventListener('deviceorientation', onEvent);
  return () => removeEventListener('deviceorientation', onEvent);
}

/** Chromium sends the same nulls for a blocked sensor as for none. Other browsers do not know this permission. */
const whyNoReading = (): Promise<TiltAccess> =>
  navigator.permissions.query({ name: 'accelerometer' as PermissionName }).then(
    ({ state }) => (state === 'denied' ? 'refused' : 'absent'),
    () => 'absent',
  );

/** Reads the DOM's events, since expo-sensors claims a sensor in every browser and then throws. */
export function createTiltSensor(): TiltSensor {
  let report: (access: TiltAccess) => void = () => {};
  return {
    watchAccess(listener) {
      report = listener;
      const silence = setTimeout(() => {
        if (guard()?.requestPermission) report('needsPermission');
      }, FIRST_EVENT_MS);
      let hasRead = false;
      const stop = onOrientation((up) => {
        clearTimeout(silence);
        if (!up) return void whyNoReading().then((access) => hasRead || report(access));
        hasRead = true;
        stop();
        report('ready');
      });
    },
    askPermission() {
      guard()
        ?.requestPermission?.()
        .then(
          (answer) => report(answer === 'granted' ? 'ready' : 'refused'),
          () => report('refused'),
        );
    },
    listen: (listener) => onOrientation((up) => up && listener(up)),
  };
}
