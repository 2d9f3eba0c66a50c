import { SensitivitySlider } from './SensitivitySlider';
import { changeSettings, useSettings } from './settings';
import { SettingsGroup } from './SettingsGroup';

export function SensitivitySetting() {
  const forNewRemixes = useSettings((settings) => settings.sensitivity);
  return (
    <SettingsGroup
      title="Motion"
      note="Higher needs less tilt to move an effect. New remixes start with this, and each has its own in the Studio."
    >
      <SensitivitySlider
        value={forNewRemixes}
        onRelease={(sensitivity) => void changeSettings({ sensitivity })}
      />
    </SettingsGroup>
  );
}
