import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { TabRoutes } from '@/config/routes';
import { ContestPage } from '@/pages/ContestPage';
import { LibraryPage } from '@/pages/LibraryPage';
import { MyRemixesPage } from '@/pages/MyRemixesPage';
import { PageLayout } from '@/pages/PageLayout';
import { StudioPage } from '@/pages/StudioPage';
import { TabBar, TABS } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <PageLayout>{children}</PageLayout>}
      screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].title })}
    >
      <Tab.Screen name="Library" component={LibraryPage} />
      <Tab.Screen name="Studio" getComponent={() => StudioPage} />
      <Tab.Screen name="MyRemixes" getComponent={() => MyRemixesPage} />
      <Tab.Screen name="Contest" getComponent={() => ContestPage} />
    </Tab.Navigator>
  );
}
