import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { MAX_LOADED_BYTES, MAX_LOOPS_PER_REMIX } from '@/config/limits';
import { colors, radius, space } from '@/config/theme';
import type { Device } from '@/services/device/Device';
import { services } from '../runtime/services';
import { useSound } from '../runtime/useSound';
import { SettingsGroup } from './SettingsGroup';

const REFRESH_MS = 2000;

function useDeviceMemory() {
  const [memory, setMemory] = useState<Awaited<ReturnType<Device['readMemory']>>>(null);
  useEffect(() => {
    const read = () => services().device.readMemory().then(setMemory);
    void read();
    const timer = setInterval(read, REFRESH_MS);
    return () => clearInterval(timer);
  }, []);
  return memory;
}

function Gauge({ label, share, figure }: { label: string; share: number; figure: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${figure}`} style={styles.gauge}>
      <View style={styles.caption}>
        <Text>{label}</Text>
        <Text variant="readout" color={colors.readout}>
          {figure}
        </Text>
      </View>
      <View style={styles.slot}>
        <View style={[styles.fill, { width: `${Math.min(1, share) * 100}%` }]} />
      </View>
    </View>
  );
}

export function MemoryUse() {
  const loops = useSound((sound) => sound.loadedLoops);
  const bytes = useSound((sound) => sound.loadedBytes);
  const device = useDeviceMemory();
  return (
    <SettingsGroup title="Memory" note="Only the open remix’s loops, and one that you preview, stay loaded.">
      <Gauge
        label="Loaded loops"
        share={loops / MAX_LOOPS_PER_REMIX}
        figure={`${loops} of ${MAX_LOOPS_PER_REMIX}`}
      />
      <Gauge
        label="Loop audio"
        share={bytes / MAX_LOADED_BYTES}
        figure={`${(bytes / 1e6).toFixed(1)} of ${MAX_LOADED_BYTES / 1e6} MB`}
      />
      {device && (
        <Gauge
          label="Whole app"
          share={device.usedBytes / device.totalBytes}
          figure={`${Math.round(device.usedBytes / 1e6)} of ${Math.round(device.totalBytes / 1e6)} MB`}
        />
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: space.xs, marginBottom: space.xs },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
  },
  slot: {
    height: 8,
    borderRadius: radius.button / 2,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  fill: { height: '100%', backgroundColor: colors.readout },
});
