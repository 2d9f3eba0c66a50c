import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gift from 'lucide-react-native/icons/gift';
import { Divider } from 'react-native-paper';
import { Fact } from '@/components/Fact';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import type { Contest } from '@/services/core/contract/contest';
import { formatDeadline } from '../dates';
import { JudgingFacts } from './JudgingFacts';
import { SponsorNotice } from './SponsorNotice';

export function RulesSheet({ contest, onClose }: { contest: Contest; onClose: () => void }) {
  return (
    <Sheet title="Official rules" onClose={onClose}>
      <Text variant="item">{contest.title}</Text>
      <Fact icon={Gift} label="Prize">
        {contest.prize}
      </Fact>
      <Fact icon={CalendarClock} label="Entries">
        {`From ${formatDeadline(contest.opensAt)}\nUntil ${formatDeadline(contest.closesAt)}`}
      </Fact>
      <JudgingFacts contest={contest} />
      <Divider />
      <Text selectable>{contest.rules}</Text>
      <SponsorNotice />
    </Sheet>
  );
}
