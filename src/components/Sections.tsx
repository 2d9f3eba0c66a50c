import type { ReactElement, ReactNode } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { colors, space } from '@/config/theme';
import { SectionHeading } from './SectionHeading';
import { Text } from './Text';

export interface Section {
  title: string;
  /** Of everything in the section, listed or not. */
  count: number;
  action?: ReactNode;
  /** What to do about having nothing here. */
  emptyMessage: string;
  data: { id: string; render: () => ReactElement }[];
}

/** A screenful, so that a long list opens as fast as a short one. */
const FIRST_ROWS = 9;

/** One scrolling list with headed sections. Only rows near the screen are drawn. */
export function Sections({
  sections,
  header,
  footer,
}: {
  sections: Section[];
  header?: ReactElement;
  footer?: ReactElement;
}) {
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => item.render()}
      renderSectionHeader={({ section: { title, count, action } }) => (
        <SectionHeading title={title} count={count} action={action} />
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.footer}>
          {section.count === 0 && <Text color={colors.muted}>{section.emptyMessage}</Text>}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      initialNumToRender={FIRST_ROWS}
      windowSize={5}
      stickySectionHeadersEnabled
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
});
