import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/config/theme';
import { Button } from './Button';

interface Props {
  /** What the row is of, for screen readers. */
  name: string;
  summary: ReactNode;
  unfolded: boolean;
  onToggle: () => void;
  children: ReactNode;
}

/** A row of a list that opens in place to show what can be done with it. */
export function UnfoldingRow({ name, summary, unfolded, onToggle, children }: Props) {
  return (
    <View style={[styles.row, unfolded && styles.unfolded]}>
      <View style={styles.head}>
        <View style={styles.summary}>{summary}</View>
        <Button
          kind="flat"
          iconOnly
          icon={unfolded ? ChevronUp : ChevronDown}
          label={`Options for ${name}`}
          aria-expanded={unfolded}
          onPress={onToggle}
        />
      </View>
      {unfolded && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: StyleSheet.hairlineWidth, borderBottomColor: colors.line },
  unfolded: { backgroundColor: colors.panel },
  head: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  summary: { flex: 1 },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.sm },
});
