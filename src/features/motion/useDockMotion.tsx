import { useEffect } from 'react';
import type { DockMotion } from '../effects/EffectsDock';
import { useMotion, useMotionOn } from './motion';
import { MotionPanel } from './MotionPanel';
import { MotionPermission } from './MotionPermission';
import { TiltPad } from './TiltPad';

/** Motion's parts of the effects dock, or null on a device with no sensor. */
export function useDockMotion(studioInView: boolean): DockMotion | null {
  const access = useMotion((state) => state.access);
  const on = useMotionOn();
  useEffect(() => {
    useMotion.setState({ studioInView });
    return () => useMotion.setState({ studioInView: false });
  }, [studioInView]);

  if (access === 'absent') return null;
  return {
    on,
    panel: access === 'ready' ? <MotionPanel /> : <MotionPermission refused={access === 'refused'} />,
    pad: on && <TiltPad />,
  };
}
