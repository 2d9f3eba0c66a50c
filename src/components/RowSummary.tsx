import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/config/theme';
import { Text } from './Text';

interface Props {
  /** A picture or a key. */
  lead: ReactNode;
  title: string;
  facts: string[];
  /** A word on its state, lit before the facts. */
  badge?: string;
}

export function RowSummary({ lead, title, facts, badge }: Props) {
  return (
    <View style={styles.summary}>
      {lead}
      <View style={styles.words}>
        <Text variant="item" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color={colors.muted}>
          {badge && <Text variant="small" color={colors.accent}>{`${badge} · `}</Text>}
          {facts.join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md - 2,
  },
  words: { flex: 1 },
});
