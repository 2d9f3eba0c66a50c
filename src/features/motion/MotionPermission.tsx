import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import { dockStyles } from '../effects/dockStyles';
import { services } from '../runtime/services';

export function MotionPermission({ refused }: { refused: boolean }) {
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
