import { SensitivitySlider } from './SensitivitySlider';
import { changeSettings, useSettings } from './settings';
import { SettingsGroup } from './SettingsGroup';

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
      <SensitivitySlider
        value={inUse ?? forNewRemixes}
        onRelease={(sensitivity, gesture) => {
          void changeSettings({ sensitivity });
          onChange(sensitivity, gesture);
        }}
      />
    </SettingsGroup>
  );
}
