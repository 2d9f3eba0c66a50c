import { StyleSheet, View } from 'react-native';
import { Lamp } from '@/components/Lamp';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { Contest, ContestStatus } from '@/services/contract/contest';
import { catalogue } from '../catalogue/catalogue';
import { Cover } from '../catalogue/Cover';

const LAMPS = {
  upcoming: { color: colors.readout, label: 'Opens soon' },
  open: { color: colors.success, label: 'Open for entries' },
  judging: { color: colors.readout, label: 'Being judged' },
  closed: { color: colors.muted, label: 'Closed' },
} satisfies Record<ContestStatus, object>;

const COVER_SIZE = 44;
const COVER_GAP = 2;

/** Up to four of the artist's covers as one sleeve. */
function Sleeve() {
  const { tracks } = catalogue();
  if (tracks.length < 4) return <Cover track={tracks[0]} size={2 * COVER_SIZE + COVER_GAP} />;
  return (
    <View style={styles.sleeve}>
      {tracks.slice(0, 4).map((track) => (
        <Cover key={track.id} track={track} size={COVER_SIZE} />
      ))}
    </View>
  );
}

export function ContestHeading({ contest, status }: { contest: Contest; status: ContestStatus }) {
  return (
    <View style={styles.heading}>
      <Sleeve />
      <View style={styles.words}>
        <View style={styles.lamps}>
          <Lamp {...LAMPS[status]} />
          {contest.demo && <Lamp color={colors.muted} label="Demo" />}
        </View>
        <Text role="heading" aria-level={2} variant="title" style={styles.title}>
          {contest.title}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  sleeve: { width: 2 * COVER_SIZE + COVER_GAP, flexDirection: 'row', flexWrap: 'wrap', gap: COVER_GAP },
  words: { flex: 1, gap: space.xs },
  lamps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { fontSize: 26, lineHeight: 29 },
});
