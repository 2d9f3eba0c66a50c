import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import { songBars } from '@/services/core/remix/extent';
import { useRemix } from '../../../remix/currentRemix';
import { openSheet } from '../../studio';

/** Lies over the grid while it is empty. */
export function FirstLoopPrompt() {
  const empty = useRemix((remix) => songBars(remix) === 0);
  if (!empty) return null;
  return (
    <View style={styles.overlay}>
      <View style={styles.prompt}>
        <Text color={colors.muted} maxFontSizeMultiplier={1.3} style={styles.words}>
          Start with a beat. Every loop that you add plays in time and in key.
        </Text>
        <Button kind="primary" icon={Plus} label="Pick a loop" onPress={() => openSheet('addLoops')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  prompt: {
    maxWidth: 248,
    padding: space.lg,
    gap: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.well,
  },
  words: { textAlign: 'center' },
});
