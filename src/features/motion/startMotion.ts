import { useOpenRemix } from '../remix/openRemix';
import { onLaunchEnd } from '../runtime/launchState';
import { services } from '../runtime/services';
import { useTaste } from '../transport/taste';
import { tiltFollower } from './followTilt';
import { useMotion } from './motion';

/** Lets tilt drive the open remix's effects. The sensor runs only while that can be seen or heard. */
export function startMotion(): void {
  const { tilt, audio } = services();
  const { applyTilt, chaseTilt, resetTilt, takeReading } = tiltFollower();
  let stopListening: (() => void) | null = null;

  function listenIfNeeded(): void {
    const { access, studioInView } = useMotion.getState();
    const noticeable = studioInView || audio.state.transport !== 'stopped';
    if (access === 'ready' && noticeable && useOpenRemix.getState().remix?.motionEnabled) {
      stopListening ??= tilt.listen(takeReading);
    } else {
      stopListening?.();
      stopListening = null;
    }
  }

  function refresh(): void {
    listenIfNeeded();
    applyTilt();
    chaseTilt();
  }

  useOpenRemix.subscribe(({ remix }, { remix: before }) => {
    const afresh = remix?.id !== before?.id || remix?.motionEnabled !== before?.motionEnabled;
    if (afresh) {
      // Listening anew brings a first reading to calibrate on, even from a device that lies still.
      stopListening?.();
      stopListening = null;
      resetTilt();
    }
    if (afresh || remix?.effects !== before?.effects || remix?.sensitivity !== before?.sensitivity) refresh();
  });
  useMotion.subscribe(refresh);
  useTaste.subscribe(refresh);
  onLaunchEnd(audio.subscribe(listenIfNeeded));
  onLaunchEnd(() => stopListening?.());
  tilt.watchAccess((access) => useMotion.setState({ access }));
}
