import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardProvider } from '@/components/keyboard';
import { NoticeBar } from '@/components/NoticeBar';
import { SecondTapGuard } from '@/components/overlays/SecondTapGuard';
import { paperTheme } from '@/components/paperTheme';
import { startAccounts } from '@/features/accounts/startAccounts';
import { catalogue, loadCatalogue } from '@/features/catalogue/catalogue';
import { startContest } from '@/features/contest/startContest';
import { startEffects } from '@/features/effects/liveEffects';
import { ExporterHost } from '@/features/export/ExporterHost';
import { startLinks } from '@/features/links/visit';
import { startMotion } from '@/features/motion/startMotion';
import { startRecordings } from '@/features/recordings/startRecordings';
import { startSavedRemixes } from '@/features/remix/saved/startSavedRemixes';
import { Launch } from '@/features/runtime/Launch';
import { keepPackAfterPlay } from '@/features/settings/keepPackAfterPlay';
import { startSettings } from '@/features/settings/settings';
import { startSharing } from '@/features/sharing/startSharing';
import { startDeviceGuards } from '@/features/transport/startDeviceGuards';
import { startTransport } from '@/features/transport/startTransport';
import { openReview, RootNavigator } from '@/navigation/RootNavigator';
import { pageAddresses } from '@/services/address/pageAddresses';
import { createServices } from '@/services/createServices';

/** Each feature reads what it stored and begins to listen, in the order in which they depend on each other. */
async function start(): Promise<void> {
  await loadCatalogue();
  await Promise.all([startSettings(), startAccounts()]);
  await Promise.all([startSavedRemixes(), startRecordings(openReview)]);
  startTransport();
  startDeviceGuards();
  keepPackAfterPlay(catalogue());
  startEffects();
  startMotion();
  await Promise.all([startSharing(), startContest(), startLinks()]);
}

export function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            <Launch createServices={createServices} start={start}>
              <RootNavigator addresses={pageAddresses()} />
              <ExporterHost />
            </Launch>
            <NoticeBar belowHeader />
            <SecondTapGuard />
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
