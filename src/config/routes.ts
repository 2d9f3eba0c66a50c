// Pages may not import the navigators, so the shapes that both need stand here.
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Library: undefined;
  Studio: undefined;
  MyRemixes: undefined;
  Contest: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  TrackDetail: { trackId: string };
  RecordingReview: { recordingId: string };
  Settings: undefined;
};

export type StackPageProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export type TabPageProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  NativeStackScreenProps<StackRoutes>
>;

/** Where a page's path, such as `/studio`, cannot be its address in the browser. */
export interface PageAddresses {
  pathAt(address: string): string;
  addressOf(path: string): string;
}
