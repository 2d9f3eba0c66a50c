import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { LANE_COUNT } from '@/config/limits';
import { colors, radius, space } from '@/config/theme';
import { barsFrom } from '@/services/core/remix/addLoop';
import { repeatsOf, type Block } from '@/services/core/remix/extent';
import type { Clip } from '@/services/core/remix/schema';
import { useRemix } from '../../../remix/currentRemix';
import { useSelected } from '../../selection';
import { useStudio } from '../../studio';
import { rangeOf } from '../../words';
import { inLane, overBars } from '../viewport/Scrolled';
import { CLIP_RADIUS } from './ClipFace';
import { useDrag } from './drag';

/** Marks in the lanes what is selected: a clip, a gap, or the bars of a section. */
export function Selection() {
  const it = useSelected();
  const remix = useRemix((open) => open);
  switch (it?.kind) {
    case 'clip':
      return <Frame block={it.clip} clip={it.clip} style={inLane(it.laneIndex)} />;
    case 'section':
      return <View aria-hidden style={[overBars(it.section), styles.section]} />;
    case 'gap':
      return (
        <>
          <View aria-hidden style={[overBars(barsFrom(remix, it)), inLane(it.laneIndex), styles.gap]} />
          <PlusMark bar={it.bar} size={32} style={inLane(it.laneIndex)} />
        </>
      );
    default:
      return null;
  }
}

/** The "+" on a free bar. The tap that it invites is a gesture's business. */
export function PlusMark({ bar, size, style }: { bar: number; size: number; style?: ViewStyle }) {
  return (
    <View
      aria-hidden
      style={[overBars({ startBar: bar, endBar: bar + 1 }), styles.mark, bar === 0 && styles.first, style]}
    >
      <View testID="plus" style={[styles.plus, { width: size, height: size }]}>
        <Plus size={Math.min(20, size - 4)} color={colors.ink} />
      </View>
    </View>
  );
}

/** The selected clip or move: framed with its handles, faded while it is dragged, and red before it is deleted. */
export function Frame({ block, clip, style }: { block: Block; clip?: Clip; style?: ViewStyle }) {
  const armed = useStudio((state) => state.armed);
  const dragged = useDrag((grip) => grip !== null);
  return (
    <View
      aria-hidden
      testID="selected"
      style={[
        overBars(rangeOf(block)),
        styles.frame,
        dragged ? styles.faded : armed ? styles.armed : styles.framed,
        style,
      ]}
    >
      {!dragged && !armed && (
        <>
          {clip && <Notches clip={clip} />}
          {clip && <View style={[styles.handle, styles.start]} />}
          <View style={[styles.handle, styles.end]} />
        </>
      )}
    </View>
  );
}

/** Where each pass of the loop begins, which is where the end handle can go. */
function Notches({ clip }: { clip: Clip }) {
  return Array.from({ length: repeatsOf(clip) - 1 }, (_, index) => (
    <View
      key={index}
      style={[
        styles.notch,
        { left: `${(100 * ((index + 1) * clip.loopBars - clip.offsetBars)) / clip.bars}%` },
      ]}
    />
  ));
}

/** Says what letting go will do, well away from the finger that hides the clip. */
export function DeleteWarning() {
  const armed = useStudio((state) => state.armed);
  const it = useSelected();
  if (!armed) return null;
  return (
    <View
      style={[
        styles.warning,
        it?.kind === 'clip' && it.laneIndex >= LANE_COUNT / 4 ? styles.high : styles.low,
      ]}
    >
      <Trash size={16} color={colors.ink} aria-hidden />
      <Text variant="legend" color={colors.ink} aria-live="polite">
        Lift to delete
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    top: 0,
    height: '100%',
    justifyContent: 'center',
    borderRadius: CLIP_RADIUS + 1,
    pointerEvents: 'none',
  },
  framed: { borderWidth: 2, borderColor: colors.text },
  faded: { backgroundColor: colors.scrim },
  armed: { backgroundColor: colors.record },
  handle: { position: 'absolute', width: 6, height: '50%', borderRadius: 2, backgroundColor: colors.text },
  start: { left: -4 },
  end: { right: -4 },
  notch: { position: 'absolute', bottom: 0, width: 1, height: 4, backgroundColor: colors.text },
  section: {
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.text,
    backgroundColor: `${colors.text}14`,
    pointerEvents: 'none',
  },
  gap: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.muted,
    borderRadius: CLIP_RADIUS,
    pointerEvents: 'none',
  },
  mark: { top: 0, height: '100%', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  first: { alignItems: 'flex-start' },
  plus: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
  warning: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.record,
    pointerEvents: 'none',
  },
  high: { top: space.sm },
  low: { bottom: space.sm },
});
