import { makeMutable } from 'react-native-reanimated';
import type { EffectLayer } from '@/services/core/engine/protocol';
import type { Vector } from '@/services/sensors/upward';
import { setTiltLayer } from '../effects/liveEffects';
import { useOpenRemix } from '../remix/openRemix';
import { perLaunch } from '../runtime/launchState';
import { useTaste } from '../transport/taste';
import { useMotion } from './motion';
import { degreesFrom, LEVEL, smoothed, valuesOf } from './tilt';
import { tiltLayer } from './tiltLayer';

/** The smoothed values that drive the effects, for the tilt pad. */
export const liveTilt = makeMutable(LEVEL);

function createTiltFollower() {
  let up: Vector | null = null;
  let calibration: Vector | null = null;
  let tilt = LEVEL;
  let layer: EffectLayer = {};
  let frame: number | null = null;

  function applyTilt(): void {
    const { remix } = useOpenRemix.getState();
    const driving = remix?.motionEnabled && useMotion.getState().access === 'ready';
    layer = driving && !useTaste.getState().taste ? tiltLayer(tilt, remix.effects, layer) : {};
    setTiltLayer(layer);
    liveTilt.set(tilt);
  }

  /** Smoothing runs on screen frames, not on readings, because browsers send none while the device is still. */
  function chaseTilt(): void {
    if (frame !== null) return;
    let lastMs = performance.now();
    frame = requestAnimationFrame(function step() {
      frame = null;
      const { remix } = useOpenRemix.getState();
      if (!remix || !up || !calibration || useMotion.getState().locked) return;
      const target = valuesOf(degreesFrom(calibration, up), remix.sensitivity);
      const nowMs = performance.now();
      tilt = smoothed(tilt, target, nowMs - lastMs);
      lastMs = nowMs;
      applyTilt();
      if (tilt !== target) frame = requestAnimationFrame(step);
    });
  }

  function takeReading(reading: Vector): void {
    up = reading;
    calibration ??= reading;
    chaseTilt();
  }

  /** The way the device is held now becomes level. That frees the lock, or nothing would seem to happen. */
  function calibrate(): void {
    calibration = up;
    useMotion.setState({ locked: false });
    chaseTilt();
  }

  /** Starts afresh: the next reading calibrates. */
  function resetTilt(): void {
    up = calibration = null;
    tilt = LEVEL;
    useMotion.setState({ locked: false });
  }

  return { applyTilt, chaseTilt, takeReading, calibrate, resetTilt };
}

export const tiltFollower = perLaunch(createTiltFollower);
