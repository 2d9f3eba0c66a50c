import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { queryClient } from '../accounts/queryClient';
import { services } from '../runtime/services';
import { BackupButtons } from './BackupButtons';

/** Says so where a browser will not promise to keep the user's work. */
export function KeepingWarning() {
  const { data: isKept } = useQuery(
    { queryKey: ['isKept'], queryFn: services().storage.isKeptForGood },
    queryClient(),
  );
  if (isKept !== false) return null;
  return (
    <View style={styles.well}>
      <Text variant="small" color={colors.muted}>
        This browser may erase your work: Safari does after seven days away. Back it up, or put the app on
        your Home Screen (in Safari: Share, then Add to Home Screen) and open the backup there, where it is
        kept.
      </Text>
      <BackupButtons />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    margin: space.lg,
    padding: space.md,
    gap: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.well,
  },
});
