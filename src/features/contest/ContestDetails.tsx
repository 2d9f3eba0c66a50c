import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { Contest } from '@/services/contract/contest';
import { JudgingFacts } from './JudgingFacts';
import { RulesSheet } from './RulesSheet';
import { SponsorNotice } from './SponsorNotice';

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
