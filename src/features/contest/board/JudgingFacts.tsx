import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Scale from 'lucide-react-native/icons/scale';
import { Fact } from '@/components/Fact';
import type { Contest } from '@/services/core/contract/contest';
import { formatDay } from '../dates';

export function JudgingFacts({ contest: { winnerCount, selectionMethod, awardAt } }: { contest: Contest }) {
  return (
    <>
      <Fact icon={Scale} label={winnerCount === 1 ? 'One winner' : `${winnerCount} winners`}>
        {selectionMethod}
      </Fact>
      <Fact icon={CalendarCheck} label="Awarded by">
        {formatDay(awardAt)}
      </Fact>
    </>
  );
}
