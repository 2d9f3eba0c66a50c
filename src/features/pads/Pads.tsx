import { useFocusEffect } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Later } from '@/components/later/Later';
import { movingStyle } from '@/components/movingStyle';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { drawInSteps } from '../transport/followSound';
import { halfBeat } from '../transport/liveValues';
import { usePadEditing } from './padActions';
import { PadGrid } from './PadGrid';
import { PadSheets } from './PadSheets';
import { PadStrip } from './PadStrip';
import { usePadShortcuts } from './usePadShortcuts';

const BEATS = Array.from({ length: BEATS_PER_BAR }, (_, beat) => beat);

const LAMP_HEIGHT = 3;

/** A recording that ends by itself opens Review, which a sheet left open would cover. */
const endEditingOnLeaving = () => () => usePadEditing.setState(usePadEditing.getInitialState());

/** The open remix's loops as 4 x 4 pads. It fills the space that it is given. */
export function Pads() {
  useFocusEffect(drawInSteps);
  useFocusEffect(endEditingOnLeaving);
  usePadShortcuts();
  return (
    <View style={styles.well}>
      <View style={styles.column}>
        <View style={styles.strip}>
          <Later>
            <PadStrip />
          </Later>
        </View>
        <View aria-hidden style={styles.beats}>
          <Later>
            {BEATS.map((beat) => (
              <BeatLamp key={beat} beat={beat} />
            ))}
          </Later>
        </View>
        <PadGrid />
      </View>
      <PadSheets />
    </View>
  );
}

/** The four fill up through each bar, which counts a queued pad in. */
function BeatLamp({ beat }: { beat: number }) {
  const light = useAnimatedStyle(() => ({ opacity: halfBeat.get() >= 2 * beat ? 1 : 0.16 }));
  return <Animated.View style={[styles.lamp, light]} />;
}

const styles = StyleSheet.create({
  well: { flex: 1, alignItems: 'center', backgroundColor: colors.well },
  column: { flex: 1, width: '100%', maxWidth: 1100, paddingHorizontal: space.xs, paddingBottom: space.xs },
  strip: { height: TOUCH_TARGET + space.xs },
  beats: { height: LAMP_HEIGHT + 2 * space.xs, flexDirection: 'row', gap: space.sm, padding: space.xs },
  lamp: { ...movingStyle, flex: 1, height: LAMP_HEIGHT, borderRadius: 1, backgroundColor: colors.readout },
});
