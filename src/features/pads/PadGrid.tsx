import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useGrowingCount } from '@/components/later/Later';
import { Unguarded } from '@/components/Unguarded';
import { colors, radius, TALL_WINDOW, WIDE_WINDOW } from '@/config/theme';
import { padsOf } from '@/services/core/remix/pads';
import { useRemix } from '../remix/currentRemix';
import { LoopPad } from './LoopPad';
import { openPadSheet } from './padActions';
import { lookOf } from './PadFace';
import { layOutPads, PAD_COLUMNS, type PadCell } from './padLayout';
import { padSizeFor, type PadSize } from './padSizes';
import { PAD_SHORTCUTS } from './usePadShortcuts';

const ROWS = Array.from({ length: PAD_COLUMNS }, (_, row) => row);
/** Half the gap between two lanes' trays, and the width of a tray's rim. */
const GAP = 3;
const RIM = 2;

export function PadGrid() {
  const window = useWindowDimensions();
  const remix = useRemix((open) => open);
  const cells = useMemo(() => layOutPads(padsOf(remix)), [remix]);
  // A guess that spares most phones a second render.
  const [size, setSize] = useState<PadSize>(window.height >= TALL_WINDOW ? 'large' : 'small');
  // Opening shows the pads' colours at once, and then their faces two rows at a time.
  const drawnRows = useGrowingCount(PAD_COLUMNS, 0, 2);
  const hasKeyboardRoom = window.width >= WIDE_WINDOW;

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setSize(padSizeFor(layout.width / PAD_COLUMNS, layout.height / PAD_COLUMNS));
  }

  return (
    <Unguarded role="group" aria-label="Pads" onLayout={measure} style={styles.grid}>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {cells.slice(row * PAD_COLUMNS, (row + 1) * PAD_COLUMNS).map(({ pad, joins }, column) =>
            row >= drawnRows ? (
              <View
                key={column}
                style={[styles.empty, pad && { backgroundColor: `${lookOf(pad.loopId).color}24` }]}
              />
            ) : (
              <View key={pad?.loopId ?? column} style={styles.cell}>
                {pad ? (
                  <Tray joins={joins} color={lookOf(pad.loopId).color}>
                    <LoopPad
                      {...pad}
                      size={size}
                      shortcut={hasKeyboardRoom ? PAD_SHORTCUTS[row * PAD_COLUMNS + column] : undefined}
                    />
                  </Tray>
                ) : (
                  <EmptyPad />
                )}
              </View>
            ),
          )}
        </View>
      ))}
    </Unguarded>
  );
}

/** The rim that a lane's pads share: only one of the pads inside it plays at a time. */
function Tray({ joins, color, children }: { joins: PadCell['joins']; color: string; children: ReactNode }) {
  const { left, right, top, bottom } = joins;
  const gap = (joined: boolean) => (joined ? 0 : GAP);
  const corner = (joined: boolean) => (joined ? 0 : radius.button + RIM);
  return (
    <View
      style={{
        flex: 1,
        marginLeft: gap(left),
        marginRight: gap(right),
        marginTop: gap(top),
        marginBottom: gap(bottom),
        padding: RIM,
        borderTopLeftRadius: corner(top || left),
        borderTopRightRadius: corner(top || right),
        borderBottomLeftRadius: corner(bottom || left),
        borderBottomRightRadius: corner(bottom || right),
        backgroundColor: `${color}80`,
      }}
    >
      {children}
    </View>
  );
}

const EmptyPad = () => (
  <Pressable
    role="button"
    aria-label="Empty pad. Add a loop"
    onPress={() => openPadSheet({ name: 'add' })}
    style={({ pressed }) => [styles.empty, pressed && styles.pressed]}
  >
    <Plus size={20} color={colors.outline} aria-hidden />
  </Pressable>
);

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 },
  empty: {
    flex: 1,
    margin: GAP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.ground,
  },
  pressed: { backgroundColor: colors.button },
});
