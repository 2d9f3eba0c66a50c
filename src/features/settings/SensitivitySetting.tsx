import { Slider } from '@/components/Slider';
import { SENSITIVITY } from '@/config/limits';
import { changeSettings, useSettings } from './settings';
import { SettingsGroup } from './SettingsGroup';

const SCALE = { min: SENSITIVITY.min, max: SENSITIVITY.max, step: 0.1 };

function formatSensitivity(sensitivity: number): string {
  'worklet';
  return `${sensitivity.toFixed(1)}×`;
}

interface Props {
  /** The open remix's own, which is shown in place of the default. */
  inUse?: number;
  onChange: (sensitivity: number, gesture: object) => void;
}

export function SensitivitySetting({ inUse, onChange }: Props) {
  const forNewRemixes = useSettings((settings) => settings.sensitivity);
  const reach = inUse === undefined ? 'new remixes' : 'the open remix and new ones';
  return (
    <SettingsGroup title="Motion" note={`Higher needs less tilt to move an effect. It applies to ${reach}.`}>
      <Slider
        label="Motion sensitivity"
        legend="Sensitivity"
        scale={SCALE}
        value={inUse ?? forNewRemixes}
        format={formatSensitivity}
        onRelease={(sensitivity, gesture) => {
          void changeSettings({ sensitivity });
          onChange(sensitivity, gesture);
        }}
      />
    </SettingsGroup>
  );
}
