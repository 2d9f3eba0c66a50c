import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { colors, radius, space, TOUCH_TARGET } from '@/config/theme';
import { KEYS, type Key } from '@/services/core/pack/keys';
import type { Remix } from '@/services/core/remix/schema';
import { setKey } from '@/services/core/remix/settingRules';
import { editRemix } from '../remix/openRemix';
import { shortKeyName, useRemixKey } from './remixKey';

function explain(setting: Remix['key'], sounding: Key | null): string {
  if (setting === 'off') return 'Every loop plays in its own key, so loops from different tracks may clash.';
  if (setting !== 'auto') return `Bass, lead and vocal loops are shifted to fit ${setting}.`;
  return sounding
    ? `Your first bass, lead or vocal loop is in ${sounding}. The others are shifted to fit it.`
    : 'Your first bass, lead or vocal loop will set the key. The others are shifted to fit it.';
}

export function KeySheet({ onClose }: { onClose: () => void }) {
  const { setting, sounding } = useRemixKey();

  function option(value: Remix['key'], shown: string, style: StyleProp<ViewStyle>, spoken = shown) {
    const chosen = value === setting;
    return (
      <Pressable
        key={value}
        role="radio"
        aria-label={spoken}
        aria-checked={chosen}
        onPress={() => editRemix(setKey(value))}
        style={({ pressed }) => [
          styles.option,
          style,
          value === sounding && styles.sounding,
          pressed && styles.pressed,
          chosen && styles.chosen,
        ]}
      >
        <Text variant="item" maxFontSizeMultiplier={1.3} color={chosen ? colors.ink : colors.text}>
          {shown}
        </Text>
      </Pressable>
    );
  }

  return (
    <Sheet title="Key" onClose={onClose}>
      <Text variant="small" color={colors.muted} aria-live="polite" style={styles.explanation}>
        {explain(setting, sounding)}
      </Text>
      <View role="radiogroup" aria-label="Key" style={styles.options}>
        {option('auto', 'Auto', styles.half)}
        {option('off', 'Off', styles.half)}
        {['major', 'minor'].map((mode) => (
          <View key={mode} style={[styles.options, styles.mode]}>
            <Text variant="legend" color={colors.muted} aria-hidden style={styles.mode}>
              {mode}
            </Text>
            {KEYS.filter((key) => key.endsWith(mode)).map((key) =>
              option(key, shortKeyName(key), styles.sixth, key),
            )}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Two lines for every explanation, so that the buttons stay where they are.
  explanation: { minHeight: 38 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  mode: { width: '100%', marginTop: space.xs },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: colors.button,
    userSelect: 'none',
  },
  half: { flexBasis: '45%' },
  sixth: { flexBasis: '15%' },
  sounding: { borderColor: colors.readout },
  pressed: { backgroundColor: colors.buttonPressed },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
});
