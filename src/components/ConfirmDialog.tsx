import { StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { colors, radius, space } from '@/config/theme';
import { Button } from './Button';
import { Overlay } from './overlays/Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something that cannot be undone. It is open for as long as it is rendered. */
export function ConfirmDialog({ title, message, confirmLabel, onConfirm, onCancel }: Props) {
  return (
    // Paper's dialog alone neither holds the keyboard's focus nor covers a sheet.
    <Overlay label={title} onClose={onCancel}>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color={colors.muted}>{message}</Text>
        </Dialog.Content>
        <Dialog.Actions style={styles.actions}>
          <Button label="Cancel" onPress={onCancel} />
          <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
        </Dialog.Actions>
      </Dialog>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.panel, width: '88%', maxWidth: 420, alignSelf: 'center' },
  content: { gap: space.sm },
  actions: { gap: space.sm, flexWrap: 'wrap' },
});
