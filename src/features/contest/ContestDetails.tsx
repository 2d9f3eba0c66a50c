import Gift from 'lucide-react-native/icons/gift';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors, radius, space } from '@/config/theme';
import type { Contest } from '@/services/contract/contest';
import { JudgingFacts, RulesSheet } from './RulesSheet';
import { SponsorNotice } from './SponsorNotice';

export function Prize({ prize }: { prize: string }) {
  return (
    <View style={styles.prize}>
      <Gift size={28} color={colors.readout} aria-hidden />
      <View style={styles.words}>
        <Text variant="legend" color={colors.muted}>
          The prize
        </Text>
        <Text variant="item">{prize}</Text>
      </View>
    </View>
  );
}

export function ContestDetails({ contest }: { contest: Contest }) {
  const [reading, setReading] = useState(false);
  return (
    <>
      <Text>{contest.summary}</Text>
      <JudgingFacts contest={contest} />
      <Button icon={ScrollText} label="Official rules" onPress={() => setReading(true)} />
      <SponsorNotice />
      {reading && <RulesSheet contest={contest} onClose={() => setReading(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  prize: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, gap: 2 },
});
