import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { colors, radius } from '@/config/theme';

export const CAP_WIDTH = 22;
const CAP_HEIGHT = 24;
const SLOT_HEIGHT = 8;

interface Props {
  /** From 0 to 1. */
  travel: DerivedValue<number>;
  width: DerivedValue<number>;
  color: string;
  stops?: number;
}

/** A slider's slot and cap. Only transforms change, so moving it costs no layout. */
export function SliderTrack({ travel, width, color, stops = 0 }: Props) {
  const slide = () => {
    'worklet';
    return { transform: [{ translateX: travel.get() * Math.max(0, width.get() - CAP_WIDTH) }] };
  };
  const fillStyle = useAnimatedStyle(slide);
  const capStyle = useAnimatedStyle(slide);
  return (
    <View style={styles.track}>
      <View style={styles.marks}>
        {Array.from({ length: stops }, (_, stop) => (
          <View key={stop} style={styles.mark} />
        ))}
      </View>
      <View style={styles.slot}>
        <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
      </View>
      <Animated.View style={[styles.cap, capStyle]}>
        <View style={styles.grip} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: CAP_HEIGHT + 2, justifyContent: 'center' },
  marks: {
    position: 'absolute',
    left: CAP_WIDTH / 2 - 1,
    right: CAP_WIDTH / 2 - 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  mark: { width: 2, height: 18, backgroundColor: colors.outline },
  slot: {
    height: SLOT_HEIGHT,
    borderRadius: 3,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  fill: { position: 'absolute', top: 0, bottom: 0, left: '-100%', width: '100%' },
  cap: {
    position: 'absolute',
    width: CAP_WIDTH,
    height: CAP_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button - 2,
    borderBottomWidth: 3,
    borderBottomColor: colors.outline,
    backgroundColor: colors.text,
  },
  grip: { width: 2, height: 13, backgroundColor: colors.ink },
});
