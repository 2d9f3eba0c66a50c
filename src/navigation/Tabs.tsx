import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import Disc3 from 'lucide-react-native/icons/disc-3';
import ListMusic from 'lucide-react-native/icons/list-music';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Icon } from '@/components/Icon';
import type { TabRoutes } from '@/config/routes';
import { colors, typeScale } from '@/config/theme';
import { ContestPage } from '@/pages/ContestPage';
import { LibraryPage } from '@/pages/LibraryPage';
import { MyRemixesPage } from '@/pages/MyRemixesPage';
import { PageLayout } from '@/pages/PageLayout';
import { StudioPage } from '@/pages/StudioPage';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 49;

const tab = (title: string, Glyph: Icon): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Glyph size={22} color={color} aria-hidden />,
});

export function Tabs() {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenLayout={({ children }) => <PageLayout>{children}</PageLayout>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { ...typeScale.legend, fontSize: 11, lineHeight: 14 },
        tabBarIconStyle: { height: 24 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
      }}
    >
      <Tab.Screen name="Library" component={LibraryPage} options={tab('Library', Disc3)} />
      <Tab.Screen name="Studio" getComponent={() => StudioPage} options={tab('Studio', SlidersVertical)} />
      <Tab.Screen
        name="MyRemixes"
        getComponent={() => MyRemixesPage}
        options={tab('My Remixes', ListMusic)}
      />
      <Tab.Screen name="Contest" getComponent={() => ContestPage} options={tab('Contest', Trophy)} />
    </Tab.Navigator>
  );
}
