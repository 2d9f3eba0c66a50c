import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '@/components/SectionHeading';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';

interface Props {
  title: string;
  /** What the setting does, and when to change it. */
  note?: string;
  children: ReactNode;
}

export function SettingsGroup({ title, note, children }: Props) {
  return (
    <View>
      <SectionHeading title={title} />
      <View style={styles.body}>
        {children}
        {note && (
          <Text variant="small" color={colors.muted}>
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});
