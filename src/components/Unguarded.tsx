import { useRef, type ComponentRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useUnguarded } from './overlays/secondTaps';

/** A View whose content is played in time, and so takes a tap even just after a sheet has opened or closed. */
export function Unguarded(props: ViewProps) {
  const view = useRef<ComponentRef<typeof View>>(null);
  useUnguarded(view);
  return <View ref={view} collapsable={false} {...props} />;
}
