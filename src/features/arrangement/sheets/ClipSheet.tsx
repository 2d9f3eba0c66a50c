import { StyleSheet, View } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import type { Clip } from '@/services/core/remix/schema';
import { ClipActionButton } from '../ClipActionButton';
import type { ClipActionName } from '../clipActions';
import { closeSheet, useSelectedClip } from '../studio';
import { barCount, clipName, entryOf } from '../words';

/** Every edit of the selected clip as a key, for exact steps and for those who cannot drag. */
export function ClipSheet() {
  const selected = useSelectedClip();
  if (!selected) return null;
  const { clip, laneIndex } = selected;
  const entry = entryOf(clip);
  return (
    <Sheet title={clipName(clip)} onClose={closeSheet}>
      <Text color={colors.muted}>
        {entry
          ? `From ${entry.track.title}. It repeats every ${barCount(clip.loopBars)}.`
          : 'This loop is missing from the pack. The clip is silent, and plays again if the loop returns.'}
      </Text>
      <Stepper clip={clip} legend="Start" reading={`bar ${clip.startBar + 1}`} less="earlier" more="later" />
      <Stepper clip={clip} legend="Lane" reading={`lane ${laneIndex + 1}`} less="up" more="down" />
      <Stepper clip={clip} legend="Length" reading={barCount(clip.bars)} less="shorten" more="lengthen" />
      <ClipActionButton action="loop" clip={clip} />
      <View style={styles.row}>
        <ClipActionButton action="duplicate" clip={clip} style={styles.half} />
        <ClipActionButton action="delete" clip={clip} kind="danger" style={styles.half} />
      </View>
    </Sheet>
  );
}

interface StepperProps {
  clip: Clip;
  legend: string;
  reading: string;
  less: ClipActionName;
  more: ClipActionName;
}

function Stepper({ clip, legend, reading, less, more }: StepperProps) {
  return (
    <View style={styles.row}>
      <Text variant="legend" color={colors.muted} style={styles.half}>
        {legend}
      </Text>
      <ClipActionButton action={less} clip={clip} iconOnly style={styles.step} />
      <View aria-live="polite" style={styles.well}>
        <Text variant="readout" color={colors.readout}>
          {reading}
        </Text>
      </View>
      <ClipActionButton action={more} clip={clip} iconOnly style={styles.step} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  half: { flex: 1 },
  step: { width: 56 },
  well: {
    width: 112,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
});
