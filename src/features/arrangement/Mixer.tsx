import DropletOff from 'lucide-react-native/icons/droplet-off';
import X from 'lucide-react-native/icons/x';
import { memo, useRef } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '@/components/Button';
import { KeyboardAwareScrollView } from '@/components/keyboard';
import { useGrowingCount } from '@/components/later/Later';
import { movingStyle } from '@/components/movingStyle';
import { Slider } from '@/components/Slider';
import { inPercent } from '@/components/sliderScale';
import { Text } from '@/components/Text';
import { colors, READING_WIDTH, space, TOUCH_TARGET, typeScale } from '@/config/theme';
import { setLane } from '@/services/core/remix/settingRules';
import { useRemix } from '../remix/currentRemix';
import { editRemix } from '../remix/openRemix';
import { laneLevels } from '../transport/liveValues';
import { laneSwitches } from './laneSwitches';
import { closeSheet, LANE_INDEXES } from './studio';
import { defaultLaneName, partOf } from './words';

const LONGEST_NAME = 24;
const VOLUME = { min: 0, max: 1, step: 0.02 };

/** All the lanes side by side. It takes the view's place and not the deck's, as a balance is set by ear. */
export function Mixer() {
  const drawn = useGrowingCount(LANE_INDEXES.length, 1, 2);
  return (
    <View role="group" aria-label="Mixer" style={styles.mixer}>
      <View style={[styles.strip, styles.column]}>
        <Button kind="flat" iconOnly once icon={X} label="Close" onPress={closeSheet} />
        <Text role="heading" aria-level={2} variant="title" style={styles.fader}>
          Mixer
        </Text>
        {['Skip effects', 'Solo', 'Mute'].map((legend) => (
          <Text
            key={legend}
            aria-hidden
            variant="legend"
            color={colors.muted}
            maxFontSizeMultiplier={1}
            style={styles.legend}
          >
            {legend}
          </Text>
        ))}
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.strips, styles.column]}
      >
        {LANE_INDEXES.map((laneIndex) =>
          laneIndex < drawn ? (
            <Strip key={laneIndex} laneIndex={laneIndex} />
          ) : (
            <View key={laneIndex} style={styles.place} />
          ),
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

const Strip = memo(function Strip({ laneIndex }: { laneIndex: number }) {
  const lane = useRemix((remix) => remix.lanes[laneIndex]);
  const defaultName = useRemix((remix) => defaultLaneName(remix, laneIndex));
  const typing = useRef({});
  const { solo, mute } = laneSwitches(lane, laneIndex);
  const color = partOf(lane)?.color ?? colors.outline;
  const level = laneLevels[laneIndex];
  const lit = useAnimatedStyle(() => ({ transform: [{ scaleX: Math.min(1, Math.sqrt(level.get())) }] }));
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
        style={styles.name}
      />
      <View style={styles.fader}>
        <View style={styles.meter}>
          <Animated.View
            testID="lane level"
            style={[styles.level, { backgroundColor: color }, movingStyle, lit]}
          />
        </View>
        <Slider
          label={`Volume of lane ${laneIndex + 1}`}
          legend=""
          scale={VOLUME}
          value={lane.volume}
          format={inPercent}
          color={`${color}88`}
          onChange={(volume, gesture) => editRemix(setLane(laneIndex, { volume }), gesture)}
        />
      </View>
      <Button
        iconOnly
        icon={DropletOff}
        label={`Skip effects on lane ${laneIndex + 1}`}
        lit={lane.dry}
        onPress={() => editRemix(setLane(laneIndex, { dry: !lane.dry }))}
      />
      <Button iconOnly anyFinger {...solo} />
      <Button iconOnly anyFinger {...mute} />
    </View>
  );
});

const styles = StyleSheet.create({
  mixer: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.ground,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  column: { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center', paddingHorizontal: space.sm },
  strips: { flexGrow: 1, justifyContent: 'space-around', gap: space.xs, paddingBottom: space.sm },
  strip: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  place: { height: TOUCH_TARGET },
  legend: { width: TOUCH_TARGET, textAlign: 'center', fontSize: 11, lineHeight: 12, letterSpacing: 0 },
  name: {
    ...typeScale.item,
    width: '19%',
    height: TOUCH_TARGET,
    padding: 0,
    paddingLeft: space.xs,
    color: colors.text,
  },
  fader: { flex: 1, marginRight: space.xs },
  meter: {
    position: 'absolute',
    top: 7,
    left: 0,
    right: TOUCH_TARGET,
    height: 4,
    backgroundColor: colors.well,
  },
  level: { flex: 1, transformOrigin: 'left' },
});
