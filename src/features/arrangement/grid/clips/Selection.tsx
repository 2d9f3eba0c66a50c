import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/config/theme';
import { useSelectedClip, useStudio } from '../../studio';
import { rangeOf } from '../../words';
import { overBars } from '../viewport/Scrolled';
import { CLIP_RADIUS, Sticky } from './ClipFace';
import { useDrag } from './drag';

const HANDLE = { width: 12, height: 26 };

/** Marks the selected clip: framed with a handle on its end, faded while it is dragged, and red before it is deleted. */
export function Selection({ laneHeight }: { laneHeight: number }) {
  const selected = useSelectedClip();
  const armed = useStudio((state) => state.armed);
  const dragged = useDrag((grip) => grip !== null);
  if (!selected) return null;
  return (
    <View
      aria-hidden
      style={[
        overBars(rangeOf(selected.clip)),
        { top: selected.laneIndex * laneHeight, height: laneHeight - 1 },
        styles.selection,
      ]}
    >
      <View style={[styles.cover, dragged ? styles.faded : armed ? styles.armed : styles.framed]}>
        {armed && (
          <Sticky clip={selected.clip}>
            <Trash size={20} color={colors.ink} style={styles.bin} />
          </Sticky>
        )}
      </View>
      {!dragged && !armed && (
        <View style={styles.handle}>
          <View style={styles.ridges} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { justifyContent: 'center', alignItems: 'flex-end', pointerEvents: 'none' },
  cover: {
    position: 'absolute',
    inset: 0,
    borderRadius: CLIP_RADIUS,
    justifyContent: 'center',
  },
  framed: {
    borderWidth: 2,
    borderColor: colors.well,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.text,
  },
  faded: { backgroundColor: colors.scrim },
  armed: { backgroundColor: colors.record, overflow: 'hidden' },
  bin: { marginLeft: space.sm },
  handle: {
    ...HANDLE,
    marginRight: -HANDLE.width + 3,
    borderRadius: CLIP_RADIUS,
    backgroundColor: colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ridges: { width: 4, height: 12, borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.ink },
});
