import Power from 'lucide-react-native/icons/power';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { SENSITIVITY } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { setSensitivity } from '@/services/core/remix/settingRules';
import { dockStyles } from '../effects/dockStyles';
import { EFFECT_TYPES } from '../effects/effectNames';
import { editRemix, useOpenRemix } from '../remix/openRemix';
import { SensitivitySlider } from '../settings/SensitivitySlider';
import { AxisButton } from './AxisButton';
import { tiltFollower } from './followTilt';
import { switchMotion, useMotion, useMotionOn } from './motion';

export function MotionPanel() {
  const on = useMotionOn();
  const sensitivity = useOpenRemix((state) => state.remix?.sensitivity ?? SENSITIVITY.default);
  return (
    <View style={dockStyles.panel}>
      <View style={dockStyles.row}>
        <Button
          icon={Power}
          label="Motion"
          lit={on}
          onPress={() => switchMotion(!on)}
          style={dockStyles.button}
        />
        {on ? (
          <TiltButtons />
        ) : (
          <Text variant="small" color={colors.muted} maxFontSizeMultiplier={1.1} style={styles.hint}>
            {'Switch on, then tilt\nto bend the sound.'}
          </Text>
        )}
      </View>
      <View style={dockStyles.row}>
        {EFFECT_TYPES.map((type) => (
          <AxisButton key={type} type={type} />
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

function TiltButtons() {
  const locked = useMotion((state) => state.locked);
  return (
    <>
      <Button label="Calibrate" onPress={tiltFollower().calibrate} style={[dockStyles.button, styles.fill]} />
      <Button
        label="Lock"
        lit={locked}
        onPress={() => useMotion.setState({ locked: !locked })}
        style={[dockStyles.button, styles.lock]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, paddingHorizontal: 0 },
  hint: { flex: 1, alignSelf: 'center', marginLeft: space.sm },
  lock: { minWidth: 60 },
  slider: { marginHorizontal: space.sm },
});
