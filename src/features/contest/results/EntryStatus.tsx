import { StyleSheet, View } from 'react-native';
import { formatMoment } from '@/components/formatMoment';
import { Text } from '@/components/Text';
import { formatDuration } from '@/config/formatDuration';
import { colors, space } from '@/config/theme';
import { wasRefused } from '../../uploads/uploadState';
import { useFailureWords } from '../../uploads/useFailureWords';
import { formatDay } from '../dates';
import { receiptOf, type ContestEntry } from '../entries';
import { EntryLamp } from './EntryLamp';

function useWhatNext({ upload, contest }: ContestEntry, open: boolean): string | null {
  const failure = useFailureWords(upload);
  if (wasRefused(upload)) return open ? `${failure}\nYou still have your one entry.` : failure;
  if (upload.status === 'failed' && !open) return 'It did not reach the server while entries were open.';
  if (upload.status !== 'done') return failure;
  if (upload.receipt.status === 'winner') return `Your prize: ${contest.prize}`;
  if (upload.receipt.status === 'rejected') return upload.receipt.reason;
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
  const submittedAt = receiptOf(entry)?.submittedAt;
  const facts = [formatDuration(entry.durationMs), submittedAt && formatMoment(submittedAt)];
  const next = useWhatNext(entry, open);
  return (
    <View style={styles.entry}>
      <View style={styles.line}>
        <Text variant="legend" color={colors.muted} style={styles.heading}>
          {heading}
        </Text>
        <EntryLamp entry={entry} />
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
