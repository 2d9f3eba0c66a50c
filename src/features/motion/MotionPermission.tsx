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
          ? 'Motion was not allowed. Close the browser fully, open this page again and choose Allow. If it does not ask, allow motion in its site settings.'
          : 'Tilt the device to bend the sound. The browser will ask whether this page may read its motion.'}
      </Text>
      <Button label="Allow motion" onPress={() => services().tilt.askPermission()} />
    </View>
  );
}
