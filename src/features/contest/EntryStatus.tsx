import { StyleSheet, View } from 'react-native';
import { formatDuration } from '@/components/formatDuration';
import { formatMoment } from '@/components/formatMoment';
import { Lamp } from '@/components/Lamp';
import { Text } from '@/components/Text';
import { colors, space } from '@/config/theme';
import { useTransfers } from '../accounts/transfers';
import { formatDay } from './dates';
import type { ContestEntry } from './entries';

const LAMPS = {
  draft: { color: colors.muted, label: 'Not sent' },
  submitting: { color: colors.readout, label: 'Submitting' },
  submitted: { color: colors.success, label: 'Submitted' },
  rejected: { color: colors.record, label: 'Rejected' },
  winner: { color: colors.readout, label: 'Winner' },
  failed: { color: colors.record, label: 'Failed' },
} satisfies Record<ContestEntry['status'], object>;

function whatNext({ status, reason, contest }: ContestEntry, open: boolean): string | null {
  if (status === 'failed' && !open) return 'It did not reach the server while entries were open.';
  if (status === 'winner') return `Your prize: ${contest.prize}`;
  if (status !== 'submitted') return reason;
  return contest.status === 'closed'
    ? 'It was not chosen this time. Thank you for entering.'
    : `It is with the judges. Winners are named by ${formatDay(contest.awardAt)}.`;
}

interface Props {
  entry: ContestEntry;
  /** Says which entry it is. */
  heading: string;
  /** Whether its contest still takes entries. */
  open: boolean;
}

export function EntryStatus({ entry, heading, open }: Props) {
  const fraction = useTransfers((all) => all[entry.id]?.fraction);
  const { color, label } = LAMPS[entry.status];
  const facts = [formatDuration(entry.durationMs), entry.submittedAt && formatMoment(entry.submittedAt)];
  const next = whatNext(entry, open);
  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        <Text variant="legend" color={colors.muted} style={styles.heading}>
          {heading}
        </Text>
        <Lamp
          color={color}
          label={
            entry.status === 'submitting' && fraction ? `${label} ${Math.floor(fraction * 100)}%` : label
          }
        />
      </View>
      <Text variant="title">{entry.title}</Text>
      <Text variant="small" color={colors.muted}>
        {facts.filter(Boolean).join(' · ')}
      </Text>
      {next && <Text variant="small">{next}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  heading: { flex: 1 },
});
