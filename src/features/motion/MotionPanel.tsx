import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { SENSITIVITY } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { setSensitivity } from '@/services/remix/settingRules';
import { dockStyles } from '../effects/dockStyles';
import { EFFECT_TYPES } from '../effects/effectNames';
import { editRemix, useOpenRemix } from '../remix/openRemix';
import { SensitivitySlider } from '../settings/SensitivitySlider';
import { AxisKey } from './AxisKey';
import { calibrate } from './followTilt';
import { switchMotion, useMotion, useMotionOn } from './motion';

export function MotionPanel() {
  const on = useMotionOn();
  const locked = useMotion((state) => state.locked);
  const sensitivity = useOpenRemix((state) => state.remix?.sensitivity ?? SENSITIVITY.default);
  return (
    <View style={dockStyles.panel}>
      <View style={dockStyles.row}>
        <Button
          icon={Power}
          label="Motion"
          lit={on}
          onPress={() => switchMotion(!on)}
          style={dockStyles.key}
        />
        <Button label="Calibrate" disabled={!on} onPress={calibrate} style={[dockStyles.key, styles.fill]} />
        <Button
          label="Lock"
          lit={locked}
          disabled={!on}
          onPress={() => useMotion.setState({ locked: !locked })}
          style={[dockStyles.key, styles.lock]}
        />
      </View>
      <View style={dockStyles.row}>
        {EFFECT_TYPES.map((type) => (
          <AxisKey key={type} type={type} />
        ))}
      </View>
      <SensitivitySlider
        value={sensitivity}
        color={on ? colors.accent : colors.outline}
        onRelease={(value, gesture) => editRemix(setSensitivity(value), gesture)}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingHorizontal: 0 },
  lock: { minWidth: 60 },
  slider: { marginHorizontal: space.sm },
});
