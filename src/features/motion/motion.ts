import type { Effects, EffectType } from '@/services/core/remix/schema';
import { setEffect, setMotionEnabled } from '@/services/core/remix/settingRules';
import type { TiltAccess } from '@/services/sensors/TiltSensor';
import { editRemix, useOpenRemix } from '../remix/openRemix';
import { launchStore } from '../runtime/launchState';

export type Axis = Effects[EffectType]['motionAxis'];

interface MotionState {
  access: TiltAccess;
  locked: boolean;
  studioInView: boolean;
}

export const useMotion = launchStore<MotionState>(() => ({
  access: 'absent',
  locked: false,
  studioInView: false,
}));

/** A remix can have motion on and yet be opened on a device that cannot read tilt. */
export function useMotionOn(): boolean {
  const ready = useMotion((state) => state.access === 'ready');
  return useOpenRemix((state) => state.remix?.motionEnabled ?? false) && ready;
}

export const assignAxis = (type: EffectType, motionAxis: Axis, gesture?: object): void =>
  void editRemix(setEffect(type, { motionAxis }), gesture);

export function switchMotion(on: boolean): void {
  const gesture = {};
  editRemix(setMotionEnabled(on), gesture);
  const effects = Object.values(useOpenRemix.getState().remix?.effects ?? {});
  if (on && effects.every(({ motionAxis }) => motionAxis === 'none')) {
    assignAxis('lowFilter', 'y', gesture);
    assignAxis('delay', 'x', gesture);
  }
}
