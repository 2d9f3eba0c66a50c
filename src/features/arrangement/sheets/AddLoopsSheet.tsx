import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/Button';
import { Choices, type Choice } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_LOOPS_PER_REMIX } from '@/config/limits';
import { colors, space } from '@/config/theme';
import type { CatalogueEntry } from '@/services/pack/catalogue';
import { PART_TYPES, type PartType } from '@/services/pack/format';
import { clipsOf, loopIdsOf } from '@/services/remix/extent';
import { catalogue } from '../../catalogue/catalogue';
import { LoopRow } from '../../catalogue/LoopRow';
import { PARTS } from '../../catalogue/parts';
import { stopPreview } from '../../catalogue/preview';
import { AddLoopButton } from '../../remix/AddLoopButton';
import { previewInKey } from '../../remix/previewInKey';
import { useAddRefusal } from '../../remix/useAddRefusal';
import { closeSheet, useRemix } from '../studio';
import { TrackChoices } from './TrackChoices';

interface Filter {
  partType: PartType | null;
  trackId: string | null;
}

/** It outlives the sheet, since a user often comes back for another of the same kind. */
const useFilter = create<Filter>(() => ({ partType: null, trackId: null }));

const PART_CHOICES: Choice<PartType | null>[] = [
  { value: null, label: 'All', spoken: 'All parts' },
  ...PART_TYPES.map((value) => ({ value, label: PARTS[value].label })),
];

const matching = ({ partType, trackId }: Filter) =>
  [...catalogue().entries.values()].filter(
    ({ loop }) => loop.partType === (partType ?? loop.partType) && loop.trackId === (trackId ?? loop.trackId),
  );

const renderEntry = ({ item: { loop, track } }: { item: CatalogueEntry }) => (
  <LoopRow
    loop={loop}
    detail={track.title}
    onPreview={() => previewInKey(loop)}
    action={<AddLoopButton loopId={loop.id} name={loop.name} />}
  />
);

export function AddLoopsSheet() {
  const filter = useFilter();
  const entries = matching(filter);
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
      <FlatList
        // A new filter starts at the top.
        key={`${filter.partType} ${filter.trackId}`}
        data={entries}
        keyExtractor={({ loop }) => loop.id}
        renderItem={renderEntry}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No such loops" message="Try another part or track." />
        }
        contentContainerStyle={styles.list}
      />
      <Footer entries={entries} />
    </Sheet>
  );
}

function Footer({ entries }: { entries: CatalogueEntry[] }) {
  const loopCount = useRemix((remix) => loopIdsOf(remix).size);
  const refusal = useAddRefusal(entries.map(({ loop }) => loop.id));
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
