import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Choices, type Choice } from '@/components/Choices';
import { EmptyState } from '@/components/EmptyState';
import { Later, useGrowingCount } from '@/components/later/Later';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_LOOPS_PER_REMIX } from '@/config/limits';
import { colors, space, TOUCH_TARGET } from '@/config/theme';
import type { BarRange } from '@/services/core/engine/protocol';
import { PART_TYPES, type Loop, type PartType } from '@/services/core/pack/format';
import { PHRASE_BARS } from '@/services/core/remix/addLoop';
import { loopIdsOf, songBars } from '@/services/core/remix/extent';
import { rankByFit } from '@/services/core/remix/fit';
import { catalogue } from '../../catalogue/catalogue';
import { LoopRow } from '../../catalogue/LoopRow';
import { loopsInPartOrder, PARTS } from '../../catalogue/parts';
import { stopPreview } from '../../catalogue/preview';
import { useAddRefusal } from '../../remix/addToRemix';
import { currentRemix, useRemix } from '../../remix/currentRemix';
import { OfferedLoop, previewInKey } from '../../remix/OfferedLoop';
import { launchStore } from '../../runtime/launchState';
import { TrackChoices } from './TrackChoices';

interface Filter {
  partType: PartType | null;
  trackId: string | null;
}

/** It outlives the sheet, since a user often comes back for another of the same kind. */
const lastAdding = launchStore<Filter>(() => ({ partType: null, trackId: null }));

const PART_CHOICES: Choice<PartType | null>[] = [
  { value: null, label: 'All', spoken: 'All parts' },
  ...PART_TYPES.map((value) => ({ value, label: PARTS[value].label })),
];

const ROWS_AT_A_TIME = 4;
const SCREENFUL_ROWS = 8;

/** One part comes best fit first. All parts together come track by track. */
function loopsFor({ partType, trackId }: Filter, bars: BarRange | undefined): Loop[] {
  const loops = catalogue()
    .tracks.filter(({ id }) => trackId === null || id === trackId)
    .flatMap(loopsInPartOrder)
    .filter((loop) => partType === null || loop.partType === partType);
  if (!partType) return loops;
  const remix = currentRemix();
  const heard = bars ?? remix.region ?? { startBar: 0, endBar: songBars(remix) || PHRASE_BARS };
  return rankByFit(loops, remix, heard, catalogue());
}

interface Props {
  title: string;
  /** The part that it opens on. */
  partType?: PartType | null;
  /** The bars in which the loop will play, if not all that Play plays. */
  bars?: BarRange;
  /** Without it, each loop is added to the remix where it fits. */
  onPick?: (loop: Loop) => void;
  onClose: () => void;
}

/** A sheet of the pack's loops, to hear and to take. */
export function LoopPicker({ title, partType = null, bars, onPick, onClose }: Props) {
  const [filter, setFilter] = useState<Filter>(onPick ? { partType, trackId: null } : lastAdding.getState());
  useEffect(() => {
    if (!onPick) lastAdding.setState(filter);
  }, [filter, onPick]);
  const [rankedBars] = useState(bars);
  const rowCount = useGrowingCount(SCREENFUL_ROWS, 1, ROWS_AT_A_TIME);
  const listed = useDeferredValue(filter);
  // Ranked once, so that no row moves under a finger as loops are added.
  const loops = useMemo(() => loopsFor(listed, rankedBars), [listed, rankedBars]);
  // A new filter starts at the top of the same list: a new list would drop the keyboard's focus, and a press under way.
  const list = useRef<FlatList<Loop>>(null);
  const shown = useRef(listed);
  useLayoutEffect(() => {
    if (shown.current !== listed) list.current?.scrollToOffset({ offset: 0, animated: false });
    shown.current = listed;
  }, [listed]);
  // A loop that has just been added would otherwise be heard twice.
  const loopCount = useRemix((remix) => loopIdsOf(remix).size);
  useEffect(() => stopPreview, [loopCount]);
  const refusal = useAddRefusal(loops.map(({ id }) => id));

  return (
    <Sheet title={title} scrolls={false} onClose={onClose}>
      <Choices
        label="Part"
        choices={PART_CHOICES}
        value={filter.partType}
        onChange={(part) => setFilter({ ...filter, partType: part })}
        style={styles.parts}
      />
      <View style={styles.tracks}>
        <Later>
          <TrackChoices trackId={filter.trackId} onChange={(trackId) => setFilter({ ...filter, trackId })} />
        </Later>
      </View>
      <FlatList
        ref={list}
        data={loops.slice(0, rowCount)}
        renderItem={({ item, index }) => (
          <Row loop={item} headed={loops[index - 1]?.trackId !== item.trackId} onPick={onPick} />
        )}
        initialNumToRender={SCREENFUL_ROWS}
        maxToRenderPerBatch={ROWS_AT_A_TIME}
        updateCellsBatchingPeriod={16}
        windowSize={3}
        ListEmptyComponent={
          <EmptyState icon={SearchX} title="No such loops" message="Try another part or track." />
        }
        contentContainerStyle={styles.list}
      />
      <View style={styles.footer}>
        <Text
          variant="small"
          aria-live="polite"
          color={refusal ? colors.readout : colors.muted}
          style={styles.status}
        >
          {refusal ?? `${loopCount} of ${MAX_LOOPS_PER_REMIX} loops in this remix`}
        </Text>
        {!onPick && <Button kind="primary" label="Done" onPress={onClose} />}
      </View>
    </Sheet>
  );
}

interface RowProps extends Pick<Props, 'onPick'> {
  loop: Loop;
  /** It is from another track than the row above. */
  headed: boolean;
}

const Row = memo(function Row({ loop, headed, onPick }: RowProps) {
  return (
    <>
      {headed && (
        <Text
          role="heading"
          aria-level={2}
          variant="legend"
          color={colors.muted}
          numberOfLines={1}
          style={styles.heading}
        >
          {catalogue().entries.get(loop.id)?.track.title}
        </Text>
      )}
      {onPick ? (
        <LoopRow
          loop={loop}
          onPreview={() => previewInKey(loop)}
          action={<Button iconOnly icon={Plus} label={`Choose ${loop.name}`} onPress={() => onPick(loop)} />}
        />
      ) : (
        <OfferedLoop loop={loop} />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  parts: { marginHorizontal: space.lg },
  tracks: { height: TOUCH_TARGET + 2 * space.sm },
  list: { flexGrow: 1, paddingHorizontal: space.lg },
  heading: { paddingTop: space.xs },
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
