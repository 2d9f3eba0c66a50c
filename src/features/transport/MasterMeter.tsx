import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { colors } from '@/config/theme';
import { masterLevel } from './liveValues';

/** The level of the whole mix, as a line along its parent's foot. */
export function MasterMeter() {
  const level = useAnimatedStyle(() => ({ transform: [{ scaleX: masterLevel.get() }] }));
  return <Animated.View style={[styles.meter, level]} />;
}

const styles = StyleSheet.create({
  meter: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 2,
    transformOrigin: 'left',
    backgroundColor: colors.readout,
    pointerEvents: 'none',
  },
});
