import { useFocusEffect, useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useDeferredValue, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { InFront } from '@/components/overlays/secondTaps';
import type { StackRoutes } from '@/config/routes';
import { colors } from '@/config/theme';
import { stopPreview } from '@/features/catalogue/preview';
import { SoundBar, useRemixSounding } from '@/features/studio/SoundBar';
import { stopTaste } from '@/features/transport/taste';
import { returnToTab } from './returnToTab';

const silenceOnLeaving = () => () => {
  stopPreview();
  stopTaste();
};

/** What every page shares: its previews stop when it is covered, and a bar shows that the Studio is sounding. */
export function PageLayout({ overTabs = false, children }: { overTabs?: boolean; children: ReactNode }) {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const insets = useSafeAreaInsets();
  const [{ name }, focused, sounding] = [useRoute(), useIsFocused(), useRemixSounding()];
  // Deferred, so that a page which is only passed on the way to the Studio never draws it.
  const showsBar = useDeferredValue(focused && sounding && name !== 'Studio');
  useFocusEffect(silenceOnLeaving);

  const openStudio = () =>
    overTabs ? returnToTab(navigation, 'Studio') : navigation.popTo('Tabs', { screen: 'Studio' });
  return (
    <InFront value={focused}>
      <View style={[styles.fill, !focused && styles.covered]}>
        <SafeAreaInsetsContext value={showsBar && insets.bottom > 0 ? { ...insets, bottom: 0 } : insets}>
          {children}
        </SafeAreaInsetsContext>
        {showsBar && (
          <View style={[styles.foot, overTabs && { paddingBottom: insets.bottom }]}>
            <SoundBar onOpenStudio={openStudio} />
          </View>
        )}
      </View>
    </InFront>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  foot: { backgroundColor: colors.panel },
  // A browser would lay out and paint every tab that lies under the one in front.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }) as ViewStyle,
});
