import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { colors, space } from '@/config/theme';

interface Props {
  /** Such as "official rules". */
  noun: string;
  accepted: boolean;
  onChange: (accepted: boolean) => void;
  onRead: () => void;
}

export function TermsConsent({ noun, accepted, onChange, onRead }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.box}>
        <Checkbox label={`I accept the ${noun}`} checked={accepted} onChange={onChange} />
      </View>
      <Button label="Read" aria-label={`Read the ${noun}`} onPress={onRead} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  box: { flex: 1 },
});
