import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '@/config/theme';
import type { ContestEntry } from '../entries';
import { EntryStatus } from './EntryStatus';

export const CurrentEntry = ({ entry, open }: { entry: ContestEntry; open: boolean }) => (
  <View style={styles.display}>
    <EntryStatus entry={entry} heading="Your entry" open={open} />
  </View>
);

const styles = StyleSheet.create({
  display: { padding: space.lg, borderRadius: radius.panel, backgroundColor: colors.well },
});
