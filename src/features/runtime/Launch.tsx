import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { BarlowSemiCondensed_700Bold } from '@expo-google-fonts/barlow-semi-condensed/700Bold';
import { ShareTechMono_400Regular } from '@expo-google-fonts/share-tech-mono/400Regular';
import { useFonts } from 'expo-font';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { dismissNotice } from '@/components/notices';
import { colors } from '@/config/theme';
import type { Services } from '@/services/createServices';
import { endLaunch } from './launchState';
import { beginLaunch } from './services';

interface Props {
  createServices: () => Services;
  /** It may fail half way, and is then called again in a new launch. */
  start: () => Promise<void>;
  children: ReactNode;
}

type Phase = { name: 'loading' } | { name: 'ready' } | { name: 'failed'; reason: string };

/** True once the fonts have loaded or failed: the system's font is better than no app. */
function useAppFonts(): boolean {
  const [loaded, error] = useFonts({
    Barlow_500Medium,
    BarlowSemiCondensed_700Bold,
    ShareTechMono_400Regular,
  });
  return loaded || error !== null;
}

/** Holds the app back until it has what every page needs. */
export function Launch({ createServices, start, children }: Props) {
  const fontsReady = useAppFonts();
  const [phase, setPhase] = useState<Phase>({ name: 'loading' });

  // Made once, since they hold threads and devices.
  const made = useRef<Services>(null);

  useEffect(
    () => () => {
      endLaunch();
      dismissNotice();
    },
    [],
  );

  useEffect(() => {
    if (phase.name !== 'loading') return;
    async function launch() {
      beginLaunch((made.current ??= createServices()));
      await start();
    }
    launch().then(
      () => setPhase({ name: 'ready' }),
      (error: Error) => setPhase({ name: 'failed', reason: error.message }),
    );
  }, [phase, createServices, start]);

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
