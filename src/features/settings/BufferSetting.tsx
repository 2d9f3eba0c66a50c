import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import { Text } from '@/components/Text';
import { BUFFER_SIZES_MS } from '@/config/limits';
import { colors, radius, space, TOUCH_TARGET, typeScale } from '@/config/theme';
import { useSound } from '../runtime/useSound';
import { changeSettings, useSettings, type Settings } from './settings';
import { SettingsGroup } from './SettingsGroup';

const CHARACTERS: Record<Settings['bufferMs'], string> = {
  21: 'quickest',
  43: 'quick',
  85: 'balanced',
  171: 'steadiest',
};

const NOTE = 'A smaller buffer answers your touch sooner. If the sound crackles, choose a larger one.';
const BROWSER_NOTE = 'A browser takes the size only as a hint, from the next Play.';

export function BufferSetting() {
  const bufferMs = useSettings((settings) => settings.bufferMs);
  const sharesMainThread = useSound((sound) => sound.sharesMainThread);
  return (
    <SettingsGroup title="Audio buffer size" note={Platform.OS === 'web' ? `${NOTE} ${BROWSER_NOTE}` : NOTE}>
      <View style={styles.well}>
        <Picker
          accessibilityLabel="Audio buffer size"
          mode="dropdown"
          selectedValue={bufferMs}
          // By place in the list, because browsers give the value as a string.
          onValueChange={(_value, index) => changeSettings({ bufferMs: BUFFER_SIZES_MS[index] })}
          dropdownIconColor={colors.text}
          itemStyle={styles.wheel}
          style={styles.picker}
        >
          {BUFFER_SIZES_MS.map((sizeMs) => (
            <Picker.Item
              key={sizeMs}
              value={sizeMs}
              label={`${sizeMs} ms, ${CHARACTERS[sizeMs]}`}
              style={styles.item}
            />
          ))}
        </Picker>
      </View>
      {sharesMainThread && (
        <Text variant="small" color={colors.readout}>
          The sound could not get a thread of its own, so it uses a larger buffer and may stutter while the
          screen is busy. Restart the app to try again.
        </Text>
      )}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  well: {
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.button,
    backgroundColor: colors.well,
  },
  picker: {
    ...typeScale.body,
    minHeight: TOUCH_TARGET,
    borderWidth: 0,
    color: colors.text,
    backgroundColor: colors.well,
  },
  // iOS draws a wheel, and Android a menu with colours of its own.
  wheel: { ...typeScale.body, height: 3 * TOUCH_TARGET, color: colors.text },
  item: { color: colors.text, backgroundColor: colors.well },
});
