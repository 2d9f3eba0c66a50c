import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { SignInService } from '@/services/core/contract/oauth';
import { useSigningIn } from './signIn';

interface Props {
  service: SignInService;
  children: ReactNode;
}

/** Shows buttons that may begin a sign-in, and in their place the wait for it, with Cancel. */
export function WhileNotSigningIn({ service, children }: Props) {
  const waiting = useSigningIn((signIn) => (signIn?.service === service ? signIn : null));
  if (!waiting) return children;
  return (
    <View style={styles.row}>
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Text variant="small" aria-live="polite" style={styles.words}>
        Sign in through the window that opened.
      </Text>
      <Button destructive label="Cancel" aria-label="Cancel sign-in" onPress={waiting.cancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
