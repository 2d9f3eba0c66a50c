import Headphones from 'lucide-react-native/icons/headphones';
import Send from 'lucide-react-native/icons/send';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Fact } from '@/components/Fact';
import { colors, radius, space } from '@/config/theme';
import type { Contest } from '@/services/core/contract/contest';
import { SendButton } from '../../accounts/SendButton';
import { TermsConsent } from '../../accounts/TermsConsent';
import type { Recording } from '../../recordings/recordings';
import { RecordingSummary } from '../../recordings/RecordingSummary';
import { RulesSheet } from '../board/RulesSheet';
import { SponsorNotice } from '../board/SponsorNotice';
import type { ContestEntry } from '../entries';
import { lengthRefusal } from '../rules';
import { submitEntry } from './submitEntry';

interface Props {
  contest: Contest;
  recording: Recording;
  /** An earlier try at this contest. */
  entry: ContestEntry | undefined;
  /** Why the server cannot be reached, if that is known already. */
  unreachable: string | null;
  onChangeRecording: () => void;
}

export function EntryForm({ contest, recording, entry, unreachable, onChangeRecording }: Props) {
  // Consent is to one version of the rules, so the box clears itself if they change.
  const [acceptedVersion, setAcceptedVersion] = useState(entry?.acceptedTerms ? entry.termsVersion : null);
  const [reading, setReading] = useState(false);
  const accepted = acceptedVersion === contest.termsVersion;
  const lastTry = entry?.recordingId === recording.id ? entry : undefined;
  const tooLong = lengthRefusal(recording.durationMs);
  return (
    <>
      <View style={styles.chosen}>
        <View style={styles.summary}>
          <RecordingSummary recording={recording} />
        </View>
        <Button
          kind={tooLong ? 'primary' : 'plain'}
          label="Change"
          aria-label="Change recording"
          onPress={onChangeRecording}
        />
      </View>
      {tooLong ? (
        <Banner message={`${tooLong} Choose a shorter one.`} />
      ) : (
        <>
          <Fact icon={Ticket} label="One entry each">
            Once it is in, it cannot be swapped.
          </Fact>
          <Fact icon={Headphones} label="Who can hear it">
            Only the contest’s organisers.
          </Fact>
          <SponsorNotice />
          <TermsConsent
            noun="official rules"
            accepted={accepted}
            onChange={(accepts) => setAcceptedVersion(accepts ? contest.termsVersion : null)}
            onRead={() => setReading(true)}
          />
          {lastTry?.status === 'rejected' && <Banner message={`Rejected: ${lastTry.reason}`} />}
          <SendButton
            service="contest"
            label="Submit"
            icon={Send}
            failure={lastTry?.status === 'failed' ? lastTry.reason : unreachable}
            disabled={!accepted}
            onPress={() => void submitEntry(contest, recording)}
          />
        </>
      )}
      {reading && <RulesSheet contest={contest} onClose={() => setReading(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  chosen: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.md,
    borderRadius: radius.panel,
    backgroundColor: colors.well,
  },
  summary: { flex: 1, marginLeft: -space.xs },
});
