import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';
import { useLater } from '@/components/later/Later';
import { LiveReadout } from '@/components/LiveReadout';
import { Text } from '@/components/Text';
import { useSpokenValue } from '@/components/useSpokenValue';
import { BPM } from '@/config/limits';
import { colors, radius, TOUCH_TARGET } from '@/config/theme';
import { BEATS_PER_BAR } from '@/services/core/time/musicalTime';
import { useOpenRemix } from '../remix/openRemix';
import { KeySheet } from './KeySheet';
import { playheadBar } from './liveValues';
import { MasterMeter } from './MasterMeter';
import { shortKeyName, useRemixKey } from './remixKey';
import { TempoSheet } from './TempoSheet';

/** The recess that shows bar, tempo and key. The last two open their sheets. */
export function TransportDisplay() {
  const [sheet, setSheet] = useState<'tempo' | 'key' | null>(null);
  const bpm = useOpenRemix((state) => state.remix?.bpm ?? BPM.default);
  const { setting, sounding } = useRemixKey();
  // What moves costs most to mount, and a jam's first frame has the transport in it.
  const live = useLater();
  const close = () => setSheet(null);
  // A recording that ends by itself opens Review, which a sheet left open would cover.
  useFocusEffect(useCallback(() => () => setSheet(null), []));
  return (
    <View style={styles.display}>
      {live ? <BarPosition /> : <View style={styles.cell} />}
      <Setting
        legend="BPM"
        shown={String(bpm)}
        label={`Tempo, ${bpm} BPM`}
        onPress={() => setSheet('tempo')}
      />
      <Setting
        legend="Key"
        shown={sounding ? shortKeyName(sounding) : setting}
        label={`Key, ${sounding ?? setting}`}
        onPress={() => setSheet('key')}
      />
      {live && <MasterMeter />}
      {sheet === 'tempo' && <TempoSheet bpm={bpm} onClose={close} />}
      {sheet === 'key' && <KeySheet onClose={close} />}
    </View>
  );
}

function BarPosition() {
  const bar = useDerivedValue(() => Math.floor(playheadBar.get()) + 1);
  const text = useDerivedValue(
    () => `${bar.get()}.${Math.floor((playheadBar.get() % 1) * BEATS_PER_BAR) + 1}`,
  );
  const spokenBar = useSpokenValue(bar, 1);
  return (
    <View accessible role="timer" aria-label={`Bar ${spokenBar}`} style={styles.cell}>
      <Legend>Bar</Legend>
      <LiveReadout text={text} style={styles.position} />
    </View>
  );
}

interface SettingProps {
  legend: string;
  shown: string;
  label: string;
  onPress: () => void;
}

function Setting({ legend, shown, label, onPress }: SettingProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.cell, styles.setting, pressed && styles.pressed]}
    >
      <Legend>{legend}</Legend>
      <Text
        variant="readout"
        color={colors.readout}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={styles.figure}
      >
        {shown}
      </Text>
    </Pressable>
  );
}

const Legend = ({ children }: { children: string }) => (
  <Text variant="legend" color={colors.muted} style={styles.legend}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  display: {
    flexGrow: 2,
    flexBasis: 3 * TOUCH_TARGET,
    flexDirection: 'row',
    borderRadius: radius.button,
    backgroundColor: colors.well,
    overflow: 'hidden',
  },
  cell: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    userSelect: 'none',
  },
  setting: { borderLeftWidth: 1, borderLeftColor: colors.line, outlineOffset: -2 },
  pressed: { backgroundColor: colors.button },
  legend: { fontSize: 11, lineHeight: 13 },
  figure: { fontSize: 17, lineHeight: 22 },
  position: { width: TOUCH_TARGET, height: 22, fontSize: 17, textAlign: 'center' },
});
