import { StyleSheet, View } from 'react-native';
import { Choices, type Choice } from '@/components/Choices';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { Audience } from '@/services/online/Uploader';

export interface AudienceOption extends Choice<Audience> {
  meaning: string;
}

interface Props {
  options: readonly AudienceOption[];
  value: Audience;
  onChange: (audience: Audience) => void;
}

export function AudienceChoice({ options, value, onChange }: Props) {
  return (
    <View style={styles.field}>
      <Text variant="legend" color={colors.muted} aria-hidden>
        Who can hear it
      </Text>
      <Choices label="Who can hear it" choices={options} value={value} onChange={onChange} />
      <Text variant="small" color={colors.muted} aria-live="polite">
        {options.find((option) => option.value === value)?.meaning}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
