import { useEffect } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import { dockStyles } from '../effects/dockStyles';
import type { DockMotion } from '../effects/EffectsDock';
import { services } from '../runtime/services';
import { switchMotion, useMotion, useMotionOn } from './motion';
import { MotionPanel } from './MotionPanel';
import { TiltPad } from './TiltPad';

function MotionPermission({ refused }: { refused: boolean }) {
  return (
    <View style={dockStyles.panel}>
      <Text variant="small" color={colors.muted} aria-live="polite">
        {refused
          ? 'Motion is blocked. Allow motion sensors in the browser’s site settings and reload. In Safari, quit and reopen it, then choose Allow.'
          : 'Tilt the device to bend the sound. The browser will ask whether this page may read its motion.'}
      </Text>
      <Button label="Allow motion" onPress={() => services().tilt.askPermission()} />
    </View>
  );
}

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
    onSwitch: access === 'ready' ? switchMotion : null,
    panel: access === 'ready' ? <MotionPanel /> : <MotionPermission refused={access === 'refused'} />,
    pad: on && <TiltPad />,
  };
}
