import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { colors, space, WIDE_WINDOW } from '@/config/theme';
import type { Contest } from '@/services/core/contract/contest';
import { useAccount } from '../../accounts/accounts';
import { RetryBanner } from '../../accounts/RetryBanner';
import { services } from '../../runtime/services';
import { canRetry } from '../../uploads/uploadState';
import { useContest } from '../contest';
import { EnterButton } from '../entering/EnterButton';
import { EnterContestSheet } from '../entering/EnterContestSheet';
import { enterRefusal } from '../entering/enterRefusal';
import { begunEntries, entries, receiptOf, useEntriesQuery } from '../entries';
import { CurrentEntry } from '../results/CurrentEntry';
import { PastEntries } from '../results/PastEntries';
import { Win } from '../results/Win';
import { useContestStatus } from '../useServerClock';
import { ContestHeading } from './ContestHeading';
import { Countdown } from './Countdown';
import { CoverShelf } from './Covers';
import { JudgingFacts } from './JudgingFacts';
import { Prize } from './Prize';
import { RulesSheet } from './RulesSheet';
import { SponsorNotice } from './SponsorNotice';

const NO_CONTEST = {
  title: 'No contest running',
  message: 'The next one will show here. Until then, keep a good recording ready.',
};
const NO_SERVER = {
  title: 'No contests here',
  message:
    'This copy of the app has no server, so it holds no contests. You can still remix, record and share.',
};

function ContestDetails({ contest }: { contest: Contest }) {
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

interface Props {
  inSight: boolean;
  width: number;
  onOpenStudio: () => void;
}

/** The whole of the Contest tab. */
export function ContestBoard({ inSight, width, onOpenStudio }: Props) {
  const wide = width >= WIDE_WINDOW;
  const query = useContest(inSight);
  const entriesQuery = useEntriesQuery(inSight);
  const { signedIn } = useAccount('contest');
  const status = useContestStatus(query.data, inSight);
  const [entering, setEntering] = useState(false);

  const { contest, clockOffsetMs = 0 } = query.data ?? {};
  const begun = begunEntries(entries.useRecords());
  const entry = begun.find(({ contestId }) => contestId === contest?.id);
  const win = begun.find((each) => receiptOf(each)?.status === 'winner' && !each.winSeen);
  const past = <PastEntries past={begun.filter((each) => each !== entry)} />;

  // A saved copy cannot be entered, but an entry that has failed can always be tried again.
  const readOnly = query.isError && !canRetry(entry?.upload);
  const refusal =
    (contest && status && enterRefusal(contest, status, entry)) ??
    (readOnly ? 'You can enter once the server answers.' : null);
  const enterButton = contest && (
    <EnterButton entry={entry} refusal={refusal} onPress={() => setEntering(true)} />
  );
  // A button that cannot be pressed is not worth the room under the thumb.
  const docked = !wide && !refusal;
  const currentEntry = entry && entry !== win && <CurrentEntry entry={entry} open={status === 'open'} />;

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <RetryBanner query={query} note={contest ? 'This is the contest as it was last seen.' : undefined} />
        {!query.isError && signedIn && (
          <RetryBanner query={entriesQuery} note="Your entries may be out of date." />
        )}
        {win && inSight && <Win entry={win} />}
        {wide && contest && !win && <CoverShelf width={width - 2 * space.lg} />}
        {contest && status ? (
          <View style={[styles.stack, wide && styles.columns]}>
            <View style={[styles.stack, wide && styles.column]}>
              <ContestHeading contest={contest} status={status} withSleeve={!wide} />
              {!wide && currentEntry}
              {(status === 'open' || status === 'upcoming') && (
                <Countdown
                  verb={status === 'open' ? 'Closes' : 'Opens'}
                  at={status === 'open' ? contest.closesAt : contest.opensAt}
                  clockOffsetMs={clockOffsetMs}
                  inSight={inSight}
                />
              )}
              {!(win && entry === win) && <Prize contest={contest} />}
              {!docked && enterButton}
            </View>
            <View style={[styles.stack, wide && styles.column]}>
              {wide && currentEntry}
              <ContestDetails contest={contest} />
              {past}
            </View>
          </View>
        ) : (
          <>
            {query.isPending && <ActivityIndicator size="large" aria-label="Loading" style={styles.wait} />}
            {query.data && !win && (
              <EmptyState icon={Trophy} {...(services().online.server.url ? NO_CONTEST : NO_SERVER)} />
            )}
            {past}
          </>
        )}
      </ScrollView>
      {docked && enterButton && <View style={styles.dock}>{enterButton}</View>}
      {entering && <EnterContestSheet onOpenStudio={onOpenStudio} onClose={() => setEntering(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.xs, gap: space.lg },
  stack: { gap: space.lg },
  columns: { flexDirection: 'row', gap: space.xxl },
  column: { flex: 1 },
  wait: { flexGrow: 1 },
  dock: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
