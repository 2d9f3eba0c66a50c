import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useGrowingCount } from '@/components/later/Later';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import { PART_TYPES, type Loop, type Track } from '@/services/core/pack/format';
import { loopsInPartOrder, PARTS } from './parts';

/** The list counts each part's heading and its end as items too. */
const SCREENFUL = { loops: 10, items: 18 };

interface Props {
  track: Track;
  header?: ReactElement;
  renderLoop: (loop: Loop) => ReactElement;
}

export function LoopsByPart({ track, header, renderLoop }: Props) {
  const drawn = loopsInPartOrder(track).slice(0, useGrowingCount(SCREENFUL.loops, 1, 4));
  const sections = PART_TYPES.map((part) => ({
    key: part,
    ...PARTS[part],
    data: drawn.filter((loop) => loop.partType === part),
  })).filter(({ data }) => data.length > 0);
  return (
    <SectionList
      sections={sections}
      initialNumToRender={SCREENFUL.items}
      windowSize={3}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      renderItem={({ item }) => renderLoop(item)}
      renderSectionHeader={({ section: { icon: Glyph, label, color } }) => (
        <View style={styles.part}>
          <Glyph size={18} color={color} aria-hidden />
          <Text role="heading" aria-level={2} variant="legend" color={color}>
            {label}
          </Text>
          <View style={styles.rule} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.xl },
  part: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.line },
});
