import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { StackRoutes, TabRoutes } from '@/config/routes';

/**
 * Closes the pages over the tabs, and then shows one of those. Done as one step, it would replace the browser's
 * only earlier entry, and Back would leave the app.
 */
export function returnToTab(
  navigation: Pick<NativeStackNavigationProp<StackRoutes>, 'popTo'>,
  screen: keyof TabRoutes,
): void {
  navigation.popTo('Tabs');
  // After React has rendered the first step and the browser's history has heard of it, but before it is drawn.
  queueMicrotask(() => queueMicrotask(() => navigation.popTo('Tabs', { screen })));
}
