import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { LiveReadout } from '@/components/LiveReadout';
import { Sheet } from '@/components/Sheet';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { BPM } from '@/config/limits';
import { colors, radius, space } from '@/config/theme';
import { setBpm } from '@/services/core/remix/settingRules';
import { editRemix } from '../remix/openRemix';

const SCALE = { min: BPM.min, max: BPM.max, step: 1 };

export function TempoSheet({ bpm, onClose }: { bpm: number; onClose: () => void }) {
  // Every new tempo stretches every loop again, so a drag changes the figure and only its end the song.
  const dialled = useSharedValue(bpm);
  const figure = useDerivedValue(() => String(dialled.get()));
  useEffect(() => dialled.set(bpm), [dialled, bpm]);

  return (
    <Sheet title="Tempo" onClose={onClose}>
      <View style={styles.row}>
        <Button
          iconOnly
          icon={Minus}
          label="Slower"
          disabled={bpm <= BPM.min}
          onPress={() => editRemix(setBpm(bpm - 1))}
          style={styles.nudge}
        />
        <View style={styles.recess}>
          <LiveReadout text={figure} style={styles.figure} />
          <Text variant="legend" color={colors.muted} aria-hidden>
            BPM
          </Text>
        </View>
        <Button
          iconOnly
          icon={Plus}
          label="Faster"
          disabled={bpm >= BPM.max}
          onPress={() => editRemix(setBpm(bpm + 1))}
          style={styles.nudge}
        />
      </View>
      <Slider
        label="Tempo"
        scale={SCALE}
        value={dialled}
        format={(value) => `${value} BPM`}
        onChange={(value) => dialled.set(value)}
        onRelease={(value, gesture) => editRemix(setBpm(value), gesture)}
      />
      <Text variant="small" color={colors.muted}>
        From slow at {BPM.min} to fast at {BPM.max}. Loops keep their pitch, and the change comes at a bar
        line.
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  nudge: { width: 72 },
  recess: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  figure: { width: 120, height: 56, fontSize: 44, textAlign: 'center' },
});
