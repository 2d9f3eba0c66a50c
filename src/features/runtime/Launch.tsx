import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAppFonts } from '@/components/useAppFonts';
import { colors } from '@/config/theme';

interface Props {
  load: () => Promise<void>;
  start: () => Promise<void>;
  children: ReactNode;
}

type Phase = { name: 'loading' } | { name: 'ready' } | { name: 'failed'; reason: string };

/** Holds the app back until it has what every page needs. */
export function Launch({ load, start, children }: Props) {
  const fontsReady = useAppFonts();
  const [phase, setPhase] = useState<Phase>({ name: 'loading' });

  useEffect(() => {
    if (phase.name !== 'loading') return;
    load()
      .then(start)
      .then(
        () => setPhase({ name: 'ready' }),
        (error: Error) => setPhase({ name: 'failed', reason: error.message }),
      );
  }, [phase, load, start]);

  if (phase.name === 'ready' && fontsReady) return children;
  return (
    <View role="main" style={styles.page}>
      {phase.name === 'failed' ? (
        <EmptyState icon={CircleAlert} title="The app could not start" message={phase.reason}>
          <Button kind="primary" label="Try again" onPress={() => setPhase({ name: 'loading' })} />
        </EmptyState>
      ) : (
        <ActivityIndicator size="large" color={colors.accent} aria-label="Loading" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.ground },
});
