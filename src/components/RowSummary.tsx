import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { List } from 'react-native-paper';
import { colors, space, typeScale } from '@/config/theme';
import { Text } from './Text';

interface Props {
  /** A picture or a button. */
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
      <List.Item
        // With no press of its own, Paper would have it read out as disabled.
        accessible={false}
        title={title}
        titleNumberOfLines={2}
        titleMaxFontSizeMultiplier={2}
        titleStyle={typeScale.item}
        description={() => (
          <Text variant="small" color={colors.muted}>
            {badge && <Text variant="small" color={colors.accent}>{`${badge} · `}</Text>}
            {facts.join(' · ')}
          </Text>
        )}
        style={styles.words}
        contentStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  words: { flex: 1, paddingRight: 0, paddingVertical: space.xs + 1 },
  content: { paddingLeft: space.md },
});
