import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { Move } from '@/services/core/remix/schema';
import { useRemix } from '../../../remix/currentRemix';
import { MOVE_ACTIONS, moveIcon } from '../../actions/moveActions';
import { useSelected } from '../../selection';
import { describeMove, moveName, rangeOf } from '../../words';
import { addAtPlayhead } from '../canvas/taps';
import { useBlockGesture } from '../canvas/useBlockGesture';
import { gestureSurface } from '../clicks';
import { ClipDrag } from '../clips/ClipDrag';
import { CLIP_RADIUS } from '../clips/ClipFace';
import { MOVES_ROW } from '../clips/grip';
import { Frame, PlusMark } from '../clips/Selection';
import { GapButton, GridItem, spoken } from '../GridItem';
import { Timeline, windowStyle } from '../viewport/Scrolled';

export const MOVES_HEIGHT = 24;

const NARROWEST = { icon: 12, name: 48 };
const ACTIONS = spoken(MOVE_ACTIONS);

/** The thin row under the ruler. Its blocks are handled as clips are. */
export function MovesRow({ zoomLevel }: { zoomLevel: number }) {
  const moves = useRemix((remix) => remix.moves);
  // Their curves need not be copied to the UI thread.
  const blocks = useMemo(() => [moves.map(({ id, startBar, bars }) => ({ id, startBar, bars }))], [moves]);
  const gesture = useBlockGesture('moves', blocks);
  return (
    <GestureDetector gesture={gesture} enableContextMenu={false}>
      <View testID="moves" collapsable={false} {...gestureSurface} style={[styles.row, windowStyle]}>
        {moves.length === 0 && (
          <Text
            aria-hidden
            variant="small"
            color={colors.muted}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.hint}
          >
            Tap here for a sweep, an echo or a fade
          </Text>
        )}
        <GapButton label="Add a move" onPress={() => addAtPlayhead(MOVES_ROW)} />
        <Timeline>
          {moves.map((move) => (
            <MoveView key={move.id} move={move} leastWidth={move.bars * zoomLevel} />
          ))}
          <MoveSelection />
        </Timeline>
        <ClipDrag ofMoves laneHeight={MOVES_HEIGHT} zoomLevel={zoomLevel} />
      </View>
    </GestureDetector>
  );
}

const MoveView = memo(function MoveView({ move, leastWidth }: { move: Move; leastWidth: number }) {
  const glyph = { Icon: moveIcon(move.name) };
  return (
    <GridItem
      kind="move"
      item={move}
      actions={ACTIONS}
      label={describeMove(move)}
      bars={rangeOf(move)}
      targetRow={styles.target}
      style={styles.move}
    >
      {leastWidth >= NARROWEST.icon && (
        <glyph.Icon size={11} color={colors.text} style={styles.glyph} aria-hidden />
      )}
      {leastWidth >= NARROWEST.name && (
        <Text aria-hidden variant="item" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.name}>
          {moveName(move)}
        </Text>
      )}
    </GridItem>
  );
});

function MoveSelection() {
  const it = useSelected();
  if (it?.kind === 'moveGap') return <PlusMark bar={it.bar} size={MOVES_HEIGHT - 4} />;
  return it?.kind === 'move' && <Frame block={it.move} />;
}

const styles = StyleSheet.create({
  row: { height: MOVES_HEIGHT, justifyContent: 'center', backgroundColor: colors.ground },
  target: { top: 0, bottom: 0 },
  hint: { paddingLeft: space.sm, fontSize: 12, lineHeight: 16 },
  move: {
    top: 1,
    bottom: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: CLIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.ground,
    backgroundColor: colors.buttonPressed,
  },
  glyph: { flexShrink: 0 },
  name: { flexShrink: 1, fontSize: 12, lineHeight: 14 },
});
