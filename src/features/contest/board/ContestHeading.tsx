import { StyleSheet, View } from 'react-native';
import { Lamp } from '@/components/Lamp';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import type { Contest, ContestStatus } from '@/services/core/contract/contest';
import { Sleeve } from './Covers';

const LAMPS = {
  upcoming: { color: colors.readout, label: 'Opens soon' },
  open: { color: colors.success, label: 'Open for entries' },
  judging: { color: colors.readout, label: 'Being judged' },
  closed: { color: colors.muted, label: 'Closed' },
} satisfies Record<ContestStatus, object>;

interface Props {
  contest: Contest;
  status: ContestStatus;
  withSleeve: boolean;
}

export function ContestHeading({ contest, status, withSleeve }: Props) {
  return (
    <View style={styles.heading}>
      {withSleeve && <Sleeve />}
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
  words: { flex: 1, gap: space.xs },
  lamps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  title: { fontSize: 26, lineHeight: 29 },
});
