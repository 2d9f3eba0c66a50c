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
import { signedInUserId } from '../../accounts/accounts';
import type { Recording } from '../../recordings/recordings';
import { RecordingSummary } from '../../recordings/RecordingSummary';
import { trimmedMs } from '../../recordings/trimmedSound';
import { SendButton } from '../../uploads/SendButton';
import { TermsConsent } from '../../uploads/TermsConsent';
import { NOT_SENT } from '../../uploads/uploadState';
import { RulesSheet } from '../board/RulesSheet';
import { SponsorNotice } from '../board/SponsorNotice';
import { entries, type ContestEntry } from '../entries';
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
  // Consent is one person's, to one version of the rules, so the box clears itself if either changes.
  const ownConsent = entry?.consent?.userId === signedInUserId('contest') ? entry?.consent : null;
  const [acceptedVersion, setAcceptedVersion] = useState(ownConsent?.termsVersion ?? null);
  const [reading, setReading] = useState(false);
  const accepted = acceptedVersion === contest.termsVersion;
  const lastTry = entry?.recordingId === recording.id ? entry : undefined;
  const tooLong = lengthRefusal(trimmedMs(recording));
  return (
    <>
      <View style={styles.chosen}>
        <View style={styles.summary}>
          <RecordingSummary recording={recording} />
        </View>
        <Button
          once
          kind={tooLong ? 'primary' : 'plain'}
          label="Change"
          aria-label="Change recording"
          onPress={onChangeRecording}
        />
      </View>
      {tooLong ? (
        <Banner message={`${tooLong} Trim it, or choose a shorter one.`} />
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
          <SendButton
            service="contest"
            label="Submit"
            icon={Send}
            upload={lastTry?.upload}
            unreachable={unreachable}
            onDismiss={() => entries.change(contest.id, { upload: NOT_SENT })}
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
