import {
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
  type DocumentTitleOptions,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { takeTurnAfterDrawing } from '@/components/later/turns';
import { publisher } from '@/config/publisher';
import type { PageAddresses, StackRoutes } from '@/config/routes';
import { colors, fonts } from '@/config/theme';
import { MyRemixesPage } from '@/pages/MyRemixesPage';
import { PageLayout } from '@/pages/PageLayout';
import { RecordingReviewPage } from '@/pages/RecordingReviewPage';
import { RemixLinkPage } from '@/pages/RemixLinkPage';
import { SettingsPage } from '@/pages/SettingsPage';
import { StudioPage } from '@/pages/StudioPage';
import { TrackDetailPage } from '@/pages/TrackDetailPage';
import { links } from './links';
import { relocate } from './relocate';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const navigation = createNavigationContainerRef<StackRoutes>();

/** The navigator is not there yet at launch, nor while a link is open. */
function whenReady(navigate: () => void): void {
  if (navigation.isReady()) return navigate();
  const stopWaiting = navigation.addListener('ready', () => {
    stopWaiting();
    navigate();
  });
}

/** A recording can end on any page, or be found unfinished before there is one. */
export const openReview = (recordingId: string): void =>
  whenReady(() => navigation.navigate('RecordingReview', { recordingId }));

const openStudio = () => whenReady(() => navigation.navigate('Tabs', { screen: 'Studio' }));

const font = { fontFamily: fonts.body, fontWeight: 'normal' } as const;

const theme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.accent,
    background: colors.ground,
    card: colors.well,
    text: colors.text,
    border: colors.line,
  },
  fonts: { regular: font, medium: font, bold: font, heavy: font },
};

/** A browser's tabs and bookmarks name the app as well as the page. */
const documentTitle: DocumentTitleOptions = {
  formatter: (options, route) => `${options?.title ?? route?.name} · ${publisher.appName}`,
};

/** In browsers, naming a page is what runs its code and its parts'. That is done ahead of the first tap on it. */
const PAGES = [() => TrackDetailPage, () => StudioPage, () => MyRemixesPage, () => RecordingReviewPage];

function useLoadPagesAhead(): void {
  useEffect(() => {
    const turns = PAGES.map(takeTurnAfterDrawing);
    return () => turns.forEach((takeBack) => takeBack());
  }, []);
}

export function RootNavigator({ addresses }: { addresses: PageAddresses | null }) {
  const [linking] = useState(() => relocate(links, addresses));
  useLoadPagesAhead();
  return (
    <RemixLinkPage onRemixed={openStudio}>
      <NavigationContainer ref={navigation} theme={theme} linking={linking} documentTitle={documentTitle}>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenLayout={({ route, children }) =>
            route.name === 'Tabs' ? children : <PageLayout overTabs>{children}</PageLayout>
          }
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="TrackDetail"
            getComponent={() => TrackDetailPage}
            options={{ title: 'Track' }}
          />
          <Stack.Screen
            name="RecordingReview"
            getComponent={() => RecordingReviewPage}
            options={{ title: 'Recording' }}
          />
          <Stack.Screen name="Settings" getComponent={() => SettingsPage} />
        </Stack.Navigator>
      </NavigationContainer>
    </RemixLinkPage>
  );
}
