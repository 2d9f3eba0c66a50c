import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/Button';
import { colors, space } from '@/config/theme';
import { setLooping } from '@/services/core/remix/settingRules';
import { editRemix, useOpenRemix } from '../remix/openRemix';
import { useSound } from '../runtime/useSound';
import { LoadingStrip } from './LoadingStrip';
import { togglePlay } from './togglePlay';
import { TransportDisplay } from './TransportDisplay';

/** Under this width the row closes its gaps, so that every target keeps its size. */
const TIGHT_WINDOW = 350;

export function TransportBar({ recordButton, foldButton }: Record<'recordButton' | 'foldButton', ReactNode>) {
  const tight = useWindowDimensions().width < TIGHT_WINDOW;
  const transport = useSound((sound) => sound.transport);
  const looping = useOpenRemix((state) => state.remix?.looping ?? false);
  const stopped = transport === 'stopped';
  return (
    <View role="group" aria-label="Transport" style={[styles.row, tight && styles.tight]}>
      <Button
        kind="primary"
        iconOnly
        solidIcon
        icon={stopped ? Play : Square}
        label={stopped ? 'Play' : 'Stop'}
        busy={transport === 'starting'}
        anyFinger
        unguarded={!stopped}
        onPress={togglePlay}
        style={styles.play}
      />
      {recordButton}
      <TransportDisplay />
      <Button
        iconOnly
        icon={Repeat}
        label="Looping"
        lit={looping}
        litColor={colors.text}
        onPress={() => editRemix(setLooping(!looping))}
      />
      {foldButton}
      <LoadingStrip />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: space.xs,
    paddingLeft: space.sm,
  },
  tight: { gap: 2, paddingLeft: 2 },
  play: { flexGrow: 1, maxWidth: 64 },
});
