import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SegmentMeter } from '@/components/SegmentMeter';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { useSound } from '../runtime/useSound';

/** Loops that are at hand load sooner than this, and then nothing flashes. */
const SHOW_AFTER_MS = 400;

function Progress() {
  const [shown, setShown] = useState(false);
  const percent = useSound(({ loading }) => Math.floor((loading?.fraction ?? 1) * 100));
  const count = useSound(({ loading }) => loading && `${loading.doneLoops}/${loading.totalLoops}`);
  const words = useSound(({ loading, take }) => {
    if (loading?.stalled) return 'Waiting for the network';
    return take === 'recording' ? 'Loading to record' : 'Loading loops';
  });
  useEffect(() => {
    const timer = setTimeout(() => setShown(true), SHOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!shown) return null;
  return (
    <View style={styles.strip}>
      <Text variant="legend" color={colors.text} aria-live="polite">
        {words}
      </Text>
      <View style={styles.meter}>
        <SegmentMeter label="Loading loops" fraction={percent / 100} height={8} />
      </View>
      <Text variant="readout" color={colors.readout} aria-hidden>
        {count}
      </Text>
    </View>
  );
}

/** Lies over what is above the transport, so that no button moves under a finger when it comes or goes. */
export function LoadingStrip() {
  return useSound(({ loading, transport }) => loading !== null && transport !== 'stopped') && <Progress />;
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    bottom: '100%',
    left: space.sm,
    right: space.sm,
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
    pointerEvents: 'none',
  },
  meter: { flex: 1, overflow: 'hidden' },
});
