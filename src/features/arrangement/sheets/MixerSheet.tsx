import { memo, useRef } from 'react';
import { StyleSheet, TextInput, View, type TextStyle } from 'react-native';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { colors, space, TOUCH_TARGET, typeScale } from '@/config/theme';
import { setLane } from '@/services/core/remix/settingRules';
import { editRemix } from '../../remix/openRemix';
import { laneSwitches } from '../laneSwitches';
import { closeSheet, LANE_INDEXES, useRemix } from '../studio';
import { defaultLaneName, partOf } from '../words';

const LONGEST_NAME = 24;
const VOLUME = { min: 0, max: 1, step: 0.02 };

const inPercent = (volume: number) => `${Math.round(100 * volume)}%`;

/** All the lanes side by side, as a balance is set by ear against the others. */
export function MixerSheet() {
  return (
    <Sheet title="Mixer" onClose={closeSheet}>
      <View style={styles.strips}>
        <View aria-hidden style={styles.strip}>
          <Legend text="Lane" style={styles.nameColumn} />
          <Legend text="Volume" style={styles.fader} />
          <Legend text="Solo" style={styles.keyColumn} />
          <Legend text="Mute" style={styles.keyColumn} />
        </View>
        {LANE_INDEXES.map((laneIndex) => (
          <Strip key={laneIndex} laneIndex={laneIndex} />
        ))}
      </View>
    </Sheet>
  );
}

function Legend({ text, style }: { text: string; style: TextStyle }) {
  return (
    <Text variant="legend" color={colors.muted} numberOfLines={1} style={style}>
      {text}
    </Text>
  );
}

const Strip = memo(function Strip({ laneIndex }: { laneIndex: number }) {
  const lane = useRemix((remix) => remix.lanes[laneIndex]);
  const defaultName = useRemix((remix) => defaultLaneName(remix, laneIndex));
  const typing = useRef({});
  const { solo, mute } = laneSwitches(lane, laneIndex);
  return (
    <View style={styles.strip}>
      <TextInput
        aria-label={`Name of lane ${laneIndex + 1}`}
        value={lane.name}
        placeholder={defaultName}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        returnKeyType="done"
        maxLength={LONGEST_NAME}
        maxFontSizeMultiplier={1.3}
        onFocus={() => (typing.current = {})}
        onChangeText={(name) => editRemix(setLane(laneIndex, { name }), typing.current)}
        style={[styles.nameColumn, styles.name]}
      />
      <Slider
        label={`Volume of lane ${laneIndex + 1}`}
        scale={VOLUME}
        value={lane.volume}
        format={inPercent}
        color={partOf(lane)?.color ?? colors.outline}
        onChange={(volume, gesture) => editRemix(setLane(laneIndex, { volume }), gesture)}
        style={styles.fader}
      />
      <Button iconOnly {...solo} />
      <Button iconOnly {...mute} />
    </View>
  );
});

const styles = StyleSheet.create({
  strips: { gap: space.sm },
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  nameColumn: { width: '24%' },
  name: {
    ...typeScale.item,
    height: TOUCH_TARGET,
    padding: 0,
    color: colors.text,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  fader: { flex: 1 },
  keyColumn: { width: TOUCH_TARGET, textAlign: 'center' },
});
