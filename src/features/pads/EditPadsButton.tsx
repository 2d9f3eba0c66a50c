import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { colors } from '@/config/theme';
import { usePadEditing } from './padActions';

export function EditPadsButton() {
  const editing = usePadEditing((pads) => pads.editing);
  return (
    <Button
      kind="flat"
      label="Edit"
      aria-label="Edit pads"
      lit={editing}
      litColor={colors.text}
      onPress={() => usePadEditing.setState({ editing: !editing })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 0 } });
