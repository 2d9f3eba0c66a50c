import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { EffectType } from '@/services/remix/schema';
import { setEffect } from '@/services/remix/settingRules';
import { editRemix } from '../remix/openRemix';
import { DIALS, type Dial } from './dials';
import { dockStyles } from './dockStyles';
import { EFFECTS } from './effectNames';
import { moveDial, releaseDial } from './liveEffects';
import { EffectScope } from './scopes/EffectScope';
import { useEffectOn } from './useEffectOn';

/** An effect's switch, a picture of what it does, and its sliders: the most playable one is nearest the thumb. */
export function EffectPanel({ type }: { type: EffectType }) {
  const on = useEffectOn(type);
  const color = on ? colors.accent : colors.outline;
  const slider = (dial: Dial) => (
    <Slider
      label={dial.label}
      legend={dial.legend}
      scale={dial.scale}
      format={dial.format}
      value={dial.heard}
      color={color}
      onChange={(value, gesture) => moveDial(dial, value, gesture)}
      onRelease={(value, gesture) => releaseDial(dial, value, gesture)}
      style={styles.slider}
    />
  );
  return (
    <View style={dockStyles.panel}>
      <View style={dockStyles.row}>
        <Button
          icon={Power}
          label={EFFECTS[type].name}
          lit={on}
          onPress={() => editRemix(setEffect(type, { enabled: !on }))}
          style={dockStyles.key}
        />
        <EffectScope type={type} color={color} />
      </View>
      <View style={styles.sliders}>
        {type === 'delay' ? (
          <>
            {slider(DIALS.delay.time)}
            {slider(DIALS.delay.feedback)}
          </>
        ) : type === 'looper' ? (
          <Text variant="small" color={colors.muted} maxFontSizeMultiplier={1.15} style={styles.slider}>
            Keep Hold down to stutter the music. The song runs on underneath.
          </Text>
        ) : (
          slider(DIALS[type].resonance)
        )}
      </View>
      <View style={styles.sliders}>
        {slider(
          type === 'delay' ? DIALS.delay.wet : type === 'looper' ? DIALS.looper.length : DIALS[type].cutoff,
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sliders: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  slider: { flex: 1 },
});
