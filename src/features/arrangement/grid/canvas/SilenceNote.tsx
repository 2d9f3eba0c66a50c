import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { counted } from '@/config/counted';
import { colors, radius, space } from '@/config/theme';
import { songBars } from '@/services/core/remix/extent';
import type { Rule } from '@/services/core/remix/refusal';
import { hearEveryLane, setRegion } from '@/services/core/remix/settingRules';
import { silenceOf, type Silence } from '@/services/core/remix/silence';
import { useRemix } from '../../../remix/currentRemix';
import { editRemix } from '../../../remix/openRemix';
import { services } from '../../../runtime/services';
import { useLiveLanes } from '../../../transport/liveLanes';

const SILENCES: Record<Silence, { cause: string; cure: string; rule: Rule }> = {
  emptyRegion: {
    cause: 'The loop region has no clips, so nothing sounds.',
    cure: 'Play all',
    rule: setRegion(null),
  },
  solo: { cause: 'Only a silent lane is solo, so nothing sounds.', cure: 'Hear all', rule: hearEveryLane },
  muted: { cause: 'Every lane that plays is muted or turned down.', cure: 'Hear all', rule: hearEveryLane },
};

/** Lies at the foot of the grid for as long as its clips are not what is heard. */
export function SilenceNote() {
  const silence = useRemix(silenceOf);
  const takenOver = useLiveLanes(({ lanes }) => lanes.filter((lane) => lane.takenOver).length);
  const hasClips = useRemix((remix) => songBars(remix) > 0);
  if (takenOver > 0 && hasClips) {
    return (
      <Note
        cause={`Pads have taken over ${counted(takenOver, 'lane')}.`}
        cure="Back to song"
        onCure={() => services().audio.backToSong()}
      />
    );
  }
  if (!silence) return null;
  const { rule, ...words } = SILENCES[silence];
  return <Note {...words} onCure={() => editRemix(rule)} />;
}

function Note({ cause, cure, onCure }: { cause: string; cure: string; onCure: () => void }) {
  return (
    <View style={styles.note}>
      <Text
        variant="small"
        role="status"
        color={colors.readout}
        maxFontSizeMultiplier={1.3}
        style={styles.cause}
      >
        {cause}
      </Text>
      <Button once label={cure} onPress={onCure} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  cause: { flex: 1 },
});
