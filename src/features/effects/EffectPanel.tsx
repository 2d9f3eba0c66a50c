import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Slider } from '@/components/Slider';
import { Text } from '@/components/Text';
import { colors } from '@/config/theme';
import type { EffectType } from '@/services/core/remix/schema';
import { setEffect } from '@/services/core/remix/settingRules';
import { editRemix } from '../remix/openRemix';
import { DIALS, type Dial } from './dials';
import { dockStyles } from './dockStyles';
import { EFFECTS } from './effectNames';
import { moveDial, releaseDial, useEffectHeard, useEffectOn, useTilted } from './liveEffects';
import { EffectScope } from './scopes/EffectScope';

/** An effect's switch, a picture of what it does, and its sliders. The one to play has a row to itself. */
export function EffectPanel({ type }: { type: EffectType }) {
  const on = useEffectOn(type);
  const heard = useEffectHeard(type);
  const color = heard ? colors.accent : colors.outline;
  const [main, ...others] = Object.values(DIALS[type]);
  return (
    <View style={dockStyles.panel}>
      <View style={dockStyles.row}>
        <Button
          icon={Power}
          label={EFFECTS[type].name}
          lit={on}
          onPress={() => editRemix(setEffect(type, { enabled: !on }))}
          style={dockStyles.button}
        />
        <EffectScope type={type} color={color} hinted={!heard} />
      </View>
      <View style={dockStyles.sliders}>
        <DialSlider dial={main} color={color} />
      </View>
      <View style={dockStyles.sliders}>
        {others.map((dial) => (
          <DialSlider key={dial.param} dial={dial} color={color} />
        ))}
        {type === 'looper' && (
          <Text variant="small" color={colors.muted} maxFontSizeMultiplier={1.15} style={styles.fill}>
            {'Hold to repeat a slice.\nThe song stays in time.'}
          </Text>
        )}
      </View>
    </View>
  );
}

function DialSlider({ dial, color }: { dial: Dial; color: string }) {
  const tilted = useTilted(dial);
  return (
    <Slider
      instant
      label={dial.label}
      legend={tilted ? `${dial.legend} · tilt` : dial.legend}
      scale={dial.scale}
      format={dial.format}
      value={dial.heard}
      color={color}
      onChange={(value, gesture) => moveDial(dial, value, gesture)}
      onRelease={(value, gesture) => releaseDial(dial, value, gesture)}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
