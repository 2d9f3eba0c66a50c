import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/config/theme';
import { Text } from './Text';

interface Props {
  message: string;
  /** A button that puts it right. */
  children?: ReactNode;
}

/** A problem that stays in place until it is solved. Screen readers announce it. */
export function Banner({ message, children }: Props) {
  return (
    <View style={styles.banner}>
      <View style={styles.words}>
        <CircleAlert size={20} color={colors.record} aria-hidden />
        <Text role="alert" aria-live="assertive" variant="small" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.record,
    backgroundColor: colors.well,
  },
  words: { flexGrow: 1, flexBasis: 180, flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
