import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { SectionList, StyleSheet, View, type SectionListData } from 'react-native';
import { Button } from '@/components/Button';
import { Choices, type Choice } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_LOOPS_PER_REMIX } from '@/config/limits';
import { colors, space } from '@/config/theme';
import { PART_TYPES, type Loop, type PartType } from '@/services/core/pack/format';
import { clipsOf, loopIdsOf } from '@/services/core/remix/extent';
import { catalogue } from '../../catalogue/catalogue';
import { PARTS } from '../../catalogue/parts';
import { stopPreview } from '../../catalogue/preview';
import { useAddRefusal } from '../../remix/addToRemix';
import { OfferedLoop } from '../../remix/OfferedLoop';
import { launchStore } from '../../runtime/launchState';
import { closeSheet, useRemix } from '../studio';
import { TrackChoices } from './TrackChoices';

interface Filter {
  partType: PartType | null;
  trackId: string | null;
}

/** It outlives the sheet, since a user often comes back for another of the same kind. */
const useFilter = launchStore<Filter>(() => ({ partType: null, trackId: null }));

const PART_CHOICES: Choice<PartType | null>[] = [
  { value: null, label: 'All', spoken: 'All parts' },
  ...PART_TYPES.map((value) => ({ value, label: PARTS[value].label })),
];

const sectionsFor = ({ partType, trackId }: Filter) =>
  catalogue()
    .tracks.filter(({ id }) => trackId === null || id === trackId)
    .map(({ id, title, loops }) => ({
      key: id,
      title,
      data: (partType ? [partType] : PART_TYPES).flatMap((part) =>
        loops.filter((loop) => loop.partType === part),
      ),
    }))
    .filter(({ data }) => data.length > 0);

const renderHeading = ({ section }: { section: SectionListData<Loop, { title: string }> }) => (
  <Text
    role="heading"
    aria-level={2}
    variant="legend"
    color={colors.muted}
    numberOfLines={1}
    style={styles.heading}
  >
    {section.title}
  </Text>
);

const renderLoop = ({ item }: { item: Loop }) => <OfferedLoop loop={item} />;

export function AddLoopsSheet() {
  const filter = useFilter();
  const sections = sectionsFor(filter);
  // A loop that has just been added would otherwise be heard twice.
  const clipCount = useRemix((remix) => clipsOf(remix).length);
  useEffect(() => stopPreview, [clipCount]);
  return (
    <Sheet title="Add loops" scrolls={false} onClose={closeSheet}>
      <Choices
        label="Part"
        choices={PART_CHOICES}
        value={filter.partType}
        onChange={(partType) => useFilter.setState({ partType })}
        style={styles.parts}
      />
      <TrackChoices trackId={filter.trackId} onChange={(trackId) => useFilter.setState({ trackId })} />
      <SectionList
        // A new filter starts at the top.
        key={`${filter.partType} ${filter.trackId}`}
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={renderLoop}
        renderSectionHeader={renderHeading}
        stickySectionHeadersEnabled
        windowSize={3}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No such loops" message="Try another part or track." />
        }
        contentContainerStyle={styles.list}
      />
      <Footer loopIds={sections.flatMap(({ data }) => data.map(({ id }) => id))} />
    </Sheet>
  );
}

function Footer({ loopIds }: { loopIds: string[] }) {
  const loopCount = useRemix((remix) => loopIdsOf(remix).size);
  const refusal = useAddRefusal(loopIds);
  return (
    <View style={styles.footer}>
      <Text
        variant="small"
        aria-live="polite"
        color={refusal ? colors.readout : colors.muted}
        style={styles.status}
      >
        {refusal ?? `${loopCount} of ${MAX_LOOPS_PER_REMIX} loops in this remix`}
      </Text>
      <Button kind="primary" label="Done" onPress={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  parts: { marginHorizontal: space.lg },
  list: { flexGrow: 1, paddingHorizontal: space.lg },
  heading: { paddingVertical: space.xs, backgroundColor: colors.panel },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
  status: { flex: 1 },
});
